/** A UTC moment in ISO 8601, such as `2024-07-20T14:32:10.000Z`. */
export type Instant = string;

/** `YYYY-MM-DD` in the race's time zone. */
export type LocalDate = string;

/** `HH:mm` on a 24-hour clock in the race's time zone. */
export type LocalTime = string;

/** A time zone as plain offsets, because named zones rest on `Intl`, which differs on Hermes. */
export interface RaceZone {
  /** The IANA name, for display only. */
  name: string;
  /** Minutes east of UTC before the first change. */
  initial_offset_min: number;
  /** In rising order. */
  changes: [at_epoch_min: number, offset_min: number][];
}
