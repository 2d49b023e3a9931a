import type { FastifyInstance, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** A mail server's refusal quotes the recipient. */
function withoutAddresses(text = ''): string {
  return text.replace(/[^\s<>"/@]{1,64}@[^\s<>"/]{1,255}/g, '[address]');
}

/** Errors are logged by chosen fields, since PostgreSQL's others quote the row at fault. */
export function loggerOptions(level: string, stream?: LogStream): FastifyServerOptions['logger'] {
  return {
    level,
    stream,
    // Plugins log addresses under these names.
    redact: ['path', 'url'],
    serializers: {
      req: ({ method }) => ({ method }),
      err: ({ name, code, message, stack }) => ({
        type: name,
        code,
        message: withoutAddresses(message),
        stack: withoutAddresses(stack),
      }),
    },
  };
}

/** Logs the route's pattern and never the address, which can hold a share code or a crew link. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', async ({ log, method, routeOptions }, { statusCode, elapsedTime }) => {
    const route = routeOptions.url ?? null;
    log.info({ method, route, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
  });
}
