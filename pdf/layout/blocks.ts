import { createText, type Content } from './content';
import { createRow, type Cell, type RowOptions } from './createRow';
import { CONTENT_WIDTH_PX } from './pageGeometry';
import type { Block } from './paginate';

/** One title per column, each above its own rule. */
export function createHeading(titles: string[], widthPx = CONTENT_WIDTH_PX): Block {
  const cells = titles.map((title): Cell => ({
    widthPx,
    className: 'underlined',
    contents: [createText(title, 'heading')],
  }));
  return createRow(cells, { marginTopPx: 17, paddingYPx: 5, keepsWithNext: true });
}

export function createParagraph(contents: Content[], options: RowOptions = {}): Block {
  return createRow([{ widthPx: CONTENT_WIDTH_PX, contents }], { marginTopPx: 7, ...options });
}
