import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldFrame } from '@/components/form/FieldFrame';
import { useAreFieldsStacked } from '@/components/form/FieldRow';
import { ReadOnlyContext } from '@/components/form/FormContext';
import { cardColors, radii, sizes, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import { NUMERIC_FIELDS } from '@/domain/input/numericFields';

interface ExpectedValueProps {
  name: 'vocV' | 'iscA';
  value: number | null;
}

export const ExpectedValue = memo(function ExpectedValue({ name, value }: ExpectedValueProps) {
  const { t, formatExpectedVoc, formatExpectedIsc } = useLocalization();
  const isReadOnly = useContext(ReadOnlyContext);
  const isStacked = useAreFieldsStacked();
  const formatExpected = name === 'vocV' ? formatExpectedVoc : formatExpectedIsc;
  const text = value === null ? '–' : formatExpected(value);
  const { unitSymbol } = NUMERIC_FIELDS[name];

  // Below the reading it takes one line, so that the gauge stays above the keyboard.
  if (isStacked) {
    return (
      <View accessible style={styles.line}>
        <AppText variant="label" color={cardColors.secondaryText}>
          {t('check.expected')}
        </AppText>
        <AppText variant="strong">{`${text}\u00A0${unitSymbol}`}</AppText>
      </View>
    );
  }
  return (
    <FieldFrame name={`${name}Expected`} label={t('check.expected')}>
      {isReadOnly ? (
        <AppText variant="reading">{`${text}\u00A0${unitSymbol}`}</AppText>
      ) : (
        <View accessible style={styles.box}>
          <AppText variant="reading" color={value === null ? cardColors.placeholder : undefined}>
            {text}
          </AppText>
          <AppText variant="detail" color={cardColors.secondaryText}>
            {unitSymbol}
          </AppText>
        </View>
      )}
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
    backgroundColor: cardColors.inset,
  },
});
