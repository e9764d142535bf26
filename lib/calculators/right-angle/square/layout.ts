import type Fraction from 'fraction.js';

import { refuse, type Refusal } from '@/lib/calculation/definition';
import { exact, hypotenuse, squareRoot } from '@/lib/measure/exact';

import { tapeLength, type SquareMode, type RightAngleInput } from '../fields';
import { toleranceFor, triangleFault, type NamedLength } from '../judging';
import type { Ruler } from '../ruler';
import { checkReading, sidesOf, type Check } from './check';
import { fallAlong, leveled, LINE_READ, rodsOf } from './on-slope';
import type { Target } from './target';
import { findTriples, type Triples } from './triples';

/** Everything that the result says or draws about one corner or rectangle. */
export type Layout = Target & {
  tape: Fraction | null;
  choices: Pick<RightAngleInput, 'tape' | 'tolerance' | 'dropped'>;
  triples: Triples;
  /** Of the reading just entered. */
  check: Check | null;
  /** Every reading of this layout, oldest first. */
  run: Check[];
};

function readingRefusal(target: Target, input: RightAngleInput): Refusal | null {
  const reading = leveled(target, input);
  const sides = sidesOf(target, reading);
  type Pair = [keyof typeof sides, keyof typeof sides];
  const named = (side: Pair[0]): NamedLength => [side, sides[side]];
  const errorsIn = (path: 'measured' | 'd1' | 'd2', line: string, ...pairs: Pair[]) => {
    const length = reading[path];
    const message =
      length &&
      triangleFault(
        target.ruler,
        [line, length],
        pairs.map(([one, other]) => [named(one), named(other)]),
      );
    return message ? [{ path, message }] : [];
  };
  for (const path of ['measured', 'd1', 'd2', 'a2', 'b2'] as const) {
    const [line, fall] = [LINE_READ[path], fallAlong(target, LINE_READ[path])];
    if (fall && input[path]?.lte(fall))
      return refuse(
        path,
        `${line} must be longer than its fall, which the rods make ${target.ruler.write(fall)}`,
      );
  }
  if (!reading.d1 !== !reading.d2 && input.dropped !== (reading.d1 ? 'd2' : 'd1'))
    return refuse(reading.d1 ? 'd2' : 'd1', `Diagonal ${reading.d1 ? 'BD' : 'AC'} is needed too`);
  const errors = [
    ...errorsIn('measured', 'BD', ['AB', 'AD']),
    ...errorsIn('d1', 'AC', ['AB', 'BC'], ['AD', 'DC']),
    ...errorsIn('d2', 'BD', ['AB', 'AD'], ['BC', 'DC']),
  ];
  return errors.length ? { errors } : null;
}

export function solveLayout(
  input: RightAngleInput,
  mode: SquareMode,
  ruler: Ruler,
  asksForSides: boolean,
): Layout | Refusal {
  const { a, held, batter, dropped, levelLine } = input;
  if (mode === 'side' && input.diagonal.lte(a)) {
    const message = `The diagonal BD can't be ${ruler.write(input.diagonal)}: it must be longer than side AB, ${ruler.write(a)}`;
    return refuse('diagonal', message);
  }
  const b = mode === 'side' ? squareRoot(input.diagonal.mul(input.diagonal).sub(a.mul(a))) : input.b;
  const diagonal = mode === 'side' ? input.diagonal : hypotenuse(a, b);
  const tolerance = toleranceFor(input.tolerance, diagonal, ruler);
  const target = {
    mode,
    AB: a,
    AD: b,
    diagonal,
    held,
    tolerance,
    ruler,
    batter,
    rods: rodsOf(input),
    levelLine,
    asksForSides,
  };

  const refusal = readingRefusal(target, input);
  if (refusal) return refusal;

  const inches = tapeLength(input);
  const tape = inches === null ? null : exact(inches);
  const check = checkReading(target, input);
  const earlier = input.earlier.map((reading) => checkReading(target, reading));
  return {
    ...target,
    tape,
    choices: { tape: input.tape, tolerance: input.tolerance, dropped },
    triples: findTriples(a, b, diagonal, tape),
    check,
    run: [...earlier, check].filter((one) => one !== null),
  };
}
