import type { WebSocket } from '@fastify/websocket';

export const POLICY_VIOLATION = 1008;
const CREDENTIAL_WAIT_MS = 10_000;

/** A browser cannot put headers on a socket, so a secret comes as the first message. */
export function onCredential(socket: WebSocket, admit: (credential: string) => void): void {
  const impatience = setTimeout(() => socket.close(POLICY_VIOLATION), CREDENTIAL_WAIT_MS);
  socket.once('close', () => clearTimeout(impatience));
  socket.once('message', (credential) => {
    clearTimeout(impatience);
    admit(String(credential));
  });
}
