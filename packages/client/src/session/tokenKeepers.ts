import type { Tokens } from '@pace/core/account/types';
import { TOKEN_MODE_HEADER } from '@pace/core/http/protocol';
import type { KeyValueStore } from '../platform/device';

/** Where a session's tokens rest between requests. */
export interface TokenKeeper {
  /** Tells the server how to hand tokens over. */
  headers: Record<string, string>;
  read(userId: string): Promise<Partial<Tokens>>;
  write(userId: string, tokens: Partial<Tokens>): Promise<void>;
  remove(userId: string): Promise<void>;
}

/** For phones, with the keychain as the store. */
export function tokensInSecrets(secrets: KeyValueStore): TokenKeeper {
  const keyOf = (userId: string) => `tokens.v1.${userId}`;
  return {
    headers: {},
    read: async (userId) => JSON.parse((await secrets.get(keyOf(userId))) ?? '{}'),
    write: (userId, tokens) => secrets.set(keyOf(userId), JSON.stringify(tokens)),
    remove: (userId) => secrets.remove(keyOf(userId)),
  };
}

/** For the website: the browser keeps HttpOnly cookies, which no script can read or write. */
export const tokensInCookies: TokenKeeper = {
  headers: { [TOKEN_MODE_HEADER]: 'cookie' },
  read: async () => ({}),
  write: async () => {},
  remove: async () => {},
};
