import {
  findNextOpenString,
  findPeerStrings,
  findPreviousConditions,
} from '@/domain/workflow/stringSequence';
import { buildSignableReport, buildString } from '@/test/builders';

const OPEN = { irradianceWm2: null };

/** The strings get the ids `string-1`, `string-2` and so on. */
function buildDetails(stringChanges) {
  const strings = stringChanges.map((changes, sortIndex) =>
    buildString({ id: `string-${sortIndex + 1}`, sortIndex, ...changes }),
  );
  return buildSignableReport({ strings });
}

describe('findNextOpenString', () => {
  it.each([
    ['skips OK and flagged strings', [OPEN, {}, {}, { vocV: 300 }, OPEN], 'string-5'],
    ['continues from the first string', [OPEN, {}, {}], 'string-1'],
    ['follows the MPPT order', [{}, {}, { ...OPEN, mppt: 2 }, OPEN], 'string-4'],
    ['never returns the current string', [{}, OPEN], undefined],
  ])('%s', (_description, stringChanges, expectedId) => {
    expect(findNextOpenString(buildDetails(stringChanges), 'string-2')?.id).toBe(expectedId);
  });
});

describe('findPreviousConditions', () => {
  it('takes the nearest earlier string that has both values', () => {
    const details = buildDetails([{}, { irradianceWm2: 810 }, { moduleTempC: null }, OPEN, {}]);
    const expectedConditions = { irradianceWm2: 810, moduleTempC: 45 };
    expect(findPreviousConditions(details, 'string-4')).toEqual(expectedConditions);
  });

  it('is null when only the current string has both values', () => {
    expect(findPreviousConditions(buildDetails([OPEN, {}]), 'string-2')).toBeNull();
  });
});

it('finds the other strings of the same module type as peers', () => {
  const details = buildDetails([{}, { moduleSpecId: 'module-2' }, {}]);
  expect(findPeerStrings(details, details.strings[0]).map(({ id }) => id)).toEqual(['string-3']);
});
