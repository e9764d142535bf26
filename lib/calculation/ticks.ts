import * as v from 'valibot';

import { TAPE_SLACK } from '@/lib/measure/tape';

/** How a surface's pieces were laid out. Only the calculator that made it reads the rest. */
export const Layout = v.looseObject({ id: v.string() });
export type Layout = v.InferOutput<typeof Layout>;

/** What has been checked off on one room or stake-out: a mark for each piece or stake, and the layouts of those pieces. */
export const Ticks = v.object({
  layouts: v.optional(v.array(Layout), () => []),
  marks: v.optional(v.array(v.looseObject({ id: v.string() })), () => []),
  /** What was said of the whole room in one tap, and when: `hung`, `finished`. */
  stages: v.optional(v.array(v.looseObject({ id: v.string(), at: v.number() }))),
});
export type Ticks = v.InferOutput<typeof Ticks>;

export const NO_TICKS: Ticks = { layouts: [], marks: [] };

export const marksIn = ({ marks }: Ticks): Set<string> => new Set(marks.map(({ id }) => id));

const byId = <Item extends { id: string }>(items: Item[]) => [
  ...new Map(items.map((item) => [item.id, item])).values(),
];

export const withTicks = (ticks: Ticks, more: Ticks): Ticks => ({
  ...ticks,
  layouts: byId([...ticks.layouts, ...more.layouts]),
  marks: byId([...ticks.marks, ...more.marks]),
});

export const withoutMarks = (ticks: Ticks, gone: readonly string[]): Ticks => ({
  ...ticks,
  marks: ticks.marks.filter(({ id }) => !gone.includes(id)),
});

export const toggled = (ticks: Ticks, mark: string, layout?: Layout): Ticks =>
  marksIn(ticks).has(mark)
    ? withoutMarks(ticks, [mark])
    : withTicks(ticks, { layouts: layout ? [layout] : [], marks: [{ id: mark }] });

/** Whether most of the sides are still there, which tells a room that was edited from the next one keyed over it. */
export function sharesMostSides(before: readonly number[], after: readonly number[]): boolean {
  const left = [...after];
  const shared = before.filter((side) => {
    const at = left.findIndex((other) => Math.abs(other - side) <= TAPE_SLACK);
    return at >= 0 && left.splice(at, 1);
  });
  // One wall of two is most of them, but two of a rectangle's four are not.
  return shared.length > (before.length === 2 ? 0 : before.length / 2);
}
