import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { UserIcon } from '@/constants/icons';
import { frameColors, radii, spacing } from '@/constants/theme';
import { useProfile } from '@/utils/hooks/useProfile';

export function ProfileHeader() {
  const { t } = useTranslation();
  const profile = useProfile();
  const name = profile.name.trim();
  const company = profile.company.trim();
  return (
    <View style={styles.header}>
      <View style={styles.ring} aria-hidden>
        {name ? (
          <AppText variant="display" color={frameColors.text} maxFontSizeMultiplier={1}>
            {getInitials(name)}
          </AppText>
        ) : (
          <UserIcon size={32} color={frameColors.text} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="header" color={frameColors.text} numberOfLines={1}>
          {name || t('profile.title')}
        </AppText>
        <AppText
          variant="label"
          color={company ? frameColors.accent : frameColors.secondaryText}
          numberOfLines={2}
        >
          {company || t('profile.requiredFields')}
        </AppText>
      </View>
    </View>
  );
}

function getInitials(name: string): string {
  const letters = name.split(/\s+/).map((word) => Array.from(word)[0]);
  return [letters[0], letters.slice(1).at(-1)].join('').toUpperCase();
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    margin: -spacing.lg,
    marginBottom: 0,
    padding: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: frameColors.border,
    backgroundColor: frameColors.surface,
  },
  ring: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: frameColors.accent,
    borderRadius: radii.round,
  },
  texts: { flex: 1, gap: 2 },
});
