import { sendRequest, type HttpLink } from '@pace/client/http/request';
import type { Monitoring } from '@pace/client/platform/monitoring';
import type { PlanStatus } from '@pace/core/plan/types';
import type { SendReport } from './sentry';

const DSN_KEY = 'pace.monitoring.dsn';
/** How browsers say that a screen's code could not be fetched. Being offline is not a failure. */
const DOWNLOAD_FAILURE = /dynamically imported module|Importing a module script failed/;

/** The server's setting, remembered for a start with no network. Empty means none. */
async function findDsn(link: HttpLink): Promise<string> {
  try {
    const request = { method: 'GET', path: '/monitoring' } as const;
    const { dsn } = await sendRequest<{ dsn: string | null }>(link, request);
    localStorage.setItem(DSN_KEY, dsn ?? '');
    return dsn ?? '';
  } catch (error) {
    const remembered = localStorage.getItem(DSN_KEY);
    if (remembered === null) throw error;
    return remembered;
  }
}

async function connect(link: HttpLink): Promise<SendReport | null> {
  try {
    const dsn = await findDsn(link);
    return dsn ? (await import('./sentry')).connectSentry(dsn) : null;
  } catch {
    await new Promise((resolve) => window.addEventListener('online', resolve, { once: true }));
    return connect(link);
  }
}

/** Catches crashes from the start, but loads Sentry only after `mayLoad`, and only with a DSN. */
export function createBrowserMonitoring(link: HttpLink, mayLoad: Promise<void>): Monitoring {
  const connection = mayLoad.then(() => connect(link));
  let currentStatus: PlanStatus | null = null;

  const monitoring: Monitoring = {
    report(error, { kind, planStatus }) {
      if (error instanceof Error && DOWNLOAD_FAILURE.test(error.message)) return;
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
