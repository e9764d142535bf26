import type { Bounds, Point } from '@/lib/drawing/scene';

import { outlineOf } from './shape';
import { heightOf, type Rectangle, type Surface } from './surfaces';

export const wholeOf = (surface: Surface): Rectangle => ({
  x0: 0,
  x1: surface.length,
  y0: 0,
  y1: heightOf(surface),
});

/** From a surface's sixteenths, which count upward, to a scene's points, which count downward. */
export function projection(view: Rectangle, scale: number, margin: Point) {
  const point = (along: number, up: number): Point => ({
    x: margin.x + (along - view.x0) * scale,
    y: margin.y + (view.y1 - up) * scale,
  });
  return {
    point,
    bounds: ({ x0, x1, y0, y1 }: Rectangle): Bounds => ({
      ...point((x0 + x1) / 2, (y0 + y1) / 2),
      width: (x1 - x0) * scale,
      height: (y1 - y0) * scale,
    }),
    outline: (surface: Surface): Point[] => outlineOf(surface).map(({ x, y }) => point(x, y)),
  };
}

export type Projection = ReturnType<typeof projection>;
