import { between, distance, leftOf, shifted } from '@/lib/drawing/geometry';
import { createLabelPlacer } from '@/lib/drawing/label-placer';
import { spotsAround } from '@/lib/drawing/labels';
import type { Bounds, Point, Segment, Shape } from '@/lib/drawing/scene';

import type { Shift } from '../../judging';
import type { Ruler } from '../../ruler';
import { slopeLength } from '../rods';
import type { Stake } from '../stakes';
import { isBaseline, type Drawable, type Mark, type Picture, type Stretch } from './picture';
import type { View } from './view';

// From the stake that the tape is hooked on, where two tapes are still far apart.
const ALONG_A_TAPE = [0.45, 0.35, 0.55, 0.25, 0.65, 0.75];
const ALONG_A_SIDE = [0.5, 0.35, 0.65];
/** A move has a colour of its own, so it may stand well away from its arrow. */
const MOVE_REACHES = [4, 12, 22, 34, 48, 64];
/** A length is left off a line that is much shorter than its text, or it would pass for a neighbour's. */
const ROOM_PER_CHARACTER = 6;
const DOT = 6;

const isCorner = ({ stake }: Mark) => stake.kind === 'corner';

const away = (from: Point, to: Point): Point => shifted(to, -from.x, -from.y);

/** One amount needs only the drawn arrow. Two each take a pointer. */
function moveText({ write }: Ruler, { along, across }: Shift): string {
  if (along.equals(0) || across.equals(0)) return write(along.add(across));
  return `${along.gt(0) ? '→' : '←'} ${write(along)}\n${across.gt(0) ? '↑' : '↓'} ${write(across)}`;
}

const gapTo = ({ x, y, width, height }: Bounds, at: Point) =>
  Math.hypot(Math.max(0, Math.abs(at.x - x) - width / 2), Math.max(0, Math.abs(at.y - y) - height / 2));

/**
 * Labels in order of need, each clear of every line and of the rest.
 * `unnamed` are the stakes whose names or moves found no room beside them. A corner's then stands off, on a leader.
 */
export function labelPicture(
  { ruler, inward, house, rods }: Drawable,
  view: View,
  { marks, sides, tapes, strings, lotLine, hatching, arrows }: Picture,
): { labels: Shape[]; leaders: Segment[]; unnamed: Stake[] } {
  const taken = [...marks, ...arrows.map(({ to }) => ({ at: to, radius: 9 }))];
  const { labels, leaders, place, placeOnLeader, placeAlong } = createLabelPlacer(
    taken.map(({ at, radius }) => ({ ...at, width: 2 * radius, height: 2 * radius })),
    [...sides, ...tapes, ...strings, ...lotLine, ...hatching, ...arrows],
    view,
  );
  const middle = { x: view.width / 2, y: view.height / 2 };
  const moveLeftOut: Stake[] = [];
  const nameless: Mark[] = [];

  function name(mark: Mark): void {
    const { stake, at, radius, lettered, inHand } = mark;
    const tone = inHand ? 'accent' : stake.kind === 'corner' ? 'ink' : 'soft';
    // Only the stake in hand, which its colour picks out, can have its name set off from it.
    const reaches = inHand ? [radius + 1, radius + 8] : [radius + 1];
    const nearestItsOwn = (box: Bounds) => marks.every((other) => gapTo(box, other.at) >= gapTo(box, at));
    // A name keeps out of the way of the length on a tape that is hooked there.
    const tape = tapes.find(({ line }) => line.from === stake);
    const toward = stake.kind === 'pier' ? { x: -0.1, y: -1 } : away(tape?.to ?? middle, at);
    if (!lettered && !place({ text: stake.name, tone }, spotsAround(at, reaches, toward), nearestItsOwn))
      nameless.push(mark);
  }

  const hasRoom = ({ from, to }: Stretch, text: string) =>
    distance(from, to) > text.length * ROOM_PER_CHARACTER;

  function measureTape(tape: Stretch): void {
    const { from: hook, length } = tape.line;
    // The step gives the length on the slope first, so this one must not pass for it.
    const text =
      ruler.read(length) + (rods && slopeLength({ rods, ruler }, hook, tape.line.to) ? ' level' : '');
    const other = tapes.find((one) => one !== tape);
    const outside = other && leftOf(tape.from, tape.to, other.from) > 0 ? -1 : 1;
    const wordings = marks.some(({ stake }) => stake === hook)
      ? [text]
      : [`${text} from ${hook.name}`, `From ${hook.name}`];
    wordings.some(
      (words) =>
        hasRoom(tape, words) &&
        placeAlong({ text: words, tone: 'accent', size: 14 }, tape, ALONG_A_TAPE, [outside, -outside]),
    );
  }

  const isTaped = ({ line: { from, to } }: Stretch) =>
    tapes.some(({ line }) => [line.from, line.to].every((end) => end === from || end === to));

  const hooks = new Set(tapes.flatMap(({ line }) => [line.from, line.to]));
  const first = [
    ...marks.filter(({ inHand }) => inHand),
    ...marks.filter(
      ({ stake, inHand }) => !inHand && (hooks.has(stake) || arrows.some((arrow) => arrow.stake === stake)),
    ),
  ];
  first.forEach(name);
  // An offset stake takes its corner's letter, so it needs a label only while it is in use.
  const rest = marks.filter((mark) => !first.includes(mark) && mark.stake.kind !== 'offset');

  for (const { from, to, stake, move } of arrows) {
    const whose = arrows.length > 1 ? `Move ${stake.name}\n` : '';
    const wanted = { text: whose + moveText(ruler, move), tone: 'warning', size: 15 } as const;
    const spots = MOVE_REACHES.flatMap((reach) =>
      [from, to].map((end) => spotsAround(end, [reach], away(to, from))),
    );
    if (!place(wanted, (box) => spots.flatMap((around) => around(box)))) moveLeftOut.push(stake);
  }
  // A length can slide along its tape, and a name can't leave its stake.
  rest.filter(isCorner).forEach(name);
  const dots = marks.filter(isCorner).map(({ at }) => ({ ...at, width: DOT, height: DOT }));
  for (const { stake, at, inHand } of nameless.filter(isCorner)) {
    // A leader through another corner would pass for that one's.
    const others = dots.filter((dot) => gapTo(dot, at) > 0);
    placeOnLeader({ text: stake.name, tone: inHand ? 'accent' : 'ink' }, at, away(middle, at), others);
  }
  rest.filter((mark) => !isCorner(mark)).forEach(name);
  tapes.forEach(measureTape);

  for (const line of lotLine)
    placeAlong({ text: 'Lot line', tone: 'soft' }, line, ALONG_A_SIDE, [inward, -inward]);
  const wall = house && sides.find(isBaseline);
  if (wall)
    place(
      { text: isTaped(wall) ? 'House wall' : `House wall ${ruler.read(wall.line.length)}`, tone: 'soft' },
      () => [shifted(between(wall.from, wall.to), 0, 20 * inward)],
    );
  for (const side of sides.filter((one) => one !== wall && !isTaped(one))) {
    const text = ruler.read(side.line.length);
    if (hasRoom(side, text)) placeAlong({ text, tone: 'faint' }, side, ALONG_A_SIDE, [inward, -inward]);
  }
  return { labels, leaders, unnamed: [...new Set([...nameless.map(({ stake }) => stake), ...moveLeftOut])] };
}
