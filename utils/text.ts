/** Joins the parts that have content. */
export function joinParts(parts: (string | null | false)[], separator = ' · '): string {
  return parts
    .map((part) => (part ? part.trim() : ''))
    .filter((part) => part !== '')
    .join(separator);
}
