import { SHEETS } from '../boards';
import type { HangingPlan } from './assemble';
import { heightOf, INCH, largestBoard, sheetsByArea, type Surface } from './surfaces';

export const MAX_SURFACE_SHEETS = 400;
export const MAX_ROOM_SHEETS = 2000;

/** Sets aside the surfaces that are too large to plan, or that come after the room has reached its limit. */
export function withinLimits(all: readonly Surface[]): {
  surfaces: Surface[];
  tooLarge: HangingPlan['tooLarge'];
} {
  const tooLarge: HangingPlan['tooLarge'] = [];
  let inRoom = 0;
  const surfaces = all.filter((surface) => {
    const sheets = sheetsByArea(surface);
    const { length, width } = SHEETS[largestBoard(surface).size];
    const [along, across] = surface.standUp
      ? [heightOf(surface), surface.length]
      : [surface.length, heightOf(surface)];
    // A long sliver takes few sheets but many pieces.
    const size = Math.max(sheets, (Math.max(along / length, across / width) / INCH) * surface.layers);
    const limit = sheets > MAX_SURFACE_SHEETS ? 'surface' : inRoom + size > MAX_ROOM_SHEETS ? 'plan' : null;
    if (limit) tooLarge.push({ surface, limit });
    else inRoom += size;
    return !limit;
  });
  return { surfaces, tooLarge };
}
