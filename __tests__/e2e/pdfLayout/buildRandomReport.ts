import { createRandom } from '@/dev/samples/createRandom';
import { DIFFICULT_FRAGMENTS, repeatToLength } from '@/scripts/samplePdfs/difficultText';
import { listSamples } from '@/scripts/samplePdfs/listSamples';
import { replaceTexts } from '@/scripts/samplePdfs/replaceTexts';

const SAMPLES = listSamples();
const FRAGMENTS = [
  ...DIFFICULT_FRAGMENTS,
  '\n',
  '\r\n\n',
  ' ',
  '\t',
  'i',
  'x\u0301',
  'שלום مرحبا ',
];
const READINGS = [null, 0, 0.000001, 0.4, 376.123456789, 1500, 999_999];

/** A sample with random texts, readings, verdicts and signatures, and the texts that it holds. */
export function buildRandomReport(seed: number) {
  const getRandom = createRandom(seed);
  const pickItem = (items) => items[Math.floor(getRandom() * items.length)];
  const varyReading = (value) => (getRandom() < 0.2 ? pickItem(READINGS) : value);
  const lengthExponent = pickItem([0, 1, 3, 8]);
  const enteredTexts: string[] = [];

  function createText(maxLength: number) {
    const length = Math.floor(maxLength * getRandom() ** lengthExponent);
    const pattern = Array.from({ length: pickItem([1, 1, 2, 6]) }, () => pickItem(FRAGMENTS));
    // The number makes each text unique, so that no other field can stand in for it.
    const text =
      length === 0
        ? ''
        : repeatToLength(pattern.join(''), Math.max(length - 5, 0)) + `#${enteredTexts.length}#`;
    enteredTexts.push(text);
    return text;
  }

  const sample =
    SAMPLES[pickItem(['residential', 'residential-de', 'commercial', 'commercial-de'])];
  const signatures = sample.details.signatures.slice(0, pickItem([0, 1, 2]));
  const details = {
    ...sample.details,
    report: {
      ...sample.details.report,
      status: signatures.length === 2 ? 'completed' : 'draft',
      result: pickItem(['none', 'passed', 'passed_with_defects', 'failed']),
      peakPowerKwp: pickItem(READINGS),
    },
    signatures,
    photos: sample.details.photos.slice(0, pickItem([0, 1, 4, 9])),
    checklistItems: sample.details.checklistItems.map((item) => ({
      ...item,
      verdict: pickItem(['unset', 'pass', 'pass', 'pass', 'na', 'fail']),
    })),
    strings: sample.details.strings.slice(0, pickItem([0, 1, 12, 40])).map((measurement) => ({
      ...measurement,
      polarityOk: pickItem([true, true, true, false, null]),
      vocV: varyReading(measurement.vocV),
      iscA: varyReading(measurement.iscA),
      irradianceWm2: varyReading(measurement.irradianceWm2),
      insNegMOhm: varyReading(measurement.insNegMOhm),
      earthContinuityOhm: varyReading(measurement.earthContinuityOhm),
    })),
  };
  return {
    sample: { ...sample, ...replaceTexts({ ...sample, details }, createText) },
    enteredTexts,
  };
}
