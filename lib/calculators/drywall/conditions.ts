import { inMode, type Form } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';

import type { BoardType } from './boards';

// When each drywall field applies, judged from the filled form.

export type When = (own: Form, whole: Form) => boolean;

export const isDrawn = inMode('room', 'walls');
export const isMeasured: When = (_own, whole) => whole.mode !== 'tally';

export const ceilingIs = (form: Form, ...shapes: string[]): boolean =>
  form.mode === 'walls' && shapes.includes(textAt(form, 'ceilingShape'));

export const roomHasCeiling = (form: Form): boolean => form.mode === 'room' && form.ceiling === 'yes';

export const takesCeilingArea = (form: Form): boolean =>
  inMode('perimeter', 'area')(form, form) || ceilingIs(form, 'area');

const extrasOf = (form: Form) => (form.mode === 'tally' ? [] : itemsAt(form, 'extras'));

const isOverhead = ({ kind, overhead }: Form) =>
  kind === 'closet' || kind === 'soffit' || (kind === 'area' && overhead === 'yes');

export const hasCeiling = (form: Form): boolean =>
  roomHasCeiling(form) ||
  ceilingIs(form, 'outline', 'flat', 'vaulted') ||
  (takesCeilingArea(form) && form.ceilingArea !== '') ||
  extrasOf(form).some(isOverhead);

export const hasCeilingBoard = (form: Form): boolean => hasCeiling(form) && form.ceilingBoard !== 'same';

export const ceilingDiffers = (form: Form): boolean =>
  hasCeilingBoard(form) || (hasCeiling(form) && form.ceilingSheet !== 'same');

export function usesBoard(form: Form, type: BoardType): boolean {
  const takesIt = ({ board }: Form) => board === type;
  if (form.mode === 'tally') return itemsAt(form, 'tally').some(takesIt);
  return (
    takesIt(form) ||
    (hasCeiling(form) && form.ceilingBoard === type) ||
    (form.mode === 'walls' && itemsAt(form, 'walls').some(takesIt)) ||
    extrasOf(form).some(
      (extra) => takesIt(extra) || (type === 'backer' && extra.kind === 'tub' && extra.board === 'same'),
    )
  );
}

export const isDoubled = (form: Form): boolean =>
  form.layers === '2' || (hasCeilingBoard(form) && form.ceilingLayers === '2');
