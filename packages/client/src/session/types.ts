import type {
  PasswordChangeForm,
  RedeemForm,
  ResetForm,
  SignInForm,
  SignUpForm,
} from '@pace/core/account/schemas';
import type { Profile, ProfileChange } from '@pace/core/account/types';
import type { Units } from '@pace/core/plan/types';
import type { Atom } from 'jotai/vanilla';
import type { Api } from '../http/api';
import type { BackgroundTask } from '../sync/backgroundTask';
import type { SignInOutcome } from './authClient';

export type Session =
  | { state: 'loading' }
  | { state: 'signedOut' }
  /** An expired session stops only what needs the server. Plans and a live race carry on. */
  | { state: 'signedIn'; profile: Profile; expired: boolean };

/** What the session needs from the rest of the client. */
export interface SessionHooks {
  /** There is something to send, or a way to send it again. */
  wakeSender(): void;
  /** Called once the account is signed out: close its database, and erase all that is its. */
  eraseAccountData(userId: string): Promise<void>;
}

/** Whatever fails here rejects with a message for the user. */
export interface SessionStore {
  sessionAtom: Atom<Session>;
  /** The account's units, or the device's when nobody is signed in. */
  unitsAtom: Atom<Units>;
  /** The same `Api` for the same account. */
  apiFor(userId: string): Api;
  /** Sends changes to the profile, and picks up other devices'. */
  profileTask(userId: string): BackgroundTask;

  signUp(form: SignUpForm): Promise<SignInOutcome>;
  signIn(form: SignInForm): Promise<SignInOutcome>;
  /** Confirms the address if its account is signed in here, and signs in otherwise. */
  redeemCode(form: RedeemForm): Promise<SignInOutcome>;
  resetPassword(form: ResetForm): Promise<SignInOutcome>;
  /** Works offline. Unless the copy is erased, unsent work goes at the account's next sign-in. */
  signOut(options?: { eraseCopy: boolean }): Promise<void>;

  /** Works offline. With nobody signed in, only the units are kept. */
  changeProfile(change: ProfileChange): Promise<void>;
  sendConfirmation(): Promise<void>;
  changePassword(form: PasswordChangeForm): Promise<void>;
  deleteAccount(): Promise<void>;
  close(): void;
}
