import { applyEdits } from '@/domain/editing/applyEdits';
import {
  completeStringChanges,
  createInverterDeletionEdits,
} from '@/domain/editing/dependentEdits';
import { generateStringLabel } from '@/domain/editing/stringLabels';
import { buildInverter, buildSignableReport, buildString } from '@/test/builders';

function buildDetails(labels) {
  return buildSignableReport({
    inverters: [buildInverter(), buildInverter({ id: 'inverter-2', sortIndex: 1 })],
    strings: labels.map((label) => buildString({ label })),
  });
}

it('numbers a label by inverter, MPPT and string', () => {
  const position = { inverterId: 'inverter-2', mppt: 3 };
  expect(generateStringLabel(buildDetails([]), position)).toBe('2.3.1');
});

it('takes the lowest unused string number', () => {
  const position = { inverterId: 'inverter-1', mppt: 1 };
  expect(generateStringLabel(buildDetails(['1.1.1', '1.1.3']), position)).toBe('1.1.2');
});

it.each([
  [{ mppt: 2 }, '1.2.1'],
  [{ inverterId: 'inverter-2' }, '2.1.1'],
])('renumbers a generated label after the change %j', (changes, label) => {
  const details = buildDetails(['1.1.1']);
  expect(completeStringChanges(details, details.strings[0], changes).label).toBe(label);
});

it("keeps the inspector's own label when the string moves", () => {
  const details = buildDetails(['1.1.1 east']);
  expect(completeStringChanges(details, details.strings[0], { mppt: 2 })).toEqual({ mppt: 2 });
});

describe('deleting an inverter', () => {
  /** The strings belong to the second of three inverters. */
  function deleteInverter(inverterId, labels) {
    const details = buildSignableReport({
      inverters: [1, 2, 3].map((number) => buildInverter({ id: `inverter-${number}` })),
      strings: labels.map((label) => buildString({ id: label, label, inverterId: 'inverter-2' })),
    });
    return applyEdits(details, createInverterDeletionEdits(details, inverterId));
  }

  it('removes that inverter', () => {
    const { inverters } = deleteInverter('inverter-1', []);
    expect(inverters.map(({ id }) => id)).toEqual(['inverter-2', 'inverter-3']);
  });

  it.each([
    [
      'renumbers the strings of a later inverter',
      'inverter-1',
      ['2.1.1', '2.1.3'],
      ['1.1.1', '1.1.3'],
    ],
    ['keeps the labels of an earlier inverter', 'inverter-3', ['2.1.1'], ['2.1.1']],
    ["keeps the inspector's own label", 'inverter-1', ['2.1.1 east'], ['2.1.1 east']],
  ])('%s', (_description, inverterId, labels, expectedLabels) => {
    const { strings } = deleteInverter(inverterId, labels);
    expect(strings.map(({ label }) => label)).toEqual(expectedLabels);
  });
});
