import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';
import type { KeyValue } from '@/lib/storage/key-value';

import { Time } from './bodies';
import type { Stamper } from './write-batch';
import { parseJson } from './record';
import { createQueue } from '@/lib/storage/queue';

const MAX_RECENT = 10;

const Recent = v.object({ id: v.string(), createdAt: Time, calculation: Calculation });
export type Recent = v.InferOutput<typeof Recent>;

const StoredList = v.object({ items: v.array(v.unknown()) });

/** Each calculator's last few results, newest first. They belong to no project and never leave the device. */
export function createRecentLists({ storage, now, newId }: Stamper & { storage: KeyValue }) {
  const inTurn = createQueue();
  const keyOf = (type: string) => `recent/${type}`;

  async function read(type: string): Promise<Recent[]> {
    const list = v.safeParse(StoredList, parseJson((await storage.getItem(keyOf(type))) ?? ''));
    return (list.success ? list.output.items : []).flatMap((item) => {
      const recent = v.safeParse(Recent, item);
      return recent.success ? [recent.output] : [];
    });
  }

  return {
    read: (type: string): Promise<Recent[]> => inTurn(() => read(type)),

    add: (calculation: Calculation): Promise<Recent[]> =>
      inTurn(async () => {
        const inputs = JSON.stringify(calculation.inputs);
        const others = (await read(calculation.type)).filter(
          (recent) => JSON.stringify(recent.calculation.inputs) !== inputs,
        );
        const items = [{ id: newId(), createdAt: now(), calculation }, ...others].slice(0, MAX_RECENT);
        await storage.setItem(keyOf(calculation.type), JSON.stringify({ v: 1, items }));
        return items;
      }),
  };
}
