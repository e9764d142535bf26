import { goldQuantity } from '@/lib/calculation/calculation';
import { summaryOf } from '@/lib/calculators/describe';
import { byFloor } from '@/lib/projects/floors';
import { roomWords, type Job } from '@/lib/projects/job/job';
import { roomOf } from '@/lib/projects/job/room-facts';
import { formatMoney } from '@/lib/projects/money';
import { canReopen, isInOrder, titleOf, typeTitle, type Readable } from '@/lib/projects/project';

import { html, words, type Markup } from './markup';
import { gold } from './parts';

/** The same count as the project's row shows, so that the bid and a change order agree. */
function quantityOf(job: Job, { id, calculation }: Readable): string {
  if (job.order.planned.has(id) && !job.stocked.has(id)) return 'From offcuts';
  return roomWords(job, id).quantity ?? goldQuantity(calculation);
}

function scopeRow(job: Job, saved: Readable): Markup {
  const { label, calculation } = saved;
  const finish = roomOf(calculation)?.finish;
  const work = [
    label && typeTitle(saved),
    canReopen(saved) && summaryOf(calculation),
    finish && `Finish\u00a0level\u00a0${finish}`,
  ];
  // prettier-ignore
  return html`<tr>
    <th scope="row"><strong>${words(titleOf(saved))}</strong><p class="note">${words(work.filter(Boolean).join(' · '))}</p></th>
    <td>${gold(quantityOf(job, saved))}</td>
  </tr>`;
}

/** What is to be done, and one price. No cost, rate, typed line or markup can reach it. */
// prettier-ignore
export function forTheClient(job: Job): Markup {
  const { project, bid: { price } } = job;
  const floors = byFloor(project.calculations.filter(isInOrder), ({ floor }) => floor);
  return html`${floors.length > 0 && html`<h2>Scope of work</h2>
    <table><tbody>${floors.map(({ floor, items }) => html`
      ${floor && html`<tr class="floor"><th colspan="2">${floor}</th></tr>`}
      ${items.map((saved) => scopeRow(job, saved))}`)}
    </tbody></table>`}
    ${price !== null && html`<p class="price across"><span>Price</span> <span>${formatMoney(price)}</span></p>`}`;
}
