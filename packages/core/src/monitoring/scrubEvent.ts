import { scrubMessage } from './scrubMessage';

interface Frame {
  filename?: string;
}

interface Exception {
  type?: string;
  value?: string;
  mechanism?: object;
  stacktrace?: { frames?: Frame[] };
}

/** The parts of a Sentry event that need more than copying. */
interface MonitoringEvent {
  message?: string;
  exception?: { values?: Exception[] };
  tags?: object;
  contexts?: Record<string, object | undefined>;
  request?: { headers?: object };
}

const EVENT_FIELDS = [
  ...['event_id', 'timestamp', 'level', 'platform', 'sdk'],
  ...['environment', 'release', 'dist', 'debug_meta'],
];
const ERROR_CLASS = /^([A-Z][A-Za-z3]*)?(Error|Exception|Rejection)$/;
/** Anything else is a page's address, or a line of the message that was mistaken for a frame. */
const SCRIPT_FILE = /^[^?#\s]*\.(js|tsx?|wasm|bundle|jsbundle)$/;

function pick(source: object | undefined, fields: string[]): object {
  return Object.fromEntries(Object.entries(source ?? {}).filter(([key]) => fields.includes(key)));
}

function scrubException({ type = '', value = '', mechanism, stacktrace }: Exception): Exception {
  const frames = stacktrace?.frames
    ?.filter(({ filename = '' }) => SCRIPT_FILE.test(filename))
    .map((frame) => pick(frame, ['filename', 'function', 'lineno', 'colno', 'in_app']));
  return {
    type: ERROR_CLASS.test(type) ? type : 'Error',
    value: scrubMessage(value),
    mechanism: mechanism && pick(mechanism, ['type', 'handled', 'exception_id', 'parent_id']),
    stacktrace: frames?.length ? { frames } : undefined,
  };
}

/**
 * Sentry's `beforeSend` on every platform. It copies what is known to be impersonal and drops the
 * rest, so a field that a later Sentry adds stays on the device.
 */
export function scrubEvent<Event extends MonitoringEvent>(event: Event): Event {
  const { message, exception, tags, contexts, request } = event;
  const scrubbed: MonitoringEvent = {
    ...pick(event, EVENT_FIELDS),
    message: message && scrubMessage(message),
    exception: exception && { values: exception.values?.map(scrubException) },
    tags: pick(tags, ['kind', 'plan_status']),
    contexts: {
      os: pick(contexts?.os, ['name', 'version']),
      device: pick(contexts?.device, ['family', 'model']),
    },
    request: { headers: pick(request?.headers, ['User-Agent']) },
  };
  return scrubbed as Event;
}
