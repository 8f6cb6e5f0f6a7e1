import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { Card } from '@/components/Card';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { SelectField } from '@/components/form/SelectField';
import { TextField } from '@/components/form/TextField';
import { ModuleSpecField } from '@/components/ModuleSpecField';
import { SummaryCard } from '@/components/SummaryCard';
import { CableIcon, ChevronDownIcon, ChevronUpIcon } from '@/constants/icons';
import { useLocalization } from '@/contexts/LocalizationContext';
import { getModuleSpec } from '@/domain/checks/assessStrings';
import { listMppts } from '@/domain/editing/createStrings';
import type { ReportDetails, StringMeasurement } from '@/types/report';
import { getInverterName, getModuleSpecName } from '@/utils/describeEquipment';
import { useUpdateString } from '@/utils/hooks/useReportEdits';

/** Label, module count and connection. Collapsed once they are known, so the readings come first. */
export function WiringSection({
  details,
  measurement,
}: {
  details: ReportDetails;
  measurement: StringMeasurement;
}) {
  const localization = useLocalization();
  const { t } = localization;
  const { field } = useLocalSearchParams<{ field?: string }>();
  const { updateString, setStringField } = useUpdateString(details.report.id, measurement.id);
  const { moduleCount } = measurement;
  const [isExpanded, setIsExpanded] = useState(moduleCount === null || field === 'label');

  const moduleSpec = getModuleSpec(details, measurement);
  const inverter = details.inverters.find(({ id }) => id === measurement.inverterId);
  const mppts = inverter ? listMppts(details, inverter) : [];

  return (
    <>
      <SummaryCard
        icon={CableIcon}
        title={
          moduleCount === null ? t('string.wiring') : t('count.modules', { count: moduleCount })
        }
        detail={getModuleSpecName(
          moduleSpec,
          details.moduleSpecs.indexOf(moduleSpec) + 1,
          localization,
        )}
        actionIcon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
        isExpanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Card>
          <FieldRow minFieldWidth={120}>
            <TextField
              name="label"
              value={measurement.label}
              onChange={setStringField}
              autoCorrect={false}
            />
            <NumberField name="moduleCount" value={moduleCount} onChange={setStringField} />
          </FieldRow>
          {details.moduleSpecs.length > 1 && (
            <ModuleSpecField
              moduleSpecs={details.moduleSpecs}
              value={moduleSpec.id}
              onChange={(moduleSpecId) => updateString({ moduleSpecId })}
            />
          )}
          {details.inverters.length > 1 && (
            <SelectField
              name="inverterId"
              label={t('inverter.title')}
              options={details.inverters.map((option, index) => ({
                value: option.id,
                label: getInverterName(option, index + 1, localization),
              }))}
              value={measurement.inverterId}
              onChange={(inverterId) => updateString({ inverterId, mppt: 1 })}
            />
          )}
          {mppts.length > 1 && (
            <SelectField
              name="mppt"
              label={t('string.mpptLabel')}
              options={mppts.map((number) => ({
                value: number,
                label: t('string.mppt', { number }),
              }))}
              value={measurement.mppt}
              onChange={(mppt) => updateString({ mppt })}
            />
          )}
        </Card>
      )}
    </>
  );
}
