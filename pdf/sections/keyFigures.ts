import { getDisplayStatus } from '@/domain/checks/assessStrings';
import { countVerdicts } from '@/domain/workflow/checklist';
import { createText } from '@/pdf/layout/content';
import { createRow, type Cell } from '@/pdf/layout/createRow';
import type { Block } from '@/pdf/layout/paginate';
import type { ReportContext } from '@/pdf/reportContext';
import { joinParts } from '@/utils/text';

import { getSectionTitle, type NumberedSectionName } from './createSection';
import { createValue } from './values';

const TILE_WIDTH_PX = 167;

export function createKeyFigures(context: ReportContext): Block {
  const { details, localization } = context;
  const { t, formatNumber } = localization;
  const { peakPowerKwp } = details.report;

  function createTile(name: NumberedSectionName, figure: string | null, detail: string): Cell {
    return {
      widthPx: TILE_WIDTH_PX,
      paddingXPx: 12,
      className: 'tile',
      contents: [
        createText(getSectionTitle(name, localization), 'detail'),
        createValue(figure, localization, 'figure'),
        createText(detail, 'detail'),
      ],
    };
  }

  const peakPower = peakPowerKwp === null ? null : `${formatNumber(peakPowerKwp)} kWp`;
  const itemCount = t('pdf:figures.items', { count: details.checklistItems.length });
  const stringCount = t('count.strings', { count: details.strings.length });
  const photoCount = t('count.photos', { count: details.photos.length });
  return createRow(
    [
      createTile('system', peakPower, describeEquipment(context)),
      createTile('checklist', itemCount, describeVerdicts(context)),
      createTile('measurements', stringCount, describeStrings(context)),
      createTile('photos', photoCount, describePhotos(context)),
    ],
    { marginTopPx: 10, paddingYPx: 10 },
  );
}

function describeEquipment({ details, localization: { t } }: ReportContext): string {
  const { moduleSpecs, inverters } = details;
  const moduleCount = moduleSpecs.reduce((sum, { quantity }) => sum + (quantity ?? 0), 0);
  const isModuleCountKnown = moduleCount > 0 && moduleSpecs.every(({ quantity }) => quantity);
  return joinParts(
    [
      isModuleCountKnown && t('count.modules', { count: moduleCount }),
      inverters.length > 0 && t('count.inverters', { count: inverters.length }),
    ],
    ', ',
  );
}

function describeVerdicts({ details, localization: { t } }: ReportContext): string {
  const counts = countVerdicts(details.checklistItems);
  const parts = (['pass', 'fail', 'na', 'unset'] as const).map(
    (verdict) => counts[verdict] > 0 && t(`pdf:figures.${verdict}`, { count: counts[verdict] }),
  );
  return joinParts(parts, ', ');
}

function describeStrings({ assessments, localization: { t } }: ReportContext): string {
  const counts = { ok: 0, okWithoutIsc: 0, flagged: 0, open: 0 };
  for (const assessment of assessments) counts[getDisplayStatus(assessment)] += 1;
  const parts = (['ok', 'flagged', 'open', 'okWithoutIsc'] as const).map(
    (status) => counts[status] > 0 && t(`pdf:figures.${status}`, { count: counts[status] }),
  );
  return joinParts(parts, ', ');
}

function describePhotos({ numberedItems, localization: { t } }: ReportContext): string {
  const count = numberedItems.filter(({ photos }) => photos.length > 0).length;
  return count > 0 ? t('pdf:figures.photographedItems', { count }) : '';
}
