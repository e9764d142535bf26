import type { Label } from '@/lib/drawing/labels';
import type { Point } from '@/lib/drawing/scene';

import { between, distance, leftOf, shifted } from '../../geometry';
import type { Shift } from '../../judging';
import type { Ruler } from '../../ruler';
import type { StakePlan } from '../plan';
import type { Stake } from '../stakes';
import { isBaseline, type Mark, type Picture, type Stretch } from './picture';
import { createLabeller, spotsAround, spotsBeside } from './spots';
import type { View } from './view';

// From the stake that the tape is hooked on, where two tapes are still far apart.
const ALONG_A_TAPE = [0.45, 0.35, 0.55, 0.25, 0.65, 0.15, 0.75];
/** A length is left off a line that is much shorter than its text, or it would pass for a neighbour's. */
const ROOM_PER_CHARACTER = 6;

const away = (from: Point, to: Point): Point => shifted(to, -from.x, -from.y);

/** One amount needs only the drawn arrow. Two each take a pointer. */
function moveText({ write }: Ruler, { along, across }: Shift): string {
  if (along.equals(0) || across.equals(0)) return write(along.add(across));
  return `${along.gt(0) ? '→' : '←'} ${write(along)}  ${across.gt(0) ? '↑' : '↓'} ${write(across)}`;
}

/** Labels in order of need, each clear of every line and of the rest. `unnamed` are the stakes whose names found no room. */
export function labelPicture(
  { ruler, inward, house }: StakePlan,
  view: View,
  { marks, sides, tapes, strings, hatching, arrows }: Picture,
): { labels: Label[]; unnamed: Stake[] } {
  const taken = [...marks, ...arrows.map(({ to }) => ({ at: to, radius: 9 }))];
  const { labels, place } = createLabeller(
    view,
    taken.map(({ at, radius }) => ({ ...at, width: 2 * radius, height: 2 * radius })),
    [...sides, ...tapes, ...strings, ...hatching, ...arrows],
  );
  const middle = { x: view.width / 2, y: view.height / 2 };

  function name({ stake, at, radius, lettered, inHand }: Mark): boolean {
    const tone = inHand ? 'accent' : stake.kind === 'corner' ? 'ink' : 'soft';
    // Only the stake in hand, which its colour picks out, can have its name set off from it.
    const reaches = inHand ? [radius + 1, radius + 8] : [radius + 1];
    const toward = stake.kind === 'pier' ? { x: -0.1, y: -1 } : away(middle, at);
    return lettered || place({ text: stake.name, tone }, spotsAround(at, reaches, toward));
  }

  function measure(stretch: Stretch, text: string, tape: boolean, outside: number): void {
    const { from, to } = stretch;
    if (distance(from, to) <= text.length * ROOM_PER_CHARACTER) return;
    const look = tape ? ({ tone: 'accent', size: 14 } as const) : ({ tone: 'faint' } as const);
    place(
      { text, turned: Math.abs(to.x - from.x) < 1, ...look },
      spotsBeside(stretch, tape ? ALONG_A_TAPE : [0.5], [outside, -outside]),
    );
  }

  const taped = new Set(tapes.flatMap(({ line }) => [line.from, line.to]));
  const first = [
    ...marks.filter(({ inHand }) => inHand),
    ...marks.filter(({ stake, inHand }) => !inHand && taped.has(stake)),
  ];
  const unnamed = first.filter((mark) => !name(mark));

  for (const {
    from,
    to,
    check: { move },
  } of arrows)
    if (move)
      place(
        { text: moveText(ruler, move), tone: 'warning', size: 15 },
        spotsAround(from, [5, 12], away(to, from)),
      );
  for (const tape of tapes) {
    const other = tapes.find((one) => one !== tape);
    const hookInView = marks.some(({ stake }) => stake === tape.line.from);
    const text = ruler.read(tape.line.length) + (hookInView ? '' : ` from ${tape.line.from.name}`);
    measure(tape, text, true, other && leftOf(tape.from, tape.to, other.from) > 0 ? -1 : 1);
  }
  const wall = house && sides.find(isBaseline);
  if (wall)
    place({ text: `House wall ${ruler.read(wall.line.length)}`, tone: 'soft' }, () => [
      shifted(between(wall.from, wall.to), 0, 20 * inward),
    ]);

  // An offset stake takes its corner's letter, so it needs a label only while it is in use.
  unnamed.push(
    ...marks.filter((mark) => !first.includes(mark) && mark.stake.kind !== 'offset' && !name(mark)),
  );
  for (const side of sides) {
    const ends = [side.line.from, side.line.to];
    const isTaped = tapes.some(({ line }) => ends.includes(line.from) && ends.includes(line.to));
    if (!isTaped && side !== wall) measure(side, ruler.read(side.line.length), false, inward);
  }
  return { labels, unnamed: unnamed.map(({ stake }) => stake) };
}
