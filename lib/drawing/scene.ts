// A drawing as plain data, which the screen and the PDF each draw in their own colours.
// Units are about a pixel on a phone, and y runs down.

export type Point = { x: number; y: number };

export type Segment = { from: Point; to: Point };

export type Size = { width: number; height: number };

/** A rectangle, by its centre. */
export type Bounds = Point & Size;

/** A colour by its job, so that a dark screen and white paper can each choose their own. */
export type Tone =
  /** What the drawing stands on. A label's backing takes it, to hide the lines behind. */
  | 'ground'
  /** A solid thing, such as a piece of board. */
  | 'solid'
  /** Nothing there: an opening, or scrap. */
  | 'hollow'
  /** Lines and words, from the strongest to the faintest. */
  | 'ink'
  | 'soft'
  | 'faint'
  | 'guide'
  | 'accent'
  | 'accentTint'
  | 'warning'
  | 'good'
  /** Words on a fill of `ink`, `accent` or `warning`. */
  | 'inverse';

export type Paint = {
  fill?: Tone;
  stroke?: Tone;
  weight?: number;
  dash?: readonly number[];
  roundEnds?: boolean;
};

export type Shape =
  | (Paint & { kind: 'line' | 'polygon'; points: readonly Point[] })
  | (Paint & { kind: 'rect'; bounds: Bounds })
  | (Paint & { kind: 'circle'; at: Point; radius: number })
  /** Centred on `at`. A turned label reads upward, and `slant` tilts one clockwise by so many degrees. */
  | { kind: 'label'; at: Point; text: string; size: number; tone: Tone; turned?: boolean; slant?: number }
  /** `clip` is a polygon outside which its shapes are not drawn. */
  | { kind: 'group'; shapes: readonly Shape[]; clip?: readonly Point[]; testID?: string };

export type Label = Extract<Shape, { kind: 'label' }>;

export type Scene = {
  view: Bounds;
  /** From back to front. */
  shapes: readonly Shape[];
  /** What a screen reader says in its place. Empty when the text beside it already says it all. */
  words: string;
};

/** A scene with the text that goes with it on paper. */
export type Drawing = { title: string; scene: Scene; notes: string[] };

/** The view of a scene that starts at (0, 0). */
export const viewOfSize = (width: number, height: number): Bounds => ({
  x: width / 2,
  y: height / 2,
  width,
  height,
});

/** Brings the backings of labels that don't overlap together, where they are drawn as one. */
export const wordsLast = (shapes: readonly Shape[]): Shape[] => [
  ...shapes.filter(({ kind }) => kind !== 'label'),
  ...shapes.filter(({ kind }) => kind === 'label'),
];

export const line = ({ from, to }: Segment, paint: Paint): Shape => ({
  kind: 'line',
  points: [from, to],
  ...paint,
});

const ARROW_HEAD = { length: 12, halfWidth: 7 };

export function arrow(from: Point, to: Point, tone: Tone): Shape[] {
  const length = Math.hypot(to.x - from.x, to.y - from.y) || 1;
  const [dx, dy] = [(to.x - from.x) / length, (to.y - from.y) / length];
  const behindTip = (back: number, aside: number) => ({
    x: to.x - dx * back - dy * aside,
    y: to.y - dy * back + dx * aside,
  });
  const { length: head, halfWidth } = ARROW_HEAD;
  return [
    { kind: 'line', points: [from, behindTip(head - 1, 0)], stroke: tone, weight: 4.5 },
    { kind: 'polygon', points: [to, behindTip(head, -halfWidth), behindTip(head, halfWidth)], fill: tone },
  ];
}
