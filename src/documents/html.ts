/** Markup that is safe to insert. Only this module constructs it. */
class SafeHtml {
  constructor(private readonly markup: string) {}

  toString(): string {
    return this.markup;
  }
}

export type { SafeHtml };

/** `null`, `undefined` and `false` render as nothing, so `${isShown && html`…`}` works. */
export type HtmlValue = SafeHtml | string | number | false | null | undefined | HtmlValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) return value.toString();
  if (Array.isArray(value)) return value.map(renderValue).join('');
  if (value === null || value === undefined || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

/**
 * Template tag for every document. Escapes each value for element content and quoted attributes;
 * nested `html` results are inserted as they are. Never put users' text in a style or a URL.
 */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(
    literals.map((literal, index) => literal + renderValue(values[index])).join(''),
  );
}
