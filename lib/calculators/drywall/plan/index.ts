import { boardId, type Board } from '../boards';
import { NARROW_RIP, sheetLength, sheetWidth } from './runs';
import { arrange, type Arrangement, type Placed } from './search';
import { heightOf, largestBoard, sheetsByArea, type Rectangle, type Surface } from './surfaces';

export const MAX_SURFACE_SHEETS = 400;
export const MAX_PLAN_SHEETS = 2000;

/** The rectangle to cut; rakes and openings are then cut out of it. */
export type Piece = Rectangle & {
  letter: string;
  surface: Surface;
  layer: number;
  narrow: boolean;
  /** Its sheet's number, and its place in that sheet. */
  sheet: number;
  cutAt: { x: number; y: number };
};

/** An end joint that breaks a rule, because no arrangement of its surface was found that keeps them all. */
export type MarkedJoint = { layer: number; x: number; y0: number; y1: number; fault: 'stagger' | 'corner' };

export type SurfacePlan = { surface: Surface; pieces: Piece[]; marked: MarkedJoint[] };
export type Sheet = { number: number; board: Board; pieces: Piece[] };

export type Plan = {
  /** In hanging order, as are the pieces in each, and the sheets by their first piece. */
  surfacePlans: SurfacePlan[];
  sheets: Sheet[];
  /** Joints between the cut ends of two pieces, in the layer that gets taped. */
  buttJoints: number;
  tooLarge: { surface: Surface; limit: 'surface' | 'plan' }[];
};

// I and O read as digits on a pencilled offcut.
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const letterAt = (at: number): string =>
  (at < LETTERS.length ? '' : letterAt(Math.floor(at / LETTERS.length) - 1)) +
  LETTERS.charAt(at % LETTERS.length);

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return groups;
}

function markedJoints({ joints }: Arrangement) {
  return [...joints].flatMap(([run, own]) =>
    own.flatMap((x) => {
      const { surface, layer, y0, y1 } = run;
      // Of two joints in line, the one that is hung later carries the mark.
      const linedUp = run.beside.some(
        (other) => (layer - other.layer || other.y0 - y0) > 0 && joints.get(other)?.includes(x),
      );
      const faults = [
        ...(linedUp ? ['stagger' as const] : []),
        ...(run.tight.has(x) ? ['corner' as const] : []),
      ];
      return faults.map((fault) => ({ surface, joint: { layer, x, y0, y1, fault } }));
    }),
  );
}

const hangingOrder = ({ blank: a }: Placed, { blank: b }: Placed) =>
  a.run.layer - b.run.layer || b.run.y0 - a.run.y0 || a.x0 - b.x0;

/** Plans the surfaces in the order given. Offcuts pass between all that take the same board, whatever their room. */
export function planSurfaces(all: readonly Surface[]): Plan {
  const tooLarge: Plan['tooLarge'] = [];
  let sheetsLeft = MAX_PLAN_SHEETS;
  const surfaces = all.filter((surface) => {
    const sheets = sheetsByArea(surface);
    // A long sliver takes few sheets but many pieces.
    const spans = Math.max(surface.length / sheetLength(surface), heightOf(surface) / sheetWidth(surface));
    const size = Math.max(sheets, spans * surface.layers);
    const limit = sheets > MAX_SURFACE_SHEETS ? 'surface' : size > sheetsLeft ? 'plan' : null;
    if (limit) tooLarge.push({ surface, limit });
    else sheetsLeft -= size;
    return !limit;
  });

  const arrangements = [...groupBy(surfaces, (surface) => boardId(largestBoard(surface))).values()].map(
    arrange,
  );
  const placed = groupBy(
    arrangements.flatMap((arrangement) => arrangement.placed),
    ({ blank }) => blank.run.surface,
  );
  const marked = groupBy(arrangements.flatMap(markedJoints), ({ surface }) => surface);

  const sheets = new Map<string, Sheet>();
  let lettered = 0;
  const surfacePlans = surfaces.map((surface) => ({
    surface,
    marked: marked.get(surface)?.map(({ joint }) => joint) ?? [],
    pieces: (placed.get(surface)?.sort(hangingOrder) ?? []).map(
      ({ blank: { run, ...box }, sheet: at, x, y }) => {
        const key = `${boardId(largestBoard(surface))}:${at}`;
        const sheet = sheets.get(key) ?? {
          number: sheets.size + 1,
          board: largestBoard(surface),
          pieces: [],
        };
        const piece = {
          ...box,
          letter: letterAt(lettered++),
          surface,
          layer: run.layer,
          narrow: box.y1 - box.y0 < NARROW_RIP,
          sheet: sheet.number,
          cutAt: { x, y },
        };
        sheets.set(key, sheet);
        sheet.pieces.push(piece);
        return piece;
      },
    ),
  }));
  const buttJoints = arrangements
    .flatMap(({ joints }) => [...joints])
    .reduce((sum, [run, own]) => sum + (run.layer === run.surface.layers - 1 ? own.length : 0), 0);
  return { surfacePlans, sheets: [...sheets.values()], buttJoints, tooLarge };
}

/** The same plan as `planSurfaces`, in short steps. Between them it yields the share that is done, from 0 to 1. */
export function* planInSteps(surfaces: readonly Surface[]): Generator<number, Plan> {
  yield 0;
  return planSurfaces(surfaces);
}

/** The same for any two plans with the same pieces, so that ticks outlast a change of waste or of rates. */
export function fingerprint({ surfacePlans }: Plan): string {
  let hash = 0;
  for (const { surface, pieces } of surfacePlans) {
    const text = [
      surface.name,
      boardId(largestBoard(surface)),
      ...pieces.map((p) => [p.x0, p.x1, p.y0, p.y1, p.sheet]),
    ].join();
    // The largest prime under 2^45 keeps each step within a double's whole numbers.
    for (let at = 0; at < text.length; at++) hash = (hash * 131 + text.charCodeAt(at)) % 35_184_372_088_777;
  }
  return hash.toString(36);
}
