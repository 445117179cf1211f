import {revealBidiControls} from '../../domain/text';

/** Markup that needs no further escaping. */
export type Html = {readonly markup: string};

/** A string or number is text. `false` and null render nothing. */
export type HtmlContent = Html | string | number | false | null | readonly HtmlContent[];

function escapeHtml(text: string): string {
  return revealBidiControls(text).replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function renderContent(content: HtmlContent): string {
  if (content === false || content === null) {
    return '';
  }
  if (typeof content !== 'object') {
    return escapeHtml(String(content));
  }
  return 'markup' in content ? content.markup : content.map(renderContent).join('');
}

/** Template tag that escapes every interpolated value except other `Html`. */
export function buildHtml(literals: TemplateStringsArray, ...values: HtmlContent[]): Html {
  return {
    markup: literals
      .map((literal, index) => literal + renderContent(values[index] ?? null))
      .join(''),
  };
}
