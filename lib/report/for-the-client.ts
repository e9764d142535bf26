import { goldQuantity } from '@/lib/calculation/calculation';
import { summaryOf } from '@/lib/calculators/describe';
import { byFloor } from '@/lib/projects/floors';
import type { Job } from '@/lib/projects/job/job';
import { roomWords } from '@/lib/projects/job/sheets';
import { formatMoney } from '@/lib/projects/money';
import {
  calculatorOf,
  canReopen,
  isInOrder,
  titleOf,
  typeTitle,
  type Readable,
} from '@/lib/projects/project';

import { html, words, type Markup } from './markup';
import { gold } from './parts';

function scopeRow(saved: Readable): Markup {
  const { label, calculation } = saved;
  const calculator = calculatorOf(calculation);
  const input = calculator?.inputOf(calculation);
  const work = [
    label && typeTitle(saved),
    canReopen(saved) && summaryOf(calculation),
    !!input && calculator?.job?.scope(input).work,
  ];
  // prettier-ignore
  return html`<tr>
    <th scope="row"><strong>${words(titleOf(saved))}</strong><p class="note">${words(work.filter(Boolean).join(' · '))}</p></th>
    <td>${gold(roomWords(calculation).quantity ?? goldQuantity(calculation))}</td>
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
      ${items.map(scopeRow)}`)}
    </tbody></table>`}
    ${price !== null && html`<p class="price across"><span>Price</span> <span>${formatMoney(price)}</span></p>`}`;
}
