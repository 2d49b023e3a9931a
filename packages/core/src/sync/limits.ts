export const SYNC_LIMITS = {
  /** Room for a whole race, since a held race that has ended travels in one request. */
  commandsPerRequest: 500,
  requestBytes: 1024 * 1024,
  plansPerPull: 25,
  /** Counted apart for the runner and for the crew, so that no crew link can block the runner. */
  recordsPerRole: 600,
  /** Beyond these, the receipts alone keep a removed record from coming back. */
  rememberedRemovals: 1000,
} as const;
