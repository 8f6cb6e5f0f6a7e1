import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { ReportProps } from '@/components/navigation/ReportLoader';
import { SectionTitle } from '@/components/SectionTitle';
import { spacing } from '@/constants/theme';
import { assessStrings } from '@/domain/checks/assessStrings';
import type { Inverter } from '@/types/report';
import { getProductName } from '@/utils/describeEquipment';
import { useAddStrings } from '@/utils/hooks/useAddStrings';
import { routes } from '@/utils/routes';
import { joinParts } from '@/utils/text';

import { ConditionsCard } from './ConditionsCard';
import { InverterActions } from './InverterActions';
import { NoStringsCard } from './NoStringsCard';
import { countGridColumns, StringGridRow, StringGridTitle } from './StringGrid';
import { createStringListRows, type StringListRow } from './stringListRows';
import { StringSetupSheet } from './StringSetupSheet';
import { StringSummaryRow } from './StringSummaryRow';
import { StringWarnings } from './StringWarnings';

export function StringList({ details }: ReportProps) {
  const { t } = useTranslation();
  const { addStringToInverter } = useAddStrings(details);
  const [setupInverter, setSetupInverter] = useState<Inverter | null>(null);
  const [listWidth, setListWidth] = useState<number>();
  const columnCount = countGridColumns(listWidth ?? 0, useWindowDimensions().fontScale);
  const assessments = useMemo(() => assessStrings(details), [details]);
  const rows = useMemo(
    () => createStringListRows(details, assessments, columnCount),
    [assessments, columnCount, details],
  );

  function addString(inverter: Inverter) {
    const measurement = addStringToInverter(inverter);
    if (measurement) router.push(routes.string(details.report.id, measurement.id));
  }

  function renderRow({ item: row }: { item: StringListRow }) {
    switch (row.kind) {
      case 'conditions':
        return <ConditionsCard report={details.report} />;
      case 'empty':
        return <NoStringsCard />;
      case 'grid_title':
        return <StringGridTitle assessments={assessments} />;
      case 'grid':
        return (
          <StringGridRow
            assessments={row.assessments}
            columnCount={columnCount}
            isLast={row.isLast}
          />
        );
      case 'warnings':
        return <StringWarnings details={details} />;
      case 'title': {
        const { inverter, inverterNumber, mppt } = row;
        const title = joinParts([
          t('inverter.numbered', { number: inverterNumber }),
          mppt !== undefined && t('string.mppt', { number: mppt }),
          row.isFirst && getProductName(inverter),
        ]);
        return (
          <View style={styles.title}>
            <SectionTitle title={title} />
          </View>
        );
      }
      case 'string':
        return (
          <StringSummaryRow assessment={row.assessment} isFirst={row.isFirst} isLast={row.isLast} />
        );
      case 'actions':
        return (
          <InverterActions
            hasStrings={row.hasStrings}
            onAddString={() => addString(row.inverter)}
            onSetUpStrings={() => setSetupInverter(row.inverter)}
          />
        );
    }
  }

  return (
    <View
      style={styles.container}
      onLayout={({ nativeEvent }) => setListWidth(nativeEvent.layout.width)}
    >
      {listWidth !== undefined && (
        <FlashList
          data={rows}
          renderItem={renderRow}
          keyExtractor={({ key }) => key}
          getItemType={({ kind }) => kind}
          contentContainerStyle={styles.list}
        />
      )}
      {setupInverter && (
        <StringSetupSheet
          details={details}
          inverter={setupInverter}
          onClose={() => setSetupInverter(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  list: { padding: spacing.lg },
  title: { paddingVertical: spacing.md },
});
