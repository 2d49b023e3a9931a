import { CREW_SECRET_HEADER } from '@pace/core/sharing/protocol';
import type { FeedMessage, FollowerView } from '@pace/core/sharing/types';
import { completeMessage, type WireMessage } from '@pace/core/sharing/wire';
import { OfflineError, ServerError } from '../http/errors';
import { sendRequest } from '../http/request';
import { socketUrl } from '../http/socketUrl';
import type { ServerLink } from '../platform/platform';
import type { FeedAccess, LiveFeed } from './liveFeed';

function feedPath(
  { kind, token, followId }: FeedAccess,
  suffix: '' | '/stream',
  held: FollowerView | null,
): string {
  const path = kind === 'crew' ? '/crew-link' : `/shares/${token}`;
  const query = kind === 'crew' ? [] : [`follow=${followId}`];
  if (held) query.push(`tag=${held.tag}`, `history_tag=${encodeURIComponent(held.history_tag)}`);
  return `${path}${suffix}${query.length > 0 ? '?' : ''}${query.join('&')}`;
}

function refusalAsMessage(error: unknown): FeedMessage {
  const code = error instanceof ServerError && error.code;
  if (code === 'not_shared' || code === 'throttled') return { type: code };
  throw error;
}

export function createSocketLiveFeed(link: ServerLink): LiveFeed {
  return {
    async read(access, held = null) {
      const reply = await sendRequest<WireMessage>(link, {
        method: 'GET',
        path: feedPath(access, '', held),
        headers: access.kind === 'crew' ? { [CREW_SECRET_HEADER]: access.token } : {},
      }).catch(refusalAsMessage);
      const message = completeMessage(reply, held);
      if (!message) throw new OfflineError();
      return message;
    },

    listen(access, events, heldAtFirst = null) {
      let held = heldAtFirst;
      let isWanted = true;
      const socket = link.openSocket(socketUrl(link.serverUrl, feedPath(access, '/stream', held)), {
        onOpen() {
          if (isWanted && access.kind === 'crew') socket.send(access.token);
        },
        onMessage(text) {
          if (!isWanted) return;
          const message = completeMessage(JSON.parse(text) as WireMessage, held);
          // One was lost. The next connection names what is really held, and is sent the rest.
          if (!message) return giveUp();
          if (message.type === 'view') held = message.view;
          events.onMessage(message);
        },
        onClose() {
          if (isWanted) events.onDown();
        },
      });

      function stop(): void {
        isWanted = false;
        socket.close();
      }

      function giveUp(): void {
        stop();
        events.onDown();
      }

      return stop;
    },
  };
}
