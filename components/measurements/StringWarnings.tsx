import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ExpandableList } from '@/components/ExpandableList';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { Notice } from '@/components/Notice';
import { TriangleAlertIcon } from '@/constants/icons';
import { cardTones, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import { findStringWarnings, type StringWarning } from '@/domain/workflow/stringWarnings';
import { getModuleSpecName } from '@/utils/describeEquipment';
import { routes } from '@/utils/routes';

export function StringWarnings({ details }: ReportProps) {
  const localization = useLocalization();
  const { t } = localization;
  const reportId = details.report.id;
  const warnings = findStringWarnings(details);

  function describeWarning(warning: StringWarning) {
    if (warning.kind === 'duplicate_label') {
      const { id, label } = warning.measurement;
      return {
        message: t('measurements.duplicateLabel', { label: label.trim() }),
        href: routes.string(reportId, id, 'label'),
      };
    }
    const { moduleSpec, moduleSpecNumber, total } = warning;
    const name = getModuleSpecName(moduleSpec, moduleSpecNumber, localization);
    return {
      message: t('measurements.moduleTotal', { name, total, quantity: moduleSpec.quantity }),
      href: routes.moduleSpec(reportId, moduleSpec.id, 'quantity'),
    };
  }

  function renderWarning(warning: StringWarning) {
    const { message, href } = describeWarning(warning);
    const action = { label: t('common.open'), onPress: () => router.navigate(href) };
    return (
      <Notice
        colors={cardTones.warning}
        icon={TriangleAlertIcon}
        message={message}
        action={action}
      />
    );
  }

  return (
    <View style={warnings.length > 0 && styles.warnings}>
      <ExpandableList
        items={warnings}
        initialCount={3}
        hasDividers={false}
        renderItem={renderWarning}
      />
    </View>
  );
}

const styles = StyleSheet.create({ warnings: { paddingTop: spacing.md } });
