import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { CameraIcon, MessageSquareTextIcon } from '@/constants/icons';
import { spacing } from '@/constants/theme';
import type { ChecklistItem } from '@/types/report';
import { routes } from '@/utils/routes';

interface ItemToolsProps {
  item: ChecklistItem;
  direction: 'row' | 'column';
  onWriteNote(): void;
}

export function ItemTools({ item, direction, onWriteNote }: ItemToolsProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.tools, { flexDirection: direction }]}>
      <IconButton
        icon={MessageSquareTextIcon}
        label={t('checklist.writeNote')}
        onPress={onWriteNote}
      />
      <IconButton
        icon={CameraIcon}
        label={t('camera.addPhoto')}
        onPress={() => router.navigate(routes.camera(item.reportId, item.id))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ tools: { alignSelf: 'flex-end', marginRight: -spacing.sm } });
