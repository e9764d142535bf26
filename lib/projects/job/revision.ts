import type { Calculation } from '@/lib/calculation/calculation';
import { drywall } from '@/lib/calculators/drywall';
import { BOARD_TYPES, SHEETS } from '@/lib/calculators/drywall/boards';
import { changeRoom, changesFor, type RoomChanges } from '@/lib/calculators/drywall/change-room';
import type { Form } from '@/lib/forms/fields';
import { readForm } from '@/lib/forms/read-form';
import { formatAmount, formatCount } from '@/lib/measure/format';
import type { Body } from '@/lib/records/bodies';
import { followingTheRoom } from '@/lib/room/edits';
import { sameData } from '@/lib/same-data';
import { scaleProgress, reportProgress, type StepsWithProgress } from '@/lib/steps';

import { byFloor } from '../floors';
import { formatMoney, formatMoneyChange } from '../money';
import { paragraphs } from '../order-export';
import { missingFromOrder } from '../order-notes';
import { canReopen, titleOf, type Project, type Readable, type SavedCalculation } from '../project';
import { jobInSteps, type Job } from './job';
import { planJob, type PlanOptions } from './plan-job';
import { isQuickToRead } from './room-facts';
import { measurementsHash, plannedRooms, type PlannedRoom } from './shares';

/** What one action changes in one room, and what it had there before. */
export type RoomEdit = {
  saved: SavedCalculation;
  changes: Partial<Pick<Body<'calculation'>, 'calculation' | 'share' | 'label'>>;
};

type RoomMessage = { saved: SavedCalculation; message: string };

/** A change to many rooms, worked out and not yet stored. */
export type Revision = {
  changes: RoomChanges;
  changed: SavedCalculation[];
  refused: RoomMessage[];
  /** Warnings that the change brings, such as of a height keyed in the wrong unit. */
  warned: RoomMessage[];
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

/** Working a room from release 1 again rewords it, so its result can't tell whether anything changed. */
function alreadyHas(calculation: Calculation, changes: RoomChanges): boolean {
  const form = followingTheRoom(drywall.formOf(calculation));
  const inputs = (from: Form) => readForm(drywall.fields, from, calculation.settings).stored;
  return sameData(inputs(form), inputs({ ...form, ...changesFor(form, changes) }));
}

/** The planned rooms on each floor where one has moved. Any other room would put its own saving in the difference. */
function toPlanAgain(planned: readonly PlannedRoom[], moved: ReadonlySet<string>): Set<string> {
  const floors = byFloor(planned, ({ floor }) => floor).map(({ items }) => items.map(({ id }) => id));
  return new Set(floors.filter((ids) => ids.some((id) => moved.has(id))).flat());
}

/** With `planAgain`, the changed rooms that were in the job's plan go back into it, and the others stay as they are. */
export function* reviseRooms(
  project: Project,
  ids: ReadonlySet<string>,
  changes: RoomChanges,
  planAgain?: PlanOptions,
): StepsWithProgress<Revision> {
  const edits = new Map<string, RoomEdit['changes']>();
  const refused: Revision['refused'] = [];
  const warned: Revision['warned'] = [];
  const planned = plannedRooms(project);
  const shares = new Map(planned.map(({ id, share }) => [id, share]));
  const moved = new Set<string>();
  // Reading release 1's rooms, changing rooms and planning again each plan every room about once.
  const reading = Number(!isQuickToRead(project));
  const stages = reading + (planAgain ? 2 : 1);
  const before = yield* scaleProgress(jobInSteps(project), 0, reading / stages);
  const rooms = changeableRooms(project).filter(({ id }) => ids.has(id));
  for (const [at, saved] of rooms.entries()) {
    const done = (reading + at / rooms.length) / stages;
    yield done;
    const { id, calculation: was } = saved;
    if (alreadyHas(was, changes)) continue;
    const now = yield* reportProgress(done, changeRoom(was, changes));
    if ('errors' in now) {
      refused.push({ saved, message: now.errors[0]?.message ?? '' });
      continue;
    }
    const warning = now.warnings.find((each) => !was.warnings.includes(each));
    if (warning) warned.push({ saved, message: warning });
    // A finish level moves no board.
    const share = alreadyHas(was, { ...changes, finish: undefined }) && shares.get(id);
    if (!share) moved.add(id);
    edits.set(id, {
      calculation: now,
      ...(share && { share: { ...share, measured: measurementsHash(now) } }),
    });
  }
  const changed = project.calculations.filter(({ id }) => edits.has(id));
  if (planAgain && !refused.length) {
    const again = toPlanAgain(planned, moved);
    const calculations = withEdits(project, edits).calculations.filter(({ id }) => again.has(id));
    const next = yield* scaleProgress(
      planJob({ calculations }, { ...planAgain, onlyChanged: true }),
      1 - 1 / stages,
      1,
    );
    next.forEach((share, id) => edits.set(id, { ...edits.get(id), share }));
  }
  return {
    changes,
    changed,
    refused,
    warned,
    edits: project.calculations.flatMap((saved) => {
      const own = edits.get(saved.id);
      return own ? { saved, changes: own } : [];
    }),
    before,
    after: yield* reportProgress(1, jobInSteps(withEdits(project, edits))),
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
