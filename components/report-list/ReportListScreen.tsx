import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LoadingState } from '@/components/LoadingState';
import { Screen } from '@/components/screen/Screen';
import { DatabaseZapIcon, PlusIcon, RotateCwIcon, WifiOffIcon } from '@/constants/icons';
import { frameColors, spacing } from '@/constants/theme';
import { useReportActions } from '@/utils/hooks/useReportActions';
import { useReportList } from '@/utils/hooks/useReportList';

import { ReportList } from './ReportList';

export function ReportListScreen() {
  const { t } = useTranslation();
  const { data: reports, isError, refetch } = useReportList();
  const { createReport } = useReportActions();

  function renderContent() {
    if (isError) {
      return (
        <EmptyState
          icon={DatabaseZapIcon}
          title={t('startup.database_unreadable.title')}
          message={t('startup.database_unreadable.message')}
        >
          <Button label={t('common.retry')} icon={RotateCwIcon} onPress={() => void refetch()} />
        </EmptyState>
      );
    }
    if (!reports) return <LoadingState message={t('reports.loading')} />;
    if (reports.length > 0) return <ReportList reports={reports} />;
    return (
      <EmptyState title={t('reports.empty.title')} message={t('reports.empty.message')}>
        <Button label={t('reports.new')} icon={PlusIcon} onPress={createReport} />
        <View style={styles.offlineNote}>
          <WifiOffIcon size={16} color={frameColors.secondaryText} />
          <AppText variant="detail" color={frameColors.secondaryText}>
            {t('reports.empty.offline')}
          </AppText>
        </View>
      </EmptyState>
    );
  }

  return (
    <Screen title={t('common.appName')} hasBrandMark>
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offlineNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
  },
});
