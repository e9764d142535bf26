import type Fraction from 'fraction.js';

import type { Section } from '@/lib/calculation/calculation';

import type { Reading, RightAngleInput } from '../fields';
import { readsTrue } from '../judging';
import { alongSlope, fallBetween, levelLineSection, levelOf, type ExplainedSection } from '../slope';
import type { Letter, LineName, Target } from './target';

export const LINE_READ = { measured: 'BD', d1: 'AC', d2: 'BD', a2: 'DC', b2: 'BC' } as const;

const ENDS = {
  AB: ['A', 'B'],
  AD: ['A', 'D'],
  DC: ['D', 'C'],
  BC: ['B', 'C'],
  AC: ['A', 'C'],
  BD: ['B', 'D'],
} as const;

export const rodsOf = ({ rodA, rodB, rodC, rodD }: RightAngleInput): Record<Letter, Fraction | null> => ({
  A: rodA,
  B: rodB,
  C: rodC,
  D: rodD,
});

export const fallAlong = ({ rods }: Target, line: LineName): Fraction | null =>
  fallBetween(rods[ENDS[line][0]], rods[ENDS[line][1]]);

const levelLength = ({ AB, AD, diagonal }: Target, line: LineName): Fraction =>
  ({ AB, AD, DC: AB, BC: AD, AC: diagonal, BD: diagonal })[line];

/** What a tape along the slope should read. */
export const trueOnSlope = (target: Target, line: LineName): Fraction =>
  alongSlope(levelLength(target, line), fallAlong(target, line));

const linesOf = ({ mode }: Target): LineName[] =>
  mode === 'rectangle' ? ['AC', 'BD', 'AB', 'DC', 'AD', 'BC'] : ['BD', 'AB', 'AD'];

export const isSloped = (target: Target): boolean =>
  linesOf(target).some((line) => fallAlong(target, line)?.gt(0));

/** The readings as a level tape would have shown them. One that is true on the slope is true on the level too. */
export function leveled(target: Target, reading: Reading): Reading {
  if (!isSloped(target)) return reading;
  const { ruler, diagonal } = target;
  function level(name: keyof Reading) {
    const [taped, line] = [reading[name], LINE_READ[name]];
    if (!taped) return null;
    const wanted = levelLength(target, line);
    if (!readsTrue(ruler, trueOnSlope(target, line), taped))
      return ruler.roundFinest(levelOf(taped, fallAlong(target, line)));
    return wanted === diagonal ? ruler.roundFinest(wanted) : wanted;
  }
  return { measured: level('measured'), d1: level('d1'), d2: level('d2'), a2: level('a2'), b2: level('b2') };
}

export function slopeSection(target: Target): Section | null {
  if (!isSloped(target)) return null;
  const { read } = target.ruler;
  return {
    title: 'Along the slope',
    rows: linesOf(target).map((line) => ({
      label: `${line}, ${read(levelLength(target, line))} level`,
      value: fallAlong(target, line) ? read(trueOnSlope(target, line)) : 'Hold it level',
    })),
  };
}

export const heightSection = ({ ruler, rods, levelLine }: Target): ExplainedSection | null =>
  levelLineSection(
    ruler,
    Object.entries(rods).flatMap(([name, rod]) => (rod ? { name, rod, isCorner: true } : [])),
    levelLine,
  );
