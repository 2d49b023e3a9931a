import { InputError } from './inputError';

const LIMITS = { MB: 50, rows: 250_000, columns: 1000, cells: 15_000_000 };

export function requireWithinLimit(count: number, unit: keyof typeof LIMITS): void {
  if (count <= LIMITS[unit]) return;
  throw new InputError(
    `This file is over the limit of ${LIMITS[unit].toLocaleString('en')} ${unit}.`,
  );
}
