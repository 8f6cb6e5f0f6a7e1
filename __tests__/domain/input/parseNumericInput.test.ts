import { isBelowRangeText, parseNumericInput } from '@/domain/input/parseNumericInput';

describe('parseNumericInput', () => {
  it.each([
    ['a decimal point', 'vocV', '412.3', 412.3],
    ['a decimal comma', 'vocV', '412,3', 412.3],
    ['missing decimals', 'vocV', '412,', 412],
    ['a missing integer part', 'iscA', ',7', 0.7],
    ['a space after the separator', 'iscA', '9, 7', 9.7],
    ['a spoken separator between digits', 'iscA', '9 point 07', 9.07],
    ['the last of two separators as the decimal one', 'vocV', '1,204.5', 1204.5],
    ['a thousands separator in irradiance', 'irradianceWm2', '1.040', 1040],
    ['three decimals in a current', 'iscA', '9.125', 9.125],
    ['three decimals after a leading zero', 'insPosMOhm', '0.750', 0.75],
    ['three spoken decimals in insulation', 'insPosMOhm', 'one point two five zero', 1.25],
    ['an en dash and a space as the sign', 'moduleTempC', '– 7', -7],
    ['a spoken sign', 'betaVocPctPerK', 'minus point two nine', -0.29],
    ['negative zero as zero', 'moduleTempC', '-0', 0],
    ['"a hundred"', 'vocV', 'a hundred and four', 104],
    ['a count of hundreds', 'vocV', 'twelve hundred fifty', 1250],
    ['"oh" as a digit', 'iscA', 'oh point oh four', 0.04],
    ['a German compound', 'irradianceWm2', 'eintausendeinundzwanzig', 1021],
    ['a German compound split into words', 'vocV', 'vier hundert zwei und dreißig', 432],
    ['German decimals as one number', 'iscA', 'neun Komma fünfundzwanzig', 9.25],
    ['a German article as one', 'moduleCount', 'ein Modul', 1],
    ['a decomposed umlaut', 'moduleCount', 'zwo\u0308lf', 12],
    ['a unit in any letter case', 'peakPowerKwp', '7,5 KWP', 7.5],
    ['a unit that ends in a digit', 'irradianceWm2', '910W/m2', 910],
    ['a unit of several words', 'irradianceWm2', '910 Watt pro Quadratmeter', 910],
    ['a unit variant', 'betaVocPctPerK', '-0.29 %/°C', -0.29],
    ['the ohm sign', 'insPosMOhm', '20 M\u2126', 20],
    ['kiloohms without rounding error', 'insPosMOhm', '1100.1 kΩ', 1.1001],
    ['gigaohms without rounding error', 'insNegMOhm', '1.1 GΩ', 1100],
    ['the dictation placeholder and closing punctuation', 'vocV', '\ufffc412 volts! ', 412],
  ])('accepts %s', (_description, fieldName, text, value) => {
    expect(parseNumericInput(fieldName, text)).toEqual({ status: 'valid', value });
  });

  it.each([
    ['a lone sign', 'moduleTempC', '-', 'not_a_number'],
    ['two signs', 'moduleTempC', '--5', 'not_a_number'],
    ['two numbers', 'vocV', 'four twelve', 'not_a_number'],
    ['German tens before ones', 'vocV', 'vierzig fünf', 'not_a_number'],
    ['a lone "oh"', 'vocV', 'oh', 'not_a_number'],
    ['exponent notation', 'vocV', '4e2', 'not_a_number'],
    ['a malformed thousands group', 'vocV', '1.04,5', 'not_a_number'],
    ['a scale word after decimals', 'pmaxW', 'one point five thousand', 'not_a_number'],
    ['a property name of Object', 'vocV', '5 constructor', 'not_a_number'],
    ['over range outside insulation', 'iscA', '>9', 'not_a_number'],
    ['below range in insulation', 'insPosMOhm', '< 0.2', 'not_a_number'],
    ['text above the length limit', 'vocV', '0'.repeat(1_000_000), 'not_a_number'],
    ['a fraction in a count', 'quantity', '2,5', 'not_an_integer'],
    ['a value above the maximum', 'mpptCount', '33', 'out_of_range'],
    ['a value below the minimum', 'moduleTempC', '-40.1', 'out_of_range'],
    ['a magnitude that prints with an exponent', 'iscA', '0.0000009', 'out_of_range'],
    ["another field's unit", 'iscA', '9 V', 'wrong_unit'],
    ['milliohms in insulation', 'insPosMOhm', '200 mΩ', 'wrong_unit'],
    ['degrees Fahrenheit', 'moduleTempC', '80 degrees Fahrenheit', 'wrong_unit'],
    ['a possible thousands separator in Voc', 'vocV', '1,100', 'ambiguous_separator'],
    ['a possible thousands separator in insulation', 'insNegMOhm', '12.500', 'ambiguous_separator'],
  ])('refuses %s', (_description, fieldName, text, reason) => {
    expect(parseNumericInput(fieldName, text)).toEqual({ status: 'invalid', reason });
  });

  it('treats white space as empty', () => {
    expect(parseNumericInput('vocV', ' \n\ufffc')).toEqual({ status: 'empty' });
  });

  it.each(['> 299', 'more than 299', 'Größer als 299 MOhm'])('marks "%s" as over range', (text) => {
    const expectedResult = { status: 'valid', value: 299, isOverRange: true };
    expect(parseNumericInput('insPosMOhm', text)).toEqual(expectedResult);
  });
});

describe('isBelowRangeText', () => {
  it.each([' <0.2', 'Less than one', 'kleiner 1', 'unter null Komma fünf'])(
    'detects "%s"',
    (text) => {
      expect(isBelowRangeText(text)).toBe(true);
    },
  );

  it.each(['', '0.2', '>199'])('is false for "%s"', (text) => {
    expect(isBelowRangeText(text)).toBe(false);
  });
});
