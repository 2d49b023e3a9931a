import type { Siblings } from '@pace/client/platform/device';

interface SiblingHub {
  /** One more tab. Like a BroadcastChannel, it hears the others, later, and never itself. */
  join(): Siblings;
}

export function createSiblingHub(): SiblingHub {
  const subscriptions = new Set<{ tab: Siblings; topic: string; hear(detail: string): void }>();

  function join(): Siblings {
    const tab: Siblings = {
      announce(topic, detail) {
        setImmediate(() => {
          for (const subscription of subscriptions) {
            if (subscription.tab !== tab && subscription.topic === topic) subscription.hear(detail);
          }
        });
      },
      listen(topic, hear) {
        const subscription = { tab, topic, hear };
        subscriptions.add(subscription);
        return () => subscriptions.delete(subscription);
      },
    };
    return tab;
  }

  return { join };
}
