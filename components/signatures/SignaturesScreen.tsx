import { router } from 'expo-router';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Form } from '@/components/form/Form';
import { ReadOnlyContext } from '@/components/form/FormContext';
import { MissingEntryList } from '@/components/MissingEntryList';
import type { ReportProps } from '@/components/navigation/ReportLoader';
import { StepScreen } from '@/components/screen/StepScreen';
import { ArrowRightIcon, LockIcon } from '@/constants/icons';
import { cardColors } from '@/constants/theme';
import { useLocalization } from '@/contexts/LocalizationContext';
import { findSigningBlockers, SIGNATURE_ROLES } from '@/domain/workflow/signing';
import { describeMissingEntry } from '@/utils/describeMissingEntry';
import { useProfile } from '@/utils/hooks/useProfile';
import { useSignReport } from '@/utils/hooks/useSigning';
import { routes } from '@/utils/routes';

import { SignatureCard } from './SignatureCard';
import { SignedCard } from './SignedCard';
import { SigningSummary } from './SigningSummary';

export function SignaturesScreen({ details }: ReportProps) {
  const localization = useLocalization();
  const { t } = localization;
  const { report, signatures } = details;
  const profile = useProfile();
  const signing = useSignReport(report.id, () => router.dismissTo(routes.step(report.id, 'pdf')));
  const blockers = signatures.length > 0 ? [] : findSigningBlockers(details);
  const [firstBlocker] = blockers;

  if (firstBlocker) {
    const { href } = describeMissingEntry(report.id, firstBlocker, localization);
    return (
      <StepScreen
        details={details}
        stepId="signatures"
        footer={
          <Button
            label={t('signing.resolve')}
            trailingIcon={ArrowRightIcon}
            onPress={() => router.navigate(href)}
          />
        }
      >
        <Form>
          <Card title={t('signing.blocked.title')} icon={LockIcon}>
            <AppText color={cardColors.secondaryText}>
              {t('signing.blocked.message', { count: blockers.length })}
            </AppText>
            <MissingEntryList reportId={report.id} entries={blockers} initialCount={30} />
          </Card>
        </Form>
      </StepScreen>
    );
  }

  const defaultNames = { inspector: profile.name, customer: report.customerName };
  return (
    <StepScreen
      details={details}
      stepId="signatures"
      {...(report.status === 'draft' && { footer: null })}
    >
      <Form>
        <SigningSummary details={details} />
        {/* The second person enters a name while the content is already locked. */}
        <ReadOnlyContext value={false}>
          {SIGNATURE_ROLES.map((role) => {
            const signature = signatures.find((candidate) => candidate.role === role);
            return signature ? (
              <SignedCard key={role} signature={signature} />
            ) : (
              <SignatureCard
                key={role}
                role={role}
                defaultName={defaultNames[role]}
                isSaving={signing.isPending}
                onConfirm={signing.mutate}
              />
            );
          })}
        </ReadOnlyContext>
      </Form>
    </StepScreen>
  );
}
