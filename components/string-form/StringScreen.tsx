import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { TrashIcon } from '@/constants/icons';
import { useDialog } from '@/contexts/DialogContext';
import { useLocalization } from '@/contexts/LocalizationContext';
import { isReportLocked } from '@/domain/workflow/signing';
import { getStringTitle } from '@/utils/describeDefect';
import { useEditReport } from '@/utils/hooks/useReportEdits';
import { navigateBack, routes } from '@/utils/routes';
import { joinParts } from '@/utils/text';

import { DictationSheet } from './DictationSheet';
import { StringFooter } from './StringFooter';
import { StringForm } from './StringForm';

export function StringScreen({ details }: ReportProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { confirmDeletion } = useDialog();
  const { stringId } = useLocalSearchParams<{ stringId: string }>();
  const editReport = useEditReport(details.report.id);
  const [isDictationOpen, setIsDictationOpen] = useState(false);

  const measurement = details.strings.find(({ id }) => id === stringId);
  if (!measurement) return <NotFoundScreen />;

  const title = getStringTitle(measurement, localization);
  const inverterNumber = details.inverters.findIndex(({ id }) => id === measurement.inverterId) + 1;

  async function deleteString() {
    if (
      !(await confirmDeletion(
        t('string.delete.title'),
        t('string.delete.message', { name: title }),
      ))
    )
      return;
    navigateBack(routes.step(details.report.id, 'measurements'));
    editReport(() => [{ kind: 'delete', collection: 'strings', id: stringId }]);
  }

  return (
    <DetailScreen
      details={details}
      stepId="measurements"
      title={title}
      subtitle={joinParts([
        t('inverter.numbered', { number: inverterNumber }),
        t('string.mppt', { number: measurement.mppt }),
      ])}
      footer={
        <StringFooter
          details={details}
          measurement={measurement}
          onDictate={() => setIsDictationOpen(true)}
        />
      }
    >
      <StringForm key={measurement.id} details={details} measurement={measurement}>
        {!isReportLocked(details) && (
          <Button
            variant="frameDanger"
            icon={TrashIcon}
            label={t('string.delete.action')}
            onPress={() => void deleteString()}
          />
        )}
      </StringForm>
      {isDictationOpen && (
        <DictationSheet
          details={details}
          measurement={measurement}
          onClose={() => setIsDictationOpen(false)}
        />
      )}
    </DetailScreen>
  );
}
