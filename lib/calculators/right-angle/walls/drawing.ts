import { between, shifted } from '@/lib/drawing/geometry';
import type { Drawing, Point } from '@/lib/drawing/scene';

import { runOuts, snappingSteps } from './answer';
import type { FixedWalls } from './walls';
import { finishFigure, sidesAndStakes, squareCorners, type Figure, type WantedLabel } from '../square/figure';
import { figureScene } from '../square/scene';

const [WIDTH, HEIGHT] = [190, 160];
const LEAN = 14;

/** The walls with their run-out drawn large, and the two chalk lines with the marks that place them. */
export function wallsDrawing(walls: FixedWalls): Drawing {
  const { marks, ruler } = walls;
  const [AD, BC, DC] = runOuts(walls);
  const lean = ({ out }: typeof AD) => Math.sign(out.valueOf()) * LEAN;
  const square = squareCorners('a', WIDTH, HEIGHT);
  const { A, end: B } = square;
  const D = shifted(square.overA, -lean(AD), 0);
  const C = shifted(square.overEnd, lean(BC), -lean(DC));
  const { lines, stakes } = sidesAndStakes('rectangle', 'a', { A, end: B, overA: D, overEnd: C });

  const on = {
    AD: between(A, D),
    BC: between(B, C, HEIGHT / 2 / -C.y),
    AB: between(A, B),
    DC: between(D, C, (WIDTH / 2 - D.x) / (C.x - D.x)),
  };
  const mark = (wall: keyof typeof on, dx: number, dy: number): WantedLabel => ({
    text: `${ruler.read(marks[wall])} from ${wall[0]}`,
    tone: 'accent',
    size: 14,
    turned: dx !== 0,
    spot: shifted(on[wall], dx, dy),
  });
  const named = (text: string, x: number, y: number): WantedLabel => ({
    text,
    tone: 'soft',
    size: 14,
    spot: { x, y },
  });
  const guide = (from: Point, to: Point): Figure['lines'][number] => ({ from, to, stroke: 'square' });
  const shapes: Omit<Figure, 'view' | 'labels'> = {
    lines: [
      guide(A, square.overA),
      guide(B, { x: B.x, y: C.y }),
      guide(D, { x: C.x, y: D.y }),
      ...lines.filter(({ stroke }) => stroke !== 'diagonal'),
      { from: on.AD, to: on.BC, stroke: 'chalk' },
      { from: on.AB, to: on.DC, stroke: 'chalk' },
    ],
    stakes,
    marks: Object.values(on).map((at) => ({ at, onStake: false })),
    homes: [],
    arrows: [],
  };
  const labels = [
    mark('AD', -26, -4),
    mark('BC', 26, -4),
    mark('AB', 0, 26),
    mark('DC', 0, -32),
    named('Line 1', WIDTH * 0.27, -HEIGHT / 2 - 13),
    named('Line 2', WIDTH / 2 + 30, -HEIGHT / 4),
  ];
  const words = `Drawing of the room. A is near left, B near right, C far right and D far left. ${snappingSteps(walls).join(' ')}`;
  return {
    title: 'Chalk lines',
    scene: figureScene(finishFigure(shapes, labels, 300), words),
    notes: ['Not to scale. The dashed lines are square.'],
  };
}
