import { escapeHtml } from '@cairnwell/core/report';

/** Markup in which every interpolated string has been escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = string | Html | readonly Html[];

function renderValue(value: HtmlValue): string {
  if (typeof value === 'string') return escapeHtml(value);
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag. Prettier and editors recognise HTML by this name. */
export function html(strings: TemplateStringsArray, ...values: readonly HtmlValue[]): Html {
  return { markup: String.raw({ raw: strings }, ...values.map(renderValue)) };
}
