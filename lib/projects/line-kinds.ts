export const LINE_KINDS = [
  { value: 'material', label: 'Material' },
  { value: 'labor', label: 'Labor' },
  { value: 'other', label: 'Other' },
] as const;
export type LineKind = (typeof LINE_KINDS)[number]['value'];

/** The kind to offer for a typed line, so that "Labor" is not taxed and sent to the yard for want of a tap. */
export function likelyKind(name: string): LineKind {
  if (/\b(?:labou?r|install\w*|demo(?:lition)?|clean ?-?up|hours?)\b/i.test(name)) return 'labor';
  // Alone, since hanging wire and taping knives are goods.
  if (/^\s*(?:(?:hanging|taping|finishing|sanding|texturing|and)\b[\s,&/]*)+$/i.test(name)) return 'labor';
  return /\b(?:mark ?-?up|margin|profit|overhead|permits?|insurance|dumpster|rental)\b/i.test(name)
    ? 'other'
    : 'material';
}
