import { degrees, distance, edgesOf, offLine, seenFrom } from './geometry';
import { crosses, isClear, labelBox, spotsAround } from './labels';
import type { Bounds, Label, Point, Segment, Size, Tone } from './scene';

const SMALL = 13;
/** Between a line and the box of its label. */
const CLEARANCE = 2;
const LEADER_REACHES = [12, 20, 30, 42, 56, 72, 90, 110];

/** A level label may have several lines, parted by line breaks. A turned one reads upward. */
export type Words = { text: string; tone: Tone; size?: number; turned?: boolean };

const cornersOf = ({ x, y, width, height }: Bounds): Point[] => [
  { x: x - width / 2, y: y - height / 2 },
  { x: x + width / 2, y: y - height / 2 },
  { x: x + width / 2, y: y + height / 2 },
  { x: x - width / 2, y: y + height / 2 },
];

/** Takes labels one at a time, the most needed first. A label with no clear spot is left out. */
export function createLabelPlacer(marks: Bounds[], drawn: readonly Segment[], frame?: Size) {
  const taken = [...marks];
  // A slanted label is no upright box, so it stands here by its edges.
  const lines = [...drawn];
  const labels: Label[] = [];
  const leaders: Segment[] = [];
  const inFrame = ({ x, y }: Point) => !frame || Math.min(x, y, frame.width - x, frame.height - y) >= 0;

  function claim(spots: Iterable<Point>, size: Size, suits?: (box: Bounds) => boolean): Point | undefined {
    for (const spot of spots) {
      const box = { ...spot, ...size };
      if (!isClear(box, taken, lines) || !cornersOf(box).every(inFrame) || suits?.(box) === false) continue;
      taken.push(box);
      return spot;
    }
    return undefined;
  }

  /** `spots` are in the line's own terms: how far along it, and how far to its left. */
  function claimSlanted({ from, to }: Segment, spots: Point[], size: Size): Point | undefined {
    const toLine = (point: Point) => seenFrom({ from, to }, point);
    const toFrame = ({ x, y }: Point) => offLine(from, to, x, y);
    const inTheWay = [...lines, ...taken.flatMap((box) => edgesOf(cornersOf(box)))].map((line) => ({
      from: toLine(line.from),
      to: toLine(line.to),
    }));
    for (const spot of spots) {
      const box = { ...spot, ...size };
      const corners = cornersOf(box).map(toFrame);
      if (!corners.every(inFrame) || inTheWay.some((line) => crosses(line, box))) continue;
      lines.push(...edgesOf(corners));
      return toFrame(spot);
    }
    return undefined;
  }

  function place(
    { text, tone, size = SMALL, turned }: Words,
    spots: (box: Size) => Iterable<Point>,
    suits?: (box: Bounds) => boolean,
  ): boolean {
    const rows = text.split('\n').map((row) => ({ row, ...labelBox(row, size, turned) }));
    const box = {
      width: Math.max(...rows.map(({ width }) => width)),
      height: rows.reduce((total, { height }) => total + height, 0),
    };
    const at = claim(spots(box), box, suits);
    if (!at) return false;
    rows.forEach(({ row, height }, index) => {
      const y = at.y - box.height / 2 + (index + 0.5) * height;
      labels.push({ kind: 'label', at: { x: at.x, y }, text: row, size, tone, turned });
    });
    return true;
  }

  /** At the nearest clear spot that a line from `at` reaches without crossing a label or any of `avoided`. */
  function placeOnLeader(wanted: Words, at: Point, toward: Point, avoided: Bounds[]): void {
    const inTheWay = [...avoided, ...taken.slice(marks.length)];
    place(wanted, spotsAround(at, LEADER_REACHES, toward), ({ x, y, width, height }) => {
      const nearest = (value: number, centre: number, extent: number) =>
        Math.min(centre + extent / 2, Math.max(centre - extent / 2, value));
      const leader = { from: at, to: { x: nearest(at.x, x, width), y: nearest(at.y, y, height) } };
      if (inTheWay.some((box) => crosses(leader, box))) return false;
      lines.push(leader);
      leaders.push(leader);
      return true;
    });
  }

  /** Beside a line and parallel to it, at the first of these shares of its length and sides of it that is free. */
  function placeAlong(
    { text, tone, size = SMALL }: Words,
    line: Segment,
    shares: number[],
    sides: number[],
  ): boolean {
    const { from, to } = line;
    const box = labelBox(text, size);
    const spots = shares.flatMap((share) =>
      sides.map((side) => ({ x: share * distance(from, to), y: side * (box.height / 2 + CLEARANCE) })),
    );
    const upright = Math.abs(to.x - from.x) < 1;
    const slant = upright ? -90 : Math.round(degrees(Math.atan((to.y - from.y) / (to.x - from.x))) * 10) / 10;
    const at =
      slant % 90
        ? claimSlanted(line, spots, box)
        : claim(
            spots.map(({ x, y }) => offLine(from, to, x, y)),
            labelBox(text, size, slant !== 0),
          );
    if (at) labels.push({ kind: 'label', at, text, size, tone, slant });
    return at !== undefined;
  }

  return { labels, leaders, taken, claim, place, placeOnLeader, placeAlong };
}
