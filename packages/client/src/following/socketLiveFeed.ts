import { CREW_SECRET_HEADER } from '@pace/core/sharing/protocol';
import type { FeedMessage, ViewMessage } from '@pace/core/sharing/types';
import { ServerError } from '../http/errors';
import { sendRequest } from '../http/request';
import type { ServerLink } from '../platform/platform';
import type { FeedAccess, LiveFeed } from './liveFeed';

function feedPath({ kind, token, followId }: FeedAccess, suffix: '' | '/stream'): string {
  return kind === 'crew' ? `/crew-link${suffix}` : `/shares/${token}${suffix}?follow=${followId}`;
}

function refusalAsMessage(error: unknown): FeedMessage {
  const code = error instanceof ServerError && error.code;
  if (code === 'not_shared' || code === 'throttled') return { type: code };
  throw error;
}

export function createSocketLiveFeed(link: ServerLink): LiveFeed {
  return {
    read: (access) =>
      sendRequest<ViewMessage>(link, {
        method: 'GET',
        path: feedPath(access, ''),
        headers: access.kind === 'crew' ? { [CREW_SECRET_HEADER]: access.token } : {},
      }).catch(refusalAsMessage),

    listen(access, events) {
      let isWanted = true;
      const url = link.serverUrl.replace(/^http/, 'ws') + feedPath(access, '/stream');
      const socket = link.openSocket(url, {
        onOpen() {
          if (isWanted && access.kind === 'crew') socket.send(access.token);
        },
        onMessage(text) {
          if (isWanted) events.onMessage(JSON.parse(text) as FeedMessage);
        },
        onClose() {
          if (isWanted) events.onDown();
        },
      });
      return () => {
        isWanted = false;
        socket.close();
      };
    },
  };
}
