import { createParagraph } from '@/pdf/layout/blocks';
import { createText } from '@/pdf/layout/content';
import type { Block } from '@/pdf/layout/paginate';
import type { ReportContext } from '@/pdf/reportContext';

import { createSection } from './createSection';
import { createDefectSection } from './defects';
import { createFacts } from './facts';
import { createKeyFigures } from './keyFigures';
import { createResultBanner } from './resultBanner';
import { createSignatureSection } from './signatures';

export function createSummary(context: ReportContext): Block[] {
  const { details, localization } = context;
  const { t } = localization;
  const remarks = createText(details.report.remarks.trim() || t('pdf:summary.noRemarks'), 'prose');
  return [
    ...createResultBanner(context),
    createKeyFigures(context),
    ...createFacts(context),
    ...createDefectSection(context),
    ...createSection(t('field.remarks'), [createParagraph([remarks])], localization),
    ...createSignatureSection(context),
  ];
}
