import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { valueAt } from '@/lib/room/room-form';

import type { Board } from './boards';
import { DRYWALL_FIELDS } from './fields';

const isCountOf =
  ({ type, size }: Board) =>
  (item: Form) =>
    item.board === type && item.sheet === size;

/** A link may count one board on several lines. */
export function tallyOf(form: Form, board: Board): string {
  const items = itemsAt(form, 'tally').filter(isCountOf(board));
  if (items.length === 1) return textAt(items[0] ?? {}, 'count');
  const { count } = DRYWALL_FIELDS.tally.fields;
  return String(items.reduce((total, item) => total + (valueAt(item, 'count', count)?.valueOf() ?? 0), 0));
}

export function setTally(form: Form, board: Board, count: string): Changes {
  const others = itemsAt(form, 'tally').filter((item) => !isCountOf(board)(item));
  return {
    tally: count === '0' || !count ? others : [...others, { board: board.type, sheet: board.size, count }],
  };
}
