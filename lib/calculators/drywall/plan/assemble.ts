import { total } from '@/lib/lists';

import type { Board } from '../boards';
import { blockingOf, type Block } from './blocking';
import { NARROW } from './rules';
import type { Rectangle, Surface } from './surfaces';

/** The rectangle to cut, as it lies on its surface; rakes, notches and openings are then cut out of it. */
export type Piece = Rectangle & {
  letter: string;
  surface: Surface;
  layer: number;
  /** Under 6" either way. */
  narrow: boolean;
  /** Its sheet's number. `cutAt` is its place in that sheet. */
  sheet: number;
  board: Board;
  /** An earlier piece has already been cut from its sheet. */
  fromOffcut: boolean;
  cutAt: { x: number; y: number };
};

/** A joint that breaks a rule, because no arrangement of its surface was found that keeps them all. It has no width. */
export type MarkedJoint = Rectangle & { layer: number; fault: 'stagger' | 'corner' };

export type SurfacePlan = {
  surface: Surface;
  pieces: Piece[];
  marked: MarkedJoint[];
  blocking: Block[];
  buttJoints: number;
};
/** A sheet that a ticked surface is cut from has an `id`, which outlasts its number. */
export type Sheet = { number: number; id?: string; board: Board; pieces: Piece[] };

export type HangingPlan = {
  /** In hanging order, as are the pieces in each, and the sheets by their first piece. */
  surfacePlans: SurfacePlan[];
  sheets: Sheet[];
  /** Joints between the cut ends of two pieces, in the layer that gets taped. */
  buttJoints: number;
  tooLarge: { surface: Surface; limit: 'surface' | 'plan' }[];
};

/** A piece before it is lettered. Those from one sheet share the object `from`. */
export type CutPiece = Rectangle & {
  layer: number;
  from: Pick<Sheet, 'id' | 'board'>;
  cutAt: Piece['cutAt'];
};
export type HungSurface = Omit<SurfacePlan, 'pieces' | 'blocking'> & { cuts: CutPiece[] };

// I and O read as digits on a pencilled offcut.
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ';
const letterAt = (at: number): string =>
  (at < LETTERS.length ? '' : letterAt(Math.floor(at / LETTERS.length) - 1)) +
  LETTERS.charAt(at % LETTERS.length);

/** A piece's place in its sheet. A stood-up piece has its height along the sheet. */
export function placeInSheet({
  surface,
  x0,
  x1,
  y0,
  y1,
  cutAt: { x, y },
}: Rectangle & Pick<Piece, 'surface' | 'cutAt'>): Rectangle {
  const [length, height] = surface.standUp ? [y1 - y0, x1 - x0] : [x1 - x0, y1 - y0];
  return { x0: x, x1: x + length, y0: y, y1: y + height };
}

/** Letters the pieces and numbers their sheets. */
export function assemble(hung: readonly HungSurface[], tooLarge: HangingPlan['tooLarge']): HangingPlan {
  const sheets = new Map<CutPiece['from'], Sheet>();
  let lettered = 0;
  const surfacePlans = hung.map(({ surface, cuts, marked, buttJoints }) => {
    const pieces = cuts.map(({ x0, x1, y0, y1, layer, from, cutAt }) => {
      const sheet = sheets.get(from) ?? { number: sheets.size + 1, ...from, pieces: [] };
      const narrow = Math.min(x1 - x0, y1 - y0) < NARROW;
      const piece = {
        x0,
        x1,
        y0,
        y1,
        letter: letterAt(lettered++),
        surface,
        layer,
        narrow,
        sheet: sheet.number,
        board: from.board,
        fromOffcut: sheet.pieces.length > 0,
        cutAt,
      };
      sheets.set(from, sheet);
      sheet.pieces.push(piece);
      return piece;
    });
    return { surface, pieces, marked, blocking: blockingOf(surface, cuts), buttJoints };
  });
  return {
    surfacePlans,
    sheets: [...sheets.values()],
    buttJoints: total(hung, ({ buttJoints }) => buttJoints),
    tooLarge,
  };
}
