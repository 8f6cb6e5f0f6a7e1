import { applyEdits } from '@/domain/editing/applyEdits';
import { buildSignableReport, buildString } from '@/test/builders';

const INSERT = { kind: 'insert', collection: 'strings', row: buildString({ id: 'string-2' }) };
const UPDATE = { kind: 'update', collection: 'strings', id: 'string-2', changes: { vocV: 370 } };
const DELETE = { kind: 'delete', collection: 'strings', id: 'string-1' };
const UPDATE_REPORT = { kind: 'update_report', changes: { siteCity: 'Kiel' } };

it('changes only the given fields of the report', () => {
  expect(applyEdits(buildSignableReport(), [UPDATE_REPORT])).toEqual(
    buildSignableReport({ report: { siteCity: 'Kiel' } }),
  );
});

it('applies edits in order', () => {
  const { strings } = applyEdits(buildSignableReport(), [INSERT, UPDATE]);
  expect(strings).toEqual([buildString(), buildString({ id: 'string-2', vocV: 370 })]);
});

it('deletes only the given row', () => {
  expect(applyEdits(buildSignableReport(), [INSERT, DELETE]).strings).toEqual([INSERT.row]);
});

it('keeps the identity of untouched rows and lists', () => {
  const details = buildSignableReport();
  const editedDetails = applyEdits(details, [INSERT, UPDATE]);
  expect(editedDetails.strings[0]).toBe(details.strings[0]);
  expect(editedDetails.checklistItems).toBe(details.checklistItems);
});

it('leaves its input unchanged', () => {
  const details = buildSignableReport();
  applyEdits(details, [INSERT, UPDATE, DELETE, UPDATE_REPORT]);
  expect(details).toEqual(buildSignableReport());
});
