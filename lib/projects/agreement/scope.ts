// The words of a client's paper: what is done, and where.

import { findCalculator } from '@/lib/calculators/catalogue';
import { groupBy } from '@/lib/lists';
import { exact } from '@/lib/measure/exact';
import { formatAmount } from '@/lib/measure/format';
import type { ScopeRow } from '@/lib/records/agreement-content';
import type { TypedLine } from '@/lib/records/bodies';

import { byFloor } from '../floors';
import { folded } from '../text';
import type { PendingChange, RoomChange } from './pending';
import { compareWork, type RoomWork } from './room-work';

type Entry = Pick<RoomWork, 'id' | 'sourceId' | 'title' | 'floor' | 'type' | 'size' | 'work'>;

/** Each room first, and then the trades that were worked from it. */
export const withTheirTrades = <Room extends Pick<Entry, 'id' | 'sourceId'>>(all: readonly Room[]) =>
  [...groupBy(all, ({ id, sourceId }) => sourceId || id).values()].map((own) =>
    own.sort((a, b) => Number(!!a.sourceId) - Number(!!b.sourceId)),
  );

const asOne = (trades: readonly [Entry, ...Entry[]]): Entry => ({
  ...trades[0],
  size: trades.find(({ size }) => size)?.size ?? '',
  work: trades.map(({ work }) => work).join(' '),
});

/** Trades that were measured apart under one name are one room too, but two of one trade are two rooms. */
function onceForEachRoom(entries: readonly Entry[]): Entry[] {
  const rooms = withTheirTrades(entries).map(asOne);
  return [...groupBy(rooms, ({ title }) => folded(title)).values()].flatMap((named) =>
    new Set(named.map(({ type }) => type)).size < named.length ? named : asOne(named),
  );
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

const sentencesOf = ({ work }: RoomWork) => work.replace(/\. (?=[A-Z])/g, '.\n').split('\n');
const sizesOf = ({ size }: RoomWork) => size.split(', ');

/** The parts that the first has and the other lacks. */
const only = (one: RoomWork, other: RoomWork, partsOf: (room: RoomWork) => string[]) =>
  partsOf(one).filter((part) => !partsOf(other).includes(part));

/** For a change that its words don't show, such as one door fewer. */
function sameWorkWords(before: RoomWork, after: RoomWork): string {
  const trade = findCalculator(after.type)?.title;
  const way = compareWork(before, after);
  if (way === 'same') return `${trade}: back to what was agreed.`;
  if (before.size !== after.size) return `${trade}: the same work, at its new size.`;
  return `${trade}: measured again${way === 'other' ? '' : `, and there is ${way} of it`}.`;
}

function roomWords({ before, after }: RoomChange): Pick<Entry, 'size' | 'work'> {
  if (!after)
    return { size: before?.size ?? '', work: `Taken out of the job.${before ? ` Was: ${before.work}` : ''}` };
  if (!before) return { size: after.size, work: `Added: ${after.work}` };
  const [now, was] = [only(after, before, sentencesOf).join(' '), only(before, after, sentencesOf).join(' ')];
  const oldSize = only(before, after, sizesOf).join(', ');
  return {
    size: after.size + (oldSize && ` (was ${oldSize})`),
    work:
      [now && `Now: ${now}`, was && `Was: ${was}`].filter(Boolean).join(' ') || sameWorkWords(before, after),
  };
}

const amountText = ({ quantity, perThousand, unit }: TypedLine) =>
  `${formatAmount(exact(perThousand ?? quantity), 3)} ${unit}`.trim() +
  (perThousand ? ' for each 1,000 sq ft' : '');

/** A change as its client would read it. */
export function describeChange(change: PendingChange): Entry {
  if (change.of === 'room') {
    const { sourceId = '', title = 'A room', floor = '', type = '' } = change.after ?? change.before ?? {};
    return { id: change.id, sourceId, title, floor, type, ...roomWords(change) };
  }
  const { before, after } = change;
  const line = after ?? before;
  const work = !after
    ? 'Taken out of the job.'
    : before
      ? `Now ${amountText(after)}, in place of ${amountText(before)}.`
      : 'Added.';
  // A line typed in release 1 may be "Markup 20%", whose very name is a price.
  return {
    id: change.id,
    sourceId: '',
    title: line?.kind ? line.name : 'Other charges',
    floor: '',
    type: '',
    size: '',
    work,
  };
}

export const changeRows = (changes: readonly PendingChange[]): ScopeRow[] => [
  ...scopeRows(changes.filter(({ of }) => of === 'room').map(describeChange)),
  ...changes.flatMap((change) => {
    const { title, work } = describeChange(change);
    return change.of === 'line' ? typedRow(title, work) : [];
  }),
];
