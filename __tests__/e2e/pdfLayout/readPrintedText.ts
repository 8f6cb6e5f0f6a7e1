/**
 * Runs in the browser. Returns the text of the pages' content without white space. Cells are read
 * column by column and repeated headings are left out, so that text reads on across a page break.
 */
export function readPrintedText(): string {
  const textByColumn = new Map<string, string>();
  for (const cell of document.querySelectorAll('.block:not(.repeated) .cell')) {
    const { left, width } = cell.getBoundingClientRect();
    const column = `${left} ${width}`;
    textByColumn.set(column, (textByColumn.get(column) ?? '') + cell.textContent);
  }
  return [...textByColumn.values()].join('').replace(/\s/g, '');
}
