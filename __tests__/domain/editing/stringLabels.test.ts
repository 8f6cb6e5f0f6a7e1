import { completeStringChanges } from '@/domain/editing/dependentEdits';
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
