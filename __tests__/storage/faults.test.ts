import { getLogoPath, getThumbnailPath } from '@/domain/filePaths';
import { buildProfile } from '@/test/builders';
import { FAULT_SCENARIOS } from '@/test/faultScenarios';
import { restartStorage, startStorage } from '@/test/startStorage';
import { storeProfile } from '@/test/storeReport';

/** Restarts as the app does, and checks that exactly the referenced files exist. */
async function readStateAfterRestart(device) {
  const storage = await restartStorage(device);
  await storage.removeOrphanFiles();
  const profile = await storage.profile.loadProfile();
  const summaries = await storage.reports.listReports();
  const reports = await Promise.all(summaries.map(({ id }) => storage.reports.loadReport(id)));

  const reportPaths = reports.flatMap(({ report, photos }) => [
    report.htmlUri,
    report.pdfUri,
    ...photos.flatMap(({ fileUri }) => [fileUri, getThumbnailPath(fileUri)]),
  ]);
  const referencedPaths = [profile.logoUri, ...reportPaths].filter((path) => path !== null);
  expect(device.listStoredFiles()).toEqual(referencedPaths.sort());
  return { profile, reports, files: Object.fromEntries(device.storedFiles) };
}

// A fixed clock makes the timestamps of all runs equal.
beforeAll(() => jest.useFakeTimers());

describe.each(FAULT_SCENARIOS)('%s', (_name, details, runAction) => {
  let oldState, newState, operations;

  async function startScenario() {
    const storage = await startStorage(details);
    await storeProfile(storage.device, buildProfile({ logoUri: getLogoPath('old') }));
    return storage;
  }

  beforeAll(async () => {
    oldState = await readStateAfterRestart((await startScenario()).device);
    const storage = await startScenario();
    await runAction(storage);
    operations = storage.device.operationLog.map((name, index) => ({ name, ordinal: index + 1 }));
    newState = await readStateAfterRestart(storage.device);
  });

  test('changes the stored state', () => {
    expect(newState).not.toEqual(oldState);
  });

  test('a stop at any operation leaves the old or the new state', async () => {
    for (const { ordinal } of operations) {
      const storage = await startScenario();
      const stopping = storage.device.stopAtOperation(ordinal);
      void runAction(storage);
      await stopping;
      expect([oldState, newState]).toContainEqual(await readStateAfterRestart(storage.device));
    }
  });

  test('a failure at any operation leaves the state that the call reports', async () => {
    for (const { ordinal } of operations) {
      const storage = await startScenario();
      storage.device.failAtOperation(ordinal);
      const [{ status }] = await Promise.allSettled([runAction(storage)]);
      const expectedState = status === 'fulfilled' ? newState : oldState;
      expect(await readStateAfterRestart(storage.device)).toEqual(expectedState);
    }
  });

  test('a failure at any operation rejects with operation_failed and allows a retry', async () => {
    for (const { ordinal } of operations) {
      const storage = await startScenario();
      storage.device.failAtOperation(ordinal);
      await runAction(storage).catch((error) => {
        expect(error.code).toBe('operation_failed');
        return runAction(storage);
      });
    }
  });

  test('a failure at any other operation than their deletion leaves no temporary files', async () => {
    for (const { ordinal } of operations.filter(({ name }) => name !== 'deleteTemporaryFile')) {
      const storage = await startScenario();
      storage.device.failAtOperation(ordinal);
      await Promise.allSettled([runAction(storage)]);
      expect(storage.device.listTemporaryFiles()).toEqual([]);
    }
  });
});
