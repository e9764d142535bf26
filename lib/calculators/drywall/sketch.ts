import { viewOfSize, type Scene, type Shape } from '@/lib/drawing/scene';
import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';
import { readForm } from '@/lib/forms/read-form';
import { slopes } from '@/lib/room/conditions';
import { vaultRiseIn, wallForms, wallOf } from '@/lib/room/room-form';
import { INSTALLED_SETTINGS } from '@/lib/settings';

import { DRYWALL_FIELDS } from './fields';
import { projection, wholeOf } from './plan/projection';
import type { Surface } from './plan/surfaces';
import { surfacesOf } from './surfaces';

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

/** A wall with what it takes from the room written into it. */
function standingAlone(form: Form, at: number): Form | undefined {
  const wall = wallForms(form)[at];
  if (!wall) return undefined;
  const rise = (wall.shape === 'gable' && wall.rise) || vaultRiseIn(form, at);
  return {
    ...wall,
    board: 'same',
    height: wall.height || textAt(form, 'height'),
    ...(rise && !slopes(wall) && { shape: 'gable', rise }),
  };
}

const [WIDTH, HEIGHT, MARGIN] = [280, 96, 2];

/** One wall as far as it has been entered, with the opening being edited picked out. Null until it has a size. */
export function sketchWall(form: Form, at: number, editing?: Form): Scene | null {
  const wall = standingAlone(form, at);
  const others = itemsAt(form, 'openings').filter((opening) => opening !== editing && wallOf(opening) === at);
  const surface = wall && surfaceOf(wall, others);
  if (!surface) return null;
  const edited = (editing && surfaceOf(wall, [editing])?.openings) ?? [];

  const whole = wholeOf(surface);
  const scale = Math.min((WIDTH - 2 * MARGIN) / whole.x1, (HEIGHT - 2 * MARGIN) / whole.y1);
  const to = projection(whole, scale, {
    x: (WIDTH - whole.x1 * scale) / 2,
    y: (HEIGHT - whole.y1 * scale) / 2,
  });
  const shapes: Shape[] = [
    { kind: 'polygon', points: to.outline(surface), fill: 'ground', stroke: 'soft', weight: 1.5 },
    ...surface.openings.map((opening): Shape => ({
      kind: 'rect',
      bounds: to.bounds(opening),
      fill: 'hollow',
      stroke: 'guide',
    })),
    ...edited.map((opening): Shape => ({
      kind: 'rect',
      bounds: to.bounds(opening),
      fill: 'accentTint',
      stroke: 'accent',
      weight: 2,
    })),
  ];
  return { view: viewOfSize(WIDTH, HEIGHT), shapes, words: '' };
}
