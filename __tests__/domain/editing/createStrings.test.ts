import { randomUUID } from 'node:crypto';

import { createFollowingString, createInverterStrings } from '@/domain/editing/createStrings';
import {
  buildInverter,
  buildModuleSpec,
  buildSignableReport,
  buildString,
  buildUnmeasuredString,
} from '@/test/builders';

describe('createFollowingString', () => {
  function followLastString(strings, mpptCount = 2) {
    const details = buildSignableReport({ strings, inverters: [buildInverter({ mpptCount })] });
    return createFollowingString(details, 'new-string', strings.at(-1));
  }

  it('keeps the module type and count, and copies no reading', () => {
    expect(followLastString([buildString()])).toEqual(
      buildUnmeasuredString({ id: 'new-string', sortIndex: 1, mppt: 2, label: '1.2.1' }),
    );
  });

  it.each([
    ['the next empty MPPT', [2], 3, '1.3.1'],
    ['an earlier MPPT when only that one is empty', [2], 2, '1.1.1'],
    ['the same MPPT when none is empty', [1, 2], 2, '1.2.2'],
    ['the same MPPT while the MPPT count is missing', [1], null, '1.1.2'],
  ])('uses %s', (_description, usedMppts, mpptCount, label) => {
    const strings = usedMppts.map((mppt) => buildString({ mppt, label: `1.${mppt}.1` }));
    expect(followLastString(strings, mpptCount).label).toBe(label);
  });

  it('keeps a test voltage that differs from the recommendation', () => {
    expect(followLastString([buildString({ insTestVoltageV: 1000 })])).toMatchObject({
      insTestVoltageV: 1000,
      isTestVoltageChosen: true,
    });
  });
});

describe('createInverterStrings', () => {
  function setUpStrings(strings) {
    const layout = { moduleSpec: buildModuleSpec(), stringsPerMppt: 2, moduleCount: 12 };
    return createInverterStrings(
      buildSignableReport({ strings }),
      buildInverter(),
      layout,
      randomUUID,
    );
  }

  it('creates the strings of every MPPT in order', () => {
    expect(setUpStrings([])).toMatchObject([
      { label: '1.1.1', mppt: 1, sortIndex: 0 },
      { label: '1.1.2', mppt: 1, sortIndex: 1 },
      { label: '1.2.1', mppt: 2, sortIndex: 2 },
      { label: '1.2.2', mppt: 2, sortIndex: 3 },
    ]);
  });

  it('gives each string the module count and its recommended test voltage', () => {
    const expectedFields = { moduleCount: 12, insTestVoltageV: 1000, isTestVoltageChosen: false };
    expect(setUpStrings([])).toMatchObject(Array(4).fill(expectedFields));
  });

  it('creates only the strings that are missing', () => {
    const labels = setUpStrings([buildString()]).map(({ label }) => label);
    expect(labels).toEqual(['1.1.2', '1.2.1', '1.2.2']);
  });
});
