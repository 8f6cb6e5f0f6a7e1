import { readFileSync } from 'node:fs';

import { openStorage } from '@/storage/openStorage';
import { createFakeDevice } from '@/test/fakes/createFakeDevice';
import expected from '@/test/fixtures/schemaVersion1.json';
import { buildReportEdit } from '@/test/storageBuilders';

// The fixtures are what version 1 wrote. They never change: a later version
// migrates them, and may add fields to the result.
async function openVersion1Storage() {
  const device = createFakeDevice();
  device.writeDatabaseFile(readFileSync(require.resolve('@/test/fixtures/schemaVersion1.db')));
  for (const [key, value] of Object.entries(expected.keyValues))
    device.storedValues.set(key, value);
  return openStorage(device.services);
}

test.each(expected.reports)('every field of the $report.status report is read', async (details) => {
  const { reports } = await openVersion1Storage();
  expect(await reports.loadReport(details.report.id)).toMatchObject(details);
});

test('every field of the profile is read', async () => {
  const { profile } = await openVersion1Storage();
  expect(await profile.loadProfile()).toMatchObject(JSON.parse(expected.keyValues.profile));
});

test('the language preference is read', async () => {
  const { profile } = await openVersion1Storage();
  expect(await profile.loadLanguagePreference()).toBe('de');
});

test('the completed report stays locked', async () => {
  const { reports } = await openVersion1Storage();
  const saving = reports.saveEdits(expected.reports[0].report.id, [
    buildReportEdit({ weather: '' }),
  ]);
  await expect(saving).rejects.toMatchObject({ code: 'report_locked' });
});
