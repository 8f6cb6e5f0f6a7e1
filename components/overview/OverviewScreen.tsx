import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { MissingEntryList } from '@/components/MissingEntryList';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { ReportMenu } from '@/components/ReportMenu';
import { ReportScreen } from '@/components/screen/ReportScreen';
import { ArrowRightIcon, EllipsisVerticalIcon } from '@/constants/icons';
import { frameColors, spacing } from '@/constants/theme';
import { isReportLocked } from '@/domain/workflow/signing';
import { findNextStepId, getSteps } from '@/domain/workflow/steps';
import { getReportName } from '@/utils/getReportName';
import { useProfile } from '@/utils/hooks/useProfile';
import { routes } from '@/utils/routes';
import { joinParts } from '@/utils/text';

import { KeyFigures } from './KeyFigures';
import { StepTile } from './StepTile';

export function OverviewScreen({ details }: ReportProps) {
  const { t } = useTranslation();
  const { report } = details;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const steps = getSteps(details, useProfile());
  const nextStepId = findNextStepId(details, steps);
  const missingEntries = steps
    .filter(({ status }) => status === 'in_progress')
    .flatMap((step) => step.missingEntries);
  const name = getReportName(report, t);
  const isFinished = report.pdfUri !== null;

  return (
    <ReportScreen
      details={details}
      title={name}
      subtitle={joinParts([report.siteStreet, report.siteCity], ', ')}
      parentRoute={routes.reportList}
      accessory={
        <IconButton
          icon={EllipsisVerticalIcon}
          label={t('reports.menu', { name })}
          color={frameColors.text}
          onPress={() => setIsMenuOpen(true)}
        />
      }
      footer={
        <Button
          label={
            isFinished
              ? t('overview.openPdf')
              : t('overview.continue', { step: t(`step.${nextStepId}`) })
          }
          trailingIcon={ArrowRightIcon}
          onPress={() => router.navigate(routes.step(report.id, nextStepId))}
        />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <KeyFigures details={details} steps={steps} />
        <View style={styles.tiles}>
          {steps.map((step, index) => (
            <StepTile
              key={step.id}
              details={details}
              step={step}
              stepNumber={index + 1}
              isNext={!isFinished && step.id === nextStepId}
            />
          ))}
        </View>
        {missingEntries.length > 0 && !isReportLocked(details) && (
          <Card title={t('overview.stillMissing')}>
            <MissingEntryList reportId={report.id} entries={missingEntries} />
          </Card>
        )}
      </ScrollView>
      {isMenuOpen && <ReportMenu report={report} onDismiss={() => setIsMenuOpen(false)} />}
    </ReportScreen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg, gap: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
