import { splitAtLengths } from '@/lib/measure/typeset';

/** HTML that `html` made, and so is safe to put into more of it. */
export type Markup = { readonly markup: string };

type Part = string | Markup | readonly Markup[] | false | null;

function write(part: Part): string {
  if (!part) return '';
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return 'markup' in part ? part.markup : part.map(write).join('');
}

/** Text in which no length breaks across lines, where 1 1/16" would read as 1/16". */
export const words = (text: string): Markup => ({
  markup: splitAtLengths(text)
    .map((part, at) => (at % 2 ? `<span class="length">${write(part)}</span>` : write(part)))
    .join(''),
});

/** A quoted string for a style sheet, with everything but letters and digits escaped. */
export const cssString = (text: string): string =>
  `"${text.replace(/[^a-z\d]/giu, (mark) => `\\${mark.codePointAt(0)?.toString(16).padStart(6, '0')}`)}"`;

/** Every string put into the template is escaped, so users' text can only ever be text. */
export const html = (literals: TemplateStringsArray, ...parts: Part[]): Markup => ({
  markup: literals.map((literal, at) => literal + write(parts[at] ?? null)).join(''),
});
