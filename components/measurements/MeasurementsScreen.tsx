import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { StepScreen } from '@/components/screen/StepScreen';
import { PlugZapIcon, PlusIcon, SolarPanelIcon } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import { useAddEquipment } from '@/utils/hooks/useEquipment';
import { usePrefillInstrument } from '@/utils/hooks/usePrefillInstrument';

import { ConditionsCard } from './ConditionsCard';
import { StringList } from './StringList';

export function MeasurementsScreen({ details }: ReportProps) {
  const { t } = useTranslation();
  const { addInverter, addModuleSpec } = useAddEquipment(details);
  usePrefillInstrument(details.report.id);

  const needsInverter = details.inverters.length === 0;
  if (!needsInverter && details.moduleSpecs.length > 0) {
    return (
      <StepScreen details={details} stepId="measurements">
        <StringList details={details} />
      </StepScreen>
    );
  }

  const missing = needsInverter ? 'inverter' : 'moduleSpec';
  return (
    <StepScreen details={details} stepId="measurements" footer={null}>
      <View style={styles.conditions}>
        <ConditionsCard report={details.report} />
      </View>
      <EmptyState
        icon={needsInverter ? PlugZapIcon : SolarPanelIcon}
        title={t(`measurements.needs.${missing}.title`)}
        message={t(`measurements.needs.${missing}.message`)}
      >
        <Button
          icon={PlusIcon}
          label={t(`${missing}.add`)}
          onPress={needsInverter ? addInverter : addModuleSpec}
        />
      </EmptyState>
    </StepScreen>
  );
}

const styles = StyleSheet.create({ conditions: { padding: spacing.lg, paddingBottom: 0 } });
