import type { Monitoring } from '@pace/client/platform/monitoring';
import type { PlanStatus } from '@pace/core/plan/types';
import type { SendReport } from './sentry';

const DSN_KEY = 'pace.monitoring.dsn';
const DSN_TIMEOUT_MS = 10_000;

/** The DSN is the server's setting. It is remembered, for a start with no network. */
async function findDsn(): Promise<string | null> {
  try {
    const reply = await fetch('/monitoring', { signal: AbortSignal.timeout(DSN_TIMEOUT_MS) });
    const { dsn } = (await reply.json()) as { dsn: string | null };
    if (reply.ok) localStorage.setItem(DSN_KEY, dsn ?? '');
  } catch {
    // Being offline is not a failure.
  }
  return localStorage.getItem(DSN_KEY);
}

async function connect(): Promise<SendReport | null> {
  const dsn = await findDsn();
  return dsn ? (await import('./sentry')).connectSentry(dsn) : null;
}

/** Catches crashes from the start, but loads Sentry only after `mayLoad`, and only with a DSN. */
export function createBrowserMonitoring(mayLoad: Promise<void>): Monitoring {
  const connection = mayLoad.then(connect).catch(() => null);
  let currentStatus: PlanStatus | null = null;

  const monitoring: Monitoring = {
    report(error, { kind, planStatus }) {
      const tags = { kind, plan_status: planStatus ?? currentStatus ?? 'none' };
      void connection.then((send) => send?.(error, tags));
    },
    setPlanStatus(status) {
      currentStatus = status;
    },
  };

  const reportCrash = (error: unknown): void => monitoring.report(error, { kind: 'crash' });
  // An event with no error is the browser's remark, such as that a resize took two frames.
  window.addEventListener('error', ({ error }) => error && reportCrash(error));
  window.addEventListener('unhandledrejection', ({ reason }) => reportCrash(reason));
  return monitoring;
}
