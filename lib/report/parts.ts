import type { Row } from '@/lib/calculation/calculation';

import { html, words, type Markup } from './markup';

// Small pieces that every document uses. The markup is laid out by hand: spaces between inline elements show.

// prettier-ignore
export const rowList = (rows: readonly Row[]): Markup[] =>
  rows.map(({ label, value }) => html`<div><dt>${words(label)}</dt> <dd>${words(value)}</dd> </div>`);

export const warningList = (warnings: readonly string[]): Markup[] =>
  warnings
    .filter(Boolean)
    .map((warning) => html`<p class="warning"><strong>Warning:</strong> ${words(warning)}</p>`);

export const noteList = (notes: readonly string[]): Markup[] =>
  notes.filter(Boolean).map((note) => html`<p class="note">${words(note)}</p>`);

export const gold = (quantity: string): Markup => html`<span class="gold">${words(quantity)}</span>`;
