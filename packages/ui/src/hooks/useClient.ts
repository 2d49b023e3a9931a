import type { AccountClient, Client } from '@pace/client/client';
import { createContext, useContext } from 'react';

export const ClientContext = createContext<Client | null>(null);
export const AccountContext = createContext<AccountClient | null>(null);

export function useClient(): Client {
  const client = useContext(ClientContext);
  if (!client) throw new Error('useClient needs <App> above it.');
  return client;
}

/** The signed-in runner's stores, on the screens that need a session. */
export function useAccount(): AccountClient {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount is only for screens that need a session.');
  return account;
}
