// What stands agreed is read from the records alone: the bid, and each change in its turn. No price is worked again.

import { total } from '@/lib/lists';
import { onceEach } from '@/lib/once-each';
import type { Change, PriceList } from '@/lib/records/agreement-content';
import type { TypedLine } from '@/lib/records/bodies';

import { stands } from '../numbered';
import type { AgreedBid, ChangeOrder, OwnCost, Project } from '../project';
import { unpackRooms } from './packing';
import type { RoomWork } from './room-work';

/** Both by id. */
export type JobState = { rooms: Map<string, RoomWork>; lines: Map<string, TypedLine> };

export type Agreement = {
  bid: AgreedBid;
  /** The changes that count, in the order that they were applied. */
  changeOrders: ChangeOrder[];
  ownCosts: OwnCost[];
  /** In cents: the bid and its change orders. */
  total: number;
  /** The job that the client is paying for, and that job with the contractor's own costs. */
  charged: JobState;
  settled: JobState;
  options: RoomWork[];
  /** Earliest first. The first that has a price or rate decides it. */
  priceLists: PriceList[];
  /** By a room's or a line's id, the change that last settled it. */
  settledBy: Map<string, string>;
};

export const stateOf = (rooms: readonly RoomWork[], lines: readonly TypedLine[]): JobState => ({
  rooms: new Map(rooms.map((room) => [room.id, room])),
  lines: new Map(lines.map((line) => [line.id, line])),
});

const idsIn = ({ rooms, lines, removed }: Change): string[] => [
  ...rooms.rooms.map(([id]) => id),
  ...lines.map(({ id }) => id),
  ...removed,
];

function apply({ rooms, lines }: JobState, change: Change): void {
  for (const room of unpackRooms(change.rooms)) rooms.set(room.id, room);
  for (const line of change.lines) lines.set(line.id, line);
  for (const id of change.removed) [rooms, lines].forEach((map) => map.delete(id));
}

/**
 * A change counts only if it starts from where each of its rooms and lines was left. So work that two devices each
 * priced while apart is charged once, and a change that rested on a withdrawn one is not charged by halves.
 */
function followsOn(change: Change, settledBy: ReadonlyMap<string, string>): boolean {
  const earlier = new Map(Object.entries(change.follows).flatMap(([by, ids]) => ids.map((id) => [id, by])));
  return idsIn(change).every((id) => earlier.get(id) === settledBy.get(id));
}

/** Null until a bid is accepted. If two devices each accepted one, the first holds until it is withdrawn. */
export const agreementOf = onceEach((project: Project): Agreement | null => {
  const bids = project.bids.filter(stands);
  const [bid] = bids;
  if (!bid) return null;
  const { content } = bid;
  const offered = unpackRooms(content.rooms);
  const rooms = offered.filter(({ id }) => !content.options.includes(id));
  const [charged, settled] = [stateOf(rooms, content.lines), stateOf(rooms, content.lines)];
  const [changeOrders, ownCosts]: [ChangeOrder[], OwnCost[]] = [[], []];
  const settledBy = new Map<string, string>();

  const waiting = new Set(
    [...project.changeOrders, ...project.ownCosts].filter(
      (change) => stands(change) && bids.some(({ id }) => id === change.content.bidId),
    ),
  );
  const findNext = () => [...waiting].find((change) => followsOn(change.content, settledBy));
  for (let next = findNext(); next; next = findNext()) {
    waiting.delete(next);
    for (const id of idsIn(next.content)) settledBy.set(id, next.id);
    apply(settled, next.content);
    if (isChangeOrder(next)) {
      apply(charged, next.content);
      changeOrders.push(next);
    } else ownCosts.push(next);
  }
  const priced = [bid, ...changeOrders].map((record) => record.content);
  return {
    ...{ bid, changeOrders, ownCosts, charged, settled, settledBy },
    total: total(priced, ({ paper }) => paper.price),
    options: offered.filter((room) => !rooms.includes(room)),
    priceLists: priced.map(({ priceList }) => priceList),
  };
});

const isChangeOrder = (change: ChangeOrder | OwnCost): change is ChangeOrder => 'paper' in change.content;
