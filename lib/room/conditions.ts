import { inMode, type Form } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';

// When each of a room's fields applies, judged from the filled form.

export type When = (own: Form, whole: Form) => boolean;

export const isDrawn = inMode('room', 'walls');
export const isMeasured: When = (_own, whole) => whole.mode !== 'tally';

export const ceilingIs = (form: Form, ...shapes: string[]): boolean =>
  form.mode === 'walls' && shapes.includes(textAt(form, 'ceilingShape'));

export const roomHasCeiling = (form: Form): boolean => form.mode === 'room' && form.ceiling === 'yes';

export const takesCeilingArea = (form: Form): boolean =>
  inMode('perimeter', 'area')(form, form) || ceilingIs(form, 'area');

export const extrasOf = (form: Form) => (form.mode === 'tally' ? [] : itemsAt(form, 'extras'));

const isOverhead = ({ kind, overhead }: Form) =>
  kind === 'closet' || kind === 'soffit' || (kind === 'area' && overhead === 'yes');

export const hasCeiling = (form: Form): boolean =>
  roomHasCeiling(form) ||
  ceilingIs(form, 'outline', 'flat', 'vaulted') ||
  (takesCeilingArea(form) && form.ceilingArea !== '') ||
  extrasOf(form).some(isOverhead);

export const hasCloset: When = (_own, whole) => extrasOf(whole).some(({ kind }) => kind === 'closet');

/** A raked wall slopes at the top, and a stair wall at the bottom. Either has a height at each end. */
export const slopes = ({ shape }: { shape?: unknown }): boolean => shape === 'raked' || shape === 'stair';

export const isStairwell = ({ mode, use }: { mode?: unknown; use?: unknown }): boolean =>
  mode === 'room' && use === 'stairwell';

export const hasWraps = (form: Form): boolean =>
  form.mode !== 'tally' &&
  (form.wrappedDoors !== '0' ||
    form.wrapWindows === 'yes' ||
    itemsAt(form, 'openings').some(({ wrapped }) => wrapped === 'yes'));
