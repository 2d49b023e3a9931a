import { scrubEvent } from '@pace/core/monitoring/scrubEvent';
import {
  BrowserClient,
  defaultStackParser,
  httpContextIntegration,
  linkedErrorsIntegration,
  makeBrowserOfflineTransport,
  makeFetchTransport,
  Scope,
} from '@sentry/browser';

export type SendReport = (error: unknown, tags: Record<string, string>) => void;

/** A client of our own making has none of the default breadcrumbs, sessions or tracing. */
export function connectSentry(dsn: string): SendReport {
  const transport = makeBrowserOfflineTransport(makeFetchTransport);
  const client = new BrowserClient({
    dsn,
    transport: (options) => transport({ ...options, flushAtStartup: true }),
    stackParser: defaultStackParser,
    integrations: [linkedErrorsIntegration(), httpContextIntegration()],
    sendClientReports: false,
    beforeSend: scrubEvent,
  });
  const scope = new Scope();
  scope.setClient(client);
  client.init();
  return (error, tags) => scope.captureException(error, { captureContext: { tags } });
}
