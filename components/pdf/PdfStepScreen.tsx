import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/screen/Banner';
import { LockBanner } from '@/components/screen/LockBanner';
import { StepScreen } from '@/components/screen/StepScreen';
import { PencilIcon } from '@/constants/icons';
import { frameTones } from '@/constants/theme';
import type { ReportDetails } from '@/types/report';
import { routes } from '@/utils/routes';

interface PdfStepScreenProps {
  details: ReportDetails;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the PDF step, whose banner says whether the PDF is a draft or final. */
export function PdfStepScreen({ details, footer, children }: PdfStepScreenProps) {
  const { t } = useTranslation();
  const { id, status } = details.report;
  const banner =
    status === 'completed' ? (
      <LockBanner details={details} onReopened={() => router.dismissTo(routes.overview(id))} />
    ) : (
      <Banner
        colors={frameTones.warning}
        icon={PencilIcon}
        message={t('pdfStep.draftBanner')}
        action={{
          label: t('pdfStep.sign'),
          onPress: () => router.dismissTo(routes.step(id, 'signatures')),
        }}
      />
    );
  return (
    <StepScreen details={details} stepId="pdf" accessory={null} banner={banner} footer={footer}>
      {children}
    </StepScreen>
  );
}
