import { scanText, type TextElement } from '@/domain/input/scanText';
import type { Span } from '@/domain/input/tokenize';
import type { Keyword } from '@/domain/input/vocabulary/terms';

/** A keyword and the elements up to the next one. The first clause of a text has no keyword. */
export interface Clause {
  heading: (Span & { keyword: Keyword }) | null;
  elements: TextElement[];
}

const IGNORED_KINDS: TextElement['kind'][] = ['filler', 'conjunction', 'punctuation'];

export function splitClauses(text: string): Clause[] {
  let clause: Clause = { heading: null, elements: [] };
  const clauses = [clause];
  scanText(text).forEach((element, index, elements) => {
    // "a" is the unit ampere only directly after a number.
    const isArticle =
      /^a$/i.test(text.slice(element.start, element.end)) && elements[index - 1]?.kind !== 'number';
    if (isArticle || IGNORED_KINDS.includes(element.kind)) return;

    if (element.kind === 'keyword') {
      clause = { heading: element, elements: [] };
      clauses.push(clause);
    } else {
      clause.elements.push(element);
    }
  });
  return clauses;
}
