import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DefectList } from '@/components/DefectList';
import { Form } from '@/components/form/Form';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { Notice } from '@/components/Notice';
import { StepScreen } from '@/components/screen/StepScreen';
import { CircleCheckIcon, InfoIcon } from '@/constants/icons';
import { cardTones } from '@/constants/theme';
import { findDefects } from '@/domain/workflow/defects';
import { isInspectionFinished } from '@/domain/workflow/steps';

import { NextInspectionCard } from './NextInspectionCard';
import { RemarksCard } from './RemarksCard';
import { ResultCard } from './ResultCard';

export function ResultScreen({ details }: ReportProps) {
  const { t } = useTranslation();
  const { checklistItems, strings, inverters, moduleSpecs } = details;
  // Typing remarks changes none of these lists, and must not evaluate every string again.
  const { defects, isFinished } = useMemo(() => {
    const findings = { checklistItems, strings, inverters, moduleSpecs };
    return { defects: findDefects(findings), isFinished: isInspectionFinished(findings) };
  }, [checklistItems, strings, inverters, moduleSpecs]);

  return (
    <StepScreen details={details} stepId="result">
      <Form>
        <Card
          title={
            defects.length > 0
              ? t('count.defects', { count: defects.length })
              : t('resultStep.defects')
          }
        >
          {defects.length > 0 && <DefectList details={details} defects={defects} />}
          {defects.length === 0 && isFinished && (
            <Notice
              colors={cardTones.ok}
              icon={CircleCheckIcon}
              message={t('resultStep.noDefects')}
            />
          )}
          {!isFinished && (
            <Notice
              colors={cardTones.neutral}
              icon={InfoIcon}
              message={t(defects.length > 0 ? 'resultStep.unfinished' : 'resultStep.noDefectsYet')}
            />
          )}
        </Card>
        <ResultCard report={details.report} defects={defects} />
        <RemarksCard report={details.report} />
        <NextInspectionCard report={details.report} />
      </Form>
    </StepScreen>
  );
}
