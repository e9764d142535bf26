import { viewOfSize, wordsLast, type Drawing, type Scene, type Shape, type Tone } from '@/lib/drawing/scene';

import { SHEETS } from '../boards';
import { placeInSheet, type MarkedJoint, type Piece, type HangingPlan, type Sheet } from './assemble';
import type { Block } from './blocking';
import { fitLabel, LABEL, labelPiece, labelWidth, partsOf, type PieceLabel } from './labels';
import { projection, wholeOf, type Projection } from './projection';
import { around, overlap } from './shape';
import { framingBetween, INCH, type Opening, type Rectangle, type Surface } from './surfaces';
import {
  blockingText,
  boardText,
  framingText,
  markText,
  onTape,
  piecesAt,
  sizeOf,
  surfaceSize,
} from './wording';

const MARGIN = { x: 8, y: 20 };
/** Points to an inch. A surface that would fit only below `least` is drawn at `scrolled`, wider than was asked. */
const SCALE = { least: 0.9, scrolled: 1.5, most: 4 };
const COMFORTABLE_HEIGHT = 460;
const SHEET_SCALE = 1.2 / INCH;
// A block is a 2×4 laid flat between the studs.
const [HALF_STUD, HALF_BLOCK] = [0.75 * INCH, 1.75 * INCH];
const PAPER_WIDTH = 680;

function scaleFor({ x0, x1, y0, y1 }: Rectangle, width: number): number {
  const across = ((width - 2 * MARGIN.x) * INCH) / (x1 - x0);
  const upright = Math.max(SCALE.scrolled, (COMFORTABLE_HEIGHT * INCH) / (y1 - y0));
  return (across < SCALE.least ? SCALE.scrolled : Math.min(across, upright, SCALE.most)) / INCH;
}

/** `backing` hides the framing behind the words. */
function labelShapes(
  { x, y, lines, turned }: PieceLabel,
  to: Projection,
  tone: Tone,
  backing?: Tone,
): Shape[] {
  const centre = to.point(x, y);
  const [along, deep] = [labelWidth(lines), lines.length * LABEL.line - 2];
  const bounds = { ...centre, width: turned ? deep : along, height: turned ? along : deep };
  const words = lines.map((text, line): Shape => {
    const offset = (line - (lines.length - 1) / 2) * LABEL.line;
    const at = turned ? { x: centre.x + offset, y: centre.y } : { x: centre.x, y: centre.y + offset };
    return { kind: 'label', at, text, size: LABEL.size, tone, turned };
  });
  return backing ? [{ kind: 'rect', bounds, fill: backing }, ...words] : words;
}

function openingShapes(opening: Opening, to: Projection, scale: number): Shape[] {
  const { label: kind } = opening;
  const [wide, high] = [onTape(opening.x1 - opening.x0), onTape(opening.y1 - opening.y0)];
  const label = fitLabel([opening], [[kind, sizeOf(opening)], [kind, wide, `× ${high}`], [kind]], scale);
  return [
    { kind: 'rect', bounds: to.bounds(opening), fill: 'hollow', stroke: 'soft', weight: 1.5 },
    ...(label ? labelShapes(label, to, 'faint') : []),
  ];
}

/** One layer of a surface, or one part of a large one. */
export type SurfacePart = {
  surface: Surface;
  pieces: readonly Piece[];
  marked: readonly MarkedJoint[];
  /** All of the wall's is shown with its first layer. */
  blocking: readonly Block[];
  whole: boolean;
};

export function surfaceParts(
  { surface, pieces, marked, blocking }: HangingPlan['surfacePlans'][number],
  layer: number,
): SurfacePart[] {
  const parts = partsOf(pieces.filter((piece) => piece.layer === layer));
  const blocks = layer ? [] : blocking;
  return parts.map((own) => ({
    surface,
    pieces: own,
    whole: parts.length < 2,
    blocking: blocks.filter(
      ({ x0, x1, y }) => parts.length < 2 || overlap(around(own), { x0, x1, y0: y - 1, y1: y }),
    ),
    marked: marked.filter((mark) => piecesAt(mark, own).length > 0),
  }));
}

