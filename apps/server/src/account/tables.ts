import type { Units } from '@pace/core/plan/types';
import type { Generated } from 'kysely';

export type CodePurpose = 'confirm' | 'sign_in' | 'reset';

export interface AccountTables {
  profiles: {
    id: Generated<string>;
    email: string;
    display_name: Generated<string>;
    units: Generated<Units>;
    share_usage: Generated<boolean>;
    password_hash: string | null;
    email_confirmed_at: Date | null;
    created_at: Generated<Date>;
  };
  sessions: {
    id: Generated<string>;
    user_id: string;
    expires_at: Date;
  };
  session_tokens: {
    refresh_hash: string;
    /** The refresh token that this pair was given for. */
    parent_hash: string | null;
    access_hash: string;
    access_expires_at: Date;
    session_id: string;
  };
  mailed_codes: {
    id: Generated<string>;
    email: string;
    purpose: CodePurpose;
    /** `null` until the mail is being sent. */
    code_hash: string | null;
    tries: Generated<number>;
    expires_at: Date;
  };
  throttles: {
    key: string;
    points: number;
    /** Milliseconds since 1970. */
    expire: number | null;
  };
  usage_events: {
    id: string;
    user_id: string;
    name: string;
    occurred_on: string;
  };
}
