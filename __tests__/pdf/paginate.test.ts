import { paginate } from '@/pdf/layout/paginate';

const PAGE_HEIGHT_PX = 100;

function buildBlock(name, heightPx, options = {}) {
  return {
    name,
    heightPx,
    minHeightPx: heightPx,
    split: (maxHeightPx) => [
      buildBlock(name, maxHeightPx, options),
      buildBlock(name, heightPx - maxHeightPx, options),
    ],
    ...options,
  };
}

/** Each block as `name top-bottom`, by page. */
function layOutPages(...blocks) {
  return paginate(blocks, PAGE_HEIGHT_PX).map((page) =>
    page.map(({ block, topPx }) => `${block.name} ${topPx}-${topPx + block.heightPx}`),
  );
}

test('fills a page exactly before starting the next', () => {
  const pages = layOutPages(buildBlock('a', 60), buildBlock('b', 40), buildBlock('c', 1));
  expect(pages).toEqual([['a 0-60', 'b 60-100'], ['c 0-1']]);
});

test('applies a margin except at the top of a page', () => {
  const block = buildBlock('a', 40, { marginTopPx: 10 });
  expect(layOutPages(block, block, block)).toEqual([['a 0-40', 'a 50-90'], ['a 0-40']]);
});

test('moves a heading to the page of the block after it', () => {
  const heading = buildBlock('heading', 10, { keepsWithNext: true });
  const pages = layOutPages(buildBlock('a', 70), heading, buildBlock('b', 30));
  expect(pages).toEqual([['a 0-70'], ['heading 0-10', 'b 10-40']]);
});

test('starts a page on request without leaving one empty', () => {
  const block = buildBlock('a', 10, { startsPage: true });
  expect(layOutPages(block, block)).toEqual([['a 0-10'], ['a 0-10']]);
});

test('repeats a header above a row that moves to a new page', () => {
  const row = buildBlock('row', 60, { repeatedBlocks: [buildBlock('header', 10)] });
  expect(layOutPages(row, row)).toEqual([['row 0-60'], ['header 0-10', 'row 10-70']]);
});

test('splits a long block over as many pages as it needs', () => {
  const text = buildBlock('text', 170, { minHeightPx: 20 });
  const pages = layOutPages(buildBlock('a', 50), text);
  expect(pages).toEqual([['a 0-50', 'text 50-100'], ['text 0-100'], ['text 0-20']]);
});
