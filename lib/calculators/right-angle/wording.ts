import type Fraction from 'fraction.js';

import { formatCount, formatExactLength, formatLength } from '@/lib/measure/format';

import { LETTERING, type Check, type Move, type TapedLine, type Verdict } from './check';
import type { Held, Mode } from './fields';
import { degrees } from './geometry';
import type { Layout } from './layout';
import { marksOf } from './triples';

export const VERDICT_WORDS: Record<Verdict, string> = {
  square: 'Square',
  within: 'Within tolerance',
  out: 'Out of square',
  conflict: "Readings don't agree",
};

/** "Square after 3 readings". */
export const verdictAfter = (verdict: string, readings: number): string =>
  `${verdict} after ${formatCount(readings, 'reading')}`;

/** An error or a move without its sign, which the words or the arrow carry. */
export const amount = (inches: Fraction): string => formatExactLength(inches.abs());

export const formatAngle = (angle: number): string => `${Number(angle.toFixed(2))}°`;

export function anglesOf({ AB, AD }: Layout): { B: string; D: string } {
  const atB = degrees(Math.atan2(AD.valueOf(), AB.valueOf()));
  return { B: formatAngle(atB), D: formatAngle(90 - atB) };
}

export const offWords = ({ off }: TapedLine): string =>
  off.equals(0) ? 'true' : `${amount(off)} ${off.gt(0) ? 'long' : 'short'}`;

const listed = (parts: string[]) =>
  parts.length > 1 ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}` : parts.join('');

const pastTolerance = ({ tolerance }: Layout, lines: TapedLine[]) =>
  lines.filter(({ off }) => off.abs().gt(tolerance));

/** What the tape showed, in a sentence or two. */
export function finding(layout: Layout, check: Check): string {
  const { verdict, diagonals, oppositeSides, difference } = check;
  const isOff = (taped: TapedLine) => `${taped.line} reads ${offWords(taped)}`;
  const errorsIn = (lines: TapedLine[]) => listed(lines.filter(({ off }) => !off.equals(0)).map(isOff));
  if (verdict === 'conflict') {
    const errors = errorsIn([...diagonals, ...oppositeSides]);
    return `They can't all be true: no layout with these sides has both diagonals.${errors && ` ${errors}.`}`;
  }
  if (layout.mode === 'corner') return `${listed(diagonals.map(isOff))}.`;

  const compared = difference.equals(0)
    ? 'The diagonals are equal'
    : `${difference.gt(0) ? 'AC' : 'BD'} is ${amount(difference)} longer than ${difference.gt(0) ? 'BD' : 'AC'}`;
  const sides = errorsIn(oppositeSides);
  const unequalPairs = pastTolerance(layout, oppositeSides).length;
  if (difference.abs().lte(layout.tolerance) && unequalPairs) {
    return `${compared}, but ${sides}: this is ${unequalPairs === 1 ? 'a trapezoid, ' : ''}not a rectangle.`;
  }
  if (sides) return `${compared}. ${sides}.`;
  const bothOff = difference.equals(0) && diagonals.find(({ off }) => !off.equals(0));
  return bothOff ? `${compared}, but both read ${offWords(bothOff)}.` : `${compared}.`;
}

function alongWords({ held }: Layout, along: Fraction): string {
  const { base, end } = LETTERING[held];
  return `${amount(along)} toward ${along.gt(0) ? end : 'A'}'s end, parallel to ${base}`;
}

