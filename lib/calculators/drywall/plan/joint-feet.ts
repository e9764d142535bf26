import { FLOOR_GAP } from '../boards';
import { faceStretches, sheetLength } from './runs';
import { INCH, type Surface } from './surfaces';

/** Long seams, and the fewest end joints that the sheet's length allows. Corners are the same in every size. */
export function surfaceJointFeet(surface: Surface): number {
  let length = 0;
  for (const { x0, x1, y0, y1 } of faceStretches(surface)) {
    length += (Math.ceil((x1 - x0) / sheetLength(surface)) - 1) * (y1 - y0);
    if (y0 <= (surface.kind === 'wall' ? FLOOR_GAP * INCH : 0)) continue;
    length += x1 - x0;
    for (const hole of surface.openings) {
      if (hole.y0 <= y0 && hole.y1 >= y0)
        length -= Math.max(0, Math.min(hole.x1, x1) - Math.max(hole.x0, x0));
    }
  }
  return length / INCH / 12;
}
