import { summaryOf } from '@/lib/calculators/describe';
import { crewNotes, lidText, screwNote, wallsText } from '@/lib/calculators/drywall/crew-notes';
import type { RoomInput } from '@/lib/calculators/drywall/fields';
import type { HangingPlan } from '@/lib/calculators/drywall/plan';
import { groupBy, joinWithAnd, total } from '@/lib/lists';
import { formatAmount, formatCount } from '@/lib/measure/format';
import type { TicksOf } from '@/lib/projects/job/catch-up';
import { progressOf, progressText, stageAreas } from '@/lib/projects/job/floor-progress';
import { isFinished, isHung } from '@/lib/projects/job/progress';
import { boardFor, boardsText, sheetsIn, type BoardCount } from '@/lib/projects/job/sheets';
import { titleOf, type Readable } from '@/lib/projects/project';

import { html, words, type Markup } from './markup';
import { noteList, warningList } from './parts';

export type CrewRoom = { saved: Readable; room: RoomInput; plan?: HangingPlan };

export type CrewFloor = {
  title: string;
  rooms: CrewRoom[];
  boards: BoardCount[];
  /** The job's, which are listed with its last floor. */
  spares: BoardCount[];
};

/** A note for more rooms than this is written once, under the table. */
const MOST_REPEATS = 2;

/** Past this many lines of rooms, a floor needs fine print to stay on its page. */
const ROOMY_LINES = 32;

const lines = (texts: readonly string[]) => texts.map((text) => html`<p>${words(text)}</p>`);

/** Each kind of board, with its lengths in bold. */
// prettier-ignore
const byLength = (counts: readonly BoardCount[]) =>
  [...groupBy(counts, ({ board }) => board.kind)].map(([kind, own]) =>
    html`<p>${words(kind)} ${own.map(({ board, sheets }, at) => html`${at > 0 && ', '}<strong class="length">${`${sheets} @ ${board.size}`}</strong>`)}</p>`);

const box = (isDone: boolean) => html`<span class="box${isDone && ' done'}"></span>`;

// prettier-ignore
function roomRows({ saved, room }: CrewRoom, notes: readonly string[], ticksOf: TicksOf): Markup {
  const { calculation } = saved;
  const [ticks, areas] = [ticksOf(saved.id), stageAreas(calculation)];
  const remarks = [...warningList(calculation.warnings), ...noteList(notes)];
  const lid = lidText(room);
  return html`<tbody>
    <tr>
      <th scope="row"><strong>${words(titleOf(saved))}</strong> <p class="note">${words(summaryOf(calculation))}</p></th>
      <td>${byLength(boardFor(calculation))}</td>
      <td>${lines(wallsText(room))}</td>
      <td>${lines(lid.length || room.mode === 'tally' ? lid : ['None'])}</td>
      <td>${room.finish}</td>
      <td>${formatAmount(areas.hung)}</td>
      <td>${box(isHung(saved, ticks))}</td>
      <td>${areas.finished > 0 && box(isFinished(saved, ticks))}</td>
    </tr>
    ${remarks.length > 0 && html`<tr class="remarks"><td colspan="8">${remarks}</td></tr>`}
  </tbody>`;
}

function progressLine(rooms: readonly Readable[], ticksOf: TicksOf): string {
  const [hung, finished] = [progressOf(rooms, 'hung', ticksOf), progressOf(rooms, 'finished', ticksOf)];
  if (!hung.done.rooms) return '';
  return `Hung: ${progressText(hung)}.${finished.all.rooms ? ` Finished: ${progressText(finished)}.` : ''}`;
}

/** One floor on one page: what goes into each room, and what the code asks there. */
// prettier-ignore
export function floorPage({ title, rooms, boards, spares }: CrewFloor, ticksOf: TicksOf): Markup {
  const noted = rooms.flatMap((each) => crewNotes(each.room, each.plan).map((note) => ({ note, each })));
  const common = [...groupBy(noted, ({ note }) => note)].filter(([, own]) => own.length > MOST_REPEATS);
  const ownNotes = (room: CrewRoom) =>
    noted.flatMap(({ note, each }) => (each === room && !common.some(([text]) => text === note) ? note : []));
  const commonNotes = common.map(([note, own]) =>
    `${own.length === rooms.length ? 'Every room' : joinWithAnd(own.map(({ each }) => titleOf(each.saved)))}: ${note}`);
  const saved = rooms.map((each) => each.saved);
  const length = total(rooms, (each) => 1 + boardsText(boardFor(each.saved.calculation)).length + ownNotes(each).length);
  const size = `${formatCount(rooms.length, 'room')}, ${formatCount(sheetsIn(boards), 'sheet')}, ${formatAmount(progressOf(saved, 'hung', ticksOf).all.squareFeet)} sq ft`;
  return html`<section class="floor-page${length > ROOMY_LINES && ' fine'}">
    <div class="across"><h2>${words(title)}</h2><p>${size}</p></div>
    <div class="wide"><table>
      <thead><tr><th>Room</th><th>Board by length</th><th>Walls</th><th>Lid</th><th>Level</th><th>Sq ft</th><th>Hung</th><th>Fin.</th></tr></thead>
      ${rooms.map((each) => roomRows(each, ownNotes(each), ticksOf))}
      <tbody>
        ${rooms.length > 1 && html`<tr class="total"><th scope="row">Stock here</th><td colspan="7">${byLength(boards)}</td></tr>`}
        ${spares.length > 0 && html`<tr><th scope="row">The job's spares</th><td colspan="7">${byLength(spares)}</td></tr>`}
      </tbody>
    </table></div>
    ${noteList([...commonNotes, screwNote(rooms.map(({ room }) => room)), progressLine(saved, ticksOf)])}
  </section>`;
}
