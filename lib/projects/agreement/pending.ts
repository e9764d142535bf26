import { onceEach } from '@/lib/once-each';
import type { TypedLine } from '@/lib/records/bodies';

import { canReopen, isInOrder, type Project } from '../project';
import { countedLines, isDiscount } from '../typed-lines';
import { agreementOf } from './agreement';
import { compareWork, workOf, type RoomWork } from './room-work';

/** A room or a typed line that is not as it was last settled. Either side is null where it is absent. */
export type RoomChange = { id: string; of: 'room'; before: RoomWork | null; after: RoomWork | null };
export type LineChange = { id: string; of: 'line'; before: TypedLine | null; after: TypedLine | null };
export type PendingChange = RoomChange | LineChange;

/** Whether every one of them is more work, or every one less. A discount is neither. */
export const areAll = (way: 'more' | 'less', changes: readonly PendingChange[]): boolean =>
  changes.every(({ of, before, after }) => {
    if (of === 'room') return compareWork(before, after) === way;
    const [was = 0, now = 0] = [before, after].map((line) =>
      Number(line?.perThousand ?? line?.quantity ?? 0),
    );
    return (
      ![before, after].some((line) => line && isDiscount(line)) && (way === 'more' ? now > was : now < was)
    );
  });

/** A line's price is the contractor's affair, as any other price is. */
const isSameLine = (one: TypedLine | null, other: TypedLine | null) =>
  one && other
    ? one.perThousand === other.perThousand && (!!one.perThousand || one.quantity === other.quantity)
    : one === other;

function changesIn<Item extends { id: string }>(
  now: readonly Item[],
  settled: ReadonlyMap<string, Item>,
  charged: ReadonlyMap<string, Item>,
  isSame: (one: Item | null, other: Item | null) => boolean,
) {
  const today = new Map(now.map((item) => [item.id, item]));
  return [...new Set([...today.keys(), ...settled.keys()])].flatMap((id) => {
    const [last = null, paid = null, after = null] = [settled, charged, today].map((items) => items.get(id));
    // The client gets no credit for work that was the contractor's own cost.
    return isSame(last, after) ? [] : { id, before: !after || isSame(paid, after) ? paid : last, after };
  });
}

/** What differs from the agreement. It is quick, and its rooms are in today's sheets: see `asAgreed`. */
export const pendingChanges = onceEach((project: Project): PendingChange[] => {
  const agreement = agreementOf(project);
  // Part of a job that is still downloading would look as if it had been removed.
  if (!agreement || project.incomplete) return [];
  const { settled, charged } = agreement;
  const unread = new Set(project.calculations.flatMap((saved) => (canReopen(saved) ? [] : saved.id)));
  const rooms = project.calculations.filter(isInOrder).flatMap((saved) => workOf(saved) ?? []);
  return [
    ...changesIn(rooms, settled.rooms, charged.rooms, (one, other) => compareWork(one, other) === 'same')
      .filter(({ id }) => !unread.has(id))
      .map((change) => ({ ...change, of: 'room' as const })),
    ...changesIn(countedLines(project), settled.lines, charged.lines, isSameLine).map((change) => ({
      ...change,
      of: 'line' as const,
    })),
  ];
});
