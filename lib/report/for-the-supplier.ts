import type { SupplierOrder } from '@/lib/projects/orders/ordered';
import {
  amountText,
  deliveryDetails,
  linesOf,
  orderTitle,
  stockingOfOrder,
  withdrawalText,
} from '@/lib/projects/orders/wording';

import type { Document } from './document';
import { html, words } from './markup';
import { gold } from './parts';
import { stockingTable } from './tables';

/** It reads nothing but the order, so one that was sent prints as it first did. */
// prettier-ignore
export function forTheSupplier(order: SupplierOrder): Document {
  const { date, content } = order;
  const { name, from, note, warning } = content;
  const lines = linesOf(content);
  const body = html`${deliveryDetails(content).map((detail) => html`<p class="delivery">${detail}</p>`)}
    ${note && html`<p class="delivery typed">Note: ${note}</p>`}
    <h2>Order list</h2>
    ${lines.length ? html`<table>
      <thead><tr><th>Material</th><th>Quantity</th></tr></thead>
      <tbody>${lines.map((line) => html`<tr>
        <th scope="row">${words(line.name)}</th><td>${gold(amountText(line.quantity, line.units))}</td>
      </tr>`)}</tbody>
    </table>` : html`<p>Nothing is left to order.</p>`}
    ${stockingTable(stockingOfOrder(content))}`;
  return { name, kind: orderTitle(order), date, from, details: [], warning: withdrawalText(order) || warning, body };
}
