import type { Row } from '@/lib/calculation/calculation';
import type { Answer } from '@/lib/calculation/definition';
import { distance } from '@/lib/drawing/geometry';
import { joinWithAnd } from '@/lib/lists';
import { fromFloat } from '@/lib/measure/exact';
import { formatExactInches } from '@/lib/measure/format';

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

function borders({ tile }: FixedWalls) {
  if (!tile) return [];
  const { alongAB, alongAD } = tile;
  return [
    { wall: 'AB', cuts: alongAD.cuts[0], size: alongAD.tile },
    { wall: 'BC', cuts: alongAB.cuts[1], size: alongAB.tile },
    { wall: 'DC', cuts: alongAD.cuts[1], size: alongAD.tile },
    { wall: 'AD', cuts: alongAB.cuts[0], size: alongAB.tile },
  ];
}

/** Each border's cut, at both ends of a wall that runs out. */
export function borderRows(walls: FixedWalls): Row[] {
  const { ruler } = walls;
  return borders(walls).map(({ wall, cuts, size }) => {
    const [one, other] = cuts.map((cut) => {
      const inches = ruler.roundFinest(fromFloat(cut));
      if (inches.equals(ruler.roundFinest(fromFloat(size)))) return 'Full tile';
      return ruler.units === 'feet' ? formatExactInches(inches) : ruler.write(inches);
    });
    return {
      label: `Along ${wall}`,
      value: one === other ? `${one}` : `${one} at ${wall[0]}, ${other} at ${wall[1]}`,
    };
  });
}

function borderWarnings(walls: FixedWalls): string[] {
  const along = (isBad: (cut: number, size: number) => boolean) =>
    joinWithAnd(
      borders(walls).flatMap(({ wall, cuts, size }) => (cuts.some((cut) => isBad(cut, size)) ? wall : [])),
    );
  const [narrow, wide] = [
    along((cut, size) => cut < size / 2 - 1 / 32),
    along((cut, size) => cut > size + 1 / 32),
  ];
  return [
    narrow && `No shift of the lines keeps every border at half a tile: it is narrower along ${narrow}.`,
    wide && `The wall runs out so far along ${wide} that its border is wider than one tile at an end.`,
  ].filter(Boolean);
}

export function snappingSteps({ marks, triple, tile, ruler }: FixedWalls): string[] {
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
    ...(tile
      ? ['Set a full tile in the crossing, on the side toward C, with two of its edges on the lines.']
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
  const { ruler, diagonal, tile, input } = walls;
  const off = runOuts(walls).filter(({ out }) => !out.equals(0));
  const { title, misread } = wallsVerdict(walls);
  return {
    gold: { label: 'True diagonal', text: ruler.read(diagonal), quantity: diagonal },
    sentence: misread
      ? `${title}. ${misread}`
      : off.length
        ? `Working from wall AB, ${joinWithAnd(off.map(({ name, words }) => `${name} runs ${words}`))}.`
        : 'The room is square.',
    verdict: title,
    sections: [
      { title: 'Walls', rows: misread ? [] : wallRows(walls) },
      {
        title: 'Chalk lines',
        rows: snappingSteps(walls).map((value, at) => ({ label: `Step ${at + 1}`, value })),
      },
      { title: 'Border cuts', rows: borderRows(walls) },
    ].filter(({ rows }) => rows.length),
    warnings: misread ? [misread] : borderWarnings(walls),
    notes: [
      off.length > 0 && !misread && '“Out” is away from the middle of the room, and “in” is toward it.',
      tile &&
        input.joint?.gt(0) &&
        `Border cuts leave a ${formatExactInches(input.joint)} joint at the wall.`,
    ].filter((note) => typeof note === 'string'),
  };
}
