const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is safe to embed. The class is private, so only `html` creates instances. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };

/** `false` and `null` render nothing, which allows `condition && html`…``. */
type HtmlValue = Html | string | number | false | null | HtmlValue[];

/** A template tag that escapes every interpolated string, for text and quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(
    literals.reduce(
      (markup, literal, index) => markup + serializeValue(values[index - 1]) + literal,
    ),
  );
}

function serializeValue(value: HtmlValue | undefined): string {
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (match) => ENTITIES[match] ?? '');
  // Concatenation, unlike `join`, need not copy the embedded photos at each level of nesting.
  if (Array.isArray(value))
    return value.reduce<string>((markup, item) => markup + serializeValue(item), '');
  return value === false ? '' : String(value ?? '');
}
