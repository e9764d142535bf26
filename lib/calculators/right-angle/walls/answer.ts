import type { Row } from '@/lib/calculation/calculation';
import type { Answer } from '@/lib/calculation/definition';
import { distance } from '@/lib/drawing/geometry';
import { joinWithAnd } from '@/lib/lists';
import { fromFloat } from '@/lib/measure/exact';

import { VERDICT_WORDS, type Verdict } from '../judging';
import { roundToShow } from '../ruler';
import type { FixedWalls } from './walls';
import { marksOf } from '../square/triples';

/** In inches. Five readings, each to 1/16", can put the sixth about this far off. */
const AGREES_WITHIN = 1 / 4;

/** How far each wall's far end stands outside the square line from its near end. Negative is into the room. */
export function runOuts({ corners: { B, C, D }, ruler }: FixedWalls) {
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

export const wallRows = (walls: FixedWalls): Row[] =>
  runOuts(walls).map(({ name, words }) => ({ label: `Wall ${name}`, value: words }));

export function snappingSteps({ marks, triple, ruler }: FixedWalls): string[] {
  const { read } = ruler;
  const check = triple && marksOf(triple.size, triple.fourOn);
  return [
    `Mark ${read(marks.AD)} from A along AD, and ${read(marks.BC)} from B along BC. Snap line 1, parallel to AB.`,
    `Mark ${read(marks.AB)} from A along AB, and ${read(marks.DC)} from D along DC. Snap line 2, square to line 1.`,
    ...(check
      ? [
          `From where they cross, mark ${read(check.AB)} along line 1 and ${read(check.AD)} along line 2. The marks should be ${read(check.across)} apart.`,
        ]
      : []),
  ];
}

/** `misread` is set when the second diagonal doesn't fit the other readings. */
export function wallsVerdict(walls: FixedWalls): { verdict: Verdict; title: string; misread: string | null } {
  const { ruler, corners, input } = walls;
  const BD = distance(corners.B, corners.D);
  if (input.bd && Math.abs(input.bd.valueOf() - BD) > AGREES_WITHIN) {
    const misread = `The other readings make BD ${ruler.read(BD)}. Measure again before you snap a line.`;
    return { verdict: 'conflict', title: VERDICT_WORDS.conflict, misread };
  }
  return runOuts(walls).every(({ out }) => out.equals(0))
    ? { verdict: 'square', title: VERDICT_WORDS.square, misread: null }
    : { verdict: 'out', title: 'Walls run out of square', misread: null };
}

export function wallsAnswer(walls: FixedWalls): Answer {
  const { ruler, diagonal } = walls;
  const off = runOuts(walls).filter(({ out }) => !out.equals(0));
  const { title, misread } = wallsVerdict(walls);
  return {
    gold: { label: 'True diagonal', text: ruler.read(diagonal), quantity: diagonal },
    sentence: off.length
      ? `Working from wall AB, ${joinWithAnd(off.map(({ name, words }) => `${name} runs ${words}`))}.`
      : 'The room is square.',
    verdict: title,
    sections: [
      { title: 'Walls', rows: wallRows(walls) },
      {
        title: 'Chalk lines',
        rows: snappingSteps(walls).map((value, at) => ({ label: `Step ${at + 1}`, value })),
      },
    ],
    warnings: misread ? [misread] : [],
    notes: off.length ? ['“Out” is away from the middle of the room, and “in” is toward it.'] : [],
  };
}
