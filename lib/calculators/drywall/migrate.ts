import type Fraction from 'fraction.js';

import type { Form } from '@/lib/forms/fields';
import { fillForm, itemsAt, textAt } from '@/lib/forms/form';
import { readKeyed } from '@/lib/forms/read-field';
import { formatExactLength } from '@/lib/measure/format';
import { INSTALLED_SETTINGS } from '@/lib/settings';

import { DRYWALL_FIELDS } from './fields';
import { HEIGHT } from './item-fields';

const ANY_HEIGHT = { ...HEIGHT, label: 'Height' };
const heightIn = (form: Form, name: string) => readKeyed(ANY_HEIGHT, textAt(form, name)).value;

/** The height of the most walls, and the greatest of those that tie, so that a knee wall is not taken for the room's. */
function usualHeight(walls: Form[]): Fraction | undefined {
  const heights = walls.flatMap((wall) => heightIn(wall, 'height') ?? []);
  const wallsAt = (height: Fraction) => heights.filter((other) => other.equals(height)).length;
  return [...heights].sort((a, b) => wallsAt(b) - wallsAt(a) || b.compare(a))[0];
}

/** The same walls, with those at the usual height taking it from the room, and each gable given by its rise. */
export function followingTheRoom(form: Form): Form {
  const filled = fillForm(DRYWALL_FIELDS, form, INSTALLED_SETTINGS);
  const walls = itemsAt(filled, 'walls').map((wall): Form => ({
    ...wall,
    height: wall.height || textAt(filled, 'height'),
  }));
  const usual = filled.mode === 'walls' ? usualHeight(walls) : undefined;
  if (!usual) return form;
  const vault = filled.ceilingShape === 'vaulted' ? heightIn(filled, 'ceilingRise') : undefined;
  return {
    ...form,
    height: formatExactLength(usual),
    walls: walls.map((wall) => {
      const height = heightIn(wall, 'height');
      const rise = wall.shape === 'gable' && height ? heightIn(wall, 'peak')?.sub(height) : undefined;
      return {
        ...wall,
        ...(height?.equals(usual) && { height: '' }),
        ...(rise?.gt(0) && { peak: '', rise: vault?.equals(rise) ? '' : formatExactLength(rise) }),
      };
    }),
  };
}

/** In release 1 each wall had its own height, 8' if untouched, and its own peak. */
export function fromRelease1(form: Form): Form {
  const { ceilingBoard, ceilingSheet, sheet } = fillForm(DRYWALL_FIELDS, form, INSTALLED_SETTINGS);
  const walls = itemsAt(form, 'walls').map((wall) => ({ height: "8'", ...wall }));
  return followingTheRoom({
    ...form,
    ...(walls.length > 0 && { walls }),
    // A ceiling's sheet then counted only beside a board of its own.
    ...(ceilingBoard === 'same' && ceilingSheet !== 'same' && { ceilingSheet: 'same' }),
    // Its plans hung every wall across, and their ticks stand for those pieces.
    ...((sheet === '4x9' || sheet === '4x10') && { hang: 'across' }),
  });
}
