/** All that is ever recorded, each with the words that the privacy page shows for it. */
export const USAGE_EVENTS = {
  plan_created: 'You built a plan',
  splits_edited: 'You edited a plan’s splits',
  plans_compared: 'You compared plans',
  plan_exported: 'You exported a plan',
  plan_shared: 'You shared a plan',
  race_started: 'You went live',
  race_ended: 'You ended a race',
  race_requested: 'You requested a race',
} as const;

export type UsageEventName = keyof typeof USAGE_EVENTS;

export interface UsageEvent {
  /** Made by the device, so that a repeated batch counts once. */
  id: string;
  name: UsageEventName;
  /** The day in UTC, as `YYYY-MM-DD`. No time of day is kept. */
  occurred_on: string;
}

/** Also the most that a device holds: past it, the oldest are dropped. */
export const MAX_USAGE_BATCH = 100;
