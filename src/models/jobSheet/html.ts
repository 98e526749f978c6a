import { escape } from 'html-escaper';

/** Markup that `html` produced, and therefore inserts without escaping. */
export interface Markup {
  readonly markup: string;
}

type HtmlValue = string | number | false | undefined | Markup | readonly HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value === false || value === undefined) return '';
  if (typeof value !== 'object') return escape(String(value));
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every interpolated string, so that users' text stays text. */
export function html(strings: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return { markup: strings.map((text, index) => text + renderValue(values[index])).join('') };
}
