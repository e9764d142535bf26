// The trades that were worked from a saved room or layout, and follow it.

import type { Calculation } from '@/lib/calculation/calculation';
import type { Calculator, Refusal } from '@/lib/calculation/definition';
import { sourceIn, takeAgain, type Source } from '@/lib/calculation/source';
import { CATALOGUE, type CatalogueItem } from '@/lib/calculators/catalogue';
import type { Form } from '@/lib/forms/fields';
import { fillForm } from '@/lib/forms/form';
import { groupBy } from '@/lib/lists';
import { onceEach } from '@/lib/once-each';
import { sameData } from '@/lib/same-data';
import type { CalculationSettings } from '@/lib/settings';

import {
  calculatorOf,
  canReopen,
  isReadable,
  type Project,
  type Readable,
  type RoomEdit,
  type SavedCalculation,
} from './project';

/** Why a calculation is out of the order: it only measures a room for other trades, or its room no longer gives its size. */
export const [MEASURED_ONLY, NO_SIZE] = ['measured only', 'no size'];

/** Whether the room is part of the job, with its own materials or without. */
export const isCounted = ({ excluded, leftOutBy }: SavedCalculation): boolean =>
  !excluded || leftOutBy === MEASURED_ONLY;

const measurementsOf = onceEach((calculation: Calculation) => {
  const calculator = calculatorOf(calculation);
  const input = calculator?.gives && calculator.inputOf(calculation);
  return input ? calculator?.gives?.(input, calculation) : null;
});

/** Null for a calculation that gives no measurements. */
export function asSource({ id, label, calculation }: SavedCalculation): Source | null {
  const measurements = calculation && measurementsOf(calculation);
  return measurements ? { id, name: label, ...measurements } : null;
}

const canTake = ({ takes }: Calculator, source: Source | null, form: Form = {}): boolean =>
  !!source && !!takes?.take(source, form);

/** The other trades that can be worked from it. */
export function tradesFrom(saved: SavedCalculation): CatalogueItem[] {
  const source = asSource(saved);
  if (!source) return [];
  return CATALOGUE.filter((item) => item.type !== saved.calculation?.type && canTake(item.load(), source));
}

const bySource = onceEach(({ calculations }: Project) => {
  const sources = new Set(calculations.flatMap(({ id, sourceId }) => (sourceId ? [] : id)));
  const trades = calculations.filter(({ sourceId }) => sources.has(sourceId ?? ''));
  return groupBy(trades, ({ sourceId }) => sourceId);
});

export const tradesOf = (project: Project | null, id: string): SavedCalculation[] =>
  (project && bySource(project).get(id)) ?? [];

/** One whose source has left the project stands on its own, at its last size. */
export const followsSource = (project: Project | null, { sourceId }: SavedCalculation): boolean =>
  tradesOf(project, sourceId ?? '').length > 0;

/** In the list's order, with each room's trades after it. */
export const withTradesUnder = (project: Project): SavedCalculation[] =>
  project.calculations.flatMap((saved) =>
    followsSource(project, saved) ? [] : [saved, ...tradesOf(project, saved.id)],
  );

/** The form on this source. What was typed over the one before stays. */
export function withSource(
  calculator: Calculator,
  form: Form,
  source: Source,
  settings: CalculationSettings,
): Form {
  const { fields, takes } = calculator;
  const moved = { ...form, source: JSON.stringify(source) };
  const [before, after] = [form, moved].map((each) => fillForm(fields, each, settings));
  return { ...moved, ...(takes && before && after && takeAgain(fields, takes, before, after)) };
}

/** The trade's own choices, without any size. */
export function ownChoices({ takes }: Calculator, form: Form): Form {
  const source = sourceIn(form);
  const taken = { source, ...(source && takes?.take(source, form)) };
  return Object.fromEntries(Object.entries(form).filter(([name]) => !(name in taken)));
}

export function workFrom(source: Source | null, like: Calculation, form?: Form): Calculation | Refusal {
  const calculator = calculatorOf(like);
  const own = form ?? calculator?.formOf(like);
  if (!calculator || !source || !own || !canTake(calculator, source, own))
    return { errors: [{ path: '', message: 'It has no measurements for this' }] };
  return calculator.run(like.type, withSource(calculator, own, source, like.settings), like.settings);
}

function follow(saved: Readable, room: SavedCalculation): RoomEdit | [] {
  const [had, source] = [sourceIn(saved.calculation.inputs), asSource(room)];
  const changes: RoomEdit['changes'] = saved.floor === room.floor ? {} : { floor: room.floor };
  const outcome = sameData(had, source) ? saved.calculation : workFrom(source, saved.calculation);
  if ('errors' in outcome) {
    // No order may rest on an old size.
    if (!saved.excluded) Object.assign(changes, { excluded: true, leftOutBy: NO_SIZE });
  } else {
    if (outcome !== saved.calculation) changes.calculation = outcome;
    if (saved.label === had?.name && saved.label !== room.label) changes.label = room.label;
    if (saved.leftOutBy === NO_SIZE) Object.assign(changes, { excluded: false, leftOutBy: undefined });
  }
  return Object.keys(changes).length ? { saved, changes } : [];
}

/** The edits that bring every trade in step with its source. */
export const followSources = onceEach((project: Project): RoomEdit[] =>
  project.calculations.flatMap((room) => {
    const trades = tradesOf(project, room.id);
    return trades.length && canReopen(room)
      ? trades
          .filter(isReadable)
          .filter(canReopen)
          .flatMap((saved) => follow(saved, room))
      : [];
  }),
);
