import type { Units } from '../plan/types';
import type { Instant } from '../time/types';

export interface Profile {
  id: string;
  email: string;
  /** What followers see. Empty until the runner chooses one. */
  display_name: string;
  units: Units;
  share_usage: boolean;
  created_at: Instant;
  email_confirmed: boolean;
  has_password: boolean;
}

export type ProfileChange = Partial<Pick<Profile, 'display_name' | 'units' | 'share_usage'>>;

export interface Tokens {
  access_token: string;
  refresh_token: string;
}

export interface ProfileReply {
  profile: Profile;
}

/** The tokens are left out when they travel as cookies. */
export interface SignInReply extends ProfileReply, Partial<Tokens> {
  /** The address had a password that its owner never confirmed, so that password was ended. */
  needs_new_password: boolean;
}
