import type { Edit } from '@/lib/calculation/definition';
import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { showField } from '@/lib/forms/read-field';
import { sameData } from '@/lib/same-data';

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

const isWhole = (form: Form) => isMeasured(form) && inUse(form, DIAGONALS).every((name) => shown(form, name));

const sameSides = (one: Form, other: Form) =>
  shown(one, 'a') === shown(other, 'a') && shown(one, 'b') === shown(other, 'b');

const wasKeyed = (form: Form, name: string) => textAt(form, 'keyed').split(' ').includes(name);

/** Empties the readings that were taken before the sides changed or the stakes moved. */
function dropLeftovers(form: Form, last: Form): Changes {
  const leftOver = (names: ReadingName[]) =>
    inUse(form, names).filter(
      (name) => shown(form, name) && shown(form, name) === shown(last, name) && !wasKeyed(form, name),
    );
  if (!isMeasured(last)) return {};
  const [diagonals, sides] = [leftOver(DIAGONALS), leftOver(OPPOSITE_SIDES)];
  const resized = !sameSides(form, last);
  const [old] = diagonals;
  if (resized && old) {
    const keepsOne = inUse(form, DIAGONALS).some((name) => shown(form, name) && !diagonals.includes(name));
    return { ...emptied([...diagonals, ...sides]), dropped: keepsOne ? old : 'all' };
  }
  // One new diagonal mends a slip in the same reading. Two make a new one.
  return sides.length && (resized || !old) ? { ...emptied(sides), dropped: 'sides' } : {};
}

function earlierReadings(form: Form, last: Form): Form[] {
  if (!sameSides(form, last)) return [];
  const earlier = itemsAt(last, 'earlier');
  if (!isWhole(last) || sameData(readingOf(last), readingOf(form))) return earlier;
  // A full run keeps its first reading, which shows where the layout began.
  const kept = earlier.length < MAX_READINGS - 1 ? earlier : earlier.filter((_, at) => at !== 1);
  return [...kept, readingOf(last)];
}

/** The last result of each mode that has sides AB and AD. */
function runsOf(form: Form, previous: Form | null): Form[] {
  if (!previous) return [];
  const others = itemsAt(form, 'parked').filter(({ mode }) => mode !== previous.mode);
  const { mode = '', a = '', b = '', earlier = [] } = previous;
  return FIELDS.a.when(previous, previous)
    ? [...others, { mode, a, b, earlier, ...readingOf(previous) }]
    : others;
}

/**
 * Notes which sides and readings are keyed. The modes share their sides, so going back to a mode that has
 * measurements of its own brings back the sides that they belong to, unless new ones have just been keyed.
 */
export function followEdit(form: Form, after: Form, { changes, previous }: Edit): Changes {
  const names = ['a', 'b', ...DIAGONALS, ...OPPOSITE_SIDES];
  if (names.some((name) => name in changes)) {
    const keyed = names.filter((name) => name in changes || wasKeyed(form, name)).join(' ');
    return sameSides(form, after) ? { keyed } : { keyed, halfRead: [] };
  }
  if (after.mode === form.mode || wasKeyed(form, 'a') || wasKeyed(form, 'b')) return {};
  const run = runsOf(form, previous()).find(({ mode }) => mode === after.mode);
  if (!run || (inUse(run, DIAGONALS).length && !isMeasured(run))) return {};
  return { a: textAt(run, 'a'), ...(FIELDS.b.when(run, run) && { b: textAt(run, 'b') }) };
}

/**
 * A new reading of the same layout moves the one on show into the run, and a new layout starts a new run.
 * A run waits while another mode is used.
 */
export function extendRun(form: Form, previous: Form | null): Changes {
  const runs = runsOf(form, previous);
  const last = runs.find(({ mode }) => mode === form.mode);
  return {
    parked: runs.filter((run) => run !== last),
    keyed: '',
    halfRead: [],
    dropped: 'none',
    earlier: last ? earlierReadings(form, last) : [],
    ...(last && dropLeftovers(form, last)),
  };
}

/** Takes one reading out of the run. When that is the latest, the one before takes its place. */
export function removeReading(form: Form, at: number): Changes {
  const earlier = itemsAt(form, 'earlier');
  if (at < earlier.length) return { earlier: earlier.filter((_, other) => other !== at) };
  return { ...readingOf(form, earlier.at(-1) ?? {}), earlier: earlier.slice(0, -1), dropped: 'none' };
}

/** What "Measure again" asks for. A side that is `optional` and skipped is dropped as left over. */
export function nextReading({ mode, check, choices: { dropped } }: Layout): {
  needed: (ReadingName | 'diagonal')[];
  optional: ReadingName[];
} {
  if (mode !== 'rectangle') return { needed: [mode === 'side' ? 'diagonal' : 'measured'], optional: [] };
  if (dropped === 'd1' || dropped === 'd2') return { needed: [dropped], optional: [] };
  if (check?.verdict === 'unproven')
    return { needed: check.unmeasured.map((line) => (line === 'DC' ? 'a2' : 'b2')), optional: [] };
  return { needed: ['d1', 'd2'], optional: check?.oppositeSides.length ? OPPOSITE_SIDES : [] };
}
