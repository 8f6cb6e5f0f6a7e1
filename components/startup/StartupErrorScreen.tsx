import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { DatabaseZapIcon, RotateCwIcon } from '@/constants/icons';
import { getStorageErrorCode } from '@/storage/StorageError';

interface StartupErrorScreenProps {
  error: Error;
  onRetry(): void;
  onArchiveProfile(): void;
}

const EXPLAINED_CODES = ['database_too_new', 'profile_unreadable', 'storage_full'] as const;

export function StartupErrorScreen({ error, onRetry, onArchiveProfile }: StartupErrorScreenProps) {
  const { t } = useTranslation();
  const cause =
    EXPLAINED_CODES.find((code) => code === getStorageErrorCode(error)) ?? 'database_unreadable';
  return (
    <SafeAreaView style={styles.screen}>
      <EmptyState
        icon={DatabaseZapIcon}
        title={t(`startup.${cause}.title`)}
        message={t(`startup.${cause}.message`)}
      >
        <Button label={t('common.retry')} icon={RotateCwIcon} onPress={onRetry} />
        {cause === 'profile_unreadable' && (
          <Button label={t('startup.newProfile')} variant="frame" onPress={onArchiveProfile} />
        )}
      </EmptyState>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
