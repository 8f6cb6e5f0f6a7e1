import { printToFileAsync } from 'expo-print';

import { pdfPrinter } from '@/adapters/pdfPrinter';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'report.pdf' })) }));

test('prints A4 without margins and without the system font scale', async () => {
  await pdfPrinter.printHtml('<p>');
  const expectedOptions = { html: '<p>', width: 595, height: 842, textZoom: 100 };
  expect(printToFileAsync).toHaveBeenCalledWith(expectedOptions);
});

test('returns the URI of the printed file', async () => {
  expect(await pdfPrinter.printHtml('<p>')).toBe('report.pdf');
});
