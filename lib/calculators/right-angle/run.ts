import type { Form } from '@/lib/forms/fields';
import { itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { showField } from '@/lib/forms/read-field';

import { FIELDS, MAX_READINGS, READING_FIELDS } from './fields';
import type { Layout } from './layout';

/** The same for 24, 24' and 288". */
const shown = (form: Form, name: 'mode' | 'a' | 'b') => showField(FIELDS[name], textAt(form, name));

const layoutKey = (form: Form) => [shown(form, 'mode'), shown(form, 'a'), shown(form, 'b')].join();

const readingOf = (form: Form): Record<string, string> =>
  Object.fromEntries(
    Object.entries(READING_FIELDS)
      .filter(([, field]) => field.when(form, form))
      .map(([name, field]) => [name, showField(field, textAt(form, name))]),
  );

/** A new reading of the same layout moves the one on show into the run. A new layout starts a new run. */
export function extendRun(form: Form, previous: Form | null): Changes {
  if (!previous || layoutKey(previous) !== layoutKey(form)) return { earlier: [] };
  const earlier = itemsAt(previous, 'earlier');
  const last = readingOf(previous);
  const taken = Object.values(last).some(Boolean);
  if (!taken || JSON.stringify(last) === JSON.stringify(readingOf(form))) return { earlier };
  // A full run keeps its first reading, which shows where the layout began.
  const kept = earlier.length < MAX_READINGS - 1 ? earlier : earlier.filter((_, at) => at !== 1);
  return { earlier: [...kept, last] };
}

/**
 * The fields that "Measure again" asks for. Where there are several, it empties them first, since a new
 * reading beside an old one would give a wrong move.
 */
export function nextReading({ mode, check }: Layout): { fields: [string, ...string[]]; changes: Changes } {
  if (mode !== 'rectangle') return { fields: [mode === 'side' ? 'diagonal' : 'measured'], changes: {} };
  const opposite = check?.oppositeSides ?? [];
  // The moves change an opposite side that was off, and after a conflict any reading may be the wrong one.
  const inDoubt = check?.verdict === 'conflict' || opposite.some(({ off }) => !off.equals(0));
  const fields: [string, ...string[]] = inDoubt ? ['d1', 'd2', 'a2', 'b2'] : ['d1', 'd2'];
  return { fields, changes: Object.fromEntries(fields.map((name) => [name, ''])) };
}
