import type { TextElement } from '@/domain/input/scanText';
import type { Span } from '@/domain/input/tokenize';

import { createUnrecognizedMention, type Mention } from './createMention';

const ANSWER_KINDS: TextElement['kind'][] = ['correct', 'incorrect', 'negation', 'uncertainty'];

/** Reads the answer at the start of a polarity clause. */
export function readPolarity(
  heading: Span,
  elements: TextElement[],
): { mention: Mention; remainingElements: TextElement[] } {
  const endIndex = elements.findIndex(({ kind }) => !ANSWER_KINDS.includes(kind));
  const answerElements = endIndex === -1 ? elements : elements.slice(0, endIndex);
  const remainingElements = elements.slice(answerElements.length);
  const lastElement = answerElements[answerElements.length - 1];
  if (!lastElement) return { mention: createUnrecognizedMention(heading), remainingElements };

  const polarityOk = evaluateAnswer(answerElements);
  const mention: Mention = {
    start: heading.start,
    end: lastElement.end,
    fieldNames: ['polarityOk'],
    readings: polarityOk === null ? null : { polarityOk },
  };
  return { mention, remainingElements };
}

/** Returns null unless all answers agree, as those of "no, reversed" do. */
function evaluateAnswer(elements: TextElement[]): boolean | null {
  const answers = new Set<boolean>();
  let isNegated = false;
  for (const { kind } of elements) {
    if (kind === 'uncertainty' || (kind === 'negation' && isNegated)) return null;
    if (kind !== 'negation') answers.add((kind === 'correct') !== isNegated);
    isNegated = kind === 'negation';
  }
  return answers.size === 1 && !isNegated ? answers.has(true) : null;
}
