import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Card } from '@/components/Card';
import { IconCircle } from '@/components/IconCircle';
import { SectionTitle } from '@/components/SectionTitle';
import { CloudUploadIcon, MicIcon, ShieldCheckIcon, TrashIcon } from '@/constants/icons';
import { cardColors, cardTones, frameColors, spacing } from '@/constants/theme';
import { version } from '@/package.json';

const TOPICS = [
  { key: 'storage', icon: ShieldCheckIcon },
  { key: Platform.OS === 'android' ? 'androidBackup' : 'iosBackup', icon: CloudUploadIcon },
  { key: 'uninstall', icon: TrashIcon },
  { key: 'dictation', icon: MicIcon },
] as const;

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('privacy.title')} />
      <Card>
        {TOPICS.map(({ key, icon }) => (
          <View key={key} style={styles.topic}>
            <IconCircle icon={icon} colors={cardTones.neutral} size={36} />
            <View style={styles.texts}>
              <AppText variant="strong">{t(`privacy.${key}.title`)}</AppText>
              <AppText variant="detail" color={cardColors.secondaryText}>
                {t(`privacy.${key}.message`)}
              </AppText>
            </View>
          </View>
        ))}
      </Card>
      <View style={styles.version}>
        <BrandMark size={22} />
        <AppText variant="detail" color={frameColors.secondaryText}>
          {t('settings.version', { version })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
  },
});
