import { findCalculator } from '@/lib/calculators/catalogue';

import type { Project } from './project';
import { folded, withSuffix } from './text';

/** The calculator's own names for what it measures. */
const namesFor = (type: string): readonly string[] => findCalculator(type)?.load().labels?.names ?? [];

/** Labels to offer as one tap. */
export const quickLabels = (type: string): readonly string[] => namesFor(type).slice(1);

const labelsOf = (project: Project | null, type: string): string[] =>
  (project?.calculations ?? [])
    .filter((saved) => saved.calculation?.type === type)
    .map((saved) => saved.label);

function numbered(taken: readonly string[], stem: string, from: number): string {
  const used = new Set(taken.map(folded));
  let number = from;
  while (used.has(folded(withSuffix(stem, String(number))))) number++;
  return withSuffix(stem, String(number));
}

export const labelInUse = (project: Project | null, type: string, label: string): boolean =>
  labelsOf(project, type).some((other) => other !== '' && folded(other) === folded(label));

/** "Bedroom", then "Bedroom 2". */
export const freeLabel = (project: Project | null, type: string, stem: string): string =>
  labelInUse(project, type, stem) || labelInUse(project, type, `${stem} 1`)
    ? numbered(labelsOf(project, type), stem, 2)
    : stem;

/** Carries on the user's own numbering ("Unit 101", then "Unit 102"), or else counts: "Room 3". */
export function suggestLabel(project: Project | null, type: string): string {
  const taken = labelsOf(project, type);
  const [, stem, number] = /^(.+) ([1-9]\d{0,5})$/.exec(taken.at(-1) ?? '') ?? [];
  // "Closet 2" after "Closet" only tells two closets apart, and says nothing of the next room.
  if (stem && number && !(quickLabels(type).includes(stem) && taken.includes(stem)))
    return numbered(taken, stem, Number(number) + 1);
  return numbered(taken, namesFor(type)[0] ?? findCalculator(type)?.title ?? 'Item', taken.length + 1);
}

/** The "Room 3" that was only suggested. Three digits are a number on a door. */
export const isUnnamedRoom = (label: string): boolean => /^Room \d\d?$/.test(label);
