import type { ReportFiles } from '@/types/pdf';
import type { InspectorProfile } from '@/types/profile';
import type { Report } from '@/types/report';
import type { MailComposer, MailDraft, Services } from '@/types/services';
import { formatSiteAddress } from '@/utils/formatSiteAddress';
import type { Localization } from '@/utils/localization';
import { joinParts } from '@/utils/text';

import { PdfBuildError } from './PdfBuildError';
import { getReportReference, getReportTitle, isDraft } from './reportIdentity';

const EMAIL_ADDRESS = /[\p{L}\d][\p{L}\d._%+'-]*@(?:[\p{L}\d-]+\.)+\p{L}{2,}/u;

export interface MailRequest {
  report: Report;
  profile: InspectorProfile;
  files: ReportFiles;
  localization: Localization;
}

/** Opens the mail composer, or else the share sheet. Neither tells whether anything was sent. */
export async function sendReportByMail(
  { mailComposer, sharing, fileStore }: Pick<Services, 'mailComposer' | 'sharing' | 'fileStore'>,
  request: MailRequest,
): Promise<void> {
  const { pdfPath } = request.files;
  // Android opens the composer even if the attachment does not exist.
  if ((await fileStore.getFileSize(pdfPath)) === null) {
    throw new PdfBuildError('files_missing', `${pdfPath} does not exist`);
  }

  const attachmentUri = fileStore.getUri(pdfPath);
  const draft = { ...writeMessage(request), attachmentUri };
  const isComposed = await composeIfAvailable(mailComposer, draft).catch(() => false);
  if (!isComposed) await sharing.sharePdf(attachmentUri);
}

async function composeIfAvailable(mailComposer: MailComposer, draft: MailDraft): Promise<boolean> {
  if (!(await mailComposer.isAvailable())) return false;
  await mailComposer.composeMail(draft);
  return true;
}

function writeMessage({
  report,
  profile,
  localization,
}: MailRequest): Omit<MailDraft, 'attachmentUri'> {
  const { t, formatDate } = localization;
  const date = formatDate(report.inspectionDate);
  const address = EMAIL_ADDRESS.exec(report.customerContact)?.[0];
  const site = formatSiteAddress(report);
  const subject = joinParts([
    isDraft(report) && t('pdf:draft'),
    `${getReportTitle(report, localization)} ${getReportReference(report)}`,
    report.siteCity,
    date,
  ]);
  const facts = [
    site !== '' && `${t('pdf:mail.site')}: ${site}`,
    report.result !== 'none' && `${t('pdf:summary.result')}: ${t(`result.${report.result}`)}`,
  ];
  const paragraphs = [
    t('pdf:mail.greeting'),
    t(isDraft(report) ? 'pdf:mail.draftIntroduction' : 'pdf:mail.introduction', { date }),
    joinParts(facts, '\n'),
    joinParts([t('pdf:mail.closing'), profile.name, profile.company], '\n'),
  ];
  return {
    recipients: address ? [address] : [],
    subject: subject.replace(/[\s\u0085]+/g, ' '),
    body: joinParts(paragraphs, '\n\n'),
  };
}
