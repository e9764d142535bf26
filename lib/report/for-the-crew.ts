import { findCalculator } from '@/lib/calculators/catalogue';
import { summaryOf } from '@/lib/calculators/describe';
import type { Piece, HangingPlan, SurfacePlan } from '@/lib/calculators/drywall/plan';
import { planDrawings } from '@/lib/calculators/drywall/plan/scenes';
import { INCH } from '@/lib/calculators/drywall/plan/surfaces';
import { cutNotes, sheetText, sizeOf, tooLargeText } from '@/lib/calculators/drywall/plan/wording';
import { byFloor } from '@/lib/projects/floors';
import type { Job } from '@/lib/projects/job/job';
import type { RoomInPlan } from '@/lib/projects/job/room-plans';
import { boardsIn, boardsText } from '@/lib/projects/job/stocking';
import { isInOrder, titleOf, type Readable } from '@/lib/projects/project';
import type { Steps } from '@/lib/steps';

import { calculationCard } from './calculation-card';
import { drawingFigure } from './drawing';
import { html, words, type Markup } from './markup';
import { noteList, warningList } from './parts';
import { stockingTable } from './tables';

/** In pixels. A drawing is made at the size that it prints, so that its labels keep theirs. */
const [LEAST_WIDTH, CAPTION_WIDTH, PAGE_WIDTH, PIXELS_AN_INCH] = [70, 300, 680, 1.6];

type RoomName = (roomId: string) => string;

/** Where a piece's board comes from, and who is waiting for the rest of it. */
function sourceOf(piece: Piece, plan: HangingPlan, roomName: RoomName): string {
  const pieces = plan.sheets[piece.sheet - 1]?.pieces ?? [];
  const at = pieces.indexOf(piece);
  const elsewhere = (other?: Piece) =>
    other && other.surface.roomId !== piece.surface.roomId && roomName(other.surface.roomId);
  const [before, next] = [pieces[at - 1], pieces[at + 1]];
  return [
    sheetText(piece) + (elsewhere(before) ? `, from ${elsewhere(before)}` : ''),
    next && `Keep the rest for ${[next.letter, elsewhere(next)].filter(Boolean).join(' in ')}`,
  ]
    .filter(Boolean)
    .join('. ');
}

// prettier-ignore
function surfaceBlock(surfacePlan: SurfacePlan, plan: HangingPlan, roomName: RoomName, title: string, id: string): Markup {
  const width = Math.min(PAGE_WIDTH, Math.max(LEAST_WIDTH, (surfacePlan.surface.length / INCH) * PIXELS_AN_INCH));
  const drawings = planDrawings({ ...plan, surfacePlans: [surfacePlan] }, width);
  const notesOf = (piece: Piece) => [piece.narrow ? 'Narrow piece' : '', ...cutNotes(piece)];
  return html`<section class="surface">
    <div class="drawn" style="width: ${String(Math.round(Math.max(width, CAPTION_WIDTH)))}px">${drawings.map((drawing, at) => html`<h3>${words(`${title} · ${drawing.title}`)}</h3>${drawingFigure(drawing, `${id}-${at}`)}`)}</div>
    <table class="cuts">
      <thead><tr><th>Piece</th><th>Cut to</th></tr></thead>
      <tbody>${surfacePlan.pieces.map((piece) => html`<tr>
        <th scope="row"><span class="box"></span> ${piece.letter}</th>
        <td><strong>${words(sizeOf(piece))}</strong> <span class="note">${words(sourceOf(piece, plan, roomName))}</span>${noteList(notesOf(piece))}</td>
      </tr>`)}</tbody>
    </table>
  </section>`;
}

// prettier-ignore
function roomPages(job: Job, saved: Readable, { plan, roomId }: RoomInPlan, roomName: RoomName, at: number): Markup {
  const { calculation, floor } = saved;
  const title = titleOf(saved);
  const sheets = job.stocked.get(saved.id)?.sheets;
  const sketches = findCalculator(calculation.type)?.load().drawingsOf(calculation, 'sketch') ?? [];
  const isOwn = ({ surface }: Pick<SurfacePlan, 'surface'>) => surface.roomId === roomId;
  return html`<article class="room-pages">
    <div class="across room-head">
      <div>
        <h2>${words([title, floor].filter(Boolean).join(' · '))}</h2>
        <p>${words(summaryOf(calculation))}</p>
        ${(sheets ? boardsText(boardsIn(job.stocking.boards, sheets)) : ['Hung from offcuts']).map((line) => html`<p><strong>${words(line)}</strong></p>`)}
        ${warningList(calculation.warnings)}
        ${noteList(tooLargeText(plan.tooLarge.filter(isOwn)))}
      </div>
      ${sketches.map((sketch, index) => drawingFigure(sketch, `sketch-${at}-${index}`))}
    </div>
    ${plan.surfacePlans.filter((each) => isOwn(each) && each.pieces.length).map((each, index) => surfaceBlock(each, plan, roomName, title, `plan-${at}-${index}`))}
  </article>`;
}

/** What to hang and stake from, with no money in it. `plans` has the drawn rooms' plans, by calculation id. */
export function* forTheCrew(job: Job, plans: ReadonlyMap<string, RoomInPlan>): Steps<Markup> {
  const work = byFloor(job.project.calculations.filter(isInOrder), ({ floor }) => floor).flatMap(
    ({ items }) => items,
  );
  const titles = new Map(work.map((saved) => [saved.id, titleOf(saved)]));
  const roomName = (id: string) => titles.get(id) ?? 'another room';
  const cards: Markup[] = [];
  const rooms: Markup[] = [];
  for (const [at, saved] of work.entries()) {
    const plan = plans.get(saved.id);
    if (plan) rooms.push(roomPages(job, saved, plan, roomName, at));
    else cards.push(calculationCard(saved, at, { toWorkFrom: true }));
    yield;
  }
  return html`${stockingTable(job.stocking)} ${cards} ${rooms}`;
}
