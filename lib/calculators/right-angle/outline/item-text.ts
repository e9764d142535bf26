import type { Form, KeyedField } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';
import { readKeyed, showField } from '@/lib/forms/read-field';
import { formatCount } from '@/lib/measure/format';
import { closes } from '@/lib/outline/fit';
import { measuredSides, readSides, turnIn } from '@/lib/outline/form';

import { FIELDS, ROD } from '../fields';
import { rulerFor } from '../ruler';
import { outlineRules, sideName } from './stakes';
import { sideWords } from './wording';

// The form's sides and pier rows in words, as they stand while being typed.

const LENGTH = FIELDS.sides.fields.length;
const ROW = FIELDS.rows.fields;

const shown = (form: Form, field: KeyedField, text: string) =>
  showField(field, text, { decimalFeet: field.kind === 'length' && form.units === 'decimal' });

export const rulesFor = (form: Form) =>
  outlineRules(rulerFor(form.units === 'decimal' ? 'decimal' : 'feet', 16));

/** The last side is named for A only once it gets there. */
export function sideNames(form: Form): string[] {
  if (form.mode === 'polygon') {
    const length = readKeyed(FIELDS.sideCount, textAt(form, 'sideCount')).value?.valueOf() ?? 0;
    return Array.from({ length }, (_, at) => sideName(at, length));
  }
  const items = itemsAt(form, 'sides');
  const closed = closes(measuredSides(readSides(items.slice(0, FIELDS.sides.max), LENGTH)), rulesFor(form));
  return items.map((_, at) => sideName(at, closed ? items.length : Infinity));
}

export const sideLength = (form: Form, side: Form): string => shown(form, LENGTH, textAt(side, 'length'));

export const lengthText = (form: Form, text: string): string => shown(form, ROD, text);

export function sideDetail(form: Form, side: Form): string {
  const rod = lengthText(form, textAt(side, 'rod'));
  return (
    sideWords(sideLength(form, side) || 'No length yet', turnIn(side)) + (rod && `. Rod ${rod} at its start`)
  );
}

export function offsetDetail(form: Form, offset: Form): string {
  const by = lengthText(form, textAt(offset, 'by'));
  return by ? `${by} ${textAt(offset, 'way')}side` : 'No distance yet';
}

/** Counted from 0, and -1 when it can't be read. */
export const sideOf = (row: Form): number =>
  (readKeyed(ROW.side, textAt(row, 'side')).value?.valueOf() ?? 0) - 1;

export function rowDetail(form: Form, row: Form): string {
  const length = (name: 'spacing' | 'setback' | 'inset') => shown(form, ROW[name], textAt(row, name));
  const count = readKeyed(ROW.count, textAt(row, 'count')).value?.valueOf();
  return [
    row.by === 'spacing'
      ? length('spacing') && `At most ${length('spacing')} apart`
      : count && formatCount(count, 'pier'),
    length('setback') && `${length('setback')} setback`,
    length('inset') && `${length('inset')} in from each end`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** The rectangle from the other modes as an outline, for its piers and offsets. Null without both sides. */
export function rectangleSides(form: Form): { label: string; sides: Form[] } | null {
  const [a, b] = [textAt(form, 'a'), textAt(form, 'b')];
  if (!readKeyed(LENGTH, a).value || !readKeyed(LENGTH, b).value) return null;
  return {
    label: `Use ${shown(form, LENGTH, a)} × ${shown(form, LENGTH, b)}`,
    sides: [a, b, a, b].map((length) => ({ length, turn: 'left' })),
  };
}

/** Two outlines of as many sides are told apart by their first two. */
export function outlineSummary(form: Form, measurements: string): string {
  if (form.mode === 'polygon') {
    const [size, by] = [lengthText(form, textAt(form, 'size')), textAt(form, 'sizeBy') || 'side'];
    return (
      size &&
      `${textAt(form, 'sideCount') || FIELDS.sideCount.initial} sides, ${size} ${by === 'side' ? 'each' : `across ${by}`}`
    );
  }
  const [AB, BC] = itemsAt(form, 'sides')
    .slice(0, 2)
    .map((side) => sideLength(form, side));
  return form.mode === 'outline' && AB && BC ? `${measurements}, AB ${AB}, BC ${BC}` : measurements;
}
