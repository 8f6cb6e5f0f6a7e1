import { diagnoseString } from '@/domain/checks/diagnoseString';
import { buildModuleSpec, buildString } from '@/test/builders';

/** At standard test conditions each module gives 40 V and 10 A. */
function buildStcString(changes) {
  const conditions = { irradianceWm2: 1000, moduleTempC: 25, insTestVoltageV: 1000 };
  return buildString({ ...conditions, vocV: 400, iscA: null, ...changes });
}

function getHints(changes, peerChanges = []) {
  return diagnoseString(
    buildModuleSpec(),
    buildStcString(changes),
    peerChanges.map(buildStcString),
  );
}

function getHintKinds(changes, peerChanges = []) {
  return getHints(changes, peerChanges).map(({ kind }) => kind);
}

it('gives no hint for an intact string', () => {
  expect(getHints({ iscA: 10 }, [{}])).toEqual([]);
});

describe('optimizer_voltage', () => {
  it.each([4.8, 13.2])('is the only hint at %d V over 12 modules', (vocV) => {
    expect(getHintKinds({ moduleCount: 12, vocV }, [{}])).toEqual(['optimizer_voltage']);
  });

  it.each([4.7, 13.3])('is absent at %d V over 12 modules', (vocV) => {
    expect(getHints({ moduleCount: 12, vocV })).toEqual([]);
  });
});

describe('low_irradiance', () => {
  it('explains a low Voc in weak light', () => {
    const hints = getHints({ irradianceWm2: 200, vocV: 372 });
    expect(hints).toEqual([{ kind: 'low_irradiance', irradianceWm2: 200 }]);
  });

  it.each([
    ['Voc is not flagged', { irradianceWm2: 200, vocV: 385 }],
    ['Voc is too high', { irradianceWm2: 200, vocV: 430 }],
    ['irradiance is 700 W/m²', { irradianceWm2: 700, vocV: 378 }],
    ['irradiance is missing', { irradianceWm2: null, vocV: 378 }],
    ['the light explains only part of the loss', { irradianceWm2: 200, vocV: 350 }],
    ['only a correction below 50 W/m² would explain the loss', { irradianceWm2: 5, vocV: 320 }],
  ])('is absent when %s', (_description, changes) => {
    expect(getHintKinds(changes)).not.toContain('low_irradiance');
  });
});

describe('module_count_mismatch', () => {
  it.each([
    [10, 360, 9],
    [10, 440, 11],
    [15, 560, 14],
  ])('is the only hint for %d modules at %d V', (moduleCount, vocV, impliedModuleCount) => {
    const expectedHint = { kind: 'module_count_mismatch', moduleCount, impliedModuleCount };
    expect(getHints({ moduleCount, vocV }, [{}])).toEqual([expectedHint]);
  });

  it('corrects the implied count for weak light', () => {
    expect(getHints({ irradianceWm2: 200, vocV: 334 })).toMatchObject([{ impliedModuleCount: 9 }]);
  });

  it.each([
    ['the string has more than 15 modules', { moduleCount: 16, vocV: 560 }],
    ['the voltage implies no module', { vocV: 0 }],
    ['the voltage implies the entered count', { moduleCount: 4, vocV: 150 }],
  ])('is absent when %s', (_description, changes) => {
    expect(getHints(changes)).toEqual([]);
  });
});

describe('below_peer_strings', () => {
  const SHORT_STRING = { moduleCount: 25, vocV: 960 };

  it('finds one missing module in 25, which is not flagged', () => {
    const expectedHint = { kind: 'below_peer_strings', moduleShortfall: expect.closeTo(1, 9) };
    expect(getHints(SHORT_STRING, [{}])).toEqual([expectedHint]);
  });

  it('compares with the median of the peers', () => {
    expect(getHintKinds(SHORT_STRING, [{}, { vocV: 10 }, {}])).toEqual(['below_peer_strings']);
  });

  it('appears beside low_irradiance', () => {
    const kinds = getHintKinds({ moduleCount: 25, vocV: 930, irradianceWm2: 450 }, [{}]);
    expect(kinds).toEqual(['low_irradiance', 'below_peer_strings']);
  });

  it('appears at a shortfall of exactly 0.6 modules', () => {
    expect(getHintKinds({ moduleCount: 25, vocV: 976 }, [{}])).toEqual(['below_peer_strings']);
  });

  it('appears at exactly 0.6 of 13 modules, which floating point computes as slightly less', () => {
    expect(getHintKinds({ moduleCount: 13, vocV: 496 }, [{}])).toEqual(['below_peer_strings']);
  });

  it.each([
    ['the shortfall is below 0.6 modules', { moduleCount: 25, vocV: 977 }, [{}]],
    ['there are no peers', SHORT_STRING, []],
    ['the peer has no reading', SHORT_STRING, [{ vocV: null }]],
    ['the peer measured 0 V', SHORT_STRING, [{ vocV: 0 }]],
    ['the peer was measured below 400 W/m²', SHORT_STRING, [{ irradianceWm2: 399 }]],
    [
      'the string was measured below 400 W/m²',
      { moduleCount: 25, vocV: 920, irradianceWm2: 399 },
      [{}],
    ],
  ])('is absent when %s', (_description, changes, peerChanges) => {
    expect(getHintKinds(changes, peerChanges)).not.toContain('below_peer_strings');
  });
});

describe('parallel_strings', () => {
  it.each([
    [18, 2],
    [22, 2],
    [30, 3],
    [44, 4],
  ])('reads %d A as %d strings', (iscA, stringCount) => {
    expect(getHints({ iscA })).toEqual([{ kind: 'parallel_strings', stringCount }]);
  });

  it.each([17.9, 25, 50])('is absent at %d A', (iscA) => {
    expect(getHints({ iscA })).toEqual([]);
  });
});

describe('test_voltage_too_low', () => {
  it('names the recommended and the system voltage', () => {
    expect(getHints({ insTestVoltageV: 250 })).toEqual([
      { kind: 'test_voltage_too_low', recommendedVoltageV: 500, systemVoltageV: 500 },
    ]);
  });

  it('is absent at the recommended voltage', () => {
    expect(getHints({ insTestVoltageV: 500 })).toEqual([]);
  });

  it('is absent while the system voltage is unknown', () => {
    expect(getHints({ insTestVoltageV: 250, moduleCount: null })).toEqual([]);
  });
});
