import type { FeedMessage } from './types';

/** Keeps the crew secret out of the API's addresses. A socket sends it as its first message. */
export const CREW_SECRET_HEADER = 'x-crew-secret';

export const HEARTBEAT_INTERVAL_MS = 15_000;

const MESSAGE_TYPES: unknown[] = [
  'view',
  'heartbeat',
  'not_shared',
  'throttled',
] satisfies FeedMessage['type'][];

/** `null` for anything that our server would not say, such as a Wi-Fi login page. */
export function parseFeedMessage(text: string): FeedMessage | null {
  try {
    const message = JSON.parse(text) as FeedMessage;
    return MESSAGE_TYPES.includes(message.type) ? message : null;
  } catch {
    return null;
  }
}
