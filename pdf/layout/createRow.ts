import type { Content, Line } from './content';
import { html, type Html } from './html';
import type { Block } from './paginate';

const DEFAULT_UNSPLIT_HEIGHT_PX = 120;

export interface Cell {
  widthPx: number;
  contents: Content[];
  /** Left and right padding, inside `widthPx`. */
  paddingXPx?: number;
  className?: string;
}

export interface RowOptions extends Pick<
  Block,
  'marginTopPx' | 'startsPage' | 'keepsWithNext' | 'repeatedBlocks'
> {
  className?: string;
  /** Top and bottom padding. A border lies inside it. */
  paddingYPx?: number;
  /** A row up to this height moves to the next page whole. It must hold the row's tallest line. */
  unsplitHeightPx?: number;
}

interface LaidOutCell extends Cell {
  lines: Line[];
}

/** Cells side by side, with any spare width between them. A row splits between lines. */
export function createRow(cells: Cell[], options: RowOptions = {}): Block {
  const laidOutCells = cells.map((cell) => {
    const innerWidthPx = cell.widthPx - 2 * (cell.paddingXPx ?? 0);
    return { ...cell, lines: cell.contents.flatMap((layOut) => layOut(innerWidthPx)) };
  });
  return createBlock(laidOutCells, options);
}

function createBlock(cells: LaidOutCell[], options: RowOptions): Block {
  const { className = '', paddingYPx = 0, unsplitHeightPx = DEFAULT_UNSPLIT_HEIGHT_PX } = options;
  const heightPx = 2 * paddingYPx + Math.max(...cells.map(({ lines }) => sumHeights(lines)));
  return {
    ...options,
    heightPx,
    minHeightPx: Math.min(heightPx, unsplitHeightPx),
    split(maxHeightPx) {
      const counts = cells.map(({ lines }) =>
        countFittingLines(lines, maxHeightPx - 2 * paddingYPx),
      );
      const head = cells.map((cell, index) => ({
        ...cell,
        lines: cell.lines.slice(0, counts[index]),
      }));
      const tail = cells.map((cell, index) => ({
        ...cell,
        lines: cell.lines.slice(counts[index]),
      }));
      return [createBlock(head, options), createBlock(tail, options)];
    },
    render: () =>
      html`<div class="row ${className}">${cells.map((cell) => renderCell(cell, paddingYPx))}</div>`,
  };
}

function renderCell(cell: LaidOutCell, paddingYPx: number): Html {
  const { widthPx, paddingXPx = 0, className = '', lines } = cell;
  const style = `width:${widthPx}px;padding:${paddingYPx}px ${paddingXPx}px 0`;
  return html`<div class="cell ${className}" style="${style}">${lines.map(({ markup }) => markup)}</div>`;
}

function sumHeights(lines: Line[]): number {
  return lines.reduce((sumPx, { heightPx }) => sumPx + heightPx, 0);
}

function countFittingLines(lines: Line[], maxHeightPx: number): number {
  let bottomPx = 0;
  const overflowIndex = lines.findIndex(({ heightPx }) => (bottomPx += heightPx) > maxHeightPx);
  return overflowIndex === -1 ? lines.length : overflowIndex;
}
