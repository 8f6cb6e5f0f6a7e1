import { findStringWarnings } from '@/domain/workflow/stringWarnings';
import { buildModuleSpec, buildSignableReport, buildString } from '@/test/builders';

/** Each string has 10 modules. */
function findWarnings(labels, quantity = labels.length * 10) {
  const strings = labels.map((label, index) => buildString({ id: `string-${index + 1}`, label }));
  const moduleSpecs = [buildModuleSpec({ quantity })];
  return findStringWarnings(buildSignableReport({ moduleSpecs, strings }));
}

it('has no warning when the module counts add up and the labels differ', () => {
  expect(findWarnings(['A', 'B'])).toEqual([]);
});

it.each([19, 21])('warns when the strings have 20 modules and the quantity is %d', (quantity) => {
  expect(findWarnings(['A', 'B'], quantity)).toMatchObject([{ kind: 'module_total', total: 20 }]);
});

it('adds up each module type separately', () => {
  const moduleSpecs = [buildModuleSpec(), buildModuleSpec({ id: 'module-2' })];
  expect(findStringWarnings(buildSignableReport({ moduleSpecs }))).toMatchObject([
    { kind: 'module_total', moduleSpecNumber: 2, total: 0 },
  ]);
});

it('does not compare while the quantity is missing', () => {
  expect(findWarnings(['A'], null)).toEqual([]);
});

it('does not compare before the first string', () => {
  expect(findWarnings([], 10)).toEqual([]);
});

it('warns once about a shared label, whatever its letter case and spaces', () => {
  expect(findWarnings(['East', ' east', 'EAST'])).toMatchObject([
    { kind: 'duplicate_label', measurement: { id: 'string-2' } },
  ]);
});

it('does not treat empty labels as shared', () => {
  expect(findWarnings(['', ''])).toEqual([]);
});
