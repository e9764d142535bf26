import { labelBox } from '@/lib/drawing/labels';

const flat = (shapes) => shapes.flatMap((shape) => (shape.kind === 'group' ? flat(shape.shapes) : shape));

/** Each label that leaves a scene, or touches another or a line. A stake's own letter sits on its lines by design. */
export function collisions({ view, shapes }) {
  const all = flat(shapes);
  const boxes = all
    .filter(({ kind, tone }) => kind === 'label' && tone !== 'inverse')
    .map(({ text, size, turned, at }) => ({ text, ...at, ...labelBox(text, size, turned) }));
  const within = (box, { x, y }, across = 0, up = 0) =>
    Math.abs(box.x - x) < (box.width + across) / 2 - 0.01 &&
    Math.abs(box.y - y) < (box.height + up) / 2 - 0.01;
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
    ...(within(view, box, 0.1 - box.width, 0.1 - box.height) ? [] : [`${box.text} is cut off`]),
    ...(dots.some((dot) => within(box, dot)) ? [`A line crosses ${box.text}`] : []),
    ...boxes
      .slice(at + 1)
      .filter((other) => within(box, other, other.width, other.height))
      .map(({ text }) => `${box.text} hits ${text}`),
  ]);
}
