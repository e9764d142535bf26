import { create } from 'zustand';

import type { RoomChanges } from '@/lib/calculators/drywall/change-room';
import { readStock } from '@/lib/calculators/drywall/stock';
import { ExplainedError } from '@/lib/failure';
import { formatAmount, formatCount } from '@/lib/measure/format';
import { jobInSteps } from '@/lib/projects/job/job';
import { drawnRooms, planJob, type PlanOptions } from '@/lib/projects/job/plan-job';
import { reviseRooms, type Revision, type RoomEdit } from '@/lib/projects/job/revision';
import { roomInPlan, type RoomInPlan } from '@/lib/projects/job/room-plans';
import type { Project, Readable } from '@/lib/projects/project';
import type { StepsWithProgress, Steps } from '@/lib/steps';
import { requirePro } from '@/stores/account/billing';
import { yardStock } from '@/stores/calculator/coverage-record';
import { loadTicks } from '@/stores/calculator/cut-ticks';
import { runSteps } from '@/stores/calculator/run-steps';
import { ticksOf } from '@/stores/calculator/stored-ticks';

import { library, operations } from './library';
import { runJobSteps } from './plan-counts';
import { stamper } from './records';
import { offerUndo } from './undo';

/** How far the planning of each project has got, from 0 to 1, while it runs. */
export const usePlanning = create<Partial<Record<string, number>>>(() => ({}));

/** Progress is drawn in steps of this size, so that drawing it doesn't slow the planning. */
const PROGRESS_STEP = 0.05;

function* showingProgress<Result>(
  steps: StepsWithProgress<Result>,
  show: (done: number) => void,
): Steps<Result> {
  let shown = 0;
  for (let step = steps.next(); ; step = steps.next()) {
    if (step.done) return step.value;
    if (step.value >= shown + PROGRESS_STEP) show((shown = step.value));
    yield;
  }
}

async function planOptions(project: Project): Promise<PlanOptions> {
  await loadTicks(drawnRooms(project));
  const stock = yardStock();
  if (!readStock(stock).sizes.length)
    throw new ExplainedError('Check at least one length that the yard carries.');
  return { stock, ticksOf, newId: stamper.newId };
}

async function editWithUndo(edits: readonly RoomEdit[], message: () => string | Promise<string>) {
  await operations.editRooms(edits);
  offerUndo(await message(), () => operations.undoRoomEdits(edits), 'rooms-changed');
}

export async function planWholeJob(project: Project): Promise<void> {
  const { id } = project;
  if (usePlanning.getState()[id] !== undefined || !requirePro()) return;
  usePlanning.setState({ [id]: 0 });
  try {
    const steps = planJob(project, await planOptions(project));
    const shares = await runSteps(showingProgress(steps, (done) => usePlanning.setState({ [id]: done })));
    const edits = project.calculations.flatMap((saved) =>
      shares.has(saved.id) ? { saved, changes: { share: shares.get(saved.id) } } : [],
    );
    if (!edits.length)
      throw new ExplainedError('These rooms are too large to share a plan, or have no board.');
    await editWithUndo(edits, async () => {
      const before = await runSteps(jobInSteps(project));
      const after = await runSteps(jobInSteps(library.project(id) ?? project));
      const less = before.board.squareFeet - after.board.squareFeet;
      const saving = less
        ? `: ${formatAmount(Math.abs(less))} sq ft ${less > 0 ? 'less' : 'more'} board`
        : '';
      return `Planned ${formatCount(edits.length, 'room')}${saving}`;
    });
  } finally {
    usePlanning.setState({ [id]: undefined });
  }
}

export async function dropJobPlan({ calculations }: Project): Promise<void> {
  const edits = calculations.flatMap((saved) =>
    saved.share ? { saved, changes: { share: undefined } } : [],
  );
  if (requirePro()) await editWithUndo(edits, () => 'Each room is ordered on its own');
}

export type RevisionRequest = {
  project: Project;
  ids: ReadonlySet<string>;
  changes: RoomChanges;
  planAgain: boolean;
};

/** Null once it is no longer `wanted`. */
export async function workOutRevision(
  { project, ids, changes, planAgain }: RevisionRequest,
  wanted: () => boolean,
  showProgress: (done: number) => void,
): Promise<Revision | null> {
  const options = planAgain || changes.sheet === 'mixed' ? await planOptions(project) : undefined;
  const inStock = changes.sheet === 'mixed' ? { ...changes, stock: options?.stock } : changes;
  const steps = reviseRooms(project, ids, inStock, planAgain ? options : undefined);
  return runJobSteps(showingProgress(steps, showProgress), wanted);
}

export const applyRevision = ({ edits, changed }: Revision): Promise<void> =>
  editWithUndo(edits, () => `Changed ${formatCount(changed.length, 'room')}`);

/** The plan that each of these rooms is hung from, by id. Null once it is no longer `wanted`. */
export async function plansOfRooms(
  project: Project,
  rooms: readonly Readable[],
  wanted: () => boolean,
): Promise<Map<string, RoomInPlan> | null> {
  await loadTicks(rooms);
  function* each() {
    const plans = new Map<string, RoomInPlan>();
    for (const saved of rooms) {
      const plan = yield* roomInPlan(project, saved, ticksOf(saved.id));
      if (plan) plans.set(saved.id, plan);
      yield;
    }
    return plans;
  }
  return runSteps(each(), wanted);
}
