import type { Siblings } from '@pace/client/platform/device';

interface Announcement {
  topic: string;
  detail: string;
}

export function createTabSiblings(): Siblings {
  const channel = new BroadcastChannel('pace.siblings');
  return {
    announce: (topic, detail) => channel.postMessage({ topic, detail } satisfies Announcement),

    listen(topic, listener) {
      const onMessage = ({ data }: MessageEvent<Announcement>): void => {
        if (data.topic === topic) listener(data.detail);
      };
      channel.addEventListener('message', onMessage);
      return () => channel.removeEventListener('message', onMessage);
    },
  };
}
