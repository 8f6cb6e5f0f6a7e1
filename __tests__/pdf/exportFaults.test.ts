import { buildCompletedReport, buildSignableReport, REPORT_ID } from '@/test/builders';
import { restartStorage } from '@/test/startStorage';

import { buildPhotos, startExporter } from './support/startExporter';

beforeAll(() => jest.useFakeTimers());

describe.each([
  ['draft', buildSignableReport({ photos: buildPhotos(2) })],
  ['final', buildCompletedReport({ photos: buildPhotos(2) })],
])('a %s build', (_name, details) => {
  async function listOperationOrdinals() {
    const { prepareFiles, device } = await startExporter(details);
    await prepareFiles();
    return device.operationLog.map((_, index) => index + 1);
  }

  async function startPrinting(overrides = {}) {
    const exporter = await startExporter(details);
    const printing = exporter.holdNextPrint();
    const outcome = exporter.prepareFiles(overrides).catch((error) => error);
    return { ...exporter, outcome, completePrint: await printing };
  }

  test('succeeds on retry after a failure at any operation, without leftovers', async () => {
    for (const ordinal of await listOperationOrdinals()) {
      const { prepareFiles, device, listBuiltFiles } = await startExporter(details);
      device.failAtOperation(ordinal);
      const { pdfPath, htmlPath } = await prepareFiles().catch((error) => {
        expect(error.code).toBe('build_failed');
        return prepareFiles();
      });
      expect(listBuiltFiles()).toEqual([pdfPath, htmlPath]);
      expect(device.storedFiles.get(htmlPath)).not.toContain('photo unavailable');
    }
  });

  test('leaves exactly the referenced files after a stop at any operation', async () => {
    for (const ordinal of await listOperationOrdinals()) {
      const { prepareFiles, device } = await startExporter(details);
      const stopping = device.stopAtOperation(ordinal);
      void prepareFiles();
      await stopping;
      const storage = await restartStorage(device);
      await storage.removeOrphanFiles();
      const { pdfUri, htmlUri } = (await storage.reports.loadReport(REPORT_ID)).report;
      const builtFiles = device.listStoredFiles().filter((path) => !path.includes('/photos/'));
      expect(builtFiles).toEqual([pdfUri, htmlUri].filter(Boolean));
    }
  });

  test('reports a full storage before printing', async () => {
    const { prepareFiles, device, printHtml } = await startExporter(details);
    device.setFreeBytes(1000);
    await expect(prepareFiles()).rejects.toMatchObject({ code: 'storage_full' });
    expect(printHtml).not.toHaveBeenCalled();
  });

  test('reports a storage that fills up during printing', async () => {
    const { device, completePrint, outcome } = await startPrinting();
    device.setStorageFull(true);
    completePrint();
    expect(await outcome).toMatchObject({ code: 'storage_full' });
  });

  test('times out if printing hangs, and can be retried', async () => {
    const { outcome, prepareFiles } = await startPrinting();
    jest.runOnlyPendingTimers();
    expect(await outcome).toMatchObject({ code: 'timeout' });
    await expect(prepareFiles()).resolves.toHaveProperty('pdfPath');
  });

  test('deletes a PDF that arrives after the timeout', async () => {
    const { completePrint, listBuiltFiles } = await startPrinting();
    jest.runOnlyPendingTimers();
    completePrint();
    await jest.runAllTimersAsync();
    expect(listBuiltFiles()).toEqual([]);
  });

  test('leaves no files if it is aborted during printing', async () => {
    const controller = new AbortController();
    const { completePrint, outcome, listBuiltFiles } = await startPrinting({
      signal: controller.signal,
    });
    controller.abort();
    completePrint();
    await outcome;
    expect(listBuiltFiles()).toEqual([]);
  });

  test('leaves no files if the report is deleted during printing', async () => {
    const { reports, completePrint, outcome, listBuiltFiles } = await startPrinting();
    await reports.deleteReport(REPORT_ID);
    completePrint();
    expect(await outcome).toMatchObject({ code: 'build_failed' });
    expect(listBuiltFiles()).toEqual([]);
  });
});
