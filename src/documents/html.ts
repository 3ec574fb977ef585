const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

/** Markup that is inserted as it is. Never construct it from a user's text. */
export class Html {
  constructor(readonly source: string) {}
}

export type HtmlValue =
  | Html
  | string
  | number
  | false
  | null
  | undefined
  | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === false || value === null || value === undefined) {
    return '';
  }
  return String(value).replace(
    /[&<>"']/g,
    character => ENTITIES[character] ?? character,
  );
}

/** A template tag that escapes every interpolated string. `false`, null and undefined render nothing. */
export function html(
  literals: TemplateStringsArray,
  ...values: HtmlValue[]
): Html {
  return new Html(
    literals
      .map((literal, index) => literal + renderValue(values[index]))
      .join(''),
  );
}

export function renderLines(text: string): Html {
  return html`${text
    .split('\n')
    .map((line, index) => [index > 0 && html`<br />`, line])}`;
}

export function renderPage(
  locale: string,
  title: string,
  styles: string,
  body: Html,
): string {
  return html`<!DOCTYPE html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${new Html(`<style>${styles}</style>`)}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}
