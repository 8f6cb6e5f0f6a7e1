import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { ZapIcon } from '@/constants/icons';
import type { InspectionType } from '@/types/report';
import { useUpdateReport } from '@/utils/hooks/useReportEdits';

import { PeakPowerNotice } from './PeakPowerNotice';

const INSPECTION_TYPES: InspectionType[] = ['initial', 'periodic'];

export function SystemCard({ details }: ReportProps) {
  const { t } = useTranslation();
  const { report } = details;
  const { setReportField } = useUpdateReport(report.id);
  const setGridRef = useCallback(
    (name: 'gridRef', text: string) => setReportField(name, text || null),
    [setReportField],
  );

  return (
    <Card title={t('systemData.system')} icon={ZapIcon}>
      <ChoiceField
        name="inspectionType"
        label={t('field.inspectionType')}
        segments={INSPECTION_TYPES.map((value) => ({
          value,
          label: t(`systemData.${value}`),
          accessibilityLabel: t(`inspectionType.${value}`),
        }))}
        value={report.inspectionType}
        onChange={(value) => setReportField('inspectionType', value)}
      />
      <FieldRow>
        <DateField
          name="commissioningDate"
          value={report.commissioningDate}
          onChange={setReportField}
          onClear={setReportField}
        />
        <DateField name="inspectionDate" value={report.inspectionDate} onChange={setReportField} />
      </FieldRow>
      <TextField
        name="gridRef"
        value={report.gridRef ?? ''}
        onChange={setGridRef}
        placeholder={t('placeholder.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <NumberField name="peakPowerKwp" value={report.peakPowerKwp} onChange={setReportField} />
      <PeakPowerNotice
        details={details}
        onUseValue={(kwp) => setReportField('peakPowerKwp', kwp)}
      />
    </Card>
  );
}
