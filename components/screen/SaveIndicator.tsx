import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckIcon, CircleAlertIcon, RotateCwIcon } from '@/constants/icons';
import { frameColors, frameTones, spacing } from '@/constants/theme';
import { useSaveStatus } from '@/contexts/SaveStatusContext';
import { isSaveFailure } from '@/utils/AutosaveQueue';

import { HEADER_FONT_SCALE_LIMIT } from './ScreenHeader';

const APPEARANCES = {
  saving: { icon: RotateCwIcon, color: frameColors.secondaryText },
  saved: { icon: CheckIcon, color: frameTones.ok.text },
  failed: { icon: CircleAlertIcon, color: frameTones.error.text },
};

export function SaveIndicator() {
  const { t } = useTranslation();
  const status = useSaveStatus();
  if (status === 'idle') return null;

  const state = isSaveFailure(status) ? 'failed' : status;
  const { icon: Icon, color } = APPEARANCES[state];
  return (
    <View style={styles.indicator}>
      <Icon size={15} color={color} />
      <AppText
        variant="caption"
        color={state === 'failed' ? color : frameColors.secondaryText}
        maxFontSizeMultiplier={HEADER_FONT_SCALE_LIMIT}
      >
        {t(`save.${state}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
  },
});
