// Releases 1 and 2 kept ticks on the device alone.

import * as v from 'valibot';

import type { Calculation } from '@/lib/calculation/calculation';
import { NO_TICKS, type Ticks } from '@/lib/calculation/ticks';
import { boardFromId } from '@/lib/calculators/drywall/order';
import { assemble, type CutPiece, type HungSurface } from '@/lib/calculators/drywall/plan/assemble';
import type { Surface } from '@/lib/calculators/drywall/plan/surfaces';
import { layoutOf, markOf } from '@/lib/calculators/drywall/plan/ticks';
import { surfacesIn } from '@/lib/calculators/drywall/planning';
import { roomOf } from '@/lib/calculators/drywall/room-plan';

import { release1Ticks } from './release-1-plan';
import { Size, stoodUpAs, Surfaces, type Share } from './release-2-plan';

/** Under `calc:cut-ticks`. */
export const Release1Ticks = v.object({
  plans: v.optional(v.array(v.object({ fingerprint: v.string(), letters: v.array(v.string()) })), []),
});

/** Under `calc:ticks`. A group is `stakes`, `plan`, or a surface's id and shape. */
export const Release2Ticks = v.object({
  owners: v.optional(
    v.array(v.object({ id: v.string(), groups: v.record(v.string(), v.array(v.string())) })),
    [],
  ),
});

type Groups = Partial<Record<string, string[]>>;

const OwnPlan = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    boards: v.array(v.object({ size: Size })),
    sheets: v.array(v.number()),
    rooms: v.record(v.string(), Surfaces),
  }),
);

/** The plans that a room may have been ticked on: its share of the job's, and its own. Sheets go by their place. */
function plansOf(groups: Groups, share: Share | null) {
  const own = v.safeParse(OwnPlan, groups.plan?.[0]);
  const shared = Object.entries(share?.sheets ?? {}).flatMap(([id, sheets]) =>
    sheets.map(([number]) => [number - 1, boardFromId(id)?.size] as const),
  );
  const plans = [{ surfaces: share?.pieces.surfaces, sizes: new Map(shared) }];
  if (own.success) {
    const { boards, sheets, rooms } = own.output;
    const sizes = new Map(sheets.map((board, at) => [at, boards[board]?.size]));
    plans.push({ surfaces: Object.values(rooms)[0], sizes });
  }
  return plans.map((plan) => ({ ...plan, opened: new Map<number, CutPiece['from']>() }));
}

function release2Ticks(surfaces: readonly Surface[], groups: Groups, share: Share | null) {
  const plans = plansOf(groups, share);
  const ticked = new Set<CutPiece>();
  const asHungIn = ({ surfaces: stored, sizes, opened }: (typeof plans)[number], surface: Surface) => {
    const [shape = '', buttJoints = 0, pieces = [], marks = []] = stored?.[surface.id] ?? [];
    const ticks = groups[`${surface.id}@${shape}`] ?? [];
    const standUp = ticks.length ? stoodUpAs(surface, shape) : null;
    if (standUp === null) return [];
    const cuts = pieces.map(([sheet = 0, width = 0, height = 0, x0 = 0, y0 = 0, x = 0, y = 0, layer = 0]) => {
      const from = opened.get(sheet) ?? {
        board: { type: surface.board.type, size: sizes.get(sheet) ?? '4x8' },
      };
      opened.set(sheet, from);
      return { x0, x1: x0 + width, y0, y1: y0 + height, layer, from, cutAt: { x, y } };
    });
    const marked = marks.map(([x0 = 0, x1 = 0, y0 = 0, y1 = 0, layer = 0, atCorner]) => {
      return { x0, x1, y0, y1, layer, fault: atCorner ? ('corner' as const) : ('stagger' as const) };
    });
    const done = cuts.filter(({ layer, x0, x1, y0, y1 }) => ticks.includes([layer, x0, x1, y0, y1].join()));
    return [{ hung: { surface: { ...surface, standUp }, cuts, marked, buttJoints }, done }];
  };
  const hung = surfaces.flatMap((surface): HungSurface | [] => {
    const [best] = plans
      .flatMap((plan) => asHungIn(plan, surface))
      .sort((a, b) => b.done.length - a.done.length);
    best?.done.forEach((cut) => ticked.add(cut));
    return best?.hung ?? [];
  });
  return { hung, ticked };
}

type Earlier = v.InferOutput<typeof Release1Ticks> & { groups?: Groups; share: Share | null };

/** The ticks that an earlier release showed for this calculation. Release 2 had taken in release 1's wherever it has any. */
export function earlierTicks(calculation: Calculation, { plans, groups, share }: Earlier): Ticks {
  const room = roomOf(calculation);
  if (!room) return { layouts: [], marks: (groups?.stakes ?? []).map((id) => ({ id })) };
  const found = groups
    ? release2Ticks(surfacesIn(room), groups, share)
    : calculation.inputVersion === 1 && release1Ticks(surfacesIn(room), plans);
  if (!found) return NO_TICKS;
  const plan = assemble(found.hung, []);
  const ticked = plan.surfacePlans.flatMap((surfacePlan) => {
    const cuts = found.hung.find(({ surface }) => surface === surfacePlan.surface)?.cuts ?? [];
    const pieces = surfacePlan.pieces.filter((_, at) => cuts[at] && found.ticked.has(cuts[at]));
    return pieces.length ? { layout: layoutOf(surfacePlan, plan, 'earlier'), pieces } : [];
  });
  return {
    layouts: ticked.map(({ layout }) => layout),
    marks: ticked.flatMap(({ pieces }) => pieces.map((piece) => ({ id: markOf(piece) }))),
  };
}
