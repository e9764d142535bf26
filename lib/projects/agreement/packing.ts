import { exact } from '@/lib/measure/exact';
import type { PackedRooms } from '@/lib/records/agreement-content';
import { sameData } from '@/lib/same-data';

import type { RoomWork } from './room-work';

/** The value's place in the list, which it joins if it is new. */
function placeIn<Value>(list: Value[], value: Value): number {
  const at = list.findIndex((other) =>
    typeof value === 'string' ? other === value : sameData(other, value),
  );
  return at < 0 ? list.push(value) - 1 : at;
}

export function packRooms(all: readonly RoomWork[]): PackedRooms {
  const lists: Omit<PackedRooms, 'rooms'> = { words: [], buying: [], goods: [], rates: [] };
  const word = (text: string) => placeIn(lists.words, text);
  const rooms = all.map((room): PackedRooms['rooms'][number] => [
    room.id,
    room.title,
    room.size,
    [
      word(room.sourceId),
      word(room.type),
      word(room.floor),
      word(room.work),
      placeIn(lists.buying, room.buying),
    ],
    Object.entries(room.measures).map(([name, size]) => [word(name), size]),
    room.goods.map(({ amount, ...goods }) => [placeIn(lists.goods, goods), amount]),
    room.labor.map(({ rate, quantity, sheets }) => [
      placeIn(lists.rates, rate),
      quantity.valueOf(),
      sheets ?? null,
    ]),
  ]);
  return { ...lists, rooms };
}

export function unpackRooms({ words, buying, goods, rates, rooms }: PackedRooms): RoomWork[] {
  const word = (at: number) => words[at] ?? '';
  return rooms.map(([id, title, size, [source, type, floor, work, bought], measures, used, labor]) => ({
    ...{ id, title, size, sourceId: word(source), type: word(type), floor: word(floor), work: word(work) },
    buying: buying[bought] ?? {},
    measures: Object.fromEntries(measures.map(([name, amount]) => [word(name), amount])),
    goods: used.flatMap(([at, amount]) => (goods[at] ? { ...goods[at], amount } : [])),
    labor: labor.flatMap(([at, quantity, sheets]) =>
      rates[at]
        ? { rate: rates[at], quantity: exact(Math.round(quantity * 100), 100), sheets: sheets ?? undefined }
        : [],
    ),
  }));
}
