import type { Monitoring } from '@pace/client/platform/monitoring';
import { scrubEvent } from '@pace/core/monitoring/scrubEvent';
import { captureException, init, setTag, setTags } from '@sentry/react-native';

const NO_PLAN = 'none';

/** Sentry's native half keeps each report on disk until it can be sent. */
export function createPhoneMonitoring(dsn: string): Monitoring {
  if (dsn === '') return { report() {}, setPlanStatus() {} };

  init({
    dsn,
    beforeSend: scrubEvent,
    // A native crash skips `beforeSend`, so nothing personal may be gathered in the first place.
    sendDefaultPii: false,
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    sendClientReports: false,
  });
  setTags({ kind: 'crash', plan_status: NO_PLAN });

  return {
    report(error, { kind, planStatus }) {
      captureException(error, { tags: { kind, ...(planStatus && { plan_status: planStatus }) } });
    },
    setPlanStatus: (status) => setTag('plan_status', status ?? NO_PLAN),
  };
}
