import { isProfileComplete } from '@/domain/workflow/profile';
import {
  findSigningBlockers,
  findUnrecordedEntries,
  isReportLocked,
} from '@/domain/workflow/signing';
import {
  buildChecklist,
  buildProfile,
  buildSignableReport,
  buildSignature,
  buildString,
} from '@/test/builders';

const REVERSED_STRINGS = [buildString({ polarityOk: false })];
const WITH_MISSING_FIELDS = { report: { siteCity: '' }, strings: [buildString({ iscA: null })] };

describe('findSigningBlockers', () => {
  it.each([
    ['no_result', { report: { result: 'none' } }],
    ['no_strings', { strings: [] }],
    ['item_unset', { checklistItems: buildChecklist({ 'item-5': { verdict: 'unset' } }) }],
    ['override_unconfirmed', { strings: REVERSED_STRINGS }],
  ])('blocks signing with %s', (kind, changes) => {
    expect(findSigningBlockers(buildSignableReport(changes))).toMatchObject([{ kind }]);
  });

  it('allows "Passed" with a confirmed defect', () => {
    const report = { confirmedDefectKeys: ['string:string-1:polarity'] };
    const details = buildSignableReport({ report, strings: REVERSED_STRINGS });
    expect(findSigningBlockers(details)).toEqual([]);
  });

  it('allows missing fields', () => {
    expect(findSigningBlockers(buildSignableReport(WITH_MISSING_FIELDS))).toEqual([]);
  });
});

it('lists missing fields as unrecorded', () => {
  const entries = findUnrecordedEntries(buildSignableReport(WITH_MISSING_FIELDS));
  expect(entries.map(({ fieldName }) => fieldName)).toEqual(['siteCity', 'iscA']);
});

it.each([
  [false, []],
  [true, ['inspector']],
  [true, ['customer']],
])('isReportLocked is %s with the signatures %j', (isLocked, roles) => {
  const signatures = roles.map((role) => buildSignature(role));
  expect(isReportLocked(buildSignableReport({ signatures }))).toBe(isLocked);
});

it.each([
  [true, { qualification: '', instrumentMake: '' }],
  [false, { name: ' ' }],
  [false, { company: '' }],
])('isProfileComplete is %s with %j', (isComplete, changes) => {
  expect(isProfileComplete(buildProfile(changes))).toBe(isComplete);
});
