import { screen } from '@testing-library/react-native';

import { buildCompletedReport, buildSignableReport } from '@/test/builders';
import { openReport } from '@/test/renderApp';
import { openTab, pressButton, typeText } from '@/test/userActions';

const PDF_URI_PATTERN = /\/Report_Freiburg_2027-01-08\.pdf$/;

async function readSharedPdf(phone) {
  await pressButton('Share');
  return phone.readUri(phone.services.sharing.sharePdf.mock.lastCall[0]);
}

test('the PDF of a draft has the watermark', async () => {
  const phone = await openReport('pdf', buildSignableReport());

  expect(await readSharedPdf(phone)).toContain('DRAFT');
});

describe('export', () => {
  test('mail opens the composer with the PDF and the address of the customer', async () => {
    const { services } = await openReport('pdf', buildCompletedReport());

    await pressButton('Send by mail');

    expect(services.mailComposer.composeMail).toHaveBeenCalledWith(
      expect.objectContaining({
        recipients: ['k.berger@example.com'],
        attachmentUri: expect.stringMatching(PDF_URI_PATTERN),
      }),
    );
  });

  test('mail falls back to the share sheet', async () => {
    const { services } = await openReport('pdf', buildCompletedReport());
    services.mailComposer.isAvailable.mockResolvedValue(false);

    await pressButton('Send by mail');

    expect(services.mailComposer.composeMail).not.toHaveBeenCalled();
    expect(services.sharing.sharePdf).toHaveBeenCalledWith(expect.stringMatching(PDF_URI_PATTERN));
  });

  test.each([true, false])('nothing says "Sent" with mail available: %s', async (isAvailable) => {
    const { services } = await openReport('pdf', buildCompletedReport());
    services.mailComposer.isAvailable.mockResolvedValue(isAvailable);

    await pressButton('Send by mail');

    expect(services.mailComposer.isAvailable).toHaveBeenCalled();
    expect(screen.queryByText(/\bsent\b|was saved/i)).toBeNull();
  });

  test('"Save to files" confirms a saved PDF', async () => {
    await openReport('pdf', buildCompletedReport());

    await pressButton('Save to files');

    expect(screen.getByText('The PDF was saved.')).toBeOnTheScreen();
  });
});

describe('a failed build', () => {
  test('succeeds on Retry', async () => {
    await openReport('pdf', buildCompletedReport(), {
      preparePhone: ({ services }) =>
        services.pdfPrinter.printHtml.mockRejectedValueOnce(new Error('Printing failed')),
    });
    expect(screen.getByRole('heading', { name: 'The PDF could not be created' })).toBeOnTheScreen();

    await pressButton('Retry');

    expect(screen.getByLabelText('Preview of the PDF')).toBeOnTheScreen();
  });

  test('names a full storage as its cause', async () => {
    await openReport('pdf', buildCompletedReport(), {
      preparePhone: (phone) => phone.setStorageFull(true),
    });

    expect(screen.getByText(/^There is not enough storage/)).toBeOnTheScreen();
  });
});

describe('the final PDF', () => {
  test('is reused after a change of the profile', async () => {
    const phone = await openReport('pdf', buildCompletedReport());
    const signedPdf = await readSharedPdf(phone);

    await pressButton('Back');
    await openTab('Settings');
    await typeText('Company', 'Sonnenwerk AG');
    await openTab('Reports');
    await pressButton('Katrin Berger');
    await pressButton('Open the signed PDF');

    expect(await readSharedPdf(phone)).toBe(signedPdf);
    expect(phone.services.pdfPrinter.printHtml).toHaveBeenCalledTimes(1);
  });

  test('is not built from a half-typed profile', async () => {
    const phone = await openReport('pdf', buildCompletedReport(), { profile: null });
    await pressButton('Set up profile');
    await typeText('Name', 'Mia Roth');

    await typeText('Company', 'S');
    expect(phone.services.pdfPrinter.printHtml).not.toHaveBeenCalled();

    await typeText('Company', 'Sonnenwerk AG');
    await pressButton('Done');
    expect(await readSharedPdf(phone)).toContain('Sonnenwerk AG');
  });
});
