import type Fraction from 'fraction.js';

import { between, shifted } from '@/lib/drawing/geometry';
import type { Point } from '@/lib/drawing/scene';

import type { Move } from './check';
import {
  awayFromA,
  finishFigure,
  sidesAndStakes,
  rightAngleMark,
  squareCorners,
  STAKE_RADIUS,
  type Corners,
  type Figure,
  type WantedLabel,
} from './figure';
import type { Layout } from './layout';
import { LETTERING, type LineName } from './target';
import { marksOf } from './triples';
import { anglesOf, formatAngle } from './wording';

const DRAWING_WIDTH = 310;

// A long thin layout is drawn stubbier than it is, so that every label has room.
const WIDTH = { least: 170, most: 200 };
const HEIGHT = { least: 145, most: 185 };
const SHIFT = { least: 32, most: 40 };
const MARK_SHARE = { least: 0.48, most: 0.82 };
const BOARD_RISE = 72;
const MOVE_SIZE = 19;
const MOVE_LINE = 26;
const LONGEST_LENGTH = `999' 11 15/16"`.length;

type Part = Partial<Pick<Figure, 'lines' | 'homes' | 'marks' | 'arrows'>> & { labels: WantedLabel[] };

const clamp = (value: number, { least, most }: typeof WIDTH) => Math.min(most, Math.max(least, value));

function dimensions(layout: Layout, square: Corners, now: Corners): Part {
  const { mode, held, check, ruler } = layout;
  const dimension = (inches: Fraction) =>
    ruler.write(ruler.write(inches).length > LONGEST_LENGTH ? ruler.roundFinest(inches) : inches);
  const letters = LETTERING[held];
  const away = awayFromA(held);
  const taped = check ? [...check.diagonals, ...check.oppositeSides] : [];
  const reading = (line: LineName) => taped.find((one) => one.line === line)?.length;
  const sideText = (line: 'AB' | 'AD') =>
    mode === 'side' && line === 'AD' ? ruler.read(layout.AD) : dimension(layout[line]);

  const beside = (outward: number, ...ends: Point[]): Point => {
    const x = outward * (Math.max(...ends.map((end) => end.x * outward)) + 16);
    return { x, y: square.overA.y / 2 + 6 };
  };
  const measured = (line: LineName, spot: WantedLabel['spot'], turned = false): WantedLabel[] => {
    const length = reading(line);
    return length
      ? [{ text: `${turned ? '' : `${line} `}${dimension(length)}`, tone: 'accent', turned, spot }]
      : [];
  };

  const labels: WantedLabel[] = [
    {
      text: `${sideText(letters.base)}${mode === 'side' ? '' : ' fixed'}`,
      tone: 'ink',
      spot: shifted(between(now.A, now.end), 0, 18),
    },
    { text: sideText(letters.side), tone: 'ink', turned: true, spot: beside(-away, now.A, now.overA) },
  ];
  if (mode === 'rectangle') {
    const top = Math.min(now.overA.y, now.overEnd.y, square.overA.y);
    // Under the drawing, since the lines leave no room for a length inside it.
    const under = (way: number) => (width: number) =>
      shifted(between(now.A, now.end), way * (width / 2 + 4), 44);
    labels.push(
      ...measured(letters.endSide, beside(away, now.end, now.overEnd), true),
      ...measured(letters.farSide, { x: between(now.overA, now.overEnd).x, y: top - 16 }),
      ...measured('AC', under(-1)),
      ...measured('BD', under(1)),
    );
    if (!check)
      labels.push({ text: `AC and BD ${ruler.read(layout.diagonal)}`, tone: 'accent', spot: under(0) });
    return { labels };
  }
  const length = reading('BD') ?? (mode === 'side' ? layout.diagonal : null);
  labels.push({
    text: `BD ${length ? dimension(length) : ruler.read(layout.diagonal)}`,
    tone: 'accent',
    spot: (width) => shifted(between(now.end, now.overA, 0.6), away * (width / 2 + 8), -12),
  });
  const angle = (text: string, at: Point): WantedLabel => ({ text, tone: 'soft', spot: at });
  if (mode === 'side') {
    const { B, D } = anglesOf(layout);
    labels.push(angle(B, shifted(now.end, 14, -27)), angle(D, shifted(now.overA, 44, -4)));
  }
  if (check) labels.push(angle(formatAngle(check.angle), shifted(now.A, -away * 10, 26)));
  return { labels };
}

/** The legend has their lengths, since the lines leave no room for them. */
function tripleMarks(layout: Layout, now: Corners): Part {
  const { triples, held } = layout;
  if (!triples.largest) return { labels: [] };
  const lengths = marksOf(triples.largest, triples.fourOn);
  const mark = (line: 'AB' | 'AD', to: Point) => {
    const onStake = lengths[line].equals(layout[line]);
    const share = onStake ? 1 : clamp(lengths[line].valueOf() / layout[line].valueOf(), MARK_SHARE);
    return { at: between(now.A, to, share), onStake };
  };
  const onBase = mark(LETTERING[held].base, now.end);
  const onSide = mark(LETTERING[held].side, now.overA);
  return {
    lines: [{ from: onBase.at, to: onSide.at, stroke: 'marks' }],
    marks: [onBase, onSide],
    labels: [],
  };
}

