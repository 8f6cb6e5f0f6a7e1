import type { Html } from './html';

/** A full-width piece of content whose height is known before it is rendered. */
export interface Block {
  heightPx: number;
  /** The space that the block needs to begin on a page. If less than `heightPx`, it can split. */
  minHeightPx: number;
  /** Dropped at the top of a page. */
  marginTopPx?: number;
  startsPage?: boolean;
  keepsWithNext?: boolean;
  /** Placed first when the block, or its remainder, moves to a new page. */
  repeatedBlocks?: Block[];
  /** Returns a part of at most `maxHeightPx`, which is at least `minHeightPx`, and the remainder. */
  split(maxHeightPx: number): [Block, Block];
  render(): Html;
}

export interface PositionedBlock {
  block: Block;
  topPx: number;
  isRepeated: boolean;
}

export type Page = PositionedBlock[];

export function paginate(blocks: Block[], pageHeightPx: number): Page[] {
  const pages: Page[] = [];
  let page: Page = [];
  let bottomPx = 0;

  const getTopPx = ({ marginTopPx = 0 }: Block) => (page.length === 0 ? 0 : bottomPx + marginTopPx);
  const getFreePx = (block: Block) => pageHeightPx - getTopPx(block);

  function addBlock(block: Block, isRepeated = false): void {
    const topPx = getTopPx(block);
    page.push({ block, topPx, isRepeated });
    bottomPx = topPx + block.heightPx;
  }

  function startPage({ repeatedBlocks = [] }: Block): void {
    if (page.length === 0) return;
    pages.push(page);
    page = [];
    for (const repeatedBlock of repeatedBlocks) addBlock(repeatedBlock, true);
  }

  blocks.forEach((block, index) => {
    if (block.startsPage || getRequiredHeightPx(blocks, index) > getFreePx(block)) startPage(block);
    let remainder = block;
    while (remainder.heightPx > getFreePx(remainder)) {
      const [head, tail] = remainder.split(getFreePx(remainder));
      addBlock(head);
      startPage(block);
      remainder = tail;
    }
    addBlock(remainder);
  });
  return [...pages, page];
}

/** The space for the start of the block at `index` and of the blocks that it keeps with. */
function getRequiredHeightPx(blocks: Block[], index: number): number {
  const [block, nextBlock] = [blocks[index], blocks[index + 1]];
  if (!block?.keepsWithNext || !nextBlock) return block?.minHeightPx ?? 0;
  return block.minHeightPx + (nextBlock.marginTopPx ?? 0) + getRequiredHeightPx(blocks, index + 1);
}
