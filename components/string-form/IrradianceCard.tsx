import { useState, type ReactNode } from 'react';

import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { SuggestionChip } from '@/components/form/SuggestionChip';
import { RotateCcwIcon } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { isReportLocked } from '@/domain/workflow/signing';
import { findPreviousConditions } from '@/domain/workflow/stringSequence';
import type { ReportDetails, StringMeasurement } from '@/types/report';
import { formatFieldValues } from '@/utils/describeEquipment';
import { useUpdateString } from '@/utils/hooks/useReportEdits';

interface IrradianceCardProps {
  details: ReportDetails;
  measurement: StringMeasurement;
  children: ReactNode;
}

export function IrradianceCard({ details, measurement, children }: IrradianceCardProps) {
  const localization = useLocalization();
  const { updateString, setStringField } = useUpdateString(details.report.id, measurement.id);
  const { irradianceWm2, moduleTempC } = measurement;
  const [previousConditions] = useState(() => findPreviousConditions(details, measurement.id));
  const isSuggested = irradianceWm2 === null && moduleTempC === null && !isReportLocked(details);

  return (
    <Card>
      <FieldRow>
        <NumberField name="irradianceWm2" value={irradianceWm2} onChange={setStringField} />
        <NumberField name="moduleTempC" value={moduleTempC} onChange={setStringField} />
      </FieldRow>
      {isSuggested && previousConditions && (
        <SuggestionChip
          icon={RotateCcwIcon}
          label={localization.t('string.usePreviousConditions', {
            conditions: formatFieldValues(
              previousConditions,
              ['irradianceWm2', 'moduleTempC'],
              localization,
            ),
          })}
          onPress={() => updateString(previousConditions)}
        />
      )}
      {children}
    </Card>
  );
}
