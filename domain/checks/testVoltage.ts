import type { ModuleSpec, TestVoltage } from '@/types/report';

import { removeRoundingError } from './tolerance';

const SYSTEM_VOLTAGE_FACTOR = 1.25;

export function computeSystemVoltageV(
  { vocStcV }: ModuleSpec,
  moduleCount: number | null,
): number | null {
  if (vocStcV === null || moduleCount === null) return null;
  return removeRoundingError(moduleCount * vocStcV * SYSTEM_VOLTAGE_FACTOR);
}

export function recommendTestVoltage(
  moduleSpec: ModuleSpec,
  moduleCount: number | null,
): TestVoltage {
  const systemVoltageV = computeSystemVoltageV(moduleSpec, moduleCount);
  if (systemVoltageV === null || systemVoltageV > 500) return 1000;
  return systemVoltageV < 120 ? 250 : 500;
}
