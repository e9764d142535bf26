import { degrees } from '@/lib/drawing/geometry';
import { joinWithAnd } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';

import type { Held, SquareMode } from '../fields';
import { offWords, shiftWords, VERDICT_WORDS } from '../judging';
import { placesStakes, type Check, type TapedLine } from './check';
import type { Layout } from './layout';
import { isSloped } from './on-slope';
import { LETTERING } from './target';
import { marksOf } from './triples';

export const verdictWords = ({ verdict, unmeasured }: Check): string =>
  verdict === 'unproven' ? `Measure ${joinWithAnd(unmeasured)}` : VERDICT_WORDS[verdict];

/** "Square after 3 readings". */
export const verdictAfter = (verdict: string, readings: number): string =>
  `${verdict} after ${formatCount(readings, 'reading')}`;

export const formatAngle = (angle: number): string => `${Number(angle.toFixed(2))}°`;

export function anglesOf({ AB, AD }: Layout): { B: string; D: string } {
  const atB = degrees(Math.atan2(AD.valueOf(), AB.valueOf()));
  return { B: formatAngle(atB), D: formatAngle(90 - atB) };
}

const pastTolerance = ({ tolerance }: Layout, lines: TapedLine[]) =>
  lines.filter(({ off }) => off.abs().gt(tolerance));

/** What the tape showed, in a sentence or two. */
export function finding(layout: Layout, check: Check): string {
  const { verdict, diagonals, oppositeSides, difference } = check;
  const { ruler } = layout;
  const isOff = (taped: TapedLine) => `${taped.line} reads ${offWords(ruler, taped.off)}`;
  const errorsIn = (lines: TapedLine[]) => joinWithAnd(lines.filter(({ off }) => !off.equals(0)).map(isOff));
  if (verdict === 'unproven') {
    const errors = errorsIn([...diagonals, ...oppositeSides]);
    return `${errors && `${errors}. `}Unless a tape was misread, the opposite sides don't match.`;
  }
  if (verdict === 'conflict') {
    const errors = errorsIn([...diagonals, ...oppositeSides]);
    return `They can't all be true: no layout with these sides has both diagonals.${errors && ` ${errors}.`}`;
  }
  if (layout.mode === 'corner') return `${joinWithAnd(diagonals.map(isOff))}.`;

  const compared = difference.equals(0)
    ? `${isSloped(layout) ? 'Allowing for the slope, the' : 'The'} diagonals are equal`
    : `${isSloped(layout) ? 'Allowing for the slope, ' : ''}${difference.gt(0) ? 'AC' : 'BD'} is ${ruler.write(difference)} longer than ${difference.gt(0) ? 'BD' : 'AC'}`;
  const sides = errorsIn(oppositeSides);
  const unequalPairs = pastTolerance(layout, oppositeSides).length;
  if (difference.abs().lte(layout.tolerance) && unequalPairs) {
    return `${compared}, but ${sides}: this is ${unequalPairs === 1 ? 'a trapezoid, ' : ''}not a rectangle.`;
  }
  if (sides) return `${compared}. ${sides}.`;
  const bothOff = difference.equals(0) && diagonals.find(({ off }) => !off.equals(0));
  return bothOff ? `${compared}, but both read ${offWords(ruler, bothOff.off)}.` : `${compared}.`;
}

function measureAgainWords(layout: Layout, { diagonals, oppositeSides }: Check): string {
  const [suspect, ...others] = pastTolerance(layout, [...diagonals, ...oppositeSides]);
  const first = suspect && !others.length ? suspect.line : 'AC and BD';
  return oppositeSides.length === 2
    ? `Measure ${first} again, then all four sides.`
    : `Measure ${first} again, then AB and AD, and add the opposite sides DC and BC.`;
}

