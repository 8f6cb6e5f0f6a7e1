import { createHeading } from '@/pdf/layout/blocks';
import type { Block } from '@/pdf/layout/paginate';
import type { Localization } from '@/utils/localization';

/** The sections after the summary. Each has a key figure on the first page. */
const NUMBERED_SECTIONS = ['system', 'checklist', 'measurements', 'photos'] as const;

export type NumberedSectionName = (typeof NUMBERED_SECTIONS)[number];

export function getSectionTitle(name: NumberedSectionName, { t }: Localization): string {
  return `${NUMBERED_SECTIONS.indexOf(name) + 1}  ${t(`pdf:section.${name}`)}`;
}

export function markAsContinued(title: string, { t }: Localization): string {
  return `${title} ${t('pdf:continued')}`;
}

/** Puts a heading before `blocks`, and repeats it at the top of each further page. */
export function createSection(title: string, blocks: Block[], localization: Localization): Block[] {
  const continuedHeading = createHeading([markAsContinued(title, localization)]);
  return [
    createHeading([title]),
    ...blocks.map((block) => ({
      ...block,
      repeatedBlocks: [continuedHeading, ...(block.repeatedBlocks ?? [])],
    })),
  ];
}

export function startOnNewPage(blocks: Block[]): Block[] {
  return blocks.map((block, index) => (index === 0 ? { ...block, startsPage: true } : block));
}
