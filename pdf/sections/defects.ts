import { diagnoseString } from '@/domain/checks/diagnoseString';
import type { Defect } from '@/domain/workflow/defects';
import { createParagraph } from '@/pdf/layout/blocks';
import { createText } from '@/pdf/layout/content';
import { createTable, type Column } from '@/pdf/layout/createTable';
import type { Block } from '@/pdf/layout/paginate';
import type { ReportContext } from '@/pdf/reportContext';
import { describeDefect, type DefectDescription } from '@/utils/describeDefect';
import { joinParts } from '@/utils/text';

import { createSection } from './createSection';
import { formatPhotoNumbers } from './values';

interface DefectRow extends DefectDescription {
  number: number;
  footnote: string;
}

export function createDefectSection(context: ReportContext): Block[] {
  const { defects, localization } = context;
  const { t } = localization;
  const items = defects.map((defect, index) => ({
    ...describeDefect(defect, localization),
    number: index + 1,
    footnote: getFootnote(defect, context),
  }));
  const columns: Column<DefectRow>[] = [
    {
      title: t('pdf:column.number'),
      widthPx: 38,
      getContents: ({ number }) => [createText(String(number), 'strong')],
    },
    {
      title: t('pdf:defects.defect'),
      widthPx: 380,
      getContents: ({ subject, finding }) => [createText(`${subject}: ${finding}`, 'strong')],
    },
    {
      title: t('pdf:defects.details'),
      widthPx: 280,
      getContents: ({ details, footnote }) => [createText(details), createText(footnote, 'detail')],
    },
  ];
  const blocks =
    items.length > 0
      ? createTable({ columns, groups: [{ items }] })
      : [createParagraph([createText(t('pdf:defects.none'), 'prose')])];
  return createSection(t('pdf:section.defects'), blocks, localization);
}

/** Where to find a failed item, or the irradiance if it can explain a low Voc. */
function getFootnote(defect: Defect, { numberedItems, localization }: ReportContext): string {
  const { t, formatNumber } = localization;
  if (defect.kind === 'string') {
    if (defect.flag !== 'voc_deviation') return '';
    const { moduleSpec, measurement } = defect.assessment;
    const hint = diagnoseString(moduleSpec, measurement, []).find(
      (candidate) => candidate.kind === 'low_irradiance',
    );
    return hint ? t('pdf:defects.lowIrradiance', { value: formatNumber(hint.irradianceWm2) }) : '';
  }

  const numberedItem = numberedItems.find(({ item }) => item.id === defect.item.id);
  if (!numberedItem) throw new Error(`Defect ${defect.key} has no checklist item`);
  const count = numberedItem.photos.length;
  return joinParts([
    t('pdf:checklist.numbered', { number: numberedItem.number }),
    count > 0 && t('pdf:photos.numbered', { count, numbers: formatPhotoNumbers(numberedItem) }),
  ]);
}
