import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { ProgressBar } from '@/components/ProgressBar';
import { FileXIcon, RotateCwIcon } from '@/constants/icons';
import { frameColors } from '@/constants/theme';
import { PdfBuildError } from '@/pdf/PdfBuildError';
import { getStorageErrorCode } from '@/storage/StorageError';
import type { BuildProgress } from '@/types/pdf';

export function BuildingState({ progress }: { progress: BuildProgress | null }) {
  const { t } = useTranslation();
  if (progress?.stage !== 'photos' || progress.totalCount === 0)
    return <LoadingState message={t('pdfStep.building')} />;
  const { completedCount, totalCount } = progress;
  return (
    <LoadingState
      message={t('pdfStep.preparingPhotos', { number: completedCount, total: totalCount })}
    >
      <View style={styles.progress}>
        <ProgressBar
          totalCount={totalCount}
          segments={[{ count: completedCount, color: frameColors.accent }]}
        />
      </View>
    </LoadingState>
  );
}

export function BuildError({ error, onRetry }: { error: Error; onRetry(): void }) {
  const { t } = useTranslation();
  // Pending edits are stored before a build, so the error can also come from storage.
  const storageCause =
    getStorageErrorCode(error) === 'storage_full' ? 'storage_full' : 'build_failed';
  const cause = error instanceof PdfBuildError ? error.code : storageCause;
  return (
    <EmptyState
      icon={FileXIcon}
      title={t(cause === 'files_missing' ? 'pdfStep.notFound' : 'pdfStep.failed')}
      message={t(`pdfStep.error.${cause}`)}
    >
      <Button label={t('common.retry')} icon={RotateCwIcon} onPress={onRetry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ progress: { width: 220 } });
