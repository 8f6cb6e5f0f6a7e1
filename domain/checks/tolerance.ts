const PRECISION = 1e9;

/**
 * Binary rounding error would flag 357.2 V against 376 V although it is exactly 5 % off. Nine
 * decimals remove it and are far below the resolution of any tester.
 */
export function removeRoundingError(value: number): number {
  return Math.round(value * PRECISION) / PRECISION;
}

export function computeDeviationPct(value: number, reference: number): number {
  return ((value - reference) / reference) * 100;
}

export function exceedsTolerance(deviationPct: number, tolerancePct: number): boolean {
  return removeRoundingError(Math.abs(deviationPct)) > tolerancePct;
}
