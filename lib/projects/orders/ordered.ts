// What a project's standing orders add up to.

import type Fraction from 'fraction.js';

import { exact, ZERO } from '@/lib/measure/exact';
import { onceEach } from '@/lib/once-each';
import type { OrderContent } from '@/lib/records/order-content';
import { hashOf } from '@/lib/same-data';

import { stands } from '../numbered';
import type { Project, SavedCalculation, SentOrder } from '../project';

/** An order as a supplier reads it, whether or not it has been marked as ordered. */
export type SupplierOrder = Pick<SentOrder, 'number' | 'date' | 'withdrawnAt' | 'content'>;

export const roomKey = onceEach(({ id }: Pick<SavedCalculation, 'id'>): string => hashOf(id));

/** Each room of an order, with its sheets by material. */
export const floorsOf = ({ floors, lines }: OrderContent) =>
  floors.map(({ floor, rooms }) => ({
    floor,
    rooms: rooms.map(([key, title, sheets]) => ({
      key,
      title,
      sheets: new Map(Object.entries(sheets).map(([at, count]) => [lines[Number(at)]?.id ?? '', count])),
    })),
  }));

type Ordered = {
  /** By material. */
  quantities: Map<string, Fraction>;
  /** By key, the rooms that have board: how much of each, and the lengths of the first order that had any. */
  rooms: Map<string, { sheets: Map<string, number>; lengths: string }>;
};

export const orderedSoFar = onceEach((orders: Project['orders']): Ordered => {
  const { quantities, rooms }: Ordered = { quantities: new Map(), rooms: new Map() };
  for (const { content } of orders.filter(stands)) {
    for (const { id, quantity } of content.lines)
      quantities.set(id, exact(quantity).add(quantities.get(id) ?? ZERO));
    for (const { key, sheets } of floorsOf(content).flatMap((floor) => floor.rooms)) {
      const room = rooms.get(key) ?? { sheets: new Map<string, number>(), lengths: content.lengths };
      sheets.forEach((count, id) => room.sheets.set(id, count + (room.sheets.get(id) ?? 0)));
      if (room.sheets.size) rooms.set(key, room);
    }
  }
  return { quantities, rooms };
});

/** As much of a project as says which sheets its rooms are to be in. */
export type Sheeting = Pick<Project, 'orders' | 'lengths' | 'standing'>;

/** The lengths that a room is to be in: those it was ordered in, or else the job's. Empty for its own sheet size. */
export const lengthsFor = ({ orders, lengths = '' }: Sheeting, saved: SavedCalculation): string =>
  orderedSoFar(orders).rooms.get(roomKey(saved))?.lengths ?? lengths;

export const orderedFor = ({ orders }: Sheeting, saved: SavedCalculation, material: string): number =>
  orderedSoFar(orders).rooms.get(roomKey(saved))?.sheets.get(material) ?? 0;

export const isOrdered = ({ orders }: Sheeting, saved: SavedCalculation): boolean =>
  orderedSoFar(orders).rooms.has(roomKey(saved));
