import { findCalculator } from '@/lib/calculators/catalogue';
import { summaryOf } from '@/lib/calculators/describe';
import type { Piece, HangingPlan, SurfacePlan } from '@/lib/calculators/drywall/plan';
import { planDrawings } from '@/lib/calculators/drywall/plan/scenes';
import { INCH } from '@/lib/calculators/drywall/plan/surfaces';
import { cutNotes, sheetText, sizeOf, tooLargeText } from '@/lib/calculators/drywall/plan/wording';
import { findRoomPlan } from '@/lib/calculators/drywall/room-plan';
import { mapBetweenTaps } from '@/lib/pace';
import { byFloor } from '@/lib/projects/floors';
import type { Job } from '@/lib/projects/job/job';
import { boardFor, boardsText } from '@/lib/projects/job/sheets';
import { isInOrder, titleOf, type Readable } from '@/lib/projects/project';

import { calculationCard } from './calculation-card';
import { drawingFigure } from './drawing';
import { html, words, type Markup } from './markup';
import { noteList, warningList } from './parts';
import { stockingTable } from './tables';

/** In pixels. A drawing is made at the size that it prints, so that its labels keep theirs. */
const [LEAST_WIDTH, CAPTION_WIDTH, PAGE_WIDTH, PIXELS_AN_INCH] = [70, 300, 680, 1.6];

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
  return html`<section class="surface">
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

/** What to hang and stake from, with no money in it. It is made a room at a time, for as long as it is `wanted`. */
export async function forTheCrew({ project, stocking }: Job, wanted?: () => boolean): Promise<Markup> {
  const work = byFloor(project.calculations.filter(isInOrder), ({ floor }) => floor).flatMap(
    ({ items }) => items,
  );
  const cards: Markup[] = [];
  const rooms: Markup[] = [];
  async function addPages(saved: Readable, at: number) {
    const plan = (await findRoomPlan(saved.calculation, wanted))?.hanging?.plan;
    if (plan) rooms.push(roomPages(saved, plan, at));
    else cards.push(calculationCard(saved, at, { toWorkFrom: true }));
  }
  await mapBetweenTaps(work, addPages, wanted);
  return html`${stockingTable(stocking)} ${cards} ${rooms}`;
}
