import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { showField } from '@/lib/forms/read-field';

import { FIELDS, MAX_READINGS, READING_FIELDS } from '../fields';
import type { Layout } from './layout';

export type ReadingName = keyof typeof READING_FIELDS;

const DIAGONALS: ReadingName[] = ['measured', 'd1', 'd2'];
const OPPOSITE_SIDES: ReadingName[] = ['a2', 'b2'];

/** The same for 24, 24' and 288". */
const shown = (form: Form, name: ReadingName | 'a' | 'b') => showField(FIELDS[name], textAt(form, name));

const inUse = (form: Form, names: ReadingName[]) =>
  names.filter((name) => READING_FIELDS[name].when(form, form));

const readingOf = (form: Form, from: Form = form): Record<string, string> =>
  Object.fromEntries(inUse(form, [...DIAGONALS, ...OPPOSITE_SIDES]).map((name) => [name, shown(from, name)]));

const emptied = (names: ReadingName[]): Changes => Object.fromEntries(names.map((name) => [name, '']));

const isMeasured = (form: Form) => inUse(form, DIAGONALS).some((name) => shown(form, name));

const sameSides = (one: Form, other: Form) =>
  shown(one, 'a') === shown(other, 'a') && shown(one, 'b') === shown(other, 'b');

/** Empties the readings that were taken before the sides changed or the stakes moved. */
function dropLeftovers(form: Form, last: Form): Changes {
  if (form.justTaped === 'yes' || !isMeasured(last)) return {};
  const leftOver = (names: ReadingName[]) =>
    inUse(form, names).filter((name) => shown(form, name) && shown(form, name) === shown(last, name));
  const [diagonals, sides] = [leftOver(DIAGONALS), leftOver(OPPOSITE_SIDES)];
  const resized = !sameSides(form, last);
  if (resized && diagonals.length === inUse(form, DIAGONALS).length)
    return { ...emptied([...diagonals, ...sides]), dropped: 'all' };
  // One new diagonal mends a slip in the same reading. Two make a new one.
  return sides.length && (resized || !diagonals.length) ? { ...emptied(sides), dropped: 'sides' } : {};
}

function earlierReadings(form: Form, last: Form): Form[] {
  if (!sameSides(form, last)) return [];
  const earlier = itemsAt(last, 'earlier');
  if (!isMeasured(last) || JSON.stringify(readingOf(last)) === JSON.stringify(readingOf(form)))
    return earlier;
  // A full run keeps its first reading, which shows where the layout began.
  const kept = earlier.length < MAX_READINGS - 1 ? earlier : earlier.filter((_, at) => at !== 1);
  return [...kept, readingOf(last)];
}

/**
 * A new reading of the same layout moves the one on show into the run, and a new layout starts a new run.
 * A run waits while another mode is used.
 */
export function extendRun(form: Form, previous: Form | null): Changes {
  const runs = previous ? itemsAt(form, 'parked').filter(({ mode }) => mode !== previous.mode) : [];
  if (previous && inUse(previous, DIAGONALS).length) {
    const { mode = '', a = '', b = '', earlier = [] } = previous;
    runs.push({ mode, a, b, earlier, ...readingOf(previous) });
  }
  const last = runs.find(({ mode }) => mode === form.mode);
  return {
    parked: runs.filter((run) => run !== last),
    justTaped: 'no',
    dropped: 'none',
    earlier: last ? earlierReadings(form, last) : [],
    ...(last && dropLeftovers(form, last)),
  };
}

/** Takes one reading out of the run. When that is the latest, the one before takes its place. */
export function removeReading(form: Form, at: number): Changes {
  const earlier = itemsAt(form, 'earlier');
  if (at < earlier.length) return { earlier: earlier.filter((_, other) => other !== at) };
  return { ...readingOf(form, earlier.at(-1) ?? {}), earlier: earlier.slice(0, -1) };
}

/** What "Measure again" asks for. A side that is `optional` and skipped is dropped. */
export function nextReading({ mode, check }: Layout): {
  needed: (ReadingName | 'diagonal')[];
  optional: ReadingName[];
} {
  if (mode !== 'rectangle') return { needed: [mode === 'side' ? 'diagonal' : 'measured'], optional: [] };
  if (check?.verdict === 'unproven')
    return { needed: check.unmeasured.map((line) => (line === 'DC' ? 'a2' : 'b2')), optional: [] };
  return { needed: ['d1', 'd2'], optional: check?.oppositeSides.length ? OPPOSITE_SIDES : [] };
}
