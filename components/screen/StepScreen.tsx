import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ArrowRightIcon } from '@/constants/icons';
import { STEP_IDS, type StepId } from '@/domain/workflow/steps';
import { routes } from '@/utils/routes';
import { joinParts } from '@/utils/text';

import { ReportScreen, type ReportScreenProps } from './ReportScreen';

interface StepScreenProps extends Omit<ReportScreenProps, 'title' | 'subtitle'> {
  stepId: StepId;
}

/** One of the six steps. Unless it brings its own footer, it ends in "Next". */
export function StepScreen({ stepId, ...screenProps }: StepScreenProps) {
  const { t } = useTranslation();
  const { report } = screenProps.details;
  const stepIndex = STEP_IDS.indexOf(stepId);
  const nextStepId = STEP_IDS[stepIndex + 1];
  return (
    <ReportScreen
      title={t(`step.${stepId}`)}
      subtitle={joinParts([
        t('step.position', { number: stepIndex + 1, total: STEP_IDS.length }),
        report.customerName,
      ])}
      footer={nextStepId && <NextStepButton reportId={report.id} stepId={nextStepId} />}
      {...screenProps}
    />
  );
}

const NextStepButton = memo(function NextStepButton({
  reportId,
  stepId,
}: {
  reportId: string;
  stepId: StepId;
}) {
  const { t } = useTranslation();
  return (
    <Button
      label={t('step.next', { step: t(`step.${stepId}`) })}
      trailingIcon={ArrowRightIcon}
      // Returns to that step if it is already in the history, and otherwise replaces this one.
      onPress={() => router.dismissTo(routes.step(reportId, stepId))}
    />
  );
});
