/** HTML that `html` made, and so is safe to put into more of it. */
export type Markup = { readonly markup: string };

type Part = string | Markup | readonly Markup[] | false | null;

function write(part: Part): string {
  if (!part) return '';
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return 'markup' in part ? part.markup : part.map(write).join('');
}

/** Every string put into the template is escaped, so users' text can only ever be text. */
export const html = (literals: TemplateStringsArray, ...parts: Part[]): Markup => ({
  markup: literals.map((literal, at) => literal + write(parts[at] ?? null)).join(''),
});
