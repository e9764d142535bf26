import type { FieldError } from '@/lib/forms/read-form';

import { BOARD_TYPES, SHEETS, sizesOf, type BoardType, type SheetSize } from './boards';
import { coveringsOf, type OwnBoard } from './coverings';
import type { RoomInput } from './fields';
import { canPlan } from './planning';
import { readStock } from './stock';

function unmade(path: string, type: BoardType | 'none', size: SheetSize | 'same' | 'mixed'): FieldError[] {
  if (type === 'none' || size === 'same' || size === 'mixed' || sizesOf(type).includes(size)) return [];
  return [{ path, message: `Sheet: ${BOARD_TYPES[type].label} doesn't come in ${SHEETS[size].label}` }];
}

function mixedFault(room: RoomInput): FieldError | null {
  const { sizes, unknown } = readStock(room.stock);
  if (!canPlan(room))
    return {
      path: 'sheet',
      message: 'Mixed lengths need the walls. Measure by Room or Walls, or choose one size.',
    };
  if (unknown.length)
    return { path: 'stock', message: `The yard's lengths: there is no sheet of "${unknown[0]}"` };
  return sizes.length ? null : { path: 'stock', message: 'Tick at least one length that the yard carries' };
}

/** Board that can't be ordered as it was chosen. */
export function checkBoard(room: RoomInput): FieldError[] {
  if (room.mode === 'tally' && !room.tally.some(({ count }) => count))
    return [{ path: 'tally', message: 'Tally: count at least one sheet' }];
  const fault = room.sheet === 'mixed' && mixedFault(room);
  if (fault) return [fault];
  const { ceiling } = coveringsOf(room);
  const own = <Item extends OwnBoard>(list: string, items: Item[], usual: (item: Item) => BoardType) =>
    items.flatMap((item, at) =>
      unmade(`${list}.${at}.sheet`, item.board === 'same' ? usual(item) : item.board, item.sheet),
    );
  return [
    ...unmade('sheet', room.board, room.sheet),
    ...unmade('ceilingSheet', ceiling.type, room.ceilingSheet),
    ...own('walls', room.walls, () => room.board),
    ...own('vaults', room.vaults, () => ceiling.type),
    ...own('extras', room.extras, ({ kind }) => (kind === 'tub' ? 'backer' : room.board)),
    ...own('patches', room.patches, () => room.board),
    ...own('tally', room.tally, () => room.board),
  ];
}
