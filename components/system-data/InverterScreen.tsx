import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/FieldRow';
import { Form } from '@/components/form/Form';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { CopyIcon, PlugZapIcon, TrashIcon } from '@/constants/icons';
import { INVERTER_FIELDS } from '@/domain/workflow/requiredFields';
import { isReportLocked } from '@/domain/workflow/signing';
import type { RowChanges } from '@/types/edits';
import type { Inverter } from '@/types/report';
import { getProductName } from '@/utils/describeEquipment';
import { useAddEquipment, useDeleteEquipment } from '@/utils/hooks/useEquipment';
import { useEditReport, useSetField } from '@/utils/hooks/useReportEdits';

import { MpptCountField } from './MpptCountField';

export function InverterScreen({ details }: ReportProps) {
  const { t } = useTranslation();
  const { inverterId } = useLocalSearchParams<{ inverterId: string }>();
  const editReport = useEditReport(details.report.id);
  const { addInverterCopy } = useAddEquipment(details);
  const deleteInverter = useDeleteEquipment(details, 'inverters');
  const updateInverter = useCallback(
    (changes: RowChanges<Inverter>) =>
      editReport(() => [{ kind: 'update', collection: 'inverters', id: inverterId, changes }]),
    [editReport, inverterId],
  );
  const setField = useSetField<Inverter>(updateInverter);

  const index = details.inverters.findIndex(({ id }) => id === inverterId);
  const inverter = details.inverters[index];
  if (!inverter) return <NotFoundScreen />;

  return (
    <DetailScreen
      details={details}
      stepId="system-data"
      title={t('inverter.numbered', { number: index + 1 })}
      subtitle={getProductName(inverter) || t('step.system-data')}
    >
      <Form key={inverter.id} fieldOrder={INVERTER_FIELDS}>
        <Card title={t('inverter.ratingPlate')} icon={PlugZapIcon}>
          <TextField
            name="manufacturer"
            value={inverter.manufacturer}
            onChange={setField}
            autoCorrect={false}
          />
          <TextField name="model" value={inverter.model} onChange={setField} autoCorrect={false} />
          <TextField
            name="serial"
            value={inverter.serial}
            onChange={setField}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FieldRow>
            <NumberField name="ratedAcKw" value={inverter.ratedAcKw} onChange={setField} />
            <MpptCountField inverter={inverter} strings={details.strings} onChange={setField} />
          </FieldRow>
        </Card>
        {!isReportLocked(details) && (
          <ButtonRow>
            <Button
              variant="frame"
              icon={CopyIcon}
              label={t('common.duplicate')}
              onPress={() => addInverterCopy(inverter)}
            />
            <Button
              variant="frameDanger"
              icon={TrashIcon}
              label={t('common.delete')}
              onPress={() => void deleteInverter(inverter.id)}
            />
          </ButtonRow>
        )}
      </Form>
    </DetailScreen>
  );
}
