import type { StringMeasurement } from '@/types/report';

import type { Mention } from './dictation/createMention';
import { readMentions } from './dictation/readMentions';
import { splitClauses } from './dictation/splitClauses';
import type { Span } from './tokenize';

export interface DictatedReadings {
  readings: Partial<StringMeasurement>;
  /** Excerpts of the text, in their order and spelling. */
  unrecognizedFragments: string[];
}

export function parseDictatedReadings(text: string): DictatedReadings {
  const mentionsByClause = splitClauses(text).map((clause, index, clauses) =>
    readMentions(clause, clauses[index - 1], clauses[index + 1]),
  );

  const readings: Partial<StringMeasurement> = {};
  for (const mention of mentionsByClause.flat()) {
    // An invalid mention also replaces an earlier value, which the speaker meant to correct.
    for (const fieldName of mention.fieldNames) delete readings[fieldName];
    Object.assign(readings, mention.readings);
  }

  const unrecognizedFragments = mentionsByClause
    .flatMap(mergeUnrecognizedSpans)
    .map(({ start, end }) => text.slice(start, end));
  return { readings, unrecognizedFragments };
}

function mergeUnrecognizedSpans(mentions: Mention[]): Span[] {
  const spans: Span[] = [];
  let openSpan: Span | null = null;
  for (const { readings, start, end } of mentions) {
    if (readings) {
      openSpan = null;
    } else if (openSpan) {
      openSpan.end = end;
    } else {
      openSpan = { start, end };
      spans.push(openSpan);
    }
  }
  return spans;
}
