import { WORD_SPACING } from './labels';
import type { Paint, Point, Scene, Shape, Tone } from './scene';

export type SvgTag = 'g' | 'clipPath' | 'path' | 'text';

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

type Painted = Exclude<Shape, { kind: 'label' | 'group' }>;

const PAINT = ['fill', 'stroke', 'weight', 'dash', 'roundEnds'] as const;

const tenths = (value: number) => Math.round(value * 10) / 10;
const through = (points: readonly Point[]) =>
  `M${points.map(({ x, y }) => `${tenths(x)},${tenths(y)}`).join('L')}`;

function pathOf(shape: Painted): string {
  if (shape.kind === 'rect') {
    const { x, y, width, height } = shape.bounds;
    return `${through([{ x: x - width / 2, y: y - height / 2 }])}h${tenths(width)}v${tenths(height)}h${-tenths(width)}z`;
  }
  if (shape.kind === 'circle') {
    const { at, radius } = shape;
    const half = `a${radius},${radius} 0 0 1 `;
    return `${through([{ x: at.x - radius, y: at.y }])}${half}${2 * radius},0${half}${-2 * radius},0z`;
  }
  return through(shape.points) + (shape.kind === 'polygon' ? 'z' : '');
}

/** Whether one path would draw both the same. Fills with edges overlap in turn, and polygons may cancel. */
const joins = (before: Shape | undefined, shape: Painted) =>
  before?.kind === shape.kind &&
  shape.kind !== 'polygon' &&
  !(shape.fill && shape.stroke) &&
  PAINT.every((name) => String((before as Paint)[name]) === String(shape[name]));

export const viewBoxOf = ({ view: { x, y, width, height } }: Scene): string =>
  [x - width / 2, y - height / 2, width, height].map(tenths).join(' ');

/** A scene as SVG elements. The screen and the PDF both start from these, so they can't differ. */
export function svgNodes(scene: Scene, { colours, fontFamily, id }: SvgStyle): SvgNode[] {
  let clips = 0;

  // Each node is a native view on a phone, so a run of shapes in one paint becomes one path.
  function nodesFor(shapes: readonly Shape[]): SvgNode[] {
    const nodes: SvgNode[] = [];
    shapes.forEach((shape, at) => {
      const last = nodes.at(-1);
      if (last && shape.kind !== 'label' && shape.kind !== 'group' && joins(shapes[at - 1], shape))
        last.attributes.d += pathOf(shape);
      else nodes.push(nodeFor(shape));
    });
    return nodes;
  }

  function nodeFor(shape: Shape): SvgNode {
    switch (shape.kind) {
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
          wordSpacing: tenths(size * WORD_SPACING),
          transform: slant ? `rotate(${tenths(slant)} ${tenths(at.x)} ${tenths(at.y)})` : undefined,
        };
        return { tag: 'text', attributes, children: text };
      }
      case 'group': {
        const { clip, shapes, testID } = shape;
        if (!clip) return { tag: 'g', attributes: { testID }, children: nodesFor(shapes) };
        const clipId = `${id}-${++clips}`;
        const children: SvgNode[] = [
          {
            tag: 'clipPath',
            attributes: { id: clipId },
            children: [{ tag: 'path', attributes: { d: `${through(clip)}z` } }],
          },
          { tag: 'g', attributes: { clipPath: `url(#${clipId})` }, children: nodesFor(shapes) },
        ];
        return { tag: 'g', attributes: { testID }, children };
      }
      default: {
        const { kind, fill, stroke, weight, dash, roundEnds } = shape;
        const attributes = {
          d: pathOf(shape),
          fill: fill ? colours[fill] : 'none',
          stroke: stroke && colours[stroke],
          strokeWidth: weight,
          strokeDasharray: dash?.join(' '),
          strokeLinecap: roundEnds ? 'round' : undefined,
          strokeLinejoin: kind === 'rect' ? undefined : 'round',
        };
        return { tag: 'path', attributes };
      }
    }
  }
  return nodesFor(scene.shapes);
}
