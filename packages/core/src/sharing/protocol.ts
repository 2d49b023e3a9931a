/** Keeps the crew secret out of the API's addresses. A socket sends it as its first message. */
export const CREW_SECRET_HEADER = 'x-crew-secret';

export const HEARTBEAT_INTERVAL_MS = 15_000;

export const NOT_SHARED_MESSAGE = 'This plan is no longer shared';
