import escapeHtml from 'escape-html';

/** Markup that is safe to put in a page. Only the `html` tag makes it. */
export interface Html {
  readonly markup: string;
}

type Content = Html | string | number | null | undefined | false | readonly Content[];

/** A template whose values are escaped, unless they are `html` themselves. */
export function html(parts: TemplateStringsArray, ...values: Content[]): Html {
  return {markup: String.raw({raw: parts}, ...values.map(markupOf))};
}

function markupOf(content: Content): string {
  if (content === null || content === undefined || content === false) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'markup' in content ? content.markup : content.map(markupOf).join('');
}
