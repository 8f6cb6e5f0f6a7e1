/** Joins the parts that have content. */
export function joinParts(parts: (string | null | false)[], separator = ' · '): string {
  return parts
    .map((part) => (part ? part.trim() : ''))
    .filter((part) => part !== '')
    .join(separator);
}

/** Counts code points, so that an emoji is not two characters. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** iOS inserts U+FFFC while dictated text is still being recognised. */
export function removeDictationPlaceholders(text: string): string {
  return text.replace(/\uFFFC/g, '');
}

/** Joins short facts so that a line breaks between them, not inside one. */
export function joinFacts(facts: (string | null | false)[], separator = '\u00A0· '): string {
  return joinParts(
    facts.map((fact) => fact && fact.replace(/ /g, '\u00A0')),
    separator,
  );
}
