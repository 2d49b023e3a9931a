const LOCK_NAME = 'pace.sqlite';
const ASK_AGAIN_MS = 250;
const BLOCKED_AFTER_MS = 3000;

export interface LeadershipEvents {
  /** Another tab is waiting for the lead. */
  onAsked(): void;
  /** The leading tab has stopped answering, or has let go after all. */
  onBlocked(isBlocked: boolean): void;
}

/** Waits until this tab alone may open the databases. Returns the function that gives that up. */
export function takeLead({ onAsked, onBlocked }: LeadershipEvents): Promise<() => void> {
  const channel = new BroadcastChannel(LOCK_NAME);
  channel.addEventListener('message', onAsked);
  const ask = (): void => channel.postMessage('step down');
  const asking = setInterval(ask, ASK_AGAIN_MS);
  const patience = setTimeout(() => onBlocked(true), BLOCKED_AFTER_MS);

  const lead = new Promise<() => void>((resolve, reject) => {
    navigator.locks
      .request(LOCK_NAME, () => new Promise<void>((stepDown) => resolve(stepDown)))
      .catch(reject)
      .finally(() => channel.close());
  });
  ask();

  return lead.finally(() => {
    clearInterval(asking);
    clearTimeout(patience);
    onBlocked(false);
  });
}
