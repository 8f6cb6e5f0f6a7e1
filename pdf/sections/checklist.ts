import { CHECKLIST_GROUPS } from '@/constants/checklist';
import type { Tone } from '@/constants/theme';
import { createStatus, createText } from '@/pdf/layout/content';
import { createTable, type Column } from '@/pdf/layout/createTable';
import type { Block } from '@/pdf/layout/paginate';
import type { NumberedItem, ReportContext } from '@/pdf/reportContext';
import type { Verdict } from '@/types/report';

import { createSection, getSectionTitle, markAsContinued } from './createSection';
import { createValue, formatPhotoNumbers } from './values';

const VERDICT_TONES: Record<Verdict, Tone> = {
  pass: 'ok',
  fail: 'error',
  na: 'neutral',
  unset: 'warning',
};

export function createChecklistSection({ numberedItems, localization }: ReportContext): Block[] {
  const { t } = localization;
  const columns: Column<NumberedItem>[] = [
    {
      title: t('pdf:column.number'),
      widthPx: 38,
      getContents: ({ number }) => [createText(String(number), 'label')],
    },
    {
      title: t('pdf:checklist.item'),
      widthPx: 490,
      getContents: ({ item }) => [
        createValue(item.text, localization),
        createText(item.note, 'detail'),
      ],
    },
    {
      title: t('pdf:section.photos'),
      widthPx: 66,
      getContents: (numberedItem) => [createText(formatPhotoNumbers(numberedItem), 'label')],
    },
    {
      title: t('pdf:checklist.verdict'),
      widthPx: 104,
      getContents: ({ item: { verdict } }) => [
        createStatus(t(`verdict.${verdict}`), VERDICT_TONES[verdict], 'strong'),
      ],
    },
  ];
  const groups = CHECKLIST_GROUPS.map((group) => {
    const text = t(`group.${group}`);
    return {
      title: { text, continuedText: markAsContinued(text, localization) },
      items: numberedItems.filter(({ item }) => item.group === group),
    };
  });
  const table = createTable({
    columns,
    groups,
    isHighlighted: ({ item }) => item.verdict === 'fail',
  });
  return createSection(getSectionTitle('checklist', localization), table, localization);
}
