import type { Switches } from '@/dev/types';

import type { App } from '../../preview/pages/App';
import { openSample } from '../openSample';
import type { ScreenState } from '../types';

function openPdfStep(printing: Switches['printing'], getText: (app: App) => string) {
  return openSample('signable', '', async (app) => {
    await app.setSwitches({ printing });
    await app.getRow(app.t('overview.pdfDraft')).click();
    await app.getText(getText(app)).waitFor();
  });
}

export const HANDOVER_STATES: ScreenState[] = [
  { name: 'result-empty', open: openSample('empty', '/result'), isLong: true },
  { name: 'result-filled', open: openSample('signable', '/result'), isLong: true },
  { name: 'result-locked', open: openSample('completed', '/result'), isLong: true },
  {
    name: 'result-override-confirmation',
    open: openSample('signable', '/result', (app) => app.getRadio(app.t('result.passed')).click()),
  },
  { name: 'signatures-blocked', open: openSample('halfway', '/signatures') },
  { name: 'signatures-empty', open: openSample('signable', '/signatures'), isLong: true },
  {
    name: 'signatures-invalid',
    open: openSample('signable', '/signatures', (app) =>
      app.signatures.confirmSignature('inspector'),
    ),
  },
  {
    name: 'signatures-drawn',
    open: openSample('signedOnce', '/signatures', (app) =>
      app.signatures.drawSignature('customer'),
    ),
  },
  { name: 'signatures-one-signed', open: openSample('signedOnce', '/signatures'), isLong: true },
  { name: 'signatures-both-signed', open: openSample('completed', '/signatures'), isLong: true },
  { name: 'pdf-building', open: openPdfStep('hangs', ({ t }) => t('pdfStep.building')) },
  { name: 'pdf-draft', open: openSample('signable', '/pdf', (app) => app.waitForPdf()) },
  { name: 'pdf-final', open: openSample('completed', '/pdf', (app) => app.waitForPdf()) },
  { name: 'pdf-failed', open: openPdfStep('fails', ({ t }) => t('pdfStep.failed')) },
  {
    name: 'pdf-reopen-confirmation',
    open: openSample('completed', '/pdf', async (app) => {
      await app.waitForPdf();
      await app.tapButton(app.t('lock.completed.action'));
    }),
  },
];
