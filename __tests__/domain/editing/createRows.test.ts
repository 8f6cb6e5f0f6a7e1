import {
  createCustomItem,
  createRowIdentity,
  duplicateInverter,
} from '@/domain/editing/createRows';
import { countRows } from '@/domain/editing/rowCounts';
import { sortChecklistItems } from '@/domain/workflow/checklist';
import { buildChecklist, buildInverter, buildNewReport, REPORT_ID } from '@/test/builders';

const IDENTITY = { id: 'new-row', reportId: REPORT_ID, sortIndex: 26 };
const customItem = createCustomItem(IDENTITY, 'dc', 'Combiner box closed');

it('appends a row after the last one, also when earlier rows were deleted', () => {
  const rows = [buildInverter({ sortIndex: 25 })];
  expect(createRowIdentity('new-row', REPORT_ID, rows)).toEqual(IDENTITY);
});

it('duplicates an inverter without its serial number', () => {
  const expectedInverter = buildInverter({ ...IDENTITY, serial: '' });
  expect(duplicateInverter(IDENTITY, buildInverter())).toEqual(expectedInverter);
});

it('sorts a custom item to the end of its group', () => {
  const items = sortChecklistItems([...buildChecklist(), customItem]);
  expect(items[items.indexOf(customItem) + 1].group).toBe('ac');
});

it('does not count template items against the limit of custom items', () => {
  const details = buildNewReport({ checklistItems: [...buildChecklist(), customItem] });
  expect(countRows(details, 'customItems')).toBe(1);
});
