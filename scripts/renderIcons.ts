import { BRAND_MARK } from '../constants/brandMark';
import { frameColors } from '../constants/theme';
import { launchChromium } from '../dev/printing/launchChromium';

interface Icon {
  path: string;
  sizePx: number;
  /** Width of the mark as a fraction of the image. */
  markScale: number;
  color: string;
  background?: string;
}

const { accent, background, text } = frameColors;

// Android shows only a centred circle of 66/108 of an adaptive icon's width for certain.
const ICONS: Icon[] = [
  { path: 'assets/images/icon.png', sizePx: 1024, markScale: 0.78, color: accent, background },
  { path: 'assets/images/adaptive-icon.png', sizePx: 1024, markScale: 0.54, color: accent },
  { path: 'assets/images/monochrome-icon.png', sizePx: 1024, markScale: 0.54, color: text },
  { path: 'assets/images/splash-icon.png', sizePx: 1024, markScale: 1, color: accent },
];

/** The check mark is cut out of the disc, because a monochrome icon uses only the alpha channel. */
function buildIconHtml({ sizePx, markScale, color, background = 'none' }: Icon): string {
  const { viewBox, discRadius, raysPath, rayWidth, checkPath, checkWidth } = BRAND_MARK;
  return `<!doctype html>
    <body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
      <svg width="${sizePx * markScale}" viewBox="${viewBox}" fill="none"
        stroke-linecap="round" stroke-linejoin="round">
        <mask id="check">
          <rect width="48" height="48" fill="white" />
          <path d="${checkPath}" stroke="black" stroke-width="${checkWidth}" />
        </mask>
        <circle cx="24" cy="24" r="${discRadius}" fill="${color}" mask="url(#check)" />
        <path d="${raysPath}" stroke="${color}" stroke-width="${rayWidth}" />
      </svg>
    </body>`;
}

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  for (const icon of ICONS) {
    const page = await browser.newPage({ viewport: { width: icon.sizePx, height: icon.sizePx } });
    await page.setContent(buildIconHtml(icon));
    await page.screenshot({ path: icon.path, omitBackground: !icon.background });
  }
  await browser.close();
}

void renderIcons();
