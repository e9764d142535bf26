import type { Parsed } from '@/lib/measure/parsed';

const MAX_NAME = 60;

// What reads as one character: a flag, or a code point with its marks, skin tone, tags and joined emoji.
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[^]?)*/gu;
const HALF_AN_EMOJI = /[\uD800-\uDFFF]/gu;
const INVISIBLE = /^[\s\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFE0F]*$/;

const codePoints = (text: string) => [...text].length;

/** At most `max` code points, cut between characters. */
export function clip(text: string, max: number): string {
  let kept = '';
  let room = max;
  for (const [character] of text.matchAll(CHARACTER)) {
    room -= codePoints(character);
    if (room < 0) break;
    kept += character;
  }
  return kept.trimEnd();
}

/** "Kitchen copy", shortened to fit a name. */
export const withSuffix = (name: string, suffix: string, max = MAX_NAME): string =>
  `${clip(name, max - codePoints(suffix) - 1)} ${suffix}`.trim();

export type TextRule = { label: string; max: number; required?: boolean; multiline?: boolean };

export const TEXT_RULES = {
  name: { label: 'Project name', max: MAX_NAME, required: true },
  client: { label: 'Client', max: MAX_NAME },
  address: { label: 'Address', max: 200 },
  phone: { label: 'Phone', max: 40 },
  notes: { label: 'Notes', max: 2000, multiline: true },
  label: { label: 'Label', max: MAX_NAME },
  floor: { label: 'Floor', max: 30 },
  note: { label: 'Note', max: 2000, multiline: true },
  item: { label: 'Item', max: MAX_NAME, required: true },
  exclusions: { label: 'Not included', max: 1000, multiline: true },
  payment: { label: 'Payment terms', max: 1000, multiline: true },
  license: { label: 'License number', max: 60 },
  unit: { label: 'Unit', max: 20 },
} satisfies Record<string, TextRule>;

export function readText({ label, max, required, multiline }: TextRule, typed: string): Parsed<string> {
  const whole = typed.replace(HALF_AN_EMOJI, '').normalize('NFC');
  const spaced = multiline ? whole.replace(/\r\n?/g, '\n') : whole.replace(/[\s\u0000-\u001F\u007F]+/g, ' ');
  const value = INVISIBLE.test(spaced) ? '' : spaced.trim();
  if (required && !value) return { error: `${label} can't be empty` };
  const over = codePoints(value) - max;
  return over > 0 ? { error: `${label} takes at most ${max} characters: remove ${over}` } : { value };
}

/** For comparing and searching: no case, no accents, one kind of apostrophe. */
export const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase()
    .trim();

/** Numbers are padded, so that Lot 9 comes before Lot 10. */
export const sortKey = (text: string): string =>
  folded(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Safe on every system, and still the user's words: "Smith / kitchen" gives "Smith kitchen.csv". */
export function safeFileName(name: string, extension: string): string {
  const plain = name.replace(/[\s\u0000-\u001F\u007F\u202A-\u202E\u2066-\u2069/\\:*?"<>|%#]+/g, ' ');
  // Four bytes a code point, in the 255 that a file name can take.
  const stem = clip(plain.replace(/^[. ]+/, ''), MAX_NAME).replace(/[. ]+$/, '') || 'Project';
  return `${stem.replace(/^(?:con|prn|aux|nul|com\d|lpt\d)(?=\.|$)/i, '$&_')}.${extension}`;
}

/** Blocks of lines, with an empty line between them. */
export const paragraphs = (blocks: readonly (readonly (string | false)[])[]): string =>
  blocks
    .map((block) => block.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
