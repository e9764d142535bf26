// The words of a client's paper: what is done, and where.

import { groupBy } from '@/lib/lists';
import { exact } from '@/lib/measure/exact';
import { formatAmount } from '@/lib/measure/format';
import type { ScopeRow } from '@/lib/records/agreement-content';
import type { TypedLine } from '@/lib/records/bodies';

import { byFloor } from '../floors';
import { folded } from '../text';
import type { PendingChange, RoomChange } from './pending';
import { compareWork, type RoomWork } from './room-work';

type Entry = Pick<RoomWork, 'title' | 'floor' | 'type' | 'size' | 'work'>;

/** A room's trades are one entry. Two of one trade under the same name are two rooms. */
function onceForEachRoom(entries: readonly Entry[]): Entry[] {
  return [...groupBy(entries, ({ title }) => folded(title)).values()].flatMap((named) => {
    if (new Set(named.map(({ type }) => type)).size < named.length) return named;
    const size = named.find((entry) => entry.size)?.size ?? '';
    return { ...named[0], size, work: named.map(({ work }) => work).join(' ') };
  });
}

/** Floor by floor, with the rooms that get the same work in one row. */
export const scopeRows = (entries: readonly Entry[]): ScopeRow[] =>
  byFloor(entries, ({ floor }) => floor).flatMap(({ floor, items }) =>
    [...groupBy(onceForEachRoom(items), ({ work }) => work)].map(([work, rooms]) => ({
      floor,
      rooms: rooms.map(({ title, size }): [string, string] => [title, size]),
      work,
    })),
  );

/** The heading over typed lines, which are on no floor. */
const OTHER_WORK = 'Other work';

export const typedRow = (name: string, work = ''): ScopeRow => ({
  floor: OTHER_WORK,
  rooms: [[name, '']],
  work,
});

const sentencesOf = (work: string) => work.replace(/\. (?=[A-Z])/g, '.\n').split('\n');

const REMEASURED = {
  more: 'Measured again: more work.',
  less: 'Measured again: less work.',
  other: 'Measured again.',
};

function roomWords({ before, after }: RoomChange): Pick<Entry, 'size' | 'work'> {
  if (!after)
    return { size: before?.size ?? '', work: `Taken out of the job.${before ? ` Was: ${before.work}` : ''}` };
  if (!before) return { size: after.size, work: `Added: ${after.work}` };
  const only = (one: RoomWork, other: RoomWork) =>
    sentencesOf(one.work)
      .filter((sentence) => !sentencesOf(other.work).includes(sentence))
      .join(' ');
  const [now, was] = [only(after, before), only(before, after)];
  const way = compareWork(before, after);
  const resized = before.size !== after.size;
  const words = [now && `Now: ${now}`, was && `Was: ${was}`].filter(Boolean).join(' ');
  return {
    size: resized ? `${after.size} (was ${before.size})` : after.size,
    work:
      words ||
      (way === 'same'
        ? 'Back to what was agreed.'
        : resized
          ? 'The same work, at its new size.'
          : REMEASURED[way]),
  };
}

const amountText = ({ quantity, perThousand, unit }: TypedLine) =>
  `${formatAmount(exact(perThousand ?? quantity), 3)} ${unit}`.trim() +
  (perThousand ? ' for each 1,000 sq ft' : '');

/** A change as its client would read it. */
export function describeChange(change: PendingChange): Entry {
  if (change.of === 'room') {
    const { title = 'A room', floor = '', type = '' } = change.after ?? change.before ?? {};
    return { title, floor, type, ...roomWords(change) };
  }
  const { before, after } = change;
  const line = after ?? before;
  const work = !after
    ? 'Taken out of the job.'
    : before
      ? `Now ${amountText(after)}, in place of ${amountText(before)}.`
      : 'Added.';
  // A line typed in release 1 may be "Markup 20%", whose very name is a price.
  return { title: line?.kind ? line.name : 'Other charges', floor: '', type: '', size: '', work };
}

export const changeRows = (changes: readonly PendingChange[]): ScopeRow[] => [
  ...scopeRows(changes.filter(({ of }) => of === 'room').map(describeChange)),
  ...changes.flatMap((change) => {
    const { title, work } = describeChange(change);
    return change.of === 'line' ? typedRow(title, work) : [];
  }),
];
