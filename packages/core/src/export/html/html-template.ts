const SPECIAL_CHARACTERS = /[&<>"']/g;

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Only the type is exported, so `buildHtml` is the only source of markup. */
class Html {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { Html };

/** `false` and null render nothing. */
export type HtmlValue = Html | string | number | false | null | readonly HtmlValue[];

/** A template tag that escapes every interpolated value that is not itself a result of the tag. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  let markup = '';
  for (let index = 0; index < literals.length; index += 1) {
    markup += literals[index] + renderValue(values[index] ?? null);
  }
  return new Html(markup);
}

function renderValue(value: HtmlValue): string {
  if (typeof value === 'string') return escapeText(value);
  if (typeof value === 'number') return String(value);
  if (value === null || value === false) return '';
  if (value instanceof Html) return value.toString();
  return value.reduce<string>((markup, item) => markup + renderValue(item), '');
}

function escapeText(text: string): string {
  // Most text has nothing to escape, and searching is faster than replacing.
  if (text.search(SPECIAL_CHARACTERS) === -1) return text;
  return text.replace(SPECIAL_CHARACTERS, (character) => ENTITIES[character] ?? character);
}
