import { createText, type Content } from './content';
import { createRow, type RowOptions } from './createRow';
import { CONTENT_WIDTH_PX } from './pageGeometry';
import type { Block } from './paginate';

export const CELL_PADDING_PX = 4;
const ROW_PADDING_PX = 3;

export interface Column<Item> {
  title: string;
  /** Second line of the header, such as a unit. */
  subtitle?: string;
  widthPx: number;
  paddingXPx?: number;
  isNumeric?: boolean;
  getContents(item: Item): Content[];
}

export interface RowGroup<Item> {
  title?: { text: string; continuedText: string };
  items: Item[];
}

export interface Table<Item> {
  columns: Column<Item>[];
  groups: RowGroup<Item>[];
  isHighlighted?(item: Item): boolean;
  /** Text that spans all columns above the item's cells. */
  getCaption?(item: Item): string | null;
}

/** On each further page, the table repeats its header and the title of the current group. */
export function createTable<Item>({
  columns,
  groups,
  isHighlighted,
  getCaption,
}: Table<Item>): Block[] {
  function createTableRow(getContents: (column: Column<Item>) => Content[], options: RowOptions) {
    const cells = columns.map((column) => ({
      widthPx: column.widthPx,
      paddingXPx: column.paddingXPx ?? CELL_PADDING_PX,
      className: column.isNumeric ? 'right' : '',
      contents: getContents(column),
    }));
    return createRow(cells, { paddingYPx: ROW_PADDING_PX, ...options });
  }

  const header = createTableRow(
    ({ title, subtitle = '' }) => [createText(title, 'caption'), createText(subtitle, 'small')],
    { className: 'table-header', marginTopPx: 8, paddingYPx: 4, keepsWithNext: true },
  );

  function createItemRows(item: Item, repeatedBlocks: Block[]): Block[] {
    const className = isHighlighted?.(item) ? 'highlighted' : '';
    const row = createTableRow((column) => column.getContents(item), {
      className: `ruled ${className}`,
      repeatedBlocks,
    });
    const caption = getCaption?.(item);
    return caption ? [createTitleRow(caption, className, repeatedBlocks), row] : [row];
  }

  const rows = groups.flatMap(({ title, items }) => {
    if (!title || items.length === 0)
      return items.flatMap((item) => createItemRows(item, [header]));
    const repeatedBlocks = [header, createTitleRow(title.continuedText, 'table-group', [])];
    return [
      createTitleRow(title.text, 'table-group', [header]),
      ...items.flatMap((item) => createItemRows(item, repeatedBlocks)),
    ];
  });
  return [header, ...rows];
}

function createTitleRow(title: string, className: string, repeatedBlocks: Block[]): Block {
  const contents = [createText(title, 'strong')];
  return createRow([{ widthPx: CONTENT_WIDTH_PX, paddingXPx: CELL_PADDING_PX, contents }], {
    className,
    paddingYPx: ROW_PADDING_PX,
    keepsWithNext: true,
    repeatedBlocks,
  });
}
