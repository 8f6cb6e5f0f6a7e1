import type { StringAssessment } from '@/domain/checks/assessStrings';
import { isReportLocked } from '@/domain/workflow/signing';
import type { Inverter, ReportDetails } from '@/types/report';

/** Cards are split into rows, so that the list renders only what is on screen. */
export type StringListRow = { key: string } & (
  | { kind: 'conditions' | 'empty' | 'grid_title' | 'warnings' }
  | { kind: 'grid'; assessments: StringAssessment[]; isLast: boolean }
  | { kind: 'title'; inverter: Inverter; inverterNumber: number; mppt?: number; isFirst: boolean }
  | { kind: 'string'; assessment: StringAssessment; isFirst: boolean; isLast: boolean }
  | { kind: 'actions'; inverter: Inverter; hasStrings: boolean }
);

/** `assessments` are sorted by inverter and MPPT. */
export function createStringListRows(
  details: ReportDetails,
  assessments: StringAssessment[],
  columnCount: number,
): StringListRow[] {
  const rows: StringListRow[] = [{ kind: 'conditions', key: 'conditions' }];
  rows.push({ kind: assessments.length > 0 ? 'grid_title' : 'empty', key: 'summary' });
  for (let start = 0; start < assessments.length; start += columnCount) {
    const end = start + columnCount;
    rows.push({
      kind: 'grid',
      key: `grid-${start}`,
      assessments: assessments.slice(start, end),
      isLast: end >= assessments.length,
    });
  }
  rows.push({ kind: 'warnings', key: 'warnings' });

  details.inverters.forEach((inverter, inverterIndex) => {
    const title = { kind: 'title', inverter, inverterNumber: inverterIndex + 1 } as const;
    const strings = assessments.filter(({ measurement }) => measurement.inverterId === inverter.id);
    strings.forEach((assessment, index) => {
      const { id, mppt } = assessment.measurement;
      const isFirst = strings[index - 1]?.measurement.mppt !== mppt;
      const isLast = strings[index + 1]?.measurement.mppt !== mppt;
      if (isFirst) rows.push({ ...title, key: `title-${id}`, mppt, isFirst: index === 0 });
      rows.push({ kind: 'string', key: id, assessment, isFirst, isLast });
    });
    if (isReportLocked(details)) return;
    if (strings.length === 0) rows.push({ ...title, key: `title-${inverter.id}`, isFirst: true });
    rows.push({ kind: 'actions', key: inverter.id, inverter, hasStrings: strings.length > 0 });
  });
  return rows;
}
