// An earlier release's rooms are planned again by today's planner. The order may grow by that, and never shrinks.

import type { Calculation } from '@/lib/calculation/calculation';
import { drywall } from '@/lib/calculators/drywall';
import { sheetArea } from '@/lib/calculators/drywall/boards';
import { boardFromId } from '@/lib/calculators/drywall/order';
import { PLANNER_VERSION } from '@/lib/calculators/drywall/planning';
import { readStock, stockText } from '@/lib/calculators/drywall/stock';
import { groupBy, total } from '@/lib/lists';
import { catchUp, withEdits, type TicksOf } from '@/lib/projects/job/catch-up';
import { jobOf } from '@/lib/projects/job/job';
import { boardFor, squareFeetIn } from '@/lib/projects/job/sheets';
import { hasPlan, isInOrder, type Project, type RoomEdit } from '@/lib/projects/project';
import type { Body } from '@/lib/records/bodies';

import { isAsPlanned, shareIn, type Share } from './release-2-plan';

export type Upgrade = { changes: Partial<Body<'project'>>; edits: RoomEdit[] };

const isEarlier = ({ plan }: Calculation) => (plan?.planner ?? 0) < PLANNER_VERSION;

/** Release 1 did not store what a plan takes, so its room has no order to hold to until it is planned. */
const hasCounts = ({ results }: Calculation) =>
  results.materials.some(({ planned }) => planned !== undefined);

const areaOf = (calculation: Calculation) => squareFeetIn(boardFor(calculation));

/** The room as it was, with today's plan where that takes more. */
async function keptAsItWas(was: Calculation, hung: Calculation['hung']): Promise<Calculation> {
  const now = await drywall.withPlan({ ...was, hung, plan: undefined });
  const before = new Map(was.results.materials.map(({ id, planned }) => [id, planned ?? 0]));
  const materials = now.results.materials.map((line) =>
    line.planned === undefined
      ? line
      : { ...line, planned: Math.max(line.planned, before.get(line.id) ?? 0) },
  );
  return { ...now, results: { ...now.results, materials } };
}

/** Each sheet that release 2 ordered for its shared plans, as its board's id: a shared one once, and then the spares. */
function sharedSheets(shares: readonly Share[], spareEvery: number): string[] {
  const cut = shares.flatMap(({ planId, sheets }) =>
    Object.entries(sheets).flatMap(([id, own]) =>
      own.map(([number]) => [`${planId} ${number}`, id] as const),
    ),
  );
  const loose = shares.flatMap(({ loose }) =>
    Object.entries(loose).flatMap(([id, count]) => Array(count).fill(id)),
  );
  const sheets: string[] = [...new Map(cut).values(), ...loose];
  if (!spareEvery) return sheets;
  const boards = [...groupBy(sheets, String)].sort(
    ([a, one], [b, other]) => (other.length % spareEvery) - (one.length % spareEvery) || (a < b ? -1 : 1),
  );
  const spares = boards.flatMap(([, own]) => own.slice(0, Math.floor(own.length / spareEvery)));
  const rest = boards.slice(0, Math.ceil(sheets.length / spareEvery) - spares.length).map(([id]) => id);
  return [...sheets, ...spares, ...rest];
}

/** Those that it was planned in. A length that only one room had chosen for itself is not the yard's. */
function lengthsOf(shares: readonly Share[], yardStock: string): string {
  const lists = shares.flatMap(({ pieces }) => Object.values(pieces.sizes));
  const [most = []] = [...groupBy(lists, String).values()]
    .sort((a, b) => b.length - a.length)
    .map(([list]) => list);
  const yard = readStock(yardStock);
  return stockText(most.length > 1 ? { ...yard, sizes: most } : yard);
}

type Context = { ticksOf: TicksOf; bodyOf: (id: string) => unknown; yardStock: string };

/** As `catchUp`, for a project that may hold an earlier release's rooms. */
export async function upgrade(project: Project, { ticksOf, bodyOf, yardStock }: Context): Promise<Upgrade> {
  const earlier = project.calculations.filter(hasPlan).filter(({ calculation }) => isEarlier(calculation));
  if (!earlier.length) return { changes: {}, edits: await catchUp(project, ticksOf) };

  const shares = new Map<string, Share>();
  for (const { id, calculation, excluded } of project.lengths === undefined ? earlier : []) {
    const share = shareIn(bodyOf(id));
    // A copy that kept its original's share was ordered on its own.
    const isTaken = [...shares.values()].some(
      ({ planId, place }) => planId === share?.planId && place === share.place,
    );
    if (share && !excluded && !isTaken && isAsPlanned(calculation, share)) shares.set(id, share);
  }
  const changes: Upgrade['changes'] = shares.size
    ? { lengths: lengthsOf([...shares.values()], yardStock) }
    : {};

  const edits = await catchUp({ ...project, ...changes }, ticksOf);
  for (const edit of edits) {
    const [was, now] = [edit.saved.calculation, edit.changes.calculation];
    if (!was || !now || !isEarlier(was) || shares.has(edit.saved.id) || areaOf(now) >= areaOf(was)) continue;
    // A room that joins a job already planned here takes its lengths, as any new room does.
    if (project.lengths && edit.changes.beforePlan) continue;
    const ownLengths = edit.changes.beforePlan && true;
    edit.changes = { calculation: await keptAsItWas(was, now.hung), ...(ownLengths && { ownLengths }) };
  }
  if (project.lengths) return { changes, edits };

  const after = withEdits({ ...project, ...changes }, edits);
  const own = project.calculations.flatMap((saved, at) => {
    const now = after.calculations[at]?.calculation;
    if (!isInOrder(saved) || shares.has(saved.id)) return [];
    return boardFor(now && !hasCounts(saved.calculation) ? now : saved.calculation);
  });
  const shared = sharedSheets([...shares.values()], project.spareEvery).flatMap(
    (id) => boardFromId(id) ?? [],
  );
  const { sheets, squareFeet } = jobOf(after).board;
  const from = {
    sheets: shared.length + total(own, (each) => each.sheets),
    squareFeet: total(shared, ({ size }) => sheetArea(size)) + squareFeetIn(own),
  };
  if (squareFeet > from.squareFeet) changes.orderGrew = { from, to: { sheets, squareFeet } };
  return { changes, edits };
}
