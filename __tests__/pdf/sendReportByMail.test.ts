import { sendReportByMail } from '@/pdf/sendReportByMail';
import { buildCompletedReport, buildLocalization, buildProfile } from '@/test/builders';

const PDF_URI = 'file:///Documents/report.pdf';

function createServices() {
  return {
    mailComposer: { isAvailable: jest.fn(async () => true), composeMail: jest.fn(async () => {}) },
    sharing: { sharePdf: jest.fn(async () => {}) },
    fileStore: {
      getUri: (path) => `file:///Documents/${path}`,
      getFileSize: jest.fn(async () => 1),
    },
  };
}

/** Resolves with the draft that the composer received. */
async function sendReport(reportChanges = {}, services = createServices()) {
  await sendReportByMail(services, {
    report: buildCompletedReport({ report: reportChanges }).report,
    profile: buildProfile(),
    files: { pdfPath: 'report.pdf' },
    localization: buildLocalization(),
  });
  return services.mailComposer.composeMail.mock.lastCall?.[0];
}

test('fills in recipient, subject, body and attachment', async () => {
  expect(await sendReport()).toEqual({
    recipients: ['k.berger@example.com'],
    subject: 'PV acceptance report 7F3A-21C9 · Freiburg · 8 Jan 2027',
    body: expect.stringContaining('Site: Lindenstraße 14, 79104 Freiburg\nOverall result: Passed'),
    attachmentUri: PDF_URI,
  });
});

test.each([
  ['0761 1234, k.berger@example.com.', ['k.berger@example.com']],
  ['Jörg <jörg@müller.example>', ['jörg@müller.example']],
  ['0761 1234', []],
  ['office@home', []],
])('finds the recipients in the contact "%s"', async (customerContact, expectedRecipients) => {
  expect((await sendReport({ customerContact })).recipients).toEqual(expectedRecipients);
});

test('keeps the subject on one line', async () => {
  expect((await sendReport({ siteCity: 'Bad\r\nKrozingen' })).subject).toContain('Bad Krozingen');
});

test('says that a draft is one', async () => {
  const { subject, body } = await sendReport({ status: 'draft' });
  expect(subject).toMatch(/^DRAFT/);
  expect(body).toContain('a draft of the report');
});

test('opens no share sheet after the composer', async () => {
  const services = createServices();
  await sendReport({}, services);
  expect(services.sharing.sharePdf).not.toHaveBeenCalled();
});

test('shares the PDF if mail is unavailable', async () => {
  const services = createServices();
  services.mailComposer.isAvailable.mockResolvedValue(false);
  await sendReport({}, services);
  expect(services.sharing.sharePdf).toHaveBeenCalledWith(PDF_URI);
});

test('shares the PDF if the composer rejects', async () => {
  const services = createServices();
  services.mailComposer.composeMail.mockRejectedValue(new Error('No mail app'));
  await sendReport({}, services);
  expect(services.sharing.sharePdf).toHaveBeenCalledWith(PDF_URI);
});

test('refuses to send a PDF that no longer exists', async () => {
  const services = createServices();
  services.fileStore.getFileSize.mockResolvedValue(null);
  await expect(sendReport({}, services)).rejects.toMatchObject({ code: 'files_missing' });
});
