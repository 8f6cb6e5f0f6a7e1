import {
  buildCompletedReport,
  buildProfile,
  buildSignableReport,
  REPORT_ID,
} from '@/test/builders';

import { startExporter } from './support/startExporter';

describe('a draft', () => {
  test('is described by its file name, page count and size', async () => {
    const { prepareFiles } = await startExporter(buildSignableReport());
    expect(await prepareFiles()).toMatchObject({
      fileName: 'Report_Freiburg_2027-01-08.pdf',
      pageCount: 3,
      sizeBytes: '%PDF-1.4'.length,
    });
  });

  test('shows the latest edit', async () => {
    const { prepareFiles, reports, device } = await startExporter(buildSignableReport());
    await prepareFiles();
    await reports.saveEdits(REPORT_ID, [{ kind: 'update_report', changes: { remarks: 'Edited' } }]);
    const { htmlPath } = await prepareFiles();
    expect(device.storedFiles.get(htmlPath)).toContain('Edited');
  });

  test('replaces the earlier draft under a new path', async () => {
    const { prepareFiles, listBuiltFiles } = await startExporter(buildSignableReport());
    const earlier = await prepareFiles();
    const { pdfPath, htmlPath } = await prepareFiles();
    expect(htmlPath).not.toBe(earlier.htmlPath);
    expect(listBuiltFiles()).toEqual([pdfPath, htmlPath]);
  });

  test('is never stored as the final PDF', async () => {
    const { prepareFiles, reports } = await startExporter(buildSignableReport());
    await prepareFiles();
    expect((await reports.loadReport(REPORT_ID)).report.pdfUri).toBeNull();
  });
});

describe('a completed report', () => {
  test('stores the HTML that was printed', async () => {
    const { prepareFiles, printHtml, device } = await startExporter(buildCompletedReport());
    const { htmlPath } = await prepareFiles();
    expect(printHtml).toHaveBeenCalledWith(device.storedFiles.get(htmlPath));
  });

  test('keeps its files after the profile changes', async () => {
    const { prepareFiles, printHtml } = await startExporter(buildCompletedReport());
    const files = await prepareFiles();
    expect(await prepareFiles({ profile: buildProfile({ company: 'Renamed' }) })).toEqual(files);
    expect(printHtml).toHaveBeenCalledTimes(1);
  });

  test('is printed once for two simultaneous requests', async () => {
    const { prepareFiles, printHtml } = await startExporter(buildCompletedReport());
    await Promise.all([prepareFiles(), prepareFiles()]);
    expect(printHtml).toHaveBeenCalledTimes(1);
  });

  test.each(['pdfPath', 'htmlPath'])('is not rebuilt if the file at %s is gone', async (key) => {
    const { prepareFiles, device } = await startExporter(buildCompletedReport());
    device.storedFiles.delete((await prepareFiles())[key]);
    await expect(prepareFiles()).rejects.toMatchObject({ code: 'files_missing' });
  });

  test('is not built with an incomplete profile', async () => {
    const { prepareFiles } = await startExporter(buildCompletedReport());
    const building = prepareFiles({ profile: buildProfile({ company: '' }) });
    await expect(building).rejects.toMatchObject({ code: 'build_failed' });
  });

  test('keeps no files if it is reopened during the build', async () => {
    const exporter = await startExporter(buildCompletedReport());
    const printing = exporter.holdNextPrint();
    const building = exporter.prepareFiles();
    const completePrint = await printing;
    await exporter.reports.reopenReport(REPORT_ID);
    completePrint();
    await expect(building).rejects.toMatchObject({ code: 'build_failed' });
    expect(exporter.listBuiltFiles()).toEqual([]);
  });
});
