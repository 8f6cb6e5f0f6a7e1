import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconCircle } from '@/components/IconCircle';
import { Touchable } from '@/components/Touchable';
import { RESULT_APPEARANCES } from '@/constants/appearances';
import { CircleDotIcon, CircleIcon } from '@/constants/icons';
import { cardColors, cardTones, radii, spacing } from '@/constants/theme';
import type { InspectionResult } from '@/types/report';
import { useIsCompact } from '@/utils/hooks/useIsCompact';

interface ResultOptionProps {
  result: InspectionResult;
  detail: string;
  isSelected: boolean;
  onPress(): void;
}

export function ResultOption({ result, detail, isSelected, onPress }: ResultOptionProps) {
  const { t } = useTranslation();
  const { tone, icon } = RESULT_APPEARANCES[result];
  const { text, fill } = cardTones[tone];
  const isCompact = useIsCompact();
  const RadioIcon = isSelected ? CircleDotIcon : CircleIcon;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t(`result.${result}`)}
      accessibilityHint={detail}
      onPress={onPress}
      style={[styles.option, isSelected && { borderColor: text, backgroundColor: fill }]}
    >
      {!isCompact && (
        <IconCircle
          icon={icon}
          colors={{ text, fill: isSelected ? cardColors.background : fill }}
        />
      )}
      <View style={styles.texts}>
        <AppText variant="strong">{t(`result.${result}`)}</AppText>
        <AppText variant="detail" color={cardColors.secondaryText}>
          {detail}
        </AppText>
      </View>
      <RadioIcon size={22} color={isSelected ? text : cardColors.fieldBorder} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 10,
    borderWidth: 2,
    borderColor: cardColors.divider,
    borderRadius: radii.control,
  },
  texts: { flex: 1 },
});
