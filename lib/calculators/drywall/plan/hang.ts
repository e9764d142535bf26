import { groupBy, total } from '@/lib/lists';

import { SHEETS, type Board, type BoardType } from '../boards';
import type { HungSurface, MarkedJoint } from './assemble';
import { isAtJamb } from './courses';
import type { Cutting } from './improve';
import type { Joints } from './joints';
import type { Placed } from './packing';
import type { Run } from './runs';
import { onItsSide } from './shape';
import type { Supplied } from './supply';
import { INCH, type Rectangle } from './surfaces';

const onSurface = ({ surface }: Run, { x0, x1, y0, y1 }: Rectangle): Rectangle =>
  surface.standUp ? onItsSide({ x0, x1, y0, y1 }) : { x0, x1, y0, y1 };

function markedJoints(run: Run, joints: Joints): MarkedJoint[] {
  const { surface, layer, y0, y1 } = run;
  const marked: MarkedJoint[] = [];
  for (const x of joints.get(run) ?? []) {
    const joint = onSurface(run, { x0: x, x1: x, y0, y1 });
    // Of two joints in line, the one that is hung later carries the mark.
    if (
      run.beside.some((other) => (layer - other.layer || other.y0 - y0) > 0 && joints.get(other)?.includes(x))
    )
      marked.push({ ...joint, layer, fault: 'stagger' });
    if (run.tight.has(x)) marked.push({ ...joint, layer, fault: 'corner' });
  }
  if (surface.standUp && y0 > 0 && isAtJamb(surface, y0))
    marked.push({ ...onSurface(run, { ...run, y1: y0 }), layer, fault: 'corner' });
  return marked;
}

function boardOf(type: BoardType, offered: readonly Board['size'][], width: number, length: number): Board {
  const [size = '4x8'] = offered.filter(
    (each) => SHEETS[each].width * INCH === width && SHEETS[each].length * INCH === length,
  );
  return { type, size };
}

/** The top course first and from the left; on a stood-up wall, column by column. */
const hangingOrder = ({ blank: a }: Placed, { blank: b }: Placed) =>
  a.run.layer - b.run.layer ||
  (a.run.surface.standUp ? a.run.y0 - b.run.y0 : b.run.y0 - a.run.y0) ||
  a.x0 - b.x0;

/** From the search's runs and sheets to each surface's pieces. */
export function hang(group: readonly [Supplied, ...Supplied[]], { joints, sheets }: Cutting): HungSurface[] {
  const [
    {
      surface: { board },
      supply,
    },
  ] = group;
  const placed = sheets.flatMap(({ length, opened, placed: own }) => {
    const from = opened?.from ?? {
      board: boardOf(board.type, board.sizes, supply.width, length),
    };
    return own.map((each) => ({ ...each, from }));
  });
  const bySurface = groupBy(placed, ({ blank }) => blank.run.surface);
  return group.map(({ surface, runs }) => ({
    surface,
    marked: runs.flatMap((run) => markedJoints(run, joints)),
    buttJoints: total(runs, (run) => (run.layer === surface.layers - 1 ? (joints.get(run)?.length ?? 0) : 0)),
    cuts: (bySurface.get(surface)?.sort(hangingOrder) ?? []).map(({ blank, from, x, y }) => ({
      ...onSurface(blank.run, blank),
      layer: blank.run.layer,
      from,
      cutAt: { x, y },
    })),
  }));
}
