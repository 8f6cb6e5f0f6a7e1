import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/contexts/DialogContext';
import { useAutosaveQueue } from '@/contexts/SaveStatusContext';
import { useServices } from '@/contexts/ServicesContext';
import { toLocalTimestamp } from '@/domain/dates';
import { SIGNATURE_VIEW_BOX } from '@/domain/signaturePath';
import { SIGNATURE_ROLES } from '@/domain/workflow/signing';
import type { ReportDetails, Signature } from '@/types/report';

import { useErrorDialog } from './useErrorDialog';
import { useReportCache } from './useReport';

export type SignatureInput = Pick<Signature, 'role' | 'printedName' | 'svgPath'>;

export function useSignReport(reportId: string, onCompleted: () => void) {
  const { storage, haptics, generateId } = useServices();
  const autosaveQueue = useAutosaveQueue();
  const cache = useReportCache(reportId);
  const showError = useErrorDialog();
  return useMutation({
    mutationFn: async (input: SignatureInput) => {
      const signedAt = toLocalTimestamp(new Date());
      const signature = {
        ...input,
        id: generateId(),
        reportId,
        viewBox: SIGNATURE_VIEW_BOX,
        signedAt,
      };
      // What is signed must be what the screen shows.
      await autosaveQueue.flush();
      await storage.reports.addSignature(signature);
      return signature;
    },
    onSuccess: (signature) => {
      haptics.signalSuccess();
      cache.updateDetails((details) => {
        const signatures = [...details.signatures, signature];
        const status = signatures.length === SIGNATURE_ROLES.length ? 'completed' : 'draft';
        return { ...details, signatures, report: { ...details.report, status } };
      });
      if (cache.getDetails()?.report.status === 'completed') onCompleted();
    },
    onError: (error) => showError('sign', error),
  });
}

/** Returns a function that asks, and then removes the signatures. */
export function useConfirmReopen({ report }: ReportDetails, onReopened?: () => void) {
  const { t } = useTranslation();
  const { storage } = useServices();
  const { showDialog } = useDialog();
  const cache = useReportCache(report.id);
  const showError = useErrorDialog();
  const reopening = useMutation({
    mutationFn: () => storage.reports.reopenReport(report.id),
    onSuccess: () => {
      onReopened?.();
      cache.updateDetails((details) => ({
        ...details,
        signatures: [],
        report: {
          ...details.report,
          status: 'draft',
          pdfUri: null,
          htmlUri: null,
          pdfPageCount: null,
        },
      }));
    },
    onError: (error) => showError('reopen', error),
  });

  return async () => {
    const isConfirmed = await showDialog({
      title: t(`lock.${report.status}.title`),
      message: t(`lock.${report.status}.message`),
      confirmLabel: t(`lock.${report.status}.confirm`),
      isDestructive: true,
    });
    if (isConfirmed) reopening.mutate();
  };
}
