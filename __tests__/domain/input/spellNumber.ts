// Independent of the parser's vocabulary, so that a misspelled entry there fails a test.
const ENGLISH_ONES = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const GERMAN_ONES = `null eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf dreizehn
  vierzehn fünfzehn sechzehn siebzehn achtzehn neunzehn`.split(/\s+/);
const GERMAN_TENS = 'zwanzig dreißig vierzig fünfzig sechzig siebzig achtzig neunzig'.split(' ');

function spellEnglishInteger(value) {
  if (value < 20) return ENGLISH_ONES[value];
  const scale = [1000, 100, 10].find((candidate) => value >= candidate);
  const multiplier = Math.floor(value / scale);
  const remainder = value % scale === 0 ? '' : spellEnglishInteger(value % scale);
  if (scale === 10) return ENGLISH_TENS[multiplier - 2] + (remainder && `-${remainder}`);
  const scaleWord = scale === 100 ? 'hundred' : 'thousand';
  return `${ENGLISH_ONES[multiplier]} ${scaleWord}${remainder && ` and ${remainder}`}`;
}

function spellGermanInteger(value) {
  if (value < 20) return GERMAN_ONES[value];
  const spellPrefix = (digit) => (digit === 1 ? 'ein' : GERMAN_ONES[digit]);
  const scale = [1000, 100, 10].find((candidate) => value >= candidate);
  const multiplier = Math.floor(value / scale);
  const remainder = value % scale;
  if (scale === 10)
    return (remainder ? `${spellPrefix(remainder)}und` : '') + GERMAN_TENS[multiplier - 2];
  const scaleWord = scale === 100 ? 'hundert' : 'tausend';
  return spellPrefix(multiplier) + scaleWord + (remainder ? spellGermanInteger(remainder) : '');
}

function spellNumber(value, spellInteger, decimalWord) {
  const [integerDigits, fractionDigits] = String(Math.abs(value)).split('.');
  const words = [spellInteger(Number(integerDigits))];
  if (value < 0) words.unshift('minus');
  if (fractionDigits) words.push(decimalWord, ...[...fractionDigits].map(Number).map(spellInteger));
  return words.join(' ');
}

export const spellEnglish = (value) => spellNumber(value, spellEnglishInteger, 'point');
export const spellGerman = (value) => spellNumber(value, spellGermanInteger, 'Komma');
