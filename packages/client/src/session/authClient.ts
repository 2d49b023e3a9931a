import type { RedeemForm, ResetForm, SignInForm, SignUpForm } from '@pace/core/account/schemas';
import type { Profile } from '@pace/core/account/types';

export interface SignInOutcome {
  profile: Profile;
  /** The address was proved for the first time, away from the session that set its password. */
  needsNewPassword: boolean;
}

/** The ways in and out of an account. It keeps the tokens, so nothing else ever sees one. */
export interface AuthClient {
  signUp(form: SignUpForm): Promise<SignInOutcome>;
  signIn(form: SignInForm): Promise<SignInOutcome>;
  sendMagicLink(email: string): Promise<void>;
  redeemCode(form: RedeemForm): Promise<SignInOutcome>;
  sendResetLink(email: string): Promise<void>;
  resetPassword(form: ResetForm): Promise<SignInOutcome>;
  /** The headers that make a request this account's. The server refuses them for any other. */
  credentialsFor(userId: string): Promise<Record<string, string>>;
  refresh(userId: string): Promise<void>;
  /** Ends the session on the server, and then forgets its tokens. */
  signOut(userId: string): Promise<void>;
}
