import { NO_TICKS } from '@/lib/calculation/ticks';
import { findCalculator } from '@/lib/calculators/catalogue';
import { summaryOf } from '@/lib/calculators/describe';
import { standsSheetsUp } from '@/lib/calculators/drywall/crew-notes';
import type { Piece, HangingPlan, SurfacePlan } from '@/lib/calculators/drywall/plan';
import { planDrawings } from '@/lib/calculators/drywall/plan/scenes';
import { INCH } from '@/lib/calculators/drywall/plan/surfaces';
import { cutNotes, sheetText, sizeOf, tooLargeText } from '@/lib/calculators/drywall/plan/wording';
import { findRoomPlan, roomOf } from '@/lib/calculators/drywall/room-plan';
import { mapBetweenTaps } from '@/lib/pace';
import { byFloor, floorTitle } from '@/lib/projects/floors';
import type { TicksOf } from '@/lib/projects/job/catch-up';
import type { Job } from '@/lib/projects/job/job';
import { boardFor, boardsText } from '@/lib/projects/job/sheets';
import { boardsIn } from '@/lib/projects/job/stocking';
import { isInOrder, titleOf, type Readable } from '@/lib/projects/project';
import { folded } from '@/lib/projects/text';

import { calculationCard } from './calculation-card';
import { floorPage, type CrewRoom } from './crew-floor';
import { drawingFigure } from './drawing';
import { html, words, type Markup } from './markup';
import { noteList, warningList } from './parts';

/** In pixels. A drawing is made at the size that it prints, so that its labels keep theirs. */
const [LEAST_WIDTH, CAPTION_WIDTH, PAGE_WIDTH, PIXELS_AN_INCH] = [48, 300, 680, 1.6];

/** In pixels. Two surfaces that are no wider than this share a line with their cut lists. */
const NARROW = 120;

/** Where a piece's board comes from, and which piece is waiting for the rest of it. */
function sourceOf(piece: Piece, plan: HangingPlan): string {
  const pieces = plan.sheets[piece.sheet - 1]?.pieces ?? [];
  const next = pieces[pieces.indexOf(piece) + 1];
  return sheetText(piece) + (next ? `. Keep the rest for ${next.letter}` : '');
}

// prettier-ignore
function surfaceBlock(surfacePlan: SurfacePlan, plan: HangingPlan, title: string, id: string): Markup {
  const width = Math.min(PAGE_WIDTH, Math.max(LEAST_WIDTH, (surfacePlan.surface.length / INCH) * PIXELS_AN_INCH));
  const drawings = planDrawings({ ...plan, surfacePlans: [surfacePlan] }, width);
  const notesOf = (piece: Piece) => [piece.narrow ? 'Narrow piece' : '', ...cutNotes(piece)];
  return html`<section class="surface${width <= NARROW && drawings.length === 1 && ' narrow'}">
    <div class="drawn" style="width: ${String(Math.round(Math.max(width, CAPTION_WIDTH)))}px">${drawings.map((drawing, at) => html`<h3>${words(`${title} · ${drawing.title}`)}</h3>${drawingFigure(drawing, `${id}-${at}`)}`)}</div>
    <table class="cuts">
      <thead><tr><th>Piece</th><th>Cut to</th></tr></thead>
      <tbody>${surfacePlan.pieces.map((piece) => html`<tr>
        <th scope="row"><span class="box"></span> ${piece.letter}</th>
        <td><strong>${words(sizeOf(piece))}</strong> <span class="note">${words(sourceOf(piece, plan))}</span>${noteList(notesOf(piece))}</td>
      </tr>`)}</tbody>
    </table>
  </section>`;
}

// prettier-ignore
function roomPages(saved: Readable, plan: HangingPlan, at: number): Markup {
  const { calculation, floor } = saved;
  const title = titleOf(saved);
  const sketches = findCalculator(calculation.type)?.load().drawingsOf(calculation, 'sketch') ?? [];
  return html`<article class="room-pages">
    <div class="across room-head">
      <div>
        <h2>${words([title, floor].filter(Boolean).join(' · '))}</h2>
        <p>${words(summaryOf(calculation))}</p>
        ${boardsText(boardFor(calculation)).map((line) => html`<p><strong>${words(line)}</strong></p>`)}
        ${warningList(calculation.warnings)}
        ${noteList(tooLargeText(plan.tooLarge))}
      </div>
      ${sketches.map((sketch, index) => drawingFigure(sketch, `sketch-${at}-${index}`))}
    </div>
    ${plan.surfacePlans.filter((each) => each.pieces.length).map((each, index) => surfaceBlock(each, plan, title, `plan-${at}-${index}`))}
  </article>`;
}

type Options = { ticksOf?: TicksOf; drawn?: ReadonlySet<string>; wanted?: () => boolean };

/**
 * What to hang and stake from, with no money in it: a page for each floor, and then the walls of the rooms that are
 * `drawn`. It is made a room at a time, for as long as it is `wanted`.
 */
export async function forTheCrew(
  { project, stocking }: Job,
  { ticksOf = () => NO_TICKS, drawn = new Set(), wanted }: Options = {},
): Promise<Markup> {
  const work = byFloor(project.calculations.filter(isInOrder), ({ floor }) => floor).flatMap(
    ({ items }) => items,
  );
  const cards: Markup[] = [];
  const drawings: Markup[] = [];
  const rooms: CrewRoom[] = [];
  async function add(saved: Readable, at: number) {
    const room = roomOf(saved.calculation);
    if (!room) return cards.push(calculationCard(saved, at, { toWorkFrom: true }));
    const needsPlan = drawn.has(saved.id) || standsSheetsUp(room);
    const plan = needsPlan ? (await findRoomPlan(saved.calculation, wanted))?.hanging?.plan : undefined;
    if (plan && drawn.has(saved.id)) drawings.push(roomPages(saved, plan, at));
    return rooms.push({ saved, room, plan });
  }
  await mapBetweenTaps(work, add, wanted);
  const floors = byFloor(rooms, ({ saved }) => saved.floor);
  const pages = floors.map(({ floor, items }, at) => {
    const sheets = stocking.floors.find((each) => folded(each.floor) === folded(floor))?.sheets;
    return floorPage(
      {
        title: floors.length > 1 || floor ? floorTitle(floor) : 'Rooms',
        rooms: items,
        boards: sheets ? boardsIn(stocking.boards, sheets) : [],
        spares: at === floors.length - 1 ? boardsIn(stocking.boards, stocking.spares) : [],
      },
      ticksOf,
    );
  });
  return html`${pages} ${cards} ${drawings}`;
}
