import { parseNumericInput } from '@/domain/input/parseNumericInput';
import { buildLocalization, GERMAN_LOCALE } from '@/test/builders';
import { describeNumericError, describeUnderstoodValue } from '@/utils/describeNumericInput';

function describeError(fieldName, text, localization = buildLocalization()) {
  const { reason } = parseNumericInput(fieldName, text);
  return describeNumericError(fieldName, text, reason, localization);
}

function describeValue(fieldName, text) {
  const result = parseNumericInput(fieldName, text);
  return describeUnderstoodValue(fieldName, text, result, buildLocalization());
}

describe('describeNumericError', () => {
  it.each([
    ['betaVocPctPerK', '0.27', 'Enter a value from −1 to 0, for example −0.27'],
    ['vocV', 'high', 'Enter a number, for example 376.5'],
    ['vocV', '376 A', 'Enter the value in V, for example 376.5'],
    ['vocV', '1.050', 'Thousands or decimals? Enter it like 1050 or like 1.05'],
    ['moduleCount', '12.5', 'Enter a whole number, for example 12'],
    ['moduleCount', '12 V', 'Enter a whole number, for example 12'],
    ['insPosMOhm', '<0.2', 'Enter 0 for a reading below the tester’s range'],
    ['vocV', '<5', 'Enter a number, for example 376.5'],
  ])('says what to enter in %s instead of "%s"', (fieldName, text, message) => {
    expect(describeError(fieldName, text)).toBe(message);
  });

  it("writes the example with the region's decimal separator", () => {
    expect(describeError('vocV', 'hoch', buildLocalization(GERMAN_LOCALE))).toContain('376,5');
  });
});

describe('describeUnderstoodValue', () => {
  it.each([
    ['vocV', 'three hundred point five', '= 300.5 V'],
    ['irradianceWm2', '1.000', '= 1000 W/m²'],
    ['insPosMOhm', '500 kΩ', '= 0.5 MΩ'],
    ['insPosMOhm', 'greater than 199', '= >199 MΩ'],
    ['moduleCount', 'twelve', '= 12'],
  ])('shows how %s understood "%s"', (fieldName, text, description) => {
    expect(describeValue(fieldName, text)).toBe(description);
  });

  it.each([
    ['vocV', '376,5'],
    ['betaVocPctPerK', '−0.27'],
    ['insPosMOhm', '>199'],
  ])('adds nothing in %s to the plain number "%s"', (fieldName, text) => {
    expect(describeValue(fieldName, text)).toBeUndefined();
  });
});
