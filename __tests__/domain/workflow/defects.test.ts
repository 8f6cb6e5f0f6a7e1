import { findDefects, getOverrideStatus } from '@/domain/workflow/defects';
import {
  buildChecklist,
  buildSignableReport,
  buildString,
  buildUnmeasuredString,
} from '@/test/builders';

const DEFECTIVE_ROWS = {
  checklistItems: buildChecklist({ 'item-2': { verdict: 'fail' } }),
  strings: [buildString({ vocV: 340, polarityOk: false })],
};
const DEFECT_KEYS = ['item:item-2', 'string:string-1:voc_deviation', 'string:string-1:polarity'];

function getStatus(report, rows = DEFECTIVE_ROWS) {
  const details = buildSignableReport({ report, ...rows });
  return getOverrideStatus(details.report, findDefects(details));
}

describe('findDefects', () => {
  it('lists failed items, then each flag of each string, under their stored keys', () => {
    const defects = findDefects(buildSignableReport(DEFECTIVE_ROWS));
    expect(defects.map(({ key }) => key)).toEqual(DEFECT_KEYS);
  });

  it('finds no defect in an open string', () => {
    expect(findDefects(buildSignableReport({ strings: [buildUnmeasuredString()] }))).toEqual([]);
  });

  it('finds no defect in a peak power deviation', () => {
    expect(findDefects(buildSignableReport({ report: { peakPowerKwp: 9 } }))).toEqual([]);
  });
});

describe('getOverrideStatus', () => {
  it('is unconfirmed for "Passed" with defects', () => {
    expect(getStatus({ result: 'passed' })).toBe('unconfirmed');
  });

  it('is confirmed when every defect is', () => {
    expect(getStatus({ confirmedDefectKeys: DEFECT_KEYS })).toBe('confirmed');
  });

  it('needs a new confirmation for a new flag on a confirmed string', () => {
    expect(getStatus({ confirmedDefectKeys: DEFECT_KEYS.slice(0, 2) })).toBe('unconfirmed');
  });

  it('stays confirmed when one of the defects is resolved', () => {
    const rows = { ...DEFECTIVE_ROWS, strings: [buildString()] };
    expect(getStatus({ confirmedDefectKeys: DEFECT_KEYS }, rows)).toBe('confirmed');
  });

  it('is none when no defect is left', () => {
    expect(getStatus({ confirmedDefectKeys: DEFECT_KEYS }, {})).toBe('none');
  });

  it.each(['none', 'passed_with_defects', 'failed'])('is none for the result %s', (result) => {
    expect(getStatus({ result, confirmedDefectKeys: DEFECT_KEYS })).toBe('none');
  });
});
