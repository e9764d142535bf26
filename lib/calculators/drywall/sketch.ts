import { INSTALLED_SETTINGS } from '@/lib/settings';

import type { Form } from '@/lib/forms/fields';
import { itemsAt } from '@/lib/forms/form';
import { readForm } from '@/lib/forms/read-form';
import { wallForms, wallOf } from './edits';
import { DRYWALL_FIELDS } from './fields';
import { surfacesOf, type Opening, type Surface } from './plan/surfaces';

function surfaceOf(wall: Form, openings: Form[]): Surface | undefined {
  const form = {
    mode: 'walls',
    walls: [wall],
    openings: openings.map((opening) => ({ ...opening, wall: '1' })),
  };
  const { input, errors } = readForm(DRYWALL_FIELDS, form, INSTALLED_SETTINGS);
  if (errors.some(({ path }) => !path.startsWith('openings.'))) return undefined;
  const readable = input.openings.filter(
    (_, at) => !errors.some(({ path }) => path.startsWith(`openings.${at}.`)),
  );
  return surfacesOf({ ...input, openings: readable })[0];
}

/** One wall as far as it has been entered, with the opening being edited set apart. Null until it has a size. */
export function sketchWall(
  form: Form,
  at: number,
  editing?: Form,
): { surface: Surface; edited?: Opening } | null {
  const wall = wallForms(form)[at];
  const others = itemsAt(form, 'openings').filter((opening) => opening !== editing && wallOf(opening) === at);
  const surface = wall && surfaceOf(wall, others);
  return surface ? { surface, edited: editing && surfaceOf(wall, [editing])?.openings[0] } : null;
}
