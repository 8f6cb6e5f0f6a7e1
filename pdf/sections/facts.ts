import { createHeading } from '@/pdf/layout/blocks';
import { createText } from '@/pdf/layout/content';
import { createRow, type Cell } from '@/pdf/layout/createRow';
import { COLUMN_GAP_PX, HALF_WIDTH_PX } from '@/pdf/layout/pageGeometry';
import type { Block } from '@/pdf/layout/paginate';
import type { ReportContext } from '@/pdf/reportContext';

import { createValue, formatOptionalDate, getInstrumentName } from './values';

const LABEL_WIDTH_PX = 112;

type Fact = [label: string, value: string | null];

/** Customer and site on the left, the inspection on the right. */
export function createFacts({
  details: { report },
  profile,
  localization,
}: ReportContext): Block[] {
  const { t, formatDate } = localization;
  const formatOrMissing = (date: string | null) => formatOptionalDate(date, localization);
  const rows: [Fact, Fact][] = [
    [
      [t('role.customer'), report.customerName],
      [t('field.inspectionDate'), formatDate(report.inspectionDate)],
    ],
    [
      [t('field.customerContact'), report.customerContact],
      [t('role.inspector'), profile.name],
    ],
    [
      [t('pdf:summary.street'), report.siteStreet],
      [t('field.qualification'), profile.qualification],
    ],
    [
      [t('field.sitePostcode'), report.sitePostcode],
      [t('field.company'), profile.company],
    ],
    [
      [t('field.siteCity'), report.siteCity],
      [t('pdf:summary.instrument'), getInstrumentName(report)],
    ],
    [
      [t('pdf:summary.commissioned'), formatOrMissing(report.commissioningDate)],
      [t('field.instrumentSerial'), report.instrumentSerial],
    ],
    [
      [t('pdf:summary.gridRef'), report.gridRef],
      [t('field.calibrationDate'), formatOrMissing(report.calibrationDate)],
    ],
  ];

  const createCells = ([label, value]: Fact): Cell[] => [
    { widthPx: LABEL_WIDTH_PX, contents: [createText(label, 'term')] },
    {
      widthPx: HALF_WIDTH_PX - LABEL_WIDTH_PX,
      contents: [createValue(value, localization, 'prose')],
    },
  ];
  const gap: Cell = { widthPx: COLUMN_GAP_PX, contents: [] };
  const heading = createHeading(
    [t('pdf:section.site'), t('pdf:section.inspection')],
    HALF_WIDTH_PX,
  );
  return [
    heading,
    ...rows.map(([left, right]) =>
      createRow([...createCells(left), gap, ...createCells(right)], {
        marginTopPx: 5,
        repeatedBlocks: [heading],
      }),
    ),
  ];
}
