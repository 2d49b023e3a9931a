import { SYNC_HEARTBEAT_MS, type SyncNotice, type TicketReply } from '@pace/core/sync/protocol';
import type { Api } from '../http/api';
import { socketUrl } from '../http/socketUrl';
import type { Socket } from '../platform/device';
import type { ServerLink } from '../platform/platform';
import { backoffMs, createTimer } from './timing';

/** A socket that lost its signal never closes, so a missed heartbeat counts as closed. */
const SILENCE_LIMIT_MS = SYNC_HEARTBEAT_MS + 15_000;
/** Each reopening also pulls, so where sockets are blocked this is how often the app polls. */
const LONGEST_REST_MS = 30_000;

interface NoticeStream {
  /** Does nothing while the socket is open or resting. */
  open(): Promise<void>;
  close(): void;
}

interface StreamEvents {
  onNotice(notice: SyncNotice): void;
  /** The socket was lost, and it is time to open it again. */
  onRested(): void;
}

function parseNotice(text: string): SyncNotice | null {
  try {
    const notice = JSON.parse(text) as SyncNotice;
    return notice.type === 'plan' || notice.type === 'digest' ? notice : null;
  } catch {
    return null;
  }
}

/** Hears of other devices' changes, so that an idle app makes no requests. */
export function createNoticeStream(link: ServerLink, api: Api, events: StreamEvents): NoticeStream {
  const silenceTimer = createTimer(link.clock, rest);
  const restTimer = createTimer(link.clock, () => {
    close();
    events.onRested();
  });
  /** Events of any other attempt are ignored. */
  let attempt: { socket?: Socket } | null = null;
  let failureCount = 0;

  function close(): void {
    const socket = attempt?.socket;
    attempt = null;
    silenceTimer.clear();
    restTimer.clear();
    socket?.close();
  }

  function rest(): void {
    close();
    attempt = {};
    restTimer.set(backoffMs(failureCount++, LONGEST_REST_MS));
  }

  function onMessage(text: string): void {
    const notice = parseNotice(text);
    if (!notice) return;
    failureCount = 0;
    silenceTimer.set(SILENCE_LIMIT_MS);
    events.onNotice(notice);
  }

  async function open(): Promise<void> {
    if (attempt) return;
    const mine: { socket?: Socket } = {};
    attempt = mine;
    try {
      const { ticket } = await api.request<TicketReply>({ method: 'POST', path: '/sync/tickets' });
      if (attempt !== mine) return;
      mine.socket = link.openSocket(socketUrl(link.serverUrl, '/sync/stream'), {
        onOpen: () => attempt === mine && mine.socket?.send(ticket),
        onMessage: (text) => attempt === mine && onMessage(text),
        onClose: () => attempt === mine && rest(),
      });
      silenceTimer.set(SILENCE_LIMIT_MS);
    } catch (error) {
      if (attempt === mine) close();
      throw error;
    }
  }

  return { open, close };
}
