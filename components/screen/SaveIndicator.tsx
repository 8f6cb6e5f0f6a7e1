import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CheckIcon, CircleAlertIcon, RotateCwIcon } from '@/constants/icons';
import { frameColors, frameTones, spacing } from '@/constants/theme';
import { useSaveStatus } from '@/contexts/SaveStatusContext';
import { isSaveFailure } from '@/utils/AutosaveQueue';
import { useIsCompact } from '@/utils/hooks/useIsCompact';

import { HEADER_FONT_SCALE_LIMIT } from './ScreenHeader';

const APPEARANCES = {
  saving: { icon: RotateCwIcon, color: frameColors.secondaryText },
  saved: { icon: CheckIcon, color: frameTones.ok.text },
  failed: { icon: CircleAlertIcon, color: frameTones.error.text },
};

export function SaveIndicator() {
  const { t } = useTranslation();
  const status = useSaveStatus();
  const isCompact = useIsCompact();
  if (status === 'idle') return null;

  const state = isSaveFailure(status) ? 'failed' : status;
  const { icon: Icon, color } = APPEARANCES[state];
  return (
    <View style={[styles.indicator, isCompact && styles.stacked]}>
      <Icon size={15} color={color} />
      <AppText
        variant="caption"
        color={state === 'failed' ? color : frameColors.secondaryText}
        maxFontSizeMultiplier={HEADER_FONT_SCALE_LIMIT}
        style={styles.label}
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
    paddingRight: spacing.md,
  },
  // Leaves the width to the title.
  stacked: { flexDirection: 'column', gap: 0, maxWidth: 100 },
  label: { textAlign: 'center' },
});
