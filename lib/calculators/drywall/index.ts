import { defineCalculator, type Answer, type Calculator } from '@/lib/calculation/definition';
import { refuseNoArea, refuseOpenings, ROOM_LABELS } from '@/lib/calculation/wall-area';
import type { Form } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';
import { migrateForm, migrateResults } from '@/lib/migrations/drywall';
import { checkRoom } from '@/lib/room/check-room';
import { followingTheRoom } from '@/lib/room/edits';
import { floorDrawings } from '@/lib/room/floor-sketch';
import { followWalls } from '@/lib/room/following';
import type { Steps } from '@/lib/steps';

import { answerFor } from './answer';
import { checkBoard } from './check-board';
import { shortageText } from './cover';
import { DRYWALL_FIELDS, type RoomInput } from './fields';
import { summariseRoom } from './item-text';
import { boardsToHang, orderByArea, orderByCount, tallied, withPlanned } from './order';
import { planDrawings } from './plan/scenes';
import { canPlan, planOf } from './planning';
import { PRESETS } from './presets';
import { planRoom } from './surfaces';
import { measureRoom, type Takeoff } from './takeoff';

function* orderByPlan(room: RoomInput, areas: Takeoff): Steps<Answer> {
  const toHang = boardsToHang(room, yield* planOf(room));
  const answer = answerFor(room, areas, orderByCount(room, toHang));
  return { ...answer, materials: withPlanned(answer.materials ?? [], toHang) };
}

export const drywall: Calculator<RoomInput> = defineCalculator({
  version: 3,
  labels: ROOM_LABELS,
  fields: DRYWALL_FIELDS,
  presets: PRESETS,
  follow: followWalls,
  summary: summariseRoom,
  carryOver: (form): Form => ({
    height: textAt(followingTheRoom(form), 'height'),
    // A bath's board is not the next room's.
    ...(form.use === 'bath' && form.board === 'moisture' && { board: 'regular' }),
  }),
  migrate: { form: migrateForm, results: migrateResults },
  drawings: { sketch: floorDrawings, plan: (room) => planDrawings(planRoom(room)) },
  compute(room) {
    const errors = [...checkBoard(room), ...checkRoom(room)];
    if (errors.length) return { errors };
    const areas = measureRoom(room);
    if (room.mode === 'tally') return answerFor(room, areas, orderByCount(room, tallied(room)));
    const culprit = room.doors ? 'doors' : room.windows ? 'windows' : 'openings';
    return (
      (room.mode === 'area' && areas.net.lte(0) ? refuseNoArea(areas) : null) ??
      refuseOpenings(areas.walls, areas.openings, culprit) ??
      (room.sheet === 'mixed' ? orderByPlan(room, areas) : answerFor(room, areas, orderByArea(room, areas)))
    );
  },
  *planMaterials(room, materials) {
    return canPlan(room) ? withPlanned(materials, boardsToHang(room, yield* planOf(room))) : materials;
  },
  shortage: shortageText,
});
