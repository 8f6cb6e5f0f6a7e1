import { assignFields } from './assignFields';
import { createUnrecognizedMention, createValueMention, type Mention } from './createMention';
import { findAmbiguousValues } from './findAmbiguousValues';
import { groupValues, isSignWord } from './groupValues';
import { readPolarity } from './readPolarity';
import type { Clause } from './splitClauses';

/** Returns the mentions of `clause` in text order. */
export function readMentions(
  { heading, elements }: Clause,
  previousClause: Clause | undefined,
  nextClause: Clause | undefined,
): Mention[] {
  if (heading?.keyword === 'polarityOk') {
    const { mention, remainingElements } = readPolarity(heading, elements);
    const remainder = { heading: null, elements: remainingElements };
    return [mention, ...readMentions(remainder, undefined, nextClause)];
  }

  const parts = groupValues(elements);
  const assignments = assignFields(parts, heading?.keyword, nextClause?.heading?.keyword);
  const precedingElement = previousClause?.elements[previousClause.elements.length - 1];
  const ambiguousValues = findAmbiguousValues(assignments, {
    hasKeyword: heading !== null,
    hasDetachedSign: isSignWord(precedingElement) || parts.some(isSignWord),
  });

  const valueMentions = assignments.map(({ field, value }) => {
    if (field === null) return createUnrecognizedMention(value);
    const mention = createValueMention(field, value);
    return ambiguousValues.has(value) ? { ...mention, readings: null } : mention;
  });
  // A dash without a number after it is punctuation.
  const strayParts = parts.filter(({ kind }) => kind !== 'value' && kind !== 'dash');
  const unusedHeadings = heading && !valueMentions[0]?.readings ? [heading] : [];
  return [
    ...valueMentions,
    ...[...unusedHeadings, ...strayParts].map(createUnrecognizedMention),
  ].sort((left, right) => left.start - right.start);
}
