import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FieldRow } from '@/components/form/FieldRow';
import { NumberField } from '@/components/form/NumberField';
import { Notice } from '@/components/Notice';
import { ISC_TOLERANCE_PCT, VOC_TOLERANCE_PCT } from '@/constants/checkLimits';
import { InfoIcon } from '@/constants/icons';
import { cardColors, cardTones, radii, sizes, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import type { StringHint } from '@/domain/checks/diagnoseString';
import type { DeviationCheck } from '@/domain/checks/evaluateString';
import { NUMERIC_FIELDS } from '@/domain/input/numericFields';
import { findMissingModuleFields } from '@/domain/workflow/requiredFields';
import type { ModuleSpec } from '@/types/report';
import { routes } from '@/utils/routes';

import { DeviationBadge } from './CheckBadges';
import { HintNotices } from './HintNotices';
import { ToleranceGauge } from './ToleranceGauge';

interface ComparisonCardProps {
  name: 'vocV' | 'iscA';
  value: number | null;
  check: DeviationCheck;
  hints: StringHint[];
  moduleSpec: ModuleSpec;
  onChange(name: 'vocV' | 'iscA', value: number | null): void;
}

const TOLERANCES_PCT = { vocV: VOC_TOLERANCE_PCT, iscA: ISC_TOLERANCE_PCT };

/** A reading beside its expected value, with the live check below. */
export function ComparisonCard({
  name,
  value,
  check,
  hints,
  moduleSpec,
  onChange,
}: ComparisonCardProps) {
  const { t, formatExpectedVoc, formatExpectedIsc } = useLocalization();
  const formatExpected = name === 'vocV' ? formatExpectedVoc : formatExpectedIsc;
  const reason = check.status === 'not_evaluated' ? check.reason : null;

  function openModuleSpec() {
    const [fieldName] = findMissingModuleFields(moduleSpec);
    router.navigate(routes.moduleSpec(moduleSpec.reportId, moduleSpec.id, fieldName));
  }

  const needsModuleData = reason === 'module_data_missing' || reason === 'expected_value_zero';
  return (
    <Card title={t(`check.title.${name}`)} accessory={<DeviationBadge check={check} />}>
      <FieldRow minFieldWidth={120}>
        <NumberField
          name={name}
          value={value}
          isFlagged={check.status === 'flagged'}
          onChange={onChange}
        />
        <FieldFrame name={`${name}Expected`} label={t('check.expected')}>
          <View accessible style={styles.expected}>
            <AppText
              variant="reading"
              color={check.expected === null ? cardColors.placeholder : undefined}
            >
              {check.expected === null ? '–' : formatExpected(check.expected)}
            </AppText>
            <AppText variant="detail" color={cardColors.secondaryText}>
              {NUMERIC_FIELDS[name].unitSymbol}
            </AppText>
          </View>
        </FieldFrame>
      </FieldRow>
      {reason === null || reason === 'reading_missing' ? (
        <ToleranceGauge check={check} tolerancePct={TOLERANCES_PCT[name]} />
      ) : (
        <Notice
          colors={cardTones[reason === 'irradiance_too_low' ? 'info' : 'neutral']}
          icon={InfoIcon}
          message={t(`check.reason.${reason}`)}
          action={
            needsModuleData ? { label: t('common.open'), onPress: openModuleSpec } : undefined
          }
        />
      )}
      <HintNotices hints={hints} />
    </Card>
  );
}

const styles = StyleSheet.create({
  expected: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: cardColors.inset,
  },
});