const moveLabel = (text: string, at: WantedLabel['spot']): WantedLabel => ({
  text,
  tone: 'warning',
  size: MOVE_SIZE,
  spot: at,
});

/**
 * One arrow along the held side, then one across it. Their amounts stack above, each with its own pointer,
 * or to one side where a string runs on to a batter board.
 */
function moveArrows({ ruler, held, check }: Layout, { along, across }: Move, now: Point, home: Point): Part {
  const turn = { x: home.x, y: now.y };
  const offStake = (to: Point) => between(now, to, STAKE_RADIUS / Math.hypot(to.x - now.x, to.y - now.y));
  const legs = [
    { by: along, pointer: home.x > now.x ? '→' : '←', from: offStake(turn), to: turn },
    {
      by: across,
      pointer: home.y > now.y ? '↓' : '↑',
      from: along.equals(0) ? offStake(home) : turn,
      to: home,
    },
  ].filter(({ by }) => !by.equals(0));
  const above = { x: between(now, home).x, y: Math.min(now.y - STAKE_RADIUS, home.y - 6) - 3 };
  const away = awayFromA(held);
  const clearOfString = (width: number) =>
    check?.batterMove ? { ...above, x: away * (Math.max(0, now.x * away) + width / 2 + 6) } : above;
  return {
    homes: [home],
    arrows: legs.map(({ from, to }) => ({ from, to })),
    labels: legs.map(({ by, pointer }, at) =>
      moveLabel(legs.length > 1 ? `${pointer} ${ruler.write(by)}` : ruler.write(by), (width) =>
        shifted(clearOfString(width), 0, (at + 0.5 - legs.length) * MOVE_LINE),
      ),
    ),
  };
}

function batterBoard({ batter, check, held, ruler }: Layout, square: Corners, now: Corners): Part {
  if (!batter || batter.equals(0) || !check?.batterMove || !check.moves.length) return { labels: [] };
  const y = Math.min(now.overA.y, square.overA.y) - BOARD_RISE;
  const string = between(now.A, now.overA, y / now.overA.y);
  const home = { x: 0, y };
  const away = awayFromA(held);
  const ends = [string.x * away, 0];
  const outer = { x: (Math.min(...ends) - 10) * away, y };
  const inner = { x: (Math.max(...ends) + 10) * away, y };
  return {
    lines: [
      { from: now.overA, to: string, stroke: 'string' },
      { from: square.overA, to: home, stroke: 'square' },
      { from: outer, to: inner, stroke: 'board' },
    ],
    arrows: [{ from: shifted(string, 0, -13), to: shifted(home, 0, -13) }],
    labels: [
      moveLabel(ruler.write(check.batterMove), shifted(between(string, home), 0, -34)),
      {
        text: 'Batter board',
        tone: 'soft',
        spot: (width) => shifted(inner, away * (width / 2 + 4), 0),
      },
    ],
  };
}

export function drawLayout(layout: Layout): Figure {
  const { mode, held, check } = layout;
  const letters = LETTERING[held];
  const away = awayFromA(held);
  const [base, side] = [layout[letters.base].valueOf(), layout[letters.side].valueOf()];
  const scale = Math.min(WIDTH.most / base, HEIGHT.most / side);
  const square = squareCorners(held, clamp(base * scale, WIDTH), clamp(side * scale, HEIGHT));

  const moves = check?.moves ?? [];
  const largest = Math.max(
    0,
    ...moves.flatMap(({ along, across }) => [along, across].map((by) => by.abs().valueOf())),
  );
  const shift = (inches: Fraction) =>
    Math.sign(inches.valueOf()) * clamp((SHIFT.most * inches.abs().valueOf()) / largest, SHIFT);
  const cornerOf = ({ stake }: Move) => (stake === 'C' ? 'overEnd' : 'overA');
  const now = { ...square };
  for (const move of moves) {
    now[cornerOf(move)] = shifted(square[cornerOf(move)], -away * shift(move.along), shift(move.across));
  }

  const parts = [
    ...moves.map((move) => moveArrows(layout, move, now[cornerOf(move)], square[cornerOf(move)])),
    dimensions(layout, square, now),
    batterBoard(layout, square, now),
    tripleMarks(layout, now),
  ];
  const squareSides = sidesAndStakes(mode, held, square).lines.filter(({ stroke }) => stroke === 'side');
  const guides = moves.length ? squareSides.map((line) => ({ ...line, stroke: 'square' as const })) : [];
  const isSquare = !check || check.verdict === 'square';
  const { lines, stakes } = sidesAndStakes(
    mode,
    held,
    now,
    moves.map(({ stake }) => stake),
  );
  const shapes = {
    lines: [
      ...guides,
      ...(isSquare ? rightAngleMark(held) : []),
      ...lines,
      ...parts.flatMap((part) => part.lines ?? []),
    ],
    stakes,
    homes: parts.flatMap((part) => part.homes ?? []),
    marks: parts.flatMap((part) => part.marks ?? []),
    arrows: parts.flatMap((part) => part.arrows ?? []),
  };
  return finishFigure(
    shapes,
    parts.flatMap((part) => part.labels),
    DRAWING_WIDTH,
  );
}
