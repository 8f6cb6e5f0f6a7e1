import { parseDictatedReadings } from '@/domain/input/parseDictatedReadings';

const buildPositive = (value, isOverRange = false) => ({
  insPosMOhm: value,
  insPosIsOverRange: isOverRange,
});
const buildNegative = (value, isOverRange = false) => ({
  insNegMOhm: value,
  insNegIsOverRange: isOverRange,
});
const buildBothPoles = (value, isOverRange = false) => ({
  ...buildPositive(value, isOverRange),
  ...buildNegative(value, isOverRange),
});

describe('parseDictatedReadings', () => {
  it.each([
    ['values by keyword', 'Uoc 412,3 Einstrahlung 910', { vocV: 412.3, irradianceWm2: 910 }],
    ['values by unit', '9 amps and 0.2 ohms', { iscA: 9, earthContinuityOhm: 0.2 }],
    ['symbols without spaces', '910W/m2,38°C', { irradianceWm2: 910, moduleTempC: 38 }],
    ['the longest keyword', 'test voltage 500', { insTestVoltageV: 500 }],
    ['a keyword split into words', 'Kurzschluss Strom 9', { iscA: 9 }],
    ['a spelled abbreviation', 'V O C 412', { vocV: 412 }],
    ['automatic punctuation', 'Voltage, 412. Current: 9.', { vocV: 412, iscA: 9 }],
    ['English fillers', 'the voltage is 412 and a current of 9', { vocV: 412, iscA: 9 }],
    ['German fillers', 'eine Spannung von 412, Strom beträgt 9', { vocV: 412, iscA: 9 }],
    ['fillers alone as nothing', 'und dann, äh', {}],
    ['a module count after a value', 'voltage 412 ten modules', { vocV: 412, moduleCount: 10 }],
    [
      'a number after spoken decimals',
      'Strom neun Komma acht vierzig Grad',
      { iscA: 9.8, moduleTempC: 40 },
    ],
    ['a negative temperature', 'Temperatur-4', { moduleTempC: -4 }],
    ['a grouped test voltage', 'Prüfspannung 1.000 V', { insTestVoltageV: 1000 }],
    ['the last mention', 'current 9 current 8', { iscA: 8 }],
    ['insulation without a pole', 'Riso größer als 299', buildBothPoles(299, true)],
    ['both poles named together', 'insulation plus and minus 90', buildBothPoles(90)],
    ['a pole to earth', 'Isolation Minus gegen Erde 700 Kiloohm', buildNegative(0.7)],
    ['a pole without the keyword', 'plus 90 megohms', buildPositive(90)],
    ['a dash as the pole', 'Riso+ >299-70', { ...buildPositive(299, true), ...buildNegative(70) }],
    [
      'a temperature after insulation',
      'Riso 90 minus 4 Grad',
      { ...buildBothPoles(90), moduleTempC: -4 },
    ],
    ['a correct polarity', 'Polarität i.O.', { polarityOk: true }],
    ['a negated polarity', 'polarity isn’t OK', { polarityOk: false }],
    ['a negated reversal', 'Polarität nicht verpolt', { polarityOk: true }],
    ['two answers that agree', 'polarity no, reversed', { polarityOk: false }],
    ['a value after "no"', 'polarity no 10 modules', { polarityOk: false, moduleCount: 10 }],
  ])('reads %s', (_description, text, readings) => {
    expect(parseDictatedReadings(text)).toEqual({ readings, unrecognizedFragments: [] });
  });

  it.each([
    ['a number without keyword or unit', '412'],
    ['a keyword without a value', 'Spannung'],
    ['a value out of range', 'temperature 140'],
    ['a test voltage that testers lack', 'test voltage 750'],
    ['a unit that contradicts the keyword', 'voltage 12 modules'],
    ['a unit after punctuation that contradicts the keyword', 'current 900, milliamps'],
    ['a quantity that is not stored', 'ambient temperature 20 degrees'],
    ['a number after an unknown word', 'voltage string 2'],
    ['an article without a unit', 'Temperatur ein bisschen hoch'],
    ['a number without its scale word', 'voltage three seventy six'],
    ['a split number before a unit', 'four twelve volts'],
    ['digits before a scale word', 'voltage 4 hundred'],
    ['a space as the thousands separator', 'irradiance 1 040 W/m²'],
    ['a number written as a time', 'irradiance 9:10'],
    ['decimals split off by a space', 'Spannung 412, 3 Volt'],
    ['a separator that may be punctuation', 'current.8'],
    ['misheard decimals', 'current nine point ate'],
    ['a misheard integer part', 'current to point five amps'],
    ['a spoken fraction', 'current nine and a half'],
    ['a number joined to letters', 'voltage 4e2'],
    ['a range', 'voltage 410-412'],
    ['a correction without a keyword', 'Spannung 410 nein 412'],
    ['a sign after the temperature', 'Temperatur 4 Grad minus'],
    ['a temperature below zero in words', 'temperature 4 degrees below zero'],
    ['a reading below range', 'Isolation kleiner 1 Megaohm'],
    ['poles after their values', 'insulation 90 plus 70 minus'],
    ['a misheard pole', 'insulation blues 90 megohms'],
    ['a misheard "to earth"', 'insulation plus two earth 90 megohms'],
    ['a pole followed by a dash', 'insulation plus -90'],
    ['answers that disagree', 'polarity correct, no, reversed'],
    ['a negation after the answer', 'Polarität stimmt nicht'],
    ['property names of Object', 'constructor __proto__ 5'],
  ])('refuses %s', (_description, text) => {
    expect(parseDictatedReadings(text)).toEqual({ readings: {}, unrecognizedFragments: [text] });
  });

  it('drops a value that an invalid mention corrects', () => {
    expect(parseDictatedReadings('voltage 412 voltage 4120').readings).toEqual({});
  });

  it('keeps a value while its keyword is repeated without one', () => {
    expect(parseDictatedReadings('voltage 412 voltage').readings).toEqual({ vocV: 412 });
  });

  it('keeps the other pole when one pole is invalid', () => {
    const { readings } = parseDictatedReadings('insulation plus 90 minus less than 1');
    expect(readings).toEqual(buildPositive(90));
  });

  it('does not fill both poles when the pole precedes the keyword', () => {
    expect(parseDictatedReadings('negative insulation 70').readings).toEqual({});
  });

  it.each(['insulation 90 megohms at 500 volts', '500 Volt Prüfspannung'])(
    'does not take the test voltage in "%s" as Voc',
    (text) => {
      expect(parseDictatedReadings(text).readings).not.toHaveProperty('vocV');
    },
  );

  it('reads a comma and a space as the end of a number', () => {
    const expectedResult = { readings: { vocV: 412 }, unrecognizedFragments: ['38'] };
    expect(parseDictatedReadings('voltage 412, 38')).toEqual(expectedResult);
  });

  it('returns fragments in their original order and spelling', () => {
    const { unrecognizedFragments } = parseDictatedReadings('Süd-Dach Strom 9 Spannung 4120 V');
    expect(unrecognizedFragments).toEqual(['Süd-Dach', 'Spannung 4120 V']);
  });
});
