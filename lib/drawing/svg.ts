import type { Paint, Point, Scene, Shape, Tone } from './scene';

export type SvgTag = 'g' | 'clipPath' | 'polyline' | 'polygon' | 'rect' | 'circle' | 'text';

/** Attributes are named as in React, and are undefined where SVG's default will do. */
export type SvgNode = {
  tag: SvgTag;
  attributes: Record<string, string | number | undefined>;
  children?: SvgNode[] | string;
};

export type SvgStyle = {
  colours: Record<Tone, string>;
  fontFamily: string;
  /** Starts the ids of clip paths, which must be unique on a page. */
  id: string;
};

const tenths = (value: number) => Math.round(value * 10) / 10;
const pointList = (points: readonly Point[]) =>
  points.map(({ x, y }) => `${tenths(x)},${tenths(y)}`).join(' ');

export const viewBoxOf = ({ view: { x, y, width, height } }: Scene): string =>
  [x - width / 2, y - height / 2, width, height].map(tenths).join(' ');

/** A scene as SVG elements. The screen and the PDF both start from these, so they can't differ. */
export function svgNodes(scene: Scene, { colours, fontFamily, id }: SvgStyle): SvgNode[] {
  let clips = 0;

  const painted = ({ fill, stroke, weight, dash, roundEnds }: Paint) => ({
    fill: fill ? colours[fill] : 'none',
    stroke: stroke && colours[stroke],
    strokeWidth: weight,
    strokeDasharray: dash?.join(' '),
    strokeLinecap: roundEnds ? 'round' : undefined,
  });

  function nodeFor(shape: Shape): SvgNode {
    switch (shape.kind) {
      case 'line':
      case 'polygon': {
        const attributes = { points: pointList(shape.points), strokeLinejoin: 'round', ...painted(shape) };
        return { tag: shape.kind === 'line' ? 'polyline' : 'polygon', attributes };
      }
      case 'rect': {
        const { x, y, width, height } = shape.bounds;
        const place = {
          x: tenths(x - width / 2),
          y: tenths(y - height / 2),
          width: tenths(width),
          height: tenths(height),
        };
        return { tag: 'rect', attributes: { ...place, rx: shape.radius, ...painted(shape) } };
      }
      case 'circle':
        return {
          tag: 'circle',
          attributes: { cx: tenths(shape.at.x), cy: tenths(shape.at.y), r: shape.radius, ...painted(shape) },
        };
      case 'label': {
        const { at, text, size, tone, turned, slant = turned ? -90 : 0 } = shape;
        const attributes = {
          x: tenths(at.x),
          // SVG places text by its baseline.
          y: tenths(at.y + size * 0.35),
          fill: colours[tone],
          fontFamily,
          fontSize: size,
          textAnchor: 'middle',
          // A wider space keeps 1 1/16" from passing for 11/16".
          wordSpacing: tenths(size * 0.12),
          transform: slant ? `rotate(${tenths(slant)} ${tenths(at.x)} ${tenths(at.y)})` : undefined,
        };
        return { tag: 'text', attributes, children: text };
      }
      case 'group': {
        const { clip, shapes, testID } = shape;
        if (!clip) return { tag: 'g', attributes: { testID }, children: shapes.map(nodeFor) };
        const clipId = `${id}-${++clips}`;
        const children: SvgNode[] = [
          {
            tag: 'clipPath',
            attributes: { id: clipId },
            children: [{ tag: 'polygon', attributes: { points: pointList(clip) } }],
          },
          { tag: 'g', attributes: { clipPath: `url(#${clipId})` }, children: shapes.map(nodeFor) },
        ];
        return { tag: 'g', attributes: { testID }, children };
      }
    }
  }
  return scene.shapes.map(nodeFor);
}
