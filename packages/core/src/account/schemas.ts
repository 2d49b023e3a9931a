import { boolean, object, string, type InferType } from 'yup';
import type { Units } from '../plan/types';
import { cleanLine } from '../text/clean';
import {
  CODE_LENGTH,
  MAX_DISPLAY_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './limits';

const MAX_EMAIL_LENGTH = 254;
const NOT_AN_EMAIL = 'Enter an e-mail address such as name@example.com.';

function tidied(tidy: (text: string) => string) {
  return string().transform((value) => (typeof value === 'string' ? tidy(value) : value));
}

const email = tidied((text) => text.trim().toLowerCase())
  .required('Enter your e-mail address.')
  .max(MAX_EMAIL_LENGTH, NOT_AN_EMAIL)
  .email(NOT_AN_EMAIL)
  .matches(/\.[^.@]{2,}$/, { message: NOT_AN_EMAIL, excludeEmptyString: true });

const newPassword = string()
  .required('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

const NOT_A_CODE = `Enter the ${CODE_LENGTH} digits from the e-mail.`;
const code = tidied((text) => text.replace(/[\s.-]/g, ''))
  .required(NOT_A_CODE)
  .matches(new RegExp(`^\\d{${CODE_LENGTH}}$`), NOT_A_CODE);

const displayName = tidied((text) => cleanLine(text, MAX_DISPLAY_NAME_LENGTH));
const units = string<Units>().oneOf(['mi', 'km']);

export const emailSchema = object({ email });
export const signInSchema = object({ email, password: string().required('Enter your password.') });
export const signUpSchema = object({
  email,
  password: newPassword,
  display_name: displayName,
  units,
});
export const codeSchema = object({ code });
export const redeemSchema = object({ email, code });
export const resetSchema = object({ email, code, password: newPassword });
/** An account that has only used magic links has no current password. */
export const passwordChangeSchema = object({ current_password: string(), password: newPassword });
export const profileChangeSchema = object({
  display_name: displayName,
  units,
  share_usage: boolean(),
});

export type SignInForm = InferType<typeof signInSchema>;
export type SignUpForm = InferType<typeof signUpSchema>;
export type RedeemForm = InferType<typeof redeemSchema>;
export type ResetForm = InferType<typeof resetSchema>;
export type PasswordChangeForm = InferType<typeof passwordChangeSchema>;
