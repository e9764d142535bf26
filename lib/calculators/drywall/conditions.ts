import type { Form } from '@/lib/forms/fields';
import { itemsAt } from '@/lib/forms/form';
import { extrasOf, hasCeiling } from '@/lib/room/conditions';

import type { BoardType } from './boards';

export const ceilingDiffers = (form: Form): boolean =>
  hasCeiling(form) && (form.ceilingBoard !== 'same' || form.ceilingSheet !== 'same');

export function usesBoard(form: Form, type: BoardType): boolean {
  const takesIt = ({ board }: Form) => board === type;
  if (form.mode === 'tally') return itemsAt(form, 'tally').some(takesIt);
  return (
    takesIt(form) ||
    itemsAt(form, 'patches').some(takesIt) ||
    (hasCeiling(form) && form.ceilingBoard === type) ||
    (form.mode === 'walls' && itemsAt(form, 'walls').some(takesIt)) ||
    extrasOf(form).some(
      (extra) => takesIt(extra) || (type === 'backer' && extra.kind === 'tub' && extra.board === 'same'),
    )
  );
}

export const usesFiveEighths = (form: Form): boolean =>
  usesBoard(form, 'typeX') || usesBoard(form, 'thickMoisture');

export const isDoubled = (form: Form): boolean =>
  form.layers === '2' || (hasCeiling(form) && form.ceilingLayers === '2');
