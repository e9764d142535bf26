import type { Row } from '@/lib/calculation/calculation';
import type { Answer } from '@/lib/calculation/definition';
import { fromFloat } from '@/lib/measure/exact';

import { distance } from '../geometry';
import { listed } from '../judging';
import { roundToShow } from '../ruler';
import { tripleName } from '../square/triples';
import type { Room } from './room';

/** In inches. Five readings, each to 1/16", can put the sixth about this far off. */
const AGREES_WITHIN = 1 / 4;

/** How far each wall's far end stands outside the square line from its near end. Negative is into the room. */
export function runOuts({ corners: { B, C, D }, ruler }: Room) {
  const wall = (name: string, end: 'C' | 'D', inches: number) => {
    const out = roundToShow(ruler, fromFloat(inches));
    const words = out.equals(0)
      ? name === 'DC'
        ? 'Parallel to AB'
        : 'Square to AB'
      : `${ruler.write(out)} ${out.gt(0) ? 'out' : 'in'} at ${end}`;
    return { name, out, words };
  };
  return [wall('AD', 'D', -D.x), wall('BC', 'C', C.x - B.x), wall('DC', 'C', C.y - D.y)] as const;
}

export const wallRows = (room: Room): Row[] =>
  runOuts(room).map(({ name, words }) => ({ label: `Wall ${name}`, value: words }));

export function snappingSteps({ marks, triple, ruler }: Room): string[] {
  const { read } = ruler;
  return [
    `Mark ${read(marks.AD)} from A along AD, and ${read(marks.BC)} from B along BC. Snap line 1, parallel to AB.`,
    `Mark ${read(marks.AB)} from A along AB, and ${read(marks.DC)} from D along DC. Snap line 2, square to line 1.`,
    ...(triple ? [`Check where they cross with a 3-4-5 of ${tripleName(triple, ruler)}.`] : []),
  ];
}

export function roomAnswer(room: Room): Answer {
  const { ruler, corners, input, diagonal } = room;
  const off = runOuts(room).filter(({ out }) => !out.equals(0));
  const BD = distance(corners.B, corners.D);
  const misread = input.bd && Math.abs(input.bd.valueOf() - BD) > AGREES_WITHIN;
  return {
    gold: { label: 'True diagonal', text: ruler.read(diagonal), quantity: diagonal },
    sentence: off.length
      ? `Working from wall AB, ${listed(off.map(({ name, words }) => `${name} runs ${words}`))}.`
      : 'The room is square.',
    verdict: misread ? "Readings don't agree" : off.length ? 'Walls run out of square' : 'Square',
    sections: [
      { title: 'Walls', rows: wallRows(room) },
      {
        title: 'Chalk lines',
        rows: snappingSteps(room).map((value, at) => ({ label: `Step ${at + 1}`, value })),
      },
    ],
    warnings: misread
      ? [`The other readings make BD ${ruler.read(BD)}. Measure again before you snap a line.`]
      : [],
    notes: off.length ? ['“Out” is away from the middle of the room, and “in” is toward it.'] : [],
  };
}
