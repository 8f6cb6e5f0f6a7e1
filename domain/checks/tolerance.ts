/**
 * Absorbs binary rounding error, which would flag 357.2 V against 376 V although it is exactly
 * 5 % off. It is far below the resolution of any tester.
 */
const ROUNDING_MARGIN_PCT = 1e-9;

export function computeDeviationPct(value: number, reference: number): number {
  return ((value - reference) / reference) * 100;
}

export function exceedsTolerance(deviationPct: number, tolerancePct: number): boolean {
  return Math.abs(deviationPct) > tolerancePct + ROUNDING_MARGIN_PCT;
}
