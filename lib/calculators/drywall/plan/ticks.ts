import * as v from 'valibot';

import { marksIn, type Layout, type Ticks } from '@/lib/calculation/ticks';
import { onceEach } from '@/lib/once-each';
import { hashOf } from '@/lib/same-data';

import { SHEETS, type SheetSize } from '../boards';
import type { CutPiece, HangingPlan, HungSurface, Piece, SurfacePlan } from './assemble';
import { heightOf, type Rectangle, type Surface } from './surfaces';

const Numbers = v.array(v.pipe(v.number(), v.integer()));

/** A surface as it was hung. It holds the pieces themselves, so it reads the same whatever the search becomes. */
const HungLayout = v.object({
  /** The surface's `shapeOf`. */
  id: v.string(),
  name: v.string(),
  /** The key of the plan that it was ticked on. */
  madeOn: v.string(),
  standUp: v.boolean(),
  buttJoints: v.number(),
  /** Each sheet's id, which other surfaces cut from it share, and its size. */
  sheets: v.array(v.tuple([v.string(), v.picklist(Object.keys(SHEETS) as SheetSize[])])),
  /** Each is [its place in `sheets`, x0, x1, y0, y1, layer, x in the sheet, y in the sheet]. */
  pieces: v.array(Numbers),
  /** Each is [x0, x1, y0, y1, layer, 1 at a corner]. */
  marked: v.array(Numbers),
});
type HungLayout = v.InferOutput<typeof HungLayout>;

const read = onceEach((layout: Layout) => (v.is(HungLayout, layout) ? layout : null));

/** Changes with the wall itself, and not with its name or the sheets on offer. Stored ticks hang on it, so it must never change. */
export const shapeOf = onceEach((surface: Surface): string => {
  const { id, kind, board, layers, length, left, right, peak, bay, reversed, openings, outline } = surface;
  const holes = openings.map(({ x0, x1, y0, y1 }) => [x0, x1, y0, y1].join()).sort();
  return hashOf({
    id,
    kind,
    type: board.type,
    layers,
    length,
    left,
    right,
    peak,
    bay,
    reversed,
    holes,
    outline,
  });
});

/** A piece goes by its place on its surface, which outlasts its letter. */
const markAt = (shape: string, { x0, x1, y0, y1, layer }: Rectangle & { layer: number }) =>
  hashOf([shape, x0, x1, y0, y1, layer]);

export const markOf = onceEach((piece: Piece): string => markAt(shapeOf(piece.surface), piece));

const marksOn = onceEach(({ id, pieces }: HungLayout) =>
  pieces.map(([, x0 = 0, x1 = 0, y0 = 0, y1 = 0, layer = 0]) => markAt(id, { x0, x1, y0, y1, layer })),
);

export function tickedPieces({ surfacePlans }: HangingPlan, ticks: Ticks): Set<Piece> {
  const marks = marksIn(ticks);
  return new Set(surfacePlans.flatMap(({ pieces }) => pieces.filter((piece) => marks.has(markOf(piece)))));
}

/** What to store with a tick. `madeOn` names the plan, and so the sheets that are first cut in it. */
export function layoutOf(
  { surface, pieces, marked, buttJoints }: SurfacePlan,
  plan: HangingPlan,
  madeOn: string,
): HungLayout {
  const sheets = [...new Set(pieces.map(({ sheet }) => sheet))].flatMap((at) => plan.sheets[at - 1] ?? []);
  return {
    id: shapeOf(surface),
    name: surface.name,
    madeOn,
    standUp: surface.standUp,
    buttJoints,
    sheets: sheets.map(({ id, number, board }) => [id ?? `${madeOn}.${number}`, board.size]),
    pieces: pieces.map(({ sheet, x0, x1, y0, y1, layer, cutAt: { x, y } }) => {
      return [sheets.findIndex(({ number }) => number === sheet), x0, x1, y0, y1, layer, x, y];
    }),
    marked: marked.map(({ x0, x1, y0, y1, layer, fault }) => [x0, x1, y0, y1, layer, +(fault === 'corner')]),
  };
}

const layoutFor = (surface: Surface, layouts: readonly Layout[]) => {
  const layout = layouts.find(({ id }) => id === shapeOf(surface));
  return layout ? read(layout) : null;
};

/** The layouts of those surfaces that have a ticked piece and are still as they were hung. */
export function tickedLayouts(surfaces: readonly Surface[], ticks: Ticks): HungLayout[] {
  const marks = marksIn(ticks);
  return surfaces
    .flatMap((surface) => layoutFor(surface, ticks.layouts) ?? [])
    .filter((layout) => marksOn(layout).some((mark) => marks.has(mark)));
}

export function standingMarks(surfaces: readonly Surface[], ticks: Ticks): string[] {
  const marks = marksIn(ticks);
  return tickedLayouts(surfaces, ticks)
    .flatMap(marksOn)
    .filter((mark) => marks.has(mark));
}

/** A wall that is one opening from end to end has no piece to tick. */
const isAllOpening = (surface: Surface) =>
  surface.openings.some(
    ({ x0, x1, y0, y1 }) => x0 <= 0 && x1 >= surface.length && y0 <= 0 && y1 >= heightOf(surface),
  );

export function isAllTicked(surfaces: readonly Surface[], ticks: Ticks): boolean {
  const marks = marksIn(ticks);
  const toHang = surfaces.filter((surface) => !isAllOpening(surface));
  const isTicked = (surface: Surface) => {
    const layout = layoutFor(surface, ticks.layouts);
    return !!layout && marksOn(layout).every((mark) => marks.has(mark));
  };
  return toHang.length > 0 && toHang.every(isTicked);
}

/** The marks that no longer stand, and the names of the surfaces that they were on. */
export function lostMarks(surfaces: readonly Surface[], ticks: Ticks): { marks: string[]; names: string[] } {
  const standing = new Set(standingMarks(surfaces, ticks));
  const marks = [...marksIn(ticks)].filter((mark) => !standing.has(mark));
  const names = ticks.layouts
    .flatMap((layout) => read(layout) ?? [])
    .flatMap((layout) => (marksOn(layout).some((mark) => marks.includes(mark)) ? layout.name : []));
  return { marks, names: [...new Set(names)] };
}

/** Those of the surfaces that have a layout, as it hangs them: the same way up, and in the same sheets. */
export function asHung(surfaces: readonly Surface[], layouts: readonly Layout[]): HungSurface[] {
  const opened = new Map<string, CutPiece['from']>();
  return surfaces.flatMap((surface): HungSurface | [] => {
    const layout = layoutFor(surface, layouts);
    if (!layout?.sheets.length) return [];
    const { type } = surface.board;
    const sheets = layout.sheets.map(([id, size]) => {
      if (!opened.has(id)) opened.set(id, { id, board: { type, size } });
      return opened.get(id);
    });
    const sizes = [...new Set(layout.sheets.map(([, size]) => size))];
    return {
      surface: { ...surface, standUp: layout.standUp, board: { type, sizes } },
      buttJoints: layout.buttJoints,
      cuts: layout.pieces.flatMap(([sheet = 0, x0 = 0, x1 = 0, y0 = 0, y1 = 0, layer = 0, x = 0, y = 0]) => {
        const from = sheets[sheet];
        return from ? { x0, x1, y0, y1, layer, from, cutAt: { x, y } } : [];
      }),
      marked: layout.marked.map(([x0 = 0, x1 = 0, y0 = 0, y1 = 0, layer = 0, atCorner]) => {
        return { x0, x1, y0, y1, layer, fault: atCorner ? 'corner' : 'stagger' };
      }),
    };
  });
}
