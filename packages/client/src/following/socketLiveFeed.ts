import { CREW_SECRET_HEADER, parseFeedMessage } from '@pace/core/sharing/protocol';
import type { ServerLink } from '../platform/platform';
import type { FeedAccess, LiveFeed } from './liveFeed';

function feedPath({ kind, token, followId }: FeedAccess, suffix: '' | '/stream'): string {
  return kind === 'crew' ? `/crew-link${suffix}` : `/shares/${token}${suffix}?follow=${followId}`;
}

export function createSocketLiveFeed(link: ServerLink): LiveFeed {
  return {
    async read(access) {
      const response = await link.fetch(link.serverUrl + feedPath(access, ''), {
        headers: access.kind === 'crew' ? { [CREW_SECRET_HEADER]: access.token } : {},
      });
      const message = parseFeedMessage(await response.text());
      if (!message) throw new Error('The answer did not come from our server.');
      return message;
    },

    listen(access, events) {
      let wanted = true;
      const url = link.serverUrl.replace(/^http/, 'ws') + feedPath(access, '/stream');
      const socket = link.openSocket(url, {
        onOpen() {
          if (access.kind === 'crew') socket.send(access.token);
        },
        onMessage(text) {
          const message = parseFeedMessage(text);
          if (wanted && message) events.onMessage(message);
        },
        onClose() {
          if (wanted) events.onDown();
        },
      });
      return () => {
        wanted = false;
        socket.close();
      };
    },
  };
}
