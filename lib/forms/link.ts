import { MAX_TEXT_LENGTH } from '@/lib/measure/parsed';

import type { Fields, Form } from './fields';
import { fieldAt, withChanges, type Changes } from './form';

export type LinkParams = Record<string, string | string[] | undefined>;

// Well past any list's limit, so that the list's own message names it.
const MAX_INDEX = 999;

/** The form that a link describes, or null when it names none of the calculator's fields. */
export function formFromLink(fields: Fields, params: LinkParams): Form | null {
  const changes: Changes = {};
  for (const [path, value] of Object.entries(params)) {
    const field = fieldAt(fields, path);
    const text = Array.isArray(value) ? value.at(-1) : value;
    if (!field || field.kind === 'list' || !text) continue;
    const bounded = path.replace(
      /\.(\d+)(?=\.)/g,
      (_, index: string) => `.${Math.min(Number(index), MAX_INDEX)}`,
    );
    // Enough is kept to be refused as too long, and no more.
    changes[bounded] = text.slice(0, MAX_TEXT_LENGTH + 1);
  }
  if (!Object.keys(changes).length) return null;
  for (const [name, field] of Object.entries(fields))
    if (field.kind === 'choice' && field.linkResets) changes[name] ??= field.options[0]?.value ?? '';
  return withChanges({}, changes);
}
