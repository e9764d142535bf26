import type { Rectangle, Surface } from '@/lib/calculators/drywall/plan/surfaces';

/** From a surface's sixteenths, which count upward, to a drawing's points, which count downward. */
export function projection({ x0, y1 }: Rectangle, scale: number, margin: { x: number; y: number }) {
  const x = (along: number) => margin.x + (along - x0) * scale;
  const y = (up: number) => margin.y + (y1 - up) * scale;
  return {
    x,
    y,
    rect: (box: Rectangle) => ({
      x: x(box.x0),
      y: y(box.y1),
      width: (box.x1 - box.x0) * scale,
      height: (box.y1 - box.y0) * scale,
    }),
    outline: ({ length, left, right, peak }: Surface) =>
      [
        `${x(0)},${y(0)} ${x(0)},${y(left)}`,
        peak === null ? '' : `${x(length / 2)},${y(peak)}`,
        `${x(length)},${y(right)} ${x(length)},${y(0)}`,
      ]
        .filter(Boolean)
        .join(' '),
  };
}

export type Projection = ReturnType<typeof projection>;
