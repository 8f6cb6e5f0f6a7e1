import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CheckIcon } from '@/constants/icons';
import type { StepId } from '@/domain/workflow/steps';
import { navigateBack, routes } from '@/utils/routes';

import { ReportScreen, type ReportScreenProps } from './ReportScreen';

/** A form that belongs to a step. Unless it brings its own footer, it ends in "Done". */
export function DetailScreen({ stepId, ...screenProps }: ReportScreenProps & { stepId: StepId }) {
  const { t } = useTranslation();
  const parentRoute = routes.step(screenProps.details.report.id, stepId);
  return (
    <ReportScreen
      parentRoute={parentRoute}
      footer={
        <Button
          label={t('common.done')}
          icon={CheckIcon}
          onPress={() => navigateBack(parentRoute)}
        />
      }
      {...screenProps}
    />
  );
}
