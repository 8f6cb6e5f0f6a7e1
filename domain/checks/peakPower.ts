import { PEAK_POWER_TOLERANCE_PCT } from '@/constants/checkLimits';
import type { ModuleSpec } from '@/types/report';

import { computeDeviationPct, exceedsTolerance, removeRoundingError } from './tolerance';

export interface PeakPowerCheck {
  computedKwp: number;
  /** Computed relative to entered peak power. Null while the entered value is missing or 0. */
  deviationPct: number | null;
  hasWarning: boolean;
}

/** Returns null until every module type has its power and quantity: a partial sum would mislead. */
export function checkPeakPower(
  moduleSpecs: ModuleSpec[],
  enteredKwp: number | null,
): PeakPowerCheck | null {
  if (moduleSpecs.length === 0) return null;
  let totalW = 0;
  for (const { pmaxW, quantity } of moduleSpecs) {
    if (pmaxW === null || quantity === null) return null;
    totalW += pmaxW * quantity;
  }
  const computedKwp = removeRoundingError(totalW / 1000);

  if (enteredKwp === null) return { computedKwp, deviationPct: null, hasWarning: false };
  if (enteredKwp === 0) return { computedKwp, deviationPct: null, hasWarning: computedKwp > 0 };
  const deviationPct = computeDeviationPct(computedKwp, enteredKwp);
  const hasWarning = exceedsTolerance(deviationPct, PEAK_POWER_TOLERANCE_PCT);
  return { computedKwp, deviationPct, hasWarning };
}
