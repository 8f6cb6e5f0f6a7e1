import { createText, type Content } from './content';
import { createRow, type RowOptions } from './createRow';
import { CONTENT_WIDTH_PX } from './pageGeometry';
import type { Block } from './paginate';

const CELL_PADDING_PX = 4;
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
}

/** On each further page, the table repeats its header and the title of the current group. */
export function createTable<Item>({ columns, groups, isHighlighted }: Table<Item>): Block[] {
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

  const rows = groups.flatMap(({ title, items }) => {
    const repeatedBlocks = title ? [header, createGroupRow(title.continuedText, header)] : [header];
    const itemRows = items.map((item) =>
      createTableRow((column) => column.getContents(item), {
        className: isHighlighted?.(item) ? 'ruled highlighted' : 'ruled',
        repeatedBlocks,
      }),
    );
    return title && items.length > 0 ? [createGroupRow(title.text, header), ...itemRows] : itemRows;
  });
  return [header, ...rows];
}

function createGroupRow(title: string, header: Block): Block {
  const contents = [createText(title, 'strong')];
  return createRow([{ widthPx: CONTENT_WIDTH_PX, paddingXPx: CELL_PADDING_PX, contents }], {
    className: 'table-group',
    paddingYPx: ROW_PADDING_PX,
    keepsWithNext: true,
    repeatedBlocks: [header],
  });
}
