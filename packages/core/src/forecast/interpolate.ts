export function clamp(value: number, least: number, most: number): number {
  return Math.min(most, Math.max(least, value));
}

/** Reads the line through the points at `x`, level beyond its ends. `xs` never falls. */
export function interpolate(xs: readonly number[], ys: readonly number[], x: number): number {
  const right = xs.findIndex((knot) => knot >= x);
  if (right === 0) return ys[0]!;
  if (right === -1) return ys[ys.length - 1]!;
  const share = (x - xs[right - 1]!) / (xs[right]! - xs[right - 1]!);
  return ys[right - 1]! + share * (ys[right]! - ys[right - 1]!);
}

/**
 * Gives every station a time, in proportion to the rising `guideMin` between the known times and
 * after the last of them. A time that does not rise counts as unknown.
 */
export function fillTimes(
  timesMin: readonly (number | null)[],
  guideMin: readonly number[],
): number[] {
  const [knownGuideMin, knownMin] = [[0], [0]];
  timesMin.forEach((timeMin, index) => {
    if (timeMin === null || timeMin <= knownMin[knownMin.length - 1]!) return;
    knownGuideMin.push(guideMin[index]!);
    knownMin.push(timeMin);
  });
  const lastGuideMin = knownGuideMin[knownMin.length - 1]!;
  const lastRatio = lastGuideMin > 0 ? knownMin[knownMin.length - 1]! / lastGuideMin : 1;
  return timesMin.map((_, index) => {
    const atMin = guideMin[index]!;
    return atMin > lastGuideMin ? atMin * lastRatio : interpolate(knownGuideMin, knownMin, atMin);
  });
}

/** The time from the station before, or from the start. */
export function legMin(elapsedMin: readonly number[], index: number): number {
  return elapsedMin[index]! - (index > 0 ? elapsedMin[index - 1]! : 0);
}

/** -1 if there is none. */
export function lastKnownIndex(values: readonly unknown[]): number {
  return values.map((value) => value !== null).lastIndexOf(true);
}
