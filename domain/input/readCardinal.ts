import type { Token } from './tokenize';

export interface Cardinal {
  value: number;
  nextIndex: number;
}

type CardinalReader = (tokens: Token[], index: number) => Cardinal | null;

/** Reads the longest run of number words at `index` that forms one integer below 10,000. */
export function readCardinal(tokens: Token[], index: number): Cardinal | null {
  return (
    getWord(tokens, index, 0, 0) ??
    readScaled(tokens, index, 1000, 9, readBelowThousand) ??
    readScaled(tokens, index, 100, 99, readBelowHundred) ??
    readBelowHundred(tokens, index)
  );
}

function readBelowThousand(tokens: Token[], index: number): Cardinal | null {
  return readScaled(tokens, index, 100, 9, readBelowHundred) ?? readBelowHundred(tokens, index);
}

/** Reads `[multiplier] scale [and] [remainder]`, such as "twelve hundred and five". */
function readScaled(
  tokens: Token[],
  index: number,
  scale: number,
  maxMultiplier: number,
  readRemainder: CardinalReader,
): Cardinal | null {
  const multiplier = readBelowHundred(tokens, index) ?? { value: 1, nextIndex: index };
  const scaleWord = getWord(tokens, multiplier.nextIndex, scale, scale);
  if (!scaleWord || multiplier.value > maxMultiplier) return null;

  const conjunctionCount = tokens[scaleWord.nextIndex]?.kind === 'conjunction' ? 1 : 0;
  const remainder = readRemainder(tokens, scaleWord.nextIndex + conjunctionCount);
  return {
    value: multiplier.value * scale + (remainder?.value ?? 0),
    nextIndex: (remainder ?? scaleWord).nextIndex,
  };
}

function readBelowHundred(tokens: Token[], index: number): Cardinal | null {
  const leadingTens = getWord(tokens, index, 20, 90);
  const trailingOnes = getWord(tokens, index + 1, 1, 9);
  if (leadingTens && trailingOnes && !leadingTens.isOnesFirst) {
    return { value: leadingTens.value + trailingOnes.value, nextIndex: trailingOnes.nextIndex };
  }

  const leadingOnes = getWord(tokens, index, 1, 9);
  const trailingTens = getWord(tokens, index + 2, 20, 90);
  if (leadingOnes && tokens[index + 1]?.kind === 'conjunction' && trailingTens?.isOnesFirst) {
    return { value: leadingOnes.value + trailingTens.value, nextIndex: trailingTens.nextIndex };
  }
  return getWord(tokens, index, 1, 90);
}

function getWord(tokens: Token[], index: number, min: number, max: number) {
  const token = tokens[index];
  if (token?.kind !== 'numberWord' || token.value < min || token.value > max) return null;
  return { value: token.value, isOnesFirst: token.isOnesFirst, nextIndex: index + 1 };
}
