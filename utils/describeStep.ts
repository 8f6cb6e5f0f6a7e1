import { assessStrings, countStringStatuses } from '@/domain/checks/assessStrings';
import { countVerdicts } from '@/domain/workflow/checklist';
import type { Step } from '@/domain/workflow/steps';
import type { ReportDetails } from '@/types/report';

import type { Localization } from './localization';
import { joinFacts } from './text';

/** What a step still lacks or, once it is complete, what it holds. */
export function describeStep(
  details: ReportDetails,
  step: Step,
  localization: Localization,
): string {
  return step.status === 'complete'
    ? describeCompleteStep(details, step, localization)
    : describeIncompleteStep(details, step, localization);
}

function describeIncompleteStep(
  { report }: ReportDetails,
  step: Step,
  { t }: Localization,
): string {
  const count = step.missingCount;
  switch (step.id) {
    case 'visual-inspection':
      return t('overview.itemsMissing', { count });
    case 'signatures':
      return t('overview.signaturesMissing', { count });
    case 'pdf':
      return t(report.status === 'completed' ? 'overview.pdfReady' : 'overview.pdfDraft');
    default:
      return t('overview.fieldsMissing', { count });
  }
}

function describeCompleteStep(details: ReportDetails, step: Step, { t }: Localization): string {
  switch (step.id) {
    case 'system-data': {
      const count = details.moduleSpecs.reduce((sum, { quantity }) => sum + (quantity ?? 0), 0);
      const inverters = t('count.inverters', { count: details.inverters.length });
      return joinFacts([t('count.modules', { count }), inverters], ', ');
    }
    case 'visual-inspection':
      return joinFacts(
        [
          t('overview.assessed', { number: details.checklistItems.length }),
          t('checklist.failed', { failed: countVerdicts(details.checklistItems).fail }),
        ],
        ', ',
      );
    case 'measurements': {
      const { flagged, open } = countStringStatuses(assessStrings(details));
      const parts = [
        t('count.strings', { count: details.strings.length }),
        flagged > 0 && t('stringCount.flagged', { number: flagged }),
        open > 0 && t('stringCount.open', { number: open }),
      ];
      return joinFacts(parts, ', ');
    }
    case 'result':
      return t(`result.${details.report.result}`);
    case 'signatures':
      return t('overview.bothSigned');
    case 'pdf':
      return t('count.pages', { count: details.report.pdfPageCount ?? 0 });
  }
}
