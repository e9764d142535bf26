import * as v from 'valibot';

import { Calculation } from '@/lib/calculation/calculation';
import type { Slots } from '@/lib/storage/key-value';
import { createQueue } from '@/lib/storage/queue';

import { Time } from './bodies';
import { parseJson } from './record';
import type { Stamper } from './write-batch';

const MAX_RECENT = 10;

const Recent = v.object({ id: v.string(), createdAt: Time, calculation: Calculation });
export type Recent = v.InferOutput<typeof Recent>;

const StoredList = v.object({ items: v.array(v.unknown()) });

/** Each calculator's last few results, newest first. They belong to no project and never leave the device. */
export function createRecentLists({ storage, now, newId }: Stamper & { storage: Slots }) {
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

    /** `replaces` is the result that this one was made from by a choice, such as another sheet size. */
    add: (calculation: Calculation, replaces?: Calculation): Promise<Recent[]> =>
      inTurn(async () => {
        const outdated = [calculation, replaces].map((one) => JSON.stringify(one?.inputs));
        const others = (await read(calculation.type)).filter(
          (recent) => !outdated.includes(JSON.stringify(recent.calculation.inputs)),
        );
        const items = [{ id: newId(), createdAt: now(), calculation }, ...others].slice(0, MAX_RECENT);
        await storage.setItem(keyOf(calculation.type), JSON.stringify({ v: 1, items }));
        return items;
      }),
  };
}
