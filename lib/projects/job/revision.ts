import { sameCalculation } from '@/lib/calculation/compare';
import { drywall } from '@/lib/calculators/drywall';
import { BOARD_TYPES, SHEETS } from '@/lib/calculators/drywall/boards';
import { changeRoom, type RoomChanges } from '@/lib/calculators/drywall/change-room';
import { formatAmount, formatCount } from '@/lib/measure/format';
import type { Body } from '@/lib/records/bodies';
import type { Steps } from '@/lib/steps';

import { formatMoney, formatMoneyChange } from '../money';
import { paragraphs } from '../order-export';
import { missingFromOrder } from '../order-notes';
import { canReopen, titleOf, type Project, type Readable, type SavedCalculation } from '../project';
import { jobInSteps, type Job } from './job';
import { planJob, type PlanOptions } from './plan-job';
import { measurementsHash, plannedRooms } from './shares';

/** What one action changes in one room, and what it had there before. */
export type RoomEdit = {
  saved: SavedCalculation;
  changes: Partial<Pick<Body<'calculation'>, 'calculation' | 'share'>>;
};

/** A change to many rooms, worked out and not yet stored. */
export type Revision = {
  changes: RoomChanges;
  changed: SavedCalculation[];
  refused: { saved: SavedCalculation; message: string }[];
  edits: RoomEdit[];
  before: Job;
  after: Job;
};

export const changeableRooms = ({ calculations }: Project): Readable[] =>
  calculations.filter(
    (saved): saved is Readable => saved.calculation?.type === 'drywall' && canReopen(saved),
  );

/** Whether planning again would keep the change. A job's plan has its own lengths, and no waste. */
export const suitsJobPlan = ({ height, board, sheet, waste }: RoomChanges): boolean =>
  Boolean(height ?? board) && sheet === undefined && waste === undefined;

const withEdits = (project: Project, edits: ReadonlyMap<string, RoomEdit['changes']>): Project => ({
  ...project,
  calculations: project.calculations.map((saved) => ({ ...saved, ...edits.get(saved.id) })),
});

/** With `planAgain`, the changed rooms go back into the job's plan, and the others stay as they are. */
export function* reviseRooms(
  project: Project,
  ids: ReadonlySet<string>,
  changes: RoomChanges,
  planAgain?: PlanOptions,
): Steps<Revision> {
  const edits = new Map<string, RoomEdit['changes']>();
  const refused: Revision['refused'] = [];
  const { height, board, sheet, waste } = changes;
  // A finish level moves no board, though working a room again can reword its inputs.
  const staying = new Map(
    (height ?? board ?? sheet ?? waste) ? [] : plannedRooms(project).map(({ id, share }) => [id, share]),
  );
  for (const saved of changeableRooms(project).filter(({ id }) => ids.has(id))) {
    const was = saved.calculation;
    const now = yield* changeRoom(was, changes);
    if ('errors' in now) refused.push({ saved, message: now.errors[0]?.message ?? '' });
    else if (!sameCalculation(drywall, now, was)) {
      const share = staying.get(saved.id);
      edits.set(saved.id, {
        calculation: now,
        ...(share && { share: { ...share, measured: measurementsHash(now) } }),
      });
    }
    yield;
  }
  const changed = project.calculations.filter(({ id }) => edits.has(id));
  if (planAgain && changed.length) {
    const shares = yield* planJob(withEdits(project, edits), { ...planAgain, onlyChanged: true });
    shares.forEach((share, id) => edits.set(id, { ...edits.get(id), share }));
  }
  return {
    changes,
    changed,
    refused,
    edits: project.calculations.flatMap((saved) => {
      const own = edits.get(saved.id);
      return own ? { saved, changes: own } : [];
    }),
    before: yield* jobInSteps(project),
    after: yield* jobInSteps(withEdits(project, edits)),
  };
}

const changesText = ({ height, board, sheet, waste, finish }: RoomChanges): string[] =>
  [
    height && `Walls ${height} high`,
    board && `Board: ${BOARD_TYPES[board].label}`,
    sheet && `Sheets: ${sheet === 'mixed' ? 'mixed lengths' : SHEETS[sheet].label}`,
    waste && `Waste: ${waste}%`,
    finish && `Finish level ${finish}`,
  ].filter((text): text is string => Boolean(text));

const signed = (count: number) => (count < 0 ? '−' : '+') + formatAmount(Math.abs(count));

export type Difference = { label: string; change: string; from: string; to: string };

/** Board and price only, so that it can go to a client. */
export function differencesOf({ before, after }: Revision): Difference[] {
  const count = (label: string, from: number, to: number) => ({
    label,
    change: signed(to - from),
    from: formatAmount(from),
    to: formatAmount(to),
  });
  const [from, to] = [before.bid.price, after.bid.price];
  return [
    count('Sheets', before.board.sheets, after.board.sheets),
    count('Board sq ft', before.board.squareFeet, after.board.squareFeet),
    ...(from === null || to === null
      ? []
      : [
          {
            label: 'Price',
            change: formatMoneyChange(to - from),
            from: formatMoney(from),
            to: formatMoney(to),
          },
        ]),
  ];
}

export function changeOrderText(revision: Revision, from: readonly string[] = []): string {
  const { changes, changed, before } = revision;
  const { name, address } = before.project;
  return paragraphs([
    [`Change order for ${name}`, address],
    [
      ...changesText(changes),
      `In ${formatCount(changed.length, 'room')}: ${changed.map(titleOf).join(', ')}`,
    ],
    differencesOf(revision).map((each) => `${each.label}: ${each.change}, from ${each.from} to ${each.to}`),
    [missingFromOrder(before.order)],
    from,
  ]);
}
