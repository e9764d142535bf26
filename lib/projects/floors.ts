import { groupBy } from '@/lib/lists';

import type { Project, SavedCalculation } from './project';
import { folded, sortKey } from './text';

const USUAL_FLOORS = ['Basement', '1st floor', '2nd floor'];

/** No floor comes first, then the basement, and then the rest by name. */
const heightOf = (floor: string) => (/^basement|^cellar/.test(folded(floor)) ? '!' : '') + sortKey(floor);

const lowestFirst = (a: string, b: string) => (heightOf(a) < heightOf(b) ? -1 : 1);

/** The items of each floor, in the order given. "Upstairs" and "upstairs" are one floor. */
export function byFloor<Item>(
  items: readonly Item[],
  floorOf: (item: Item) => string,
): { floor: string; items: Item[] }[] {
  const keys = new Map([...new Set(items.map(floorOf))].map((floor) => [floor, folded(floor)]));
  return [...groupBy(items, (item) => keys.get(floorOf(item))).values()]
    .map((own) => ({ floor: floorOf(own[0]), items: own }))
    .sort((a, b) => lowestFirst(a.floor, b.floor));
}

/** The project's own floors and the usual ones, and any `other` that has just been typed. */
export const floorsToOffer = (project: Project | null, other = ''): string[] =>
  byFloor(
    [
      other,
      ...[...(project?.calculations ?? []), ...(project?.floorChoices ?? [])].map(({ floor }) => floor),
      ...USUAL_FLOORS,
    ],
    String,
  )
    .map(({ floor }) => floor)
    .filter(Boolean);

export const floorTitle = (floor: string): string => floor || 'No floor';

/** Whom a floor's choices are for. In a job with no floors, that is all of it. */
export const floorOrJob = (project: Project | null, floor: string): string =>
  floor || (project?.calculations.some((saved) => saved.floor) ? 'rooms with no floor' : 'the job');

export const positionOf = ({ position, createdAt }: SavedCalculation): number => position ?? createdAt;

/** Where a project's next room most likely is. */
export const lastFloor = (project: Project | null, type: string): string =>
  latestFirst(project, type)[0]?.floor ?? '';

export const latestFirst = (project: Project | null, type: string): SavedCalculation[] =>
  (project?.calculations ?? [])
    .filter(({ calculation }) => calculation?.type === type)
    .reverse()
    .sort((a, b) => b.createdAt - a.createdAt);
