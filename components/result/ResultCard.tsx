import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { FormAnchor } from '@/components/form/FormAnchor';
import { ReadOnlyContext } from '@/components/form/FormContext';
import { Notice } from '@/components/Notice';
import { ResultBadge } from '@/components/ResultBadge';
import { TriangleAlertIcon } from '@/constants/icons';
import { cardTones, spacing } from '@/constants/theme';
import { useDialog } from '@/contexts/DialogContext';
import { useServices } from '@/contexts/ServicesContext';
import { getOverrideStatus, type Defect } from '@/domain/workflow/defects';
import type { InspectionResult, Report } from '@/types/report';
import { useUpdateReport } from '@/utils/hooks/useReportEdits';

import { ResultOption } from './ResultOption';

const RESULTS = ['passed', 'passed_with_defects', 'failed'] as const;

export function ResultCard({ report, defects }: { report: Report; defects: Defect[] }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showDialog } = useDialog();
  const { updateReport } = useUpdateReport(report.id);
  const isReadOnly = useContext(ReadOnlyContext);
  const overrideStatus = getOverrideStatus(report, defects);
  const count = defects.length;

  async function confirmOverride() {
    const isConfirmed = await showDialog({
      title: t('override.title', { count }),
      message: t('override.message'),
      confirmLabel: t('override.confirm'),
    });
    if (isConfirmed)
      updateReport({ result: 'passed', confirmedDefectKeys: defects.map(({ key }) => key) });
  }

  function selectResult(result: InspectionResult) {
    haptics.signalSelection();
    if (result !== 'passed' || count === 0) updateReport({ result, confirmedDefectKeys: [] });
    else if (overrideStatus !== 'confirmed') void confirmOverride();
  }

  return (
    <FormAnchor name="result">
      <Card title={t('resultStep.overall')}>
        {isReadOnly ? (
          <View style={styles.badge}>
            <ResultBadge result={report.result} />
          </View>
        ) : (
          <View role="radiogroup" aria-label={t('resultStep.overall')} style={styles.options}>
            {RESULTS.map((result) => (
              <ResultOption
                key={result}
                result={result}
                detail={t(
                  `resultStep.detail.${result === 'passed' && count > 0 ? 'override' : result}`,
                )}
                isSelected={report.result === result}
                onPress={() => selectResult(result)}
              />
            ))}
          </View>
        )}
        {overrideStatus === 'confirmed' && (
          <Notice
            colors={cardTones.warning}
            icon={TriangleAlertIcon}
            message={t('signing.overrideNote', { count })}
          />
        )}
        {overrideStatus === 'unconfirmed' && (
          <Notice
            colors={cardTones.error}
            icon={TriangleAlertIcon}
            message={t('override.newDefect')}
            action={{ label: t('common.confirm'), onPress: () => void confirmOverride() }}
          />
        )}
      </Card>
    </FormAnchor>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'flex-start' },
  options: { gap: spacing.sm },
});