/** A wall or ceiling to scale, with its framing, its openings and each piece. `ticked` holds the pieces that are hung. */
export function surfaceScene(
  { surface, pieces, marked, blocking, whole }: SurfacePart,
  width: number,
  ticked: ReadonlySet<Piece> = new Set(),
): Scene {
  const view = whole ? wholeOf(surface) : around(pieces);
  const scale = scaleFor(view, width);
  const to = projection(view, scale, MARGIN);
  const fillOf = (piece: Piece): Tone => (ticked.has(piece) ? 'accent' : piece.narrow ? 'warning' : 'solid');
  const edgeOf = (piece: Piece): Tone =>
    ticked.has(piece) ? 'inverse' : piece.narrow ? 'warning' : 'accent';
  const upright = (x: number, y0: number, y1: number) => [to.point(x, y1), to.point(x, y0)];

  const board = [
    ...pieces.map((piece): Shape => ({ kind: 'rect', bounds: to.bounds(piece), fill: fillOf(piece) })),
    ...framingBetween(surface, view.x0 + 1, view.x1 - 1).map((x): Shape => ({
      kind: 'line',
      points: upright(x, view.y0, view.y1),
      stroke: 'guide',
      dash: [3, 4],
    })),
    ...pieces.map((piece): Shape => ({
      kind: 'rect',
      bounds: to.bounds(piece),
      stroke: edgeOf(piece),
      weight: 2,
    })),
    ...blocking.map(({ x0, x1, y }): Shape => ({
      kind: 'rect',
      bounds: to.bounds({
        x0: x0 + HALF_STUD,
        x1: Math.max(x0 + HALF_STUD, x1 - HALF_STUD),
        y0: y - HALF_BLOCK,
        y1: y + HALF_BLOCK,
      }),
      fill: 'ink',
    })),
  ];
  const labels = pieces.flatMap((piece) => {
    const label = labelPiece(piece, scale);
    const fill = fillOf(piece);
    if (label.outside) return labelShapes(label, to, piece.narrow ? 'warning' : 'ink');
    return labelShapes(label, to, fill === 'solid' ? 'ink' : 'inverse', fill);
  });
  const shapes: Shape[] = [
    { kind: 'group', clip: to.outline(surface), shapes: board },
    { kind: 'polygon', points: to.outline(surface), stroke: 'ink', weight: 2 },
    ...surface.openings
      .filter(({ x0, x1 }) => x1 > view.x0 && x0 < view.x1)
      .flatMap((opening) => openingShapes(opening, to, scale)),
    ...marked.map(({ x0, x1, y0, y1 }): Shape => ({
      kind: 'line',
      points: [to.point(x0, y0), to.point(x1, y1)],
      stroke: 'warning',
      weight: 6,
      dash: [8, 3],
    })),
    ...wordsLast(labels),
  ];
  const corner = to.point(view.x1, view.y0);
  return {
    view: viewOfSize(corner.x + MARGIN.x, corner.y + MARGIN.y),
    shapes,
    words: `Drawing of ${surface.name}. Its pieces are listed below.`,
  };
}

/** Where each piece lies in its sheet; the rest is scrap. Null for a sheet that is hung whole. */
export function sheetScene({ board, pieces }: Sheet, ticked: ReadonlySet<Piece>): Scene | null {
  const whole = { x0: 0, x1: SHEETS[board.size].length * INCH, y0: 0, y1: SHEETS[board.size].width * INCH };
  if (pieces.map(placeInSheet).some(({ x0, x1, y0, y1 }) => x1 - x0 === whole.x1 && y1 - y0 === whole.y1))
    return null;
  const to = projection(whole, SHEET_SCALE, { x: 1, y: 1 });
  const cuts = pieces.flatMap((piece): Shape[] => {
    const place = placeInSheet(piece);
    const label = fitLabel([place], [[piece.letter]], SHEET_SCALE);
    const done = ticked.has(piece);
    return [
      {
        kind: 'rect',
        bounds: to.bounds(place),
        fill: done ? 'accent' : 'ground',
        stroke: done ? 'inverse' : 'accent',
      },
      ...(label ? labelShapes(label, to, done ? 'inverse' : 'ink') : []),
    ];
  });
  const bounds = to.bounds(whole);
  return {
    view: viewOfSize(bounds.width + 2, bounds.height + 2),
    shapes: [{ kind: 'rect', bounds, fill: 'hollow', stroke: 'guide', dash: [3, 3] }, ...cuts],
    words: '',
  };
}

export const layerName = (layer: number): string => (layer ? 'Face layer' : 'Base layer');

const surfaceCaption = (surface: Surface): string =>
  `${surfaceSize(surface)}. ${framingText(surface)} Board: ${boardText(surface)}.`;

/** Every surface of a plan, in hanging order, at the width of a page. */
export const planDrawings = ({ surfacePlans }: HangingPlan, width = PAPER_WIDTH): Drawing[] =>
  surfacePlans.flatMap((surfacePlan) => {
    const { surface, pieces } = surfacePlan;
    return Array.from({ length: surface.layers }, (_, layer) =>
      surfaceParts(surfacePlan, layer).map((part, at) => ({
        title: [surface.name, surface.layers > 1 && layerName(layer), !part.whole && `Part ${at + 1}`]
          .filter(Boolean)
          .join(' · '),
        scene: surfaceScene(part, width),
        notes: [
          surfaceCaption(surface),
          ...blockingText(part.blocking, surface),
          ...part.marked.map((mark) => markText(mark, pieces)),
        ],
      })),
    ).flat();
  });