function moveWords(layout: Layout, { along, across }: Move): string {
  const { base } = LETTERING[layout.held];
  const acrossWords = `${amount(across)} ${across.gt(0) ? 'away from' : 'toward'} ${base}`;
  if (along.equals(0)) return acrossWords;
  return across.equals(0) ? alongWords(layout, along) : `${alongWords(layout, along)}, and ${acrossWords}`;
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
  if (verdict === 'conflict') return [measureAgainWords(layout, check)];
  if (verdict === 'square') return ['Leave the stakes where they are.'];
  if (!moves.length)
    return [`No move is as large as 1/16".${verdict === 'out' ? ' Measure the sides again.' : ''}`];

  const ways = moves.map((move) => moveWords(layout, move));
  const sentences =
    ways[0] === ways[1]
      ? [`Move ${moves.map(({ stake }) => stake).join(' and ')} ${ways[0]}.`]
      : moves.map(({ stake }, at) => `Move ${stake} ${ways[at]}.`);
  if (!batterMove || !layout.batter) return sentences;
  const board = `the batter board ${formatExactLength(layout.batter)} past ${LETTERING[layout.held].overA}`;
  return [...sentences, `At ${board}, move the string ${amount(batterMove)} the same way.`];
}

/** Each line of one reading: `AC 46' 8"`. */
export const tapedWords = ({ diagonals, oppositeSides }: Check): string[] =>
  [...diagonals, ...oppositeSides].map(({ line, length }) => `${line} ${formatExactLength(length)}`);

export const readingWords = (check: Check): string => tapedWords(check).join(', ');

/** A reading's verdict with its size: `Out of square, 1/2" long`. */
export function outcomeWords({ verdict, diagonals, oppositeSides, difference }: Check): string {
  if (verdict === 'square' || verdict === 'conflict') return VERDICT_WORDS[verdict];
  const worst = [...diagonals, ...oppositeSides].reduce((one, other) =>
    other.off.abs().gt(one.off.abs()) ? other : one,
  );
  const size = difference.abs().gt(worst.off.abs())
    ? `diagonals ${amount(difference)} apart`
    : `${worst.line} ${offWords(worst)}`;
  return `${VERDICT_WORDS[verdict]}, ${size}`;
}

/** How to pull the largest 3-4-5. Empty when none fits. */
export function pullingSteps({ triples, held }: Layout): string[] {
  if (!triples.largest) return [];
  const { base, side, overA } = LETTERING[held];
  const marks = marksOf(triples.largest, triples.fourOn);
  return [
    `From A, mark ${amount(marks[base])} along ${base}.`,
    `From A again, mark ${amount(marks[side])} along ${side}.`,
    `Pull the tape between the two marks. Hold ${base}, and swing ${overA} until the tape reads ${amount(marks.across)}.`,
    `Stake ${overA} on that line, then check the whole diagonal BD.`,
  ];
}

/** Where the largest 3-4-5's marks go, or null when none fits. */
export function marksWords({ triples: { largest, fourOn } }: Layout): string | null {
  if (!largest) return null;
  const { AB, AD, across } = marksOf(largest, fourOn);
  return `3-4-5: ${amount(AB)} on AB, ${amount(AD)} on AD, ${amount(across)} apart`;
}

/** The lettering, for a screen reader. */
export function sketchWords(mode: Mode, held: Held): string {
  const { end, overA } = LETTERING[held];
  const [near, far] = held === 'a' ? ['left', 'right'] : ['right', 'left'];
  const corners = `A is near ${near}, ${end} near ${far}, ${overA} far ${near}`;
  return mode === 'rectangle'
    ? `Drawing of a rectangle. ${corners} and C far ${far}. The diagonals are AC and BD.`
    : `Drawing of a corner. ${corners}. The diagonal is BD.`;
}

/** The drawing, for a screen reader. */
export function drawingWords(layout: Layout): string {
  const { mode, held, AB, AD, diagonal, precision, check } = layout;
  const marks = marksWords(layout);
  return [
    sketchWords(mode, held),
    `AB is ${amount(AB)} and AD is ${mode === 'side' ? formatLength(AD, precision) : amount(AD)}.`,
    mode !== 'side' && `${LETTERING[held].base} is held.`,
    `The true diagonal is ${formatLength(diagonal, precision)}.`,
    check && `Measured: ${readingWords(check)}. ${instructions(layout, check).join(' ')}`,
    marks && `${marks}.`,
  ]
    .filter(Boolean)
    .join(' ');
}
