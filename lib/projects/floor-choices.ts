import type { Calculation } from '@/lib/calculation/calculation';
import { findCalculator } from '@/lib/calculators/catalogue';
import type { Form } from '@/lib/forms/fields';
import { fieldAt, fillForm } from '@/lib/forms/form';
import { showField } from '@/lib/forms/read-field';
import { latestEach, onceEach } from '@/lib/once-each';
import type { FloorChoice } from '@/lib/records/bodies';
import { sameData } from '@/lib/same-data';

import { floorTitle } from './floors';
import { calculatorOf, canReopen, type Project, type SavedCalculation } from './project';
import { folded } from './text';

// What is chosen once for a floor is a form, which the calculator's own `floor` rules interpret.

const NO_CHOICES: Form = {};

export function choicesOn(project: Project | null, floor: string, type: string): Form {
  const own = project?.floorChoices.filter(
    (each) => each.type === type && folded(each.floor) === folded(floor),
  );
  return own?.length ? Object.fromEntries(own.map(({ field, text }) => [field, text])) : NO_CHOICES;
}

/** Some choices of a project's floors, and those that they take the place of. */
export type FloorEdit = { projectId: string; choices: FloorChoice[]; before: FloorChoice[] };

export function floorEdit(
  project: Project,
  floors: readonly string[],
  type: string,
  changes: Form,
): FloorEdit {
  const choices = floors.flatMap((floor) =>
    Object.entries(changes).flatMap(([field, text]) =>
      typeof text === 'string'
        ? { id: [type, field, folded(floor)].join(' '), floor, type, field, text }
        : [],
    ),
  );
  const before = project.floorChoices.filter(({ id }) => choices.some((each) => each.id === id));
  return { projectId: project.id, choices, before };
}

export const withFloorEdit = ({ floorChoices }: Project, { choices }: FloorEdit): FloorChoice[] => [
  ...floorChoices.filter(({ id }) => !choices.some((each) => each.id === id)),
  ...choices,
];

/** A choice that has been made again since stays as it now is. */
export const withoutFloorEdit = ({ floorChoices }: Project, { choices, before }: FloorEdit): FloorChoice[] =>
  floorChoices.flatMap((now) =>
    choices.some((made) => sameData(made, now)) ? before.filter(({ id }) => id === now.id) : now,
  );

/** "2nd floor, Ceiling framing: 24"". */
export function floorChoiceText({ floor, type, field: name, text }: FloorChoice): string {
  const field = fieldAt(findCalculator(type)?.load().fields ?? {}, name);
  const words = field && field.kind !== 'list' ? `${field.label}: ${showField(field, text)}` : text;
  return `${floorTitle(floor)}, ${words}`;
}

/** A calculation's form, as floor rules take a room. */
export const roomForm = onceEach((calculation: Calculation): Form => {
  const calculator = calculatorOf(calculation);
  return calculator ? fillForm(calculator.fields, calculator.formOf(calculation), calculation.settings) : {};
});

/** A saved room with its floor's choices. Null for anything that takes none. */
export function onItsFloor(project: Project | null, saved: SavedCalculation) {
  const { calculation } = saved;
  const rules = calculation && canReopen(saved) && calculatorOf(calculation)?.floor;
  if (!rules || project?.standing !== 'ordinary') return null;
  return { rules, room: roomForm(calculation), floor: choicesOn(project, saved.floor, calculation.type) };
}

const departureOf = latestEach((saved: SavedCalculation, project: Project | null) => {
  const found = onItsFloor(project, saved);
  const words = found?.rules.departures(found.room, found.floor);
  return words ? `Unlike the ${saved.floor ? 'floor' : 'job'}: ${words}` : '';
});

/** How a room differs from its floor, for its row. Empty when it doesn't. */
export const departureText = (project: Project | null, saved: SavedCalculation): string =>
  departureOf(saved, project);

/** The changes that would leave a room with nothing but its floor's choices. Null when it needs none. */
export function changesToMatchFloor(project: Project | null, saved: SavedCalculation): Form | null {
  const found = onItsFloor(project, saved);
  const changes = found?.rules.take(found.room, found.floor) ?? {};
  return Object.keys(changes).length ? changes : null;
}
