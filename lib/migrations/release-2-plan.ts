// Release 2 planned a floor's rooms together, and stored each room's share of that plan in its record. A share is only
// ever read. It stays in the record, since another phone that upgrades later needs it for its own ticks.

import * as v from 'valibot';

import type { Calculation } from '@/lib/calculation/calculation';
import { SHEETS, type SheetSize } from '@/lib/calculators/drywall/boards';
import type { Surface } from '@/lib/calculators/drywall/plan/surfaces';

export const Size = v.picklist(Object.keys(SHEETS) as SheetSize[]);
const Numbers = v.array(v.number());

/**
 * By surface id: its shape, its butt joints, its pieces and its marked joints. A piece is [sheet, width, height, x, y,
 * x in the sheet, y in the sheet, layer], without its trailing zeros.
 */
export const Surfaces = v.record(
  v.string(),
  v.tuple([v.string(), v.number(), v.array(Numbers), v.array(Numbers)]),
);

const Share = v.object({
  planId: v.string(),
  place: v.number(),
  measured: v.string(),
  /** By board id, each sheet that it is cut from, numbered from 1. */
  sheets: v.record(v.string(), v.array(v.looseTuple([v.number()]))),
  /** By board id, whole sheets beside the plan. */
  loose: v.record(v.string(), v.number()),
  pieces: v.pipe(
    v.string(),
    v.parseJson(),
    v.object({ sizes: v.record(v.string(), v.array(Size)), surfaces: Surfaces }),
  ),
});
export type Share = v.InferOutput<typeof Share>;

export function shareIn(body: unknown): Share | null {
  const read = v.safeParse(v.object({ share: Share }), body);
  return read.success ? read.output.share : null;
}

export function releasedHash(text: string): string {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = (hash * 131 + text.charCodeAt(at)) % 35_184_372_088_777;
  return hash.toString(36);
}

/** The inputs that a share's `measured` covers, and each list's own, in the order that each version wrote them. */
const INPUT_ORDER: Partial<Record<number, Partial<Record<string, string>>>> = {
  1: {
    '': 'mode walls ceilingShape ceilingLength ceilingWidth ceilingRise length width perimeter height wallArea ceilingArea ceiling doors windows openings sheet waste board layers framing ceilingBoard ceilingSheet ceilingLayers ceilingFraming joists use extraSheets extraCeilingSheets rise extras deduct doorArea windowArea',
    walls: 'name length height shape peak rightHeight bothFaces',
    extras: 'name by area length width overhead',
    openings: 'kind width height wall position sill',
  },
  2: {
    '': 'mode length width walls height ceiling ceilingShape vaults ceilingLength ceilingWidth ceilingRise ceilingArea doors windows openings sheet stock waste board layers framing hang ceilingBoard ceilingSheet ceilingLayers ceilingFraming joists use extraSheets extraCeilingSheets planSheets planCeilingSheets planOthers extras rise deduct doorArea windowArea',
    walls: 'serial name length turn height shape rise peak rightHeight bothFaces board sheet',
    vaults: 'serial wall rise length board sheet',
    extras:
      'serial name kind by area length width depth drop height surround rim wall position overhead board sheet',
    openings: 'kind width height wall position sill',
    planOthers: 'board sheet count',
  },
};

/** Whether the room is as it was planned. Its keys are put back in order, since a backup's may have been sorted. */
export function isAsPlanned({ inputs, inputVersion }: Calculation, { measured }: Share): boolean {
  const keysOf = (list: string) => INPUT_ORDER[inputVersion]?.[list]?.split(' ') ?? [];
  const entries = keysOf('')
    .filter((name) => name in inputs)
    .map((name) => JSON.stringify([name, inputs[name]], [...keysOf(name), 'totalInches', 'ratio', 'worked']));
  return releasedHash(`[${entries.join()}]`) === measured;
}

/** Whether this is the surface that had that shape, and if so which way up. The hash took in the sizes then on offer, so each set is tried. */
export function stoodUpAs(surface: Surface, shape: string): boolean | null {
  const { kind, board, layers, length, left, right, peak, bay, reversed, openings, outline } = surface;
  const holes = openings.map(({ x0, x1, y0, y1 }) => [x0, x1, y0, y1].join()).sort();
  const rest = [length, left, right, peak, bay, reversed, holes, outline?.map(({ x, y }) => [x, y])].join(
    ';',
  );
  const all = '4x8 4x10 4x12 4x14 4x16 4x9 3x5 54x12 54x8 54x10 54x14 54x16'.split(' ');
  for (let set = 1; set < 2 ** all.length; set++) {
    const sizes = all.filter((_, at) => (set >> at) & 1).sort();
    for (const standUp of [false, true])
      if (releasedHash([kind, board.type, sizes, layers, standUp, rest].join(';')) === shape) return standUp;
  }
  return null;
}
