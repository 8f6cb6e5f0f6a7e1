import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { launchChromium } from '@/dev/printing/launchChromium';
import { printHtmlToPdf } from '@/dev/printing/printHtmlToPdf';
import { buildReportHtml } from '@/pdf/buildReportHtml';
import { loadImages } from '@/pdf/export/loadImages';

import { listSamples } from './samplePdfs/listSamples';
import { createImageServices, openImagePage } from './samplePdfs/openImagePage';

function formatMegabytes(content: string | Buffer): string {
  return `${(Buffer.byteLength(content) / 1e6).toFixed(2)} MB`;
}

async function generateSamplePdfs(outputDirectory: string): Promise<void> {
  await mkdir(outputDirectory, { recursive: true });
  const browser = await launchChromium();
  try {
    const imagePage = await openImagePage(browser);
    for (const [name, sample] of Object.entries(listSamples())) {
      const { photos } = sample.details;
      const images = await loadImages(createImageServices(imagePage, photos), photos, {
        profile: sample.profile,
        onProgress: () => undefined,
        signal: new AbortController().signal,
      });
      const { html, pageCount } = buildReportHtml({ ...sample, images });
      const pdf = await printHtmlToPdf(browser, html);
      await writeFile(path.join(outputDirectory, `${name}.html`), html);
      await writeFile(path.join(outputDirectory, `${name}.pdf`), pdf);
      console.log(
        `${name}: ${pageCount} pages, HTML ${formatMegabytes(html)}, PDF ${formatMegabytes(pdf)}`,
      );
    }
  } finally {
    await browser.close();
  }
}

void generateSamplePdfs(process.argv[2] ?? 'output/sample-pdfs');
