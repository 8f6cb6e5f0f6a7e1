import type { Unit } from '@/domain/input/numericFields';
import type { NumberElement, TextElement } from '@/domain/input/scanText';
import type { Span } from '@/domain/input/tokenize';

type Kind = TextElement['kind'];

/** A number with the markers before it and the unit after it. */
export interface DictatedValue extends Span {
  kind: 'value';
  number: NumberElement;
  unit: Unit | null;
  signs: Kind[];
  isOverRange: boolean;
  /** The number follows a word such as "not", "or" or "less than". */
  isUncertain: boolean;
  /** Such a word is the first prefix, so it may also refer to the previous value. */
  mayBeCorrection: boolean;
}

export type ClausePart = DictatedValue | TextElement;

const SIGN_KINDS: Kind[] = ['plus', 'minus', 'dash'];
const UNCERTAIN_KINDS: Kind[] = ['belowRange', 'negation', 'incorrect', 'uncertainty'];
const PREFIX_KINDS: Kind[] = [...SIGN_KINDS, ...UNCERTAIN_KINDS, 'overRange'];

/** Replaces each number, its prefixes and its unit with one value. Other elements stay. */
export function groupValues(elements: TextElement[]): ClausePart[] {
  const parts: ClausePart[] = [];
  let prefixes: TextElement[] = [];
  for (const element of elements) {
    const lastPart = prefixes.length === 0 ? parts[parts.length - 1] : undefined;
    if (PREFIX_KINDS.includes(element.kind)) {
      prefixes.push(element);
      continue;
    }
    if (element.kind === 'number') {
      parts.push(createValue(prefixes, element));
    } else if (element.kind === 'unit' && lastPart?.kind === 'value') {
      // A second, different unit changes the first, as in "80 degrees, Fahrenheit".
      lastPart.unit =
        (lastPart.unit ?? element.unit) === element.unit ? element.unit : 'unsupported';
      lastPart.end = element.end;
    } else {
      for (const part of [...prefixes, element]) parts.push(part);
    }
    prefixes = [];
  }
  return [...parts, ...prefixes];
}

function createValue(prefixes: TextElement[], number: NumberElement): DictatedValue {
  const kinds = prefixes.map(({ kind }) => kind);
  return {
    kind: 'value',
    number,
    unit: null,
    signs: kinds.filter((kind) => SIGN_KINDS.includes(kind)),
    isOverRange: kinds.includes('overRange'),
    isUncertain: kinds.some((kind) => UNCERTAIN_KINDS.includes(kind)),
    mayBeCorrection: kinds[0] !== undefined && UNCERTAIN_KINDS.includes(kinds[0]),
    start: (prefixes[0] ?? number).start,
    end: number.end,
  };
}

export function isSignWord(part: ClausePart | undefined): boolean {
  return part?.kind === 'plus' || part?.kind === 'minus';
}
