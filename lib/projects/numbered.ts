// Orders, agreed bids and change orders are facts that someone else holds a copy of. Each keeps its number and date
// for good, and one that was a mistake is withdrawn, never deleted.

import type { Project } from './project';

export type Numbered = { id: string; number: string; date: number; withdrawnAt?: number };

const countOf = ({ number }: Numbered) => Number.parseInt(number, 10) || 0;

/**
 * The number after `earlier`, withdrawn ones included. Two devices with no signal can't agree on a count, so all but
 * the one that created the project add their own mark: "3", or "3-K7F".
 */
export function nextNumber(
  earlier: readonly Numbered[],
  { createdOn }: Pick<Project, 'createdOn'>,
  deviceMark: string,
): string {
  const count = Math.max(0, ...earlier.map(countOf)) + 1;
  return createdOn === deviceMark ? String(count) : `${count}-${deviceMark}`;
}

/** Oldest first, and the same on every device whatever its clock says. */
export const inNumberOrder = <Item extends Numbered>(items: readonly Item[]): Item[] =>
  [...items].sort((a, b) => countOf(a) - countOf(b) || a.date - b.date || (a.id < b.id ? -1 : 1));

export const stands = ({ withdrawnAt }: Numbered): boolean => withdrawnAt === undefined;

/** Without the characters that are misread on paper, such as O and 0. */
const [LETTERS, DIGITS] = ['ACDEFHJKLMNPQRTUVWXY', '234679'];

export const markFrom = (uuid: string): string =>
  [LETTERS, DIGITS, LETTERS]
    .map((set, at) => set.charAt(Number.parseInt(uuid.slice(2 * at, 2 * at + 2), 16) % set.length))
    .join('');
