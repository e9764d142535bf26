import { colour } from '@/constants/tokens';

import { LOGO_BOX } from './logo-image';
import type { Markup } from './markup';

/** On every side of a Letter page. */
export const MARGIN_POINTS = 40;

const NAVY = colour.page;
const GREY = '#3F4A5E';
const RULE = '#C5CCD8';
const WARNING = { text: '#6B2400', fill: '#FFF3E6' };

const PAGE_NUMBERS = `@bottom-right { content: "Page " counter(page) " of " counter(pages); font: 9pt Helvetica, Arial, sans-serif; color: ${GREY}; }`;

/** For a phone, which numbers the pages after printing. */
export const withoutPageNumbers = (html: string): string => html.replace(PAGE_NUMBERS, '');

export const PAPER_STYLE: Markup = {
  markup: `
@page {
  size: letter;
  margin: ${MARGIN_POINTS}pt;
  ${PAGE_NUMBERS}
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: white; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: ${NAVY}; font: 10pt/1.35 "Helvetica Neue", Helvetica, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
h1 { font-size: 2em; line-height: 1.15; }
h2 { font-size: 1.3em; margin: 18pt 0 6pt; break-after: avoid; }
h3 { font-size: 1.2em; }
h4, thead th { font-size: 0.85em; letter-spacing: 0.05em; text-transform: uppercase; color: ${GREY}; }
.soft { color: ${GREY}; }
.across { display: flex; justify-content: space-between; align-items: center; gap: 12pt; }
.across > * { min-width: 0; }
.letterhead { padding-bottom: 10pt; margin-bottom: 14pt; border-bottom: 2pt solid ${NAVY}; }
.company { font-size: 1.6em; font-weight: bold; line-height: 1.2; }
.logo { flex: none; max-width: ${LOGO_BOX.width}in; max-height: ${LOGO_BOX.height}in; }
.gold { display: inline-block; padding: 3pt 9pt; border-radius: 5pt; background: ${NAVY}; color: ${colour.gold}; font-weight: bold; }
.calculation { margin-bottom: 10pt; padding: 10pt 12pt; border: 1px solid ${RULE}; border-radius: 8pt; break-inside: avoid; page-break-inside: avoid; }
.calculation > * + * { margin-top: 6pt; }
.calculation .gold { flex: none; max-width: 60%; font-size: 1.6em; }
.sides { display: flex; gap: 18pt; }
.sides > * { flex: 1; min-width: 0; }
dl + h4 { margin-top: 6pt; }
dl > div { display: flex; justify-content: space-between; gap: 10pt; padding: 0.75pt 0; border-bottom: 1px solid ${RULE}; }
dt { flex: none; max-width: 55%; color: ${GREY}; }
dd { text-align: right; }
.warning { padding: 4pt 8pt; border-left: 3pt solid ${WARNING.text}; background: ${WARNING.fill}; color: ${WARNING.text}; }
.note { font-size: 0.9em; color: ${GREY}; }
figure { text-align: center; break-inside: avoid; page-break-inside: avoid; }
svg { max-width: 100%; height: auto; font-weight: bold; }
.long .sides { display: block; }
.long dl { margin-bottom: 6pt; font-size: 0.8em; line-height: 1.25; }
.long dl > div, .long dt, .long dd { display: inline; border: 0; }
.long dt { font-weight: bold; }
.long dt::after { content: ":"; }
.long dd { margin-right: 0.8em; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 4pt 0 4pt 12pt; border-bottom: 1px solid ${RULE}; text-align: right; overflow-wrap: break-word; }
tr > :first-child { padding-left: 0; text-align: left; overflow-wrap: anywhere; }
td:last-child .gold { white-space: nowrap; }
tbody th { font-weight: normal; }
.totals { width: 45%; margin: 4pt 0 0 auto; break-inside: avoid; break-before: avoid; }
.totals dl > :last-child * { color: inherit; font-size: 1.2em; font-weight: bold; }
/* Small enough for two rooms to a page. */
@media print { dl { font-size: 0.9em; line-height: 1.25; } td { padding-block: 2.5pt; white-space: nowrap; } .fine dl { font-size: 0.65em; line-height: 1.15; } }
@media screen { body { max-width: 8.5in; margin: auto; padding: ${MARGIN_POINTS}pt; font-size: 0.92rem; } }
@media screen and (max-width: 560px) {
  body { padding: 14px; }
  .across { flex-wrap: wrap; gap: 6pt; }
  .logo { max-width: 1.25in; max-height: 0.5in; }
  .sides { display: block; }
  .sides > * + * { margin-top: 8pt; }
  .calculation .gold { max-width: 100%; }
  th, td { padding-left: 6pt; }
  .totals { width: auto; }
}`,
};
