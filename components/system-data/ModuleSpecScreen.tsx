import { useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/FieldRow';
import { Form } from '@/components/form/Form';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { DetailScreen } from '@/components/screen/DetailScreen';
import { FileTextIcon, SolarPanelIcon, TrashIcon } from '@/constants/icons';
import { createModuleSpecEdits } from '@/domain/editing/dependentEdits';
import { MODULE_FIELDS } from '@/domain/workflow/requiredFields';
import { isReportLocked } from '@/domain/workflow/signing';
import type { RowChanges } from '@/types/edits';
import type { ModuleSpec } from '@/types/report';
import { getProductName } from '@/utils/describeEquipment';
import { useDeleteEquipment } from '@/utils/hooks/useEquipment';
import { useEditReport, useSetField } from '@/utils/hooks/useReportEdits';

export function ModuleSpecScreen({ details }: ReportProps) {
  const { t } = useTranslation();
  const { moduleSpecId } = useLocalSearchParams<{ moduleSpecId: string }>();
  const editReport = useEditReport(details.report.id);
  const deleteModuleSpec = useDeleteEquipment(details, 'moduleSpecs');
  const updateModuleSpec = useCallback(
    (changes: RowChanges<ModuleSpec>) =>
      editReport((current) => createModuleSpecEdits(current, moduleSpecId, changes)),
    [editReport, moduleSpecId],
  );
  const setField = useSetField<ModuleSpec>(updateModuleSpec);

  const index = details.moduleSpecs.findIndex(({ id }) => id === moduleSpecId);
  const moduleSpec = details.moduleSpecs[index];
  if (!moduleSpec) return <NotFoundScreen />;

  return (
    <DetailScreen
      details={details}
      stepId="system-data"
      title={t('moduleSpec.numbered', { number: index + 1 })}
      subtitle={getProductName(moduleSpec) || t('step.system-data')}
    >
      <Form fieldOrder={MODULE_FIELDS}>
        <Card title={t('moduleSpec.product')} icon={SolarPanelIcon}>
          <TextField
            name="manufacturer"
            value={moduleSpec.manufacturer}
            onChange={setField}
            autoCorrect={false}
          />
          <TextField
            name="model"
            value={moduleSpec.model}
            onChange={setField}
            autoCorrect={false}
          />
          <FieldRow>
            <NumberField name="pmaxW" value={moduleSpec.pmaxW} onChange={setField} />
            <NumberField name="quantity" value={moduleSpec.quantity} onChange={setField} />
          </FieldRow>
        </Card>
        <Card title={t('moduleSpec.datasheet')} icon={FileTextIcon}>
          <FieldRow>
            <NumberField name="vocStcV" value={moduleSpec.vocStcV} onChange={setField} />
            <NumberField name="iscStcA" value={moduleSpec.iscStcA} onChange={setField} />
          </FieldRow>
          <NumberField
            name="betaVocPctPerK"
            value={moduleSpec.betaVocPctPerK}
            onChange={setField}
          />
        </Card>
        {!isReportLocked(details) && (
          <Button
            variant="frameDanger"
            icon={TrashIcon}
            label={t('moduleSpec.delete')}
            onPress={() => void deleteModuleSpec(moduleSpec.id)}
          />
        )}
      </Form>
    </DetailScreen>
  );
}
