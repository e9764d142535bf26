import { labelBox } from '@/lib/drawing/labels';

const SLACK = 0.1;

const flat = (shapes) => shapes.flatMap((shape) => (shape.kind === 'group' ? flat(shape.shapes) : shape));

/** Each label that leaves a scene, or touches another or a line. A stake's own letter sits on its lines by design. */
export function collisions({ view, shapes }) {
  const all = flat(shapes);
  const boxes = all
    .filter(({ kind, tone }) => kind === 'label' && tone !== 'inverse')
    .map(({ text, size, turned, slant = turned ? -90 : 0, at }) => {
      const [cos, sin] = [Math.cos((slant * Math.PI) / 180), Math.sin((slant * Math.PI) / 180)];
      const { width, height } = labelBox(text, size);
      const [across, up] = [width / 2 - SLACK, height / 2 - SLACK];
      const point = (u, v) => ({
        x: at.x + u * across * cos - v * up * sin,
        y: at.y + u * across * sin + v * up * cos,
      });
      const holds = ({ x, y }) =>
        Math.abs((x - at.x) * cos + (y - at.y) * sin) < across &&
        Math.abs((y - at.y) * cos - (x - at.x) * sin) < up;
      const rim = [-1, -0.75, -0.5, -0.25, 0, 0.25, 0.5, 0.75, 1].flatMap((u) =>
        [-1, 0, 1].map((v) => point(u, v)),
      );
      return { text, holds, rim };
    });
  const inView = ({ x, y }) =>
    Math.abs(x - view.x) <= view.width / 2 && Math.abs(y - view.y) <= view.height / 2;
  const dots = all
    .filter(({ kind }) => kind === 'line')
    .flatMap(({ points: [from, to] }) => {
      const count = Math.ceil(Math.hypot(to.x - from.x, to.y - from.y) / 4) || 1;
      return Array.from({ length: count + 1 }, (_, at) => ({
        x: from.x + ((to.x - from.x) * at) / count,
        y: from.y + ((to.y - from.y) * at) / count,
      }));
    });
  return boxes.flatMap((box, at) => [
    ...(box.rim.every(inView) ? [] : [`${box.text} is cut off`]),
    ...(dots.some(box.holds) ? [`A line crosses ${box.text}`] : []),
    ...boxes
      .slice(at + 1)
      .filter((other) => other.rim.some(box.holds) || box.rim.some(other.holds))
      .map(({ text }) => `${box.text} hits ${text}`),
  ]);
}
