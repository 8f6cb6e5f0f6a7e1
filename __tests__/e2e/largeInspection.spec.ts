import { buildInverter, buildModuleSpec, buildSignableReport } from '@/test/builders';

import { exportPdf } from './support/exportPdf';
import { expect, test } from './support/fixtures';

const STRINGS = Array.from({ length: 40 }, (_, index) => ({
  label: `1.${Math.floor(index / 4) + 1}.${(index % 4) + 1}`,
  vocText: `${372 + Math.floor(index / 5)},${(index % 5) + 1}`,
}));

test.use({ locale: 'de-DE' });

test('40 strings are set up, dictated in German and printed in the signed PDF', async ({ app }) => {
  const { strings, t } = app;
  const details = buildSignableReport({
    moduleSpecs: [buildModuleSpec({ quantity: 400 })],
    inverters: [buildInverter({ mpptCount: 10, ratedAcKw: 150 })],
    strings: [],
    report: { peakPowerKwp: 160 },
  });
  await app.openReport(details, '/measurements');
  await strings.openSetupSheet();
  await strings.fillSetupSheet(4, 10);
  await app.tapButton(t('stringSetup.create', { count: 40 }));

  await strings.getGridCell('1.1.1', 'open').click();
  for (const [index, { label, vocText }] of STRINGS.entries()) {
    await expect(app.getHeading(strings.getTitle(label))).toBeVisible();
    await strings.enterDictation(
      `Spannung ${vocText} Volt, Strom 8,05, Einstrahlung 800, Temperatur 45, Polarität richtig, Isolation größer 199`,
    );
    await strings.applyDictation(7);
    await app.tapButton(t(index < STRINGS.length - 1 ? 'string.next' : 'common.done'));
  }
  await expect(app.getText(t('stringCount.ok', { number: 40 }))).toBeVisible();

  await app.tapNextStep('result');
  await app.tapNextStep('signatures');
  await app.signatures.signReport('inspector');
  await app.signatures.signReport('customer');
  const { text } = await exportPdf(app);

  for (const { label, vocText } of STRINGS) {
    expect(text).toContain(label);
    expect(text).toContain(vocText);
  }
  expect(text).not.toContain('ENTWURF');
});
