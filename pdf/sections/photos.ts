import { createGraphic, createText, renderLine } from '@/pdf/layout/content';
import { createRow, type Cell } from '@/pdf/layout/createRow';
import { html } from '@/pdf/layout/html';
import { HALF_WIDTH_PX } from '@/pdf/layout/pageGeometry';
import type { Block } from '@/pdf/layout/paginate';
import type { ReportContext } from '@/pdf/reportContext';
import { joinParts } from '@/utils/text';

import { createSection, getSectionTitle } from './createSection';
import { splitIntoChunks } from './splitIntoChunks';

/** Above a third of the content height, which limits a page to two rows. */
const FRAME_HEIGHT_PX = 366;
const UNSPLIT_HEIGHT_PX = 800;

export function createPhotoSection({
  numberedItems,
  images,
  localization,
}: ReportContext): Block[] {
  const { t, formatDateTime } = localization;
  const cells = numberedItems.flatMap(({ number: itemNumber, item, photos }) =>
    photos.map(({ number, photo }): Cell => {
      const title = t('pdf:photos.numbered', { count: 1, numbers: number });
      const base64 = images.photoJpegBase64ById.get(photo.id);
      const picture = base64
        ? html`<img alt="${title}" src="data:image/jpeg;base64,${base64}" />`
        : renderLine('missing', t('pdf:photos.unavailable'));
      const itemTitle = t('pdf:checklist.numbered', { number: itemNumber });
      return {
        widthPx: HALF_WIDTH_PX,
        contents: [
          createGraphic(html`<div class="frame">${picture}</div>`, FRAME_HEIGHT_PX, 'photo'),
          createText(joinParts([title, photo.caption]), 'strong'),
          createText(`${itemTitle}: ${item.text}`, 'detail'),
          createText(formatDateTime(photo.takenAt), 'detail'),
        ],
      };
    }),
  );
  if (cells.length === 0) return [];

  const rows = splitIntoChunks(cells, 2).map((pair) =>
    createRow(pair, { marginTopPx: 16, unsplitHeightPx: UNSPLIT_HEIGHT_PX }),
  );
  return createSection(getSectionTitle('photos', localization), rows, localization);
}
