// A trade can be worked from a saved room or layout, its source. Its form holds what the source measured, and fills its
// own fields from that. A field that no longer holds what the source gave was typed over, and is left alone.

import type Fraction from 'fraction.js';
import * as v from 'valibot';

import type { Fields, Form } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';
import { showField } from '@/lib/forms/read-field';
import { fromFloat, squareFeet } from '@/lib/measure/exact';
import { formatLength } from '@/lib/measure/format';

const size = v.optional(v.pipe(v.number(), v.minValue(0)));

/** Lengths are in inches and areas in square feet. What was not measured is absent. */
const Measurements = v.object({
  of: v.picklist(['room', 'layout']),
  /** Less the openings. */
  wallArea: size,
  ceilingArea: size,
  floorArea: size,
  perimeter: size,
  baseboard: size,
  /** `next` is the wall that it turns a corner into. */
  walls: v.optional(
    v.array(
      v.object({
        id: v.string(),
        name: v.string(),
        length: v.number(),
        openings: v.number(),
        next: v.optional(v.string()),
      }),
    ),
  ),
  /** Doors and windows that are in no one wall. */
  openings: size,
  /** How much shorter the perimeter is for each inch that a strip along its inside is wide: 4, with square corners. */
  overlap: v.optional(v.number()),
  piers: size,
});
export type Measurements = v.InferOutput<typeof Measurements>;

const Source = v.object({ id: v.string(), name: v.string(), ...Measurements.entries });
export type Source = v.InferOutput<typeof Source>;

export const SOURCE_FIELD = {
  kind: 'text',
  label: 'Measured in',
  maxLength: 10_000,
  hidden: true,
  quiet: true,
  when: (form: Form) => Boolean(form.source),
} as const;

export function sourceIn({ source }: { source?: unknown }): Source | null {
  const read = source ? v.safeParse(v.pipe(v.string(), v.parseJson(), Source), source) : null;
  return read?.success ? read.output : null;
}

/** How a trade is worked from a source. */
export type Taking = {
  /** Its name in the source's menu. */
  label: string;
  /** Its fields, given its own choices in `form`. Null when the source lacks what it needs. */
  take: (source: Measurements, form: Form) => Form | null;
};

/** A rectangular room, of which only the floor is known. */
export function boxMeasurements(length: Fraction, width: Fraction): Measurements {
  const perimeter = length.add(width).mul(2).valueOf();
  const walls = [length, width, length, width].map((side, at) => {
    return {
      id: `${at}`,
      name: `Wall ${at + 1}`,
      length: side.valueOf(),
      openings: 0,
      next: `${(at + 1) % 4}`,
    };
  });
  return {
    of: 'room',
    floorArea: squareFeet(length, width).valueOf(),
    perimeter,
    baseboard: perimeter,
    walls,
  };
}

/** Areas are rounded up, so that no order is short for it. */
export const areaText = (squareFeet: number): string => String(Math.ceil(squareFeet * 100 - 1e-6) / 100);

export const lengthText = (inches: number): string => formatLength(fromFloat(Math.max(inches, 0)), 16);

/** The length of a strip this wide whose outer edge is the perimeter, so that no corner counts twice. */
export const centerLine = ({ perimeter = 0, overlap = 0 }: Measurements, width: number): string =>
  lengthText(perimeter - overlap * width);

/** The changes that keep a form in step with its source, after a change to either. An emptied field is filled again. */
export function takeAgain(fields: Fields, { take }: Taking, before: Form, after: Form): Form {
  const [was, now] = [before, after].map((form) => {
    const source = sourceIn(form);
    return (source && take(source, form)) ?? {};
  });
  const shown = (form: Form = {}, name: string) => {
    const field = fields[name];
    return field && field.kind !== 'list' ? showField(field, textAt(form, name)) : '';
  };
  const follows = (name: string) =>
    !textAt(after, name) ||
    (shown(after, name) === shown(before, name) &&
      (!was?.[name] || shown(before, name) === shown(was, name)));
  return Object.fromEntries(Object.entries(now ?? {}).filter(([name]) => follows(name)));
}
