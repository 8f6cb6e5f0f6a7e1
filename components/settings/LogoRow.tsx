import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import { LinkRow } from '@/components/LinkRow';
import { ImagePlusIcon, TrashIcon } from '@/constants/icons';
import { cardColors, radii, sizes } from '@/constants/theme';
import { useServices } from '@/contexts/ServicesContext';
import { useChangeLogo } from '@/utils/hooks/useProfile';

export function LogoRow({ logoPath }: { logoPath: string | null }) {
  const { t } = useTranslation();
  const { fileStore } = useServices();
  const { mutate: changeLogo, isPending } = useChangeLogo();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function handlePress() {
    if (isPending) return;
    if (logoPath) setIsMenuOpen(true);
    else changeLogo('pick');
  }

  function renderPreview() {
    if (isPending) return <ActivityIndicator color={cardColors.secondaryText} />;
    if (!logoPath) return <ImagePlusIcon size={24} color={cardColors.secondaryText} />;
    const uri = fileStore.getUri(logoPath);
    return (
      <Image
        source={{ uri }}
        alt=""
        contentFit="contain"
        cachePolicy="memory"
        style={styles.logo}
      />
    );
  }

  return (
    <>
      <LinkRow
        leading={<View style={styles.preview}>{renderPreview()}</View>}
        title={t('logo.title')}
        detail={t(logoPath ? 'logo.present' : 'logo.absent')}
        onPress={handlePress}
      />
      {isMenuOpen && (
        <ActionSheet
          title={t('logo.title')}
          onDismiss={() => setIsMenuOpen(false)}
          actions={[
            { label: t('logo.replace'), icon: ImagePlusIcon, onPress: () => changeLogo('pick') },
            {
              label: t('logo.remove'),
              icon: TrashIcon,
              isDestructive: true,
              onPress: () => changeLogo('remove'),
            },
          ]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: cardColors.control,
  },
  logo: { width: 44, height: 44 },
});
