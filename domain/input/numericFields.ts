export type NumericFieldName =
  | 'peakPowerKwp'
  | 'pmaxW'
  | 'vocStcV'
  | 'iscStcA'
  | 'betaVocPctPerK'
  | 'quantity'
  | 'ratedAcKw'
  | 'mpptCount'
  | 'stringsPerMppt'
  | 'moduleCount'
  | 'vocV'
  | 'iscA'
  | 'irradianceWm2'
  | 'moduleTempC'
  | 'insPosMOhm'
  | 'insNegMOhm'
  | 'earthContinuityOhm';

/** `unsupported` is a unit that no field accepts, such as mA. */
export type Unit =
  | 'kilowatt'
  | 'watt'
  | 'volt'
  | 'kilovolt'
  | 'ampere'
  | 'percentPerKelvin'
  | 'wattPerSquareMetre'
  | 'celsius'
  | 'ohm'
  | 'kiloohm'
  | 'megaohm'
  | 'gigaohm'
  | 'module'
  | 'piece'
  | 'tracker'
  | 'string'
  | 'unsupported';

export interface NumericField {
  min: number;
  max: number;
  isInteger: boolean;
  /** Empty for counts. */
  unitSymbol: string;
  example: number;
  allowsOverRange: boolean;
  /** Accepted units, each with the power of ten that converts it to the stored unit. */
  unitExponents: Partial<Record<Unit, number>>;
  /** Meaning of the separator in a number such as `1.000`. */
  threeDigitSeparator: 'decimal' | 'thousands' | 'ambiguous';
}

/** JavaScript prints smaller magnitudes in exponent notation. */
export const MIN_MAGNITUDE = 0.000001;

function defineField(
  unitSymbol: string,
  unitExponents: NumericField['unitExponents'],
  rules: Partial<NumericField> & Pick<NumericField, 'example'>,
): NumericField {
  return {
    min: 0,
    max: 999_999,
    isInteger: false,
    allowsOverRange: false,
    threeDigitSeparator: 'decimal',
    unitSymbol,
    unitExponents,
    ...rules,
  };
}

const COUNT_RULES = { min: 1, isInteger: true };

const INSULATION_FIELD = defineField(
  'MΩ',
  { kiloohm: -3, megaohm: 0, gigaohm: 3 },
  { max: 9_999_999, example: 150, allowsOverRange: true, threeDigitSeparator: 'ambiguous' },
);

export const NUMERIC_FIELDS: Record<NumericFieldName, NumericField> = {
  peakPowerKwp: defineField('kWp', { kilowatt: 0 }, { example: 9.68 }),
  pmaxW: defineField('W', { watt: 0 }, { example: 440 }),
  vocStcV: defineField('V', { volt: 0 }, { max: 1500, example: 39.4 }),
  iscStcA: defineField('A', { ampere: 0 }, { example: 13.9 }),
  betaVocPctPerK: defineField('%/K', { percentPerKelvin: 0 }, { min: -1, max: 0, example: -0.27 }),
  quantity: defineField('', { module: 0, piece: 0 }, { ...COUNT_RULES, example: 22 }),
  ratedAcKw: defineField('kW', { kilowatt: 0 }, { example: 10 }),
  mpptCount: defineField('', { tracker: 0, piece: 0 }, { ...COUNT_RULES, max: 32, example: 2 }),
  stringsPerMppt: defineField('', { string: 0, piece: 0 }, { ...COUNT_RULES, max: 20, example: 1 }),
  moduleCount: defineField('', { module: 0, piece: 0 }, { ...COUNT_RULES, max: 40, example: 12 }),
  vocV: defineField(
    'V',
    { volt: 0 },
    { max: 1500, example: 376.5, threeDigitSeparator: 'ambiguous' },
  ),
  iscA: defineField('A', { ampere: 0 }, { example: 9.8 }),
  irradianceWm2: defineField(
    'W/m²',
    { wattPerSquareMetre: 0 },
    { example: 850, threeDigitSeparator: 'thousands' },
  ),
  moduleTempC: defineField('°C', { celsius: 0 }, { min: -40, max: 100, example: 45 }),
  insPosMOhm: INSULATION_FIELD,
  insNegMOhm: INSULATION_FIELD,
  earthContinuityOhm: defineField('Ω', { ohm: 0 }, { example: 0.3 }),
};
