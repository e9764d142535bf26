import { defineCalculator } from '@/lib/calculation/calculator';
import { type Answer, type Calculator, type Refusal } from '@/lib/calculation/definition';
import { refuseNoArea, refuseOpenings, ROOM_LABELS } from '@/lib/calculation/wall-area';
import { textAt } from '@/lib/forms/form';
import { joinWithAnd } from '@/lib/lists';
import { formatCount } from '@/lib/measure/format';
import { migrateForm, migrateResults } from '@/lib/migrations/drywall';
import { checkRoom } from '@/lib/room/check-room';
import { followingTheRoom } from '@/lib/room/edits';
import { floorDrawings } from '@/lib/room/floor-sketch';
import { followWalls } from '@/lib/room/following';
import { measurementsOf } from '@/lib/room/measurements';
import { wallsOf } from '@/lib/room/walls';

import { answerFor } from './answer';
import { checkBoard } from './check-board';
import { shortageText } from './cover';
import { DRYWALL_FIELDS, type RoomInput } from './fields';
import { FLOOR_BOARD } from './floor-board';
import { summariseRoom } from './item-text';
import { extrasInYardLengths, inYardLengths, JOB_FACTS } from './job-facts';
import { boardsToHang, orderByArea, orderByCount, tallied, withPlanned } from './order';
import { planDrawings } from './plan/scenes';
import { isAllTicked, lostMarks } from './plan/ticks';
import {
  canPlan,
  findPlanAhead,
  hungIn,
  isOrderedByPlan,
  planOf,
  PLANNER_VERSION,
  surfacesIn,
} from './planning';
import { PRESETS } from './presets';
import { measureRoom } from './takeoff';

function check(room: RoomInput): Refusal | null {
  const errors = [...checkBoard(room), ...checkRoom(room)];
  if (errors.length) return { errors };
  if (room.mode === 'tally') return null;
  const areas = measureRoom(room);
  const culprit = room.doors ? 'doors' : room.windows ? 'windows' : 'openings';
  return (
    (room.mode === 'area' && areas.net.lte(0) ? refuseNoArea(areas) : null) ??
    refuseOpenings(areas.walls, areas.openings, culprit)
  );
}

function compute(room: RoomInput): Answer {
  const areas = measureRoom(room);
  const counts =
    room.mode === 'tally' ? tallied(room) : isOrderedByPlan(room) && boardsToHang(room, planOf(room));
  return answerFor(room, areas, counts ? orderByCount(room, counts) : orderByArea(room, areas));
}

export const drywall: Calculator<RoomInput> = defineCalculator({
  version: 3,
  labels: ROOM_LABELS,
  fields: DRYWALL_FIELDS,
  presets: PRESETS,
  follow: followWalls,
  summary: summariseRoom,
  carryOver: (form) => ({
    height: textAt(followingTheRoom(form), 'height'),
    ceiling: textAt(form, 'ceiling'),
  }),
  floor: FLOOR_BOARD,
  migrate: { form: migrateForm, results: migrateResults },
  drawings: { sketch: floorDrawings, plan: (room) => (canPlan(room) ? planDrawings(planOf(room)) : []) },
  check,
  compute,
  planning: {
    version: PLANNER_VERSION,
    appliesTo: canPlan,
    findAhead: findPlanAhead,
    decidesAnswer: isOrderedByPlan,
    takes(room, materials) {
      const plan = planOf(room);
      return { materials: withPlanned(materials, boardsToHang(room, plan)), buttJoints: plan.buttJoints };
    },
    shortage: shortageText,
    hung: hungIn,
    isAllTicked: (room, ticks) => isAllTicked(surfacesIn(room), ticks),
    sheetFields: ['sheet', 'stock', 'extraStock', 'waste'],
    inLengths: inYardLengths,
    extrasInLengths: extrasInYardLengths,
  },
  ticking: {
    sides: (room) => wallsOf(room).map(({ length }) => length.valueOf()),
    lost(room, ticks) {
      const { marks, names } = lostMarks(surfacesIn(room), ticks);
      const gone = `${formatCount(marks.length, 'check mark no longer counts', 'check marks no longer count')}`;
      return { marks, message: `${gone}: ${joinWithAnd(names) || 'the wall'} changed after being hung.` };
    },
  },
  job: JOB_FACTS,
  gives: measurementsOf,
});
