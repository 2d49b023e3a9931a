/** A row's times are kept in slots: each station's arrival, then its departure, the finish last. */
export function slotOf(stationIndex: number, isLeaving = false): number {
  return 2 * stationIndex + Number(isLeaving);
}

export function isDeparture(slot: number): boolean {
  return slot % 2 === 1;
}

/** The arrival at the same station. */
export function arrivalSlot(slot: number): number {
  return slot - (slot % 2);
}
