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

/** Like `interpolate`, but in proportion beyond the ends: twice as slow here is twice as slow there. */
export function interpolateTime(xs: readonly number[], ys: readonly number[], x: number): number {
  return (interpolate(xs, ys, x) * x) / clamp(x, xs[0]!, xs[xs.length - 1]!);
}
