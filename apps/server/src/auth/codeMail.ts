import { CODE_LIFE_MIN } from '@pace/core/account/limits';
import type { CodePurpose } from '../account/tables';
import type { Mail } from '../mail/mailer';

const WORDING: Record<CodePurpose, { subject: string; opening: string; path: string }> = {
  confirm: {
    subject: 'Confirm your address for Pace Planner',
    opening: 'Welcome. To confirm your address, type this code in Settings, where you signed up:',
    path: '/sign-in/code',
  },
  sign_in: {
    subject: 'Sign in to Pace Planner',
    opening: 'To sign in, type this code:',
    path: '/sign-in/code',
  },
  reset: {
    subject: 'Reset your Pace Planner password',
    opening: 'To choose a new password, type this code:',
    path: '/reset-password',
  },
};

export function writeCodeMail(
  publicUrl: string,
  { email, purpose }: { email: string; purpose: CodePurpose },
  code: string,
): Mail {
  const { subject, opening, path } = WORDING[purpose];
  const paragraphs = [
    opening,
    code,
    `Or open this link on the same device:\n${publicUrl}${path}?${new URLSearchParams({ email, code })}`,
    `It works once, for ${CODE_LIFE_MIN} minutes. If you did not ask for it, ignore this e-mail.`,
  ];
  return { to: email, subject, text: paragraphs.join('\n\n') };
}
