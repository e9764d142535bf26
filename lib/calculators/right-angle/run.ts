import type { Form } from '../fields';
import { activeFields, itemsAt, textAt, type Changes } from '../form';
import { showField } from '../read-field';
import { FIELDS, MAX_READINGS, READING_FIELDS } from './fields';
import type { Layout } from './layout';

/** The same for 24, 24' and 288". */
const shown = (form: Form, name: 'mode' | 'a' | 'b' | keyof typeof READING_FIELDS) =>
  showField(FIELDS[name], textAt(form, name));

const layoutKey = (form: Form) => [shown(form, 'mode'), shown(form, 'a'), shown(form, 'b')].join();

const readingOf = (form: Form): Record<string, string> =>
  Object.fromEntries(
    activeFields(READING_FIELDS, form).map(([name, field]) => [
      name,
      field.kind === 'list' ? '' : showField(field, textAt(form, name)),
    ]),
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

/** What "Measure again" empties, and the field that the keypad opens on. */
export function nextReading({ mode, check }: Layout): { field: string; changes: Changes } {
  if (mode === 'side') return { field: 'diagonal', changes: {} };
  if (mode === 'corner') return { field: 'measured', changes: { measured: '' } };
  // Moving C and D changes an opposite side that was off, so its old reading would give wrong moves.
  const moved = check?.moves.length && check.oppositeSides.some(({ off }) => !off.equals(0));
  return { field: 'd1', changes: { d1: '', d2: '', ...(moved ? { a2: '', b2: '' } : {}) } };
}
