import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { cardStyles } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { GaugeIcon } from '@/constants/icons';
import { cardColors, cardTones, spacing } from '@/constants/theme';

export function NoStringsCard() {
  const { t } = useTranslation();
  return (
    <View style={[cardStyles.white, styles.card]}>
      <IconCircle icon={GaugeIcon} colors={cardTones.neutral} size={64} />
      <AppText variant="title" role="heading">
        {t('measurements.empty.title')}
      </AppText>
      <AppText color={cardColors.secondaryText} style={styles.message}>
        {t('measurements.empty.message')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.sm, marginTop: spacing.md, padding: spacing.xl },
  message: { textAlign: 'center' },
});
