import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldFrame } from '@/components/form/FieldFrame';
import { ReadOnlyContext } from '@/components/form/FormContext';
import { cardColors, radii, sizes, spacing } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import { NUMERIC_FIELDS } from '@/domain/input/numericFields';

export const ExpectedValue = memo(function ExpectedValue({
  name,
  value,
}: {
  name: 'vocV' | 'iscA';
  value: number | null;
}) {
  const { t, formatExpectedVoc, formatExpectedIsc } = useLocalization();
  const isReadOnly = useContext(ReadOnlyContext);
  const formatExpected = name === 'vocV' ? formatExpectedVoc : formatExpectedIsc;
  return (
    <FieldFrame name={`${name}Expected`} label={t('check.expected')}>
      <View accessible style={isReadOnly ? styles.plain : styles.box}>
        <AppText variant="reading" color={value === null ? cardColors.placeholder : undefined}>
          {value === null ? '–' : formatExpected(value)}
        </AppText>
        <AppText
          variant={isReadOnly ? 'reading' : 'detail'}
          color={isReadOnly ? undefined : cardColors.secondaryText}
        >
          {NUMERIC_FIELDS[name].unitSymbol}
        </AppText>
      </View>
    </FieldFrame>
  );
});

const styles = StyleSheet.create({
  plain: { flexDirection: 'row', gap: 5 },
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
