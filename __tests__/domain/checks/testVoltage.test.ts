import { recommendTestVoltage } from '@/domain/checks/testVoltage';
import { buildModuleSpec } from '@/test/builders';

describe('recommendTestVoltage', () => {
  it.each([
    ['below 120 V', 3, 31.9, 250],
    ['of exactly 120 V', 3, 32, 500],
    ['of exactly 500 V', 10, 40, 500],
    ['above 500 V', 10, 40.1, 1000],
    ['without a module count', null, 40, 1000],
    ['without module data', 2, null, 1000],
  ])('covers a system voltage %s', (_description, moduleCount, vocStcV, expectedVoltageV) => {
    expect(recommendTestVoltage(buildModuleSpec({ vocStcV }), moduleCount)).toBe(expectedVoltageV);
  });
});
