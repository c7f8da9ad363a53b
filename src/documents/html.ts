import {escape} from 'es-toolkit';

/** Markup that is safe to insert. Only `html` creates it, so users' text is always escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

export type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof Html) {
    return value.markup;
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return typeof value === 'object' ? value.map(renderValue).join('') : escape(String(value));
}

/** A template tag that escapes every value except `Html`. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(strings.map((text, index) => text + renderValue(values[index])).join(''));
}

export function renderHtmlDocument(title: string, styles: Html, body: Html): string {
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        <style>
          ${styles}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`.markup;
}
