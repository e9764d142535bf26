import * as v from 'valibot';

import type { Slots } from './key-value';
import { createQueue } from './queue';

const FORMAT = 1;
const Envelope = v.object({ v: v.number(), data: v.unknown() });

export type Trouble = 'unreadable' | 'damaged' | 'newer' | 'unsaved';

type Options<T> = {
  storage: Slots;
  key: string;
  /** Must accept `{}`, which yields the value as installed. */
  schema: v.GenericSchema<unknown, T>;
  onChange: (value: T) => void;
  onTrouble: (trouble: Trouble) => void;
};

/** One small object under one key. Nothing is written over a stored value that has not been read. */
export function savedValue<T extends object>({ storage, key, schema, onChange, onTrouble }: Options<T>) {
  const installed = v.parse(schema, {});
  let value = installed;
  /** Changes made before the stored value was read; null once it has been. */
  let early: Partial<T> | null = {};
  let written: T | null = null;
  const inTurn = createQueue();

  function fail(trouble: Trouble): false {
    onTrouble(trouble);
    return false;
  }

  async function read(): Promise<boolean> {
    if (!early) return true;
    let stored = installed;
    try {
      const text = await storage.getItem(key);
      if (text !== null) {
        const envelope = v.safeParse(v.pipe(v.string(), v.parseJson(), Envelope), text);
        if (envelope.success && envelope.output.v > FORMAT) return fail('newer');
        const parsed = envelope.success ? v.safeParse(schema, envelope.output.data) : envelope;
        if (parsed.success) {
          stored = parsed.output;
        } else {
          await storage.setItem(`${key}:set-aside:${Date.now()}`, text);
          await storage.removeItem(key);
          onTrouble('damaged');
        }
      }
    } catch {
      return fail('unreadable');
    }
    value = { ...stored, ...early };
    early = null;
    onChange(value);
    return true;
  }

  async function write(): Promise<boolean> {
    if (!(await read())) return false;
    const latest = value;
    if (latest === written) return true;
    try {
      await storage.setItem(key, JSON.stringify({ v: FORMAT, data: latest }));
    } catch {
      return fail('unsaved');
    }
    written = latest;
    return true;
  }

  return {
    installed,
    isLoaded: () => early === null,
    load: () => inTurn(read),
    /** Shows at once, and resolves to whether it was written. */
    update(changes: Partial<T>): Promise<boolean> {
      if (early) early = { ...early, ...changes };
      value = { ...value, ...changes };
      onChange(value);
      return inTurn(write);
    },
  };
}
