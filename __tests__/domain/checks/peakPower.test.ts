import { checkPeakPower } from '@/domain/checks/peakPower';
import { buildModuleSpec } from '@/test/builders';

describe('checkPeakPower', () => {
  it('sums all module types', () => {
    const moduleSpecs = [buildModuleSpec(), buildModuleSpec({ pmaxW: 437.3, quantity: 3 })];
    expect(checkPeakPower(moduleSpecs, null).computedKwp).toBe(5.3119);
  });

  it('relates the deviation to the entered value', () => {
    expect(checkPeakPower([buildModuleSpec()], 5).deviationPct).toBeCloseTo(-20, 9);
  });

  it.each([380, 420])('does not warn at %d W, exactly 5 percent off', (pmaxW) => {
    expect(checkPeakPower([buildModuleSpec({ pmaxW })], 4).hasWarning).toBe(false);
  });

  it.each([379, 421])('warns at %d W', (pmaxW) => {
    expect(checkPeakPower([buildModuleSpec({ pmaxW })], 4).hasWarning).toBe(true);
  });

  it('does not warn before a value is entered', () => {
    expect(checkPeakPower([buildModuleSpec()], null).hasWarning).toBe(false);
  });

  it('warns without a deviation when 0 is entered', () => {
    expect(checkPeakPower([buildModuleSpec()], 0)).toMatchObject({
      deviationPct: null,
      hasWarning: true,
    });
  });

  it('computes nothing without a module type', () => {
    expect(checkPeakPower([], 4)).toBeNull();
  });

  it('computes nothing while a module type is incomplete', () => {
    expect(checkPeakPower([buildModuleSpec(), buildModuleSpec({ quantity: null })], 4)).toBeNull();
  });
});