/** What to do next, a sentence for each thing. */
export function instructions(layout: Layout, check: Check): string[] {
  const { verdict, moves, batterMove } = check;
  const { ruler, held, batter } = layout;
  if (verdict === 'unproven') return [`Add ${joinWithAnd(check.unmeasured)} to see which stakes to move.`];
  if (verdict === 'conflict') return [measureAgainWords(layout, check)];
  if (verdict === 'square') return ['Leave the stakes where they are.'];
  if (!moves.length)
    return [
      `No move is as large as ${ruler.write(ruler.finest)}.${verdict === 'out' ? ' Measure the sides again.' : ''}`,
    ];

  const ways = moves.map((move) => shiftWords(ruler, move, LETTERING[held]));
  const sentences =
    ways[0] === ways[1]
      ? [
          `Move ${moves
            .map(({ stake }) => stake)
            .sort()
            .join(' and ')} by ${ways[0]}.`,
        ]
      : moves.map(({ stake }, at) => `Move ${stake} by ${ways[at]}.`);
  if (!batterMove || !batter) return sentences;
  const board = `the batter board ${ruler.write(batter)} past ${LETTERING[held].overA}`;
  return [...sentences, `At ${board}, move the string by ${ruler.write(batterMove)} the same way.`];
}

/** Each line of one reading: `AC 46' 8"`. */
export const tapedWords = ({ ruler }: Layout, { diagonals, oppositeSides }: Check): string[] =>
  [...diagonals, ...oppositeSides].map(({ line, length }) => `${line} ${ruler.write(length)}`);

export const readingWords = (layout: Layout, check: Check): string => tapedWords(layout, check).join(', ');

/** A reading's verdict with its size: `Out of square, 1/2" long`. */
export function outcomeWords({ ruler }: Layout, check: Check): string {
  const { verdict, diagonals, oppositeSides, difference } = check;
  if (verdict === 'square' || !placesStakes(check)) return verdictWords(check);
  const worst = [...diagonals, ...oppositeSides].reduce((one, other) =>
    other.off.abs().gt(one.off.abs()) ? other : one,
  );
  const size = difference.abs().gt(worst.off.abs())
    ? `diagonals ${ruler.write(difference)} apart`
    : `${worst.line} ${offWords(ruler, worst.off)}`;
  return `${verdictWords(check)}, ${size}`;
}

/** How to pull the largest 3-4-5. Empty when none fits. */
export function pullingSteps({ triples, held, ruler }: Layout): string[] {
  if (!triples.largest) return [];
  const { base, side, overA } = LETTERING[held];
  const marks = marksOf(triples.largest, triples.fourOn);
  return [
    `From A, mark ${ruler.write(marks[base])} along ${base}.`,
    `From A again, mark ${ruler.write(marks[side])} along ${side}.`,
    `Pull the tape between the two marks. Keep ${base} fixed, and swing ${overA} until the tape reads ${ruler.write(marks.across)}.`,
    `Stake ${overA} on that line, then check the whole diagonal BD.`,
  ];
}

/** Where the largest 3-4-5's marks go, or null when none fits. */
export function marksWords({ triples: { largest, fourOn }, ruler }: Layout): string | null {
  if (!largest) return null;
  const { AB, AD, across } = marksOf(largest, fourOn);
  return `3-4-5: ${ruler.write(AB)} on AB, ${ruler.write(AD)} on AD, ${ruler.write(across)} apart`;
}

/** The lettering, for a screen reader. */
export function sketchWords(mode: SquareMode, held: Held): string {
  const { end, overA } = LETTERING[held];
  const [near, far] = held === 'a' ? ['left', 'right'] : ['right', 'left'];
  const corners = `A is near ${near}, ${end} near ${far}, ${overA} far ${near}`;
  return mode === 'rectangle'
    ? `Drawing of a rectangle. ${corners} and C far ${far}. The diagonals are AC and BD.`
    : `Drawing of a corner. ${corners}. The diagonal is BD.`;
}

/** The drawing, for a screen reader. */
export function drawingWords(layout: Layout): string {
  const { mode, held, AB, AD, diagonal, ruler, check } = layout;
  const marks = marksWords(layout);
  return [
    sketchWords(mode, held),
    `AB is ${ruler.write(AB)} and AD is ${mode === 'side' ? ruler.read(AD) : ruler.write(AD)}.`,
    mode !== 'side' && `${LETTERING[held].base} is fixed.`,
    `The true diagonal is ${ruler.read(diagonal)}.`,
    check && `Measured: ${readingWords(layout, check)}. ${instructions(layout, check).join(' ')}`,
    marks && `${marks}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
