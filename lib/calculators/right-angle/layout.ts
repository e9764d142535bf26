import type Fraction from 'fraction.js';

import type { FieldError } from '@/lib/forms/read-form';
import { exact, hypotenuse, squareRoot } from '@/lib/measure/exact';
import { formatExactLength, type Precision } from '@/lib/measure/format';

import { checkReading, sidesOf, toleranceFor, type Check, type Target } from './check';
import type { RightAngleInput } from './fields';
import { findTriples, type Triples } from './triples';

/** Everything that the result says or draws. */
export type Layout = Target & {
  tape: Fraction | null;
  choices: Pick<RightAngleInput, 'tape' | 'tolerance'>;
  triples: Triples;
  /** Of the reading just entered. */
  check: Check | null;
  /** Every reading of this layout, oldest first. */
  run: Check[];
};

type Side = [name: string, length: Fraction];

/** Why this diagonal can't close a triangle with one of these pairs of sides. */
function triangleErrors(path: string, line: string, diagonal: Fraction, pairs: [Side, Side][]): FieldError[] {
  for (const [[oneName, one], [otherName, other]] of pairs) {
    const [least, most] = [one.sub(other).abs(), one.add(other)];
    if (diagonal.gt(least) && diagonal.lt(most)) continue;
    const limit = diagonal.gte(most)
      ? `shorter than ${formatExactLength(most)}`
      : `longer than ${formatExactLength(least)}`;
    const sides = `${oneName} at ${formatExactLength(one)} and ${otherName} at ${formatExactLength(other)}`;
    const message = `The diagonal ${line} can't be ${formatExactLength(diagonal)}: with ${sides}, it must be ${limit}`;
    return [{ path, message }];
  }
  return [];
}

function readingErrors(target: Target, reading: RightAngleInput): FieldError[] {
  const sides = sidesOf(target, reading);
  const pair = (one: keyof typeof sides, other: keyof typeof sides): [Side, Side] => [
    [one, sides[one]],
    [other, sides[other]],
  ];
  if (target.mode !== 'rectangle') {
    return reading.measured ? triangleErrors('measured', 'BD', reading.measured, [pair('AB', 'AD')]) : [];
  }
  return [
    ...triangleErrors('d1', 'AC', reading.d1, [pair('AB', 'BC'), pair('AD', 'DC')]),
    ...triangleErrors('d2', 'BD', reading.d2, [pair('AB', 'AD'), pair('BC', 'DC')]),
  ];
}

export function solveLayout(input: RightAngleInput, precision: Precision): Layout | { errors: FieldError[] } {
  const { mode, a, held, batter } = input;
  if (mode === 'side' && input.diagonal.lte(a)) {
    const message = `The diagonal BD can't be ${formatExactLength(input.diagonal)}: it must be longer than side AB, ${formatExactLength(a)}`;
    return { errors: [{ path: 'diagonal', message }] };
  }
  const b = mode === 'side' ? squareRoot(input.diagonal.mul(input.diagonal).sub(a.mul(a))) : input.b;
  const diagonal = mode === 'side' ? input.diagonal : hypotenuse(a, b);
  const tolerance = toleranceFor(input.tolerance, diagonal);
  const target = { mode, AB: a, AD: b, diagonal, held, tolerance, precision, batter };

  const errors = readingErrors(target, input);
  if (errors.length) return { errors };

  const tape = input.tape === 'any' ? null : exact(input.tape).mul(12);
  const check = checkReading(target, input);
  const earlier = input.earlier.map((reading) => checkReading(target, reading));
  return {
    ...target,
    tape,
    choices: { tape: input.tape, tolerance: input.tolerance },
    triples: findTriples(a, b, diagonal, tape),
    check,
    run: [...earlier, check].filter((one) => one !== null),
  };
}
