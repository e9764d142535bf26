import { colour } from '@/constants/tokens';

import { LOGO_BOX } from './logo-image';
import { cssString, type Markup } from './markup';

/** On every side of a Letter page. */
export const MARGIN_POINTS = 40;

const NAVY = colour.page;
const GREY = '#3F4A5E';
const RULE = '#C5CCD8';
const BAND = '#EDF0F5';
const WARNING = { text: '#6B2400', fill: '#FFF3E6' };

const IN_MARGIN = `font: 9pt Helvetica, Arial, sans-serif; color: ${GREY};`;

/** For iOS, which would add this rule's margins to those of its print options, and can't write in them. */
export const withoutPageRule = (html: string): string => html.replace(/^@page \{$[^]*?^\}$/m, '');

export const paperStyle = (projectName: string): Markup => ({
  markup: `
@page {
  size: letter;
  margin: ${MARGIN_POINTS}pt;
  @top-left { content: ${cssString(projectName)}; ${IN_MARGIN} }
  @bottom-right { content: "Page " counter(page) " of " counter(pages); ${IN_MARGIN} }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { background: white; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { color: ${NAVY}; font: 10pt/1.35 "Helvetica Neue", Helvetica, Roboto, Arial, sans-serif; overflow-wrap: anywhere; }
h1 { font-size: 2em; line-height: 1.15; }
h2 { font-size: 1.3em; margin: 18pt 0 6pt; break-after: avoid; }
h3 { font-size: 1.2em; }
h4, thead th { font-size: 0.85em; letter-spacing: 0.05em; text-transform: uppercase; color: ${GREY}; }
.length { white-space: nowrap; }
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
.tall { break-inside: auto; page-break-inside: auto; }
.tall h4 { break-after: avoid; }
.tall dl > div { justify-content: flex-start; break-inside: avoid; font-size: 1.1em; }
.tall dt { width: 30%; }
.tall dd { text-align: left; }
.tall .sides > * + * { margin-top: 8pt; }
.long .sides, .tall .sides { display: block; }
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
h1 ~ .warning { margin-top: 8pt; }
table + .note, .totals + .note { margin-top: 6pt; }
tr.floor > *, tr.total > * { background: ${BAND}; font-weight: bold; }
tr.floor { break-after: avoid; }
tr.floor > :first-child, tr.total > :first-child, .stocking tr > :first-child { padding-left: 4pt; }
.price { margin-top: 16pt; padding: 10pt 12pt; border: 2pt solid ${NAVY}; border-radius: 8pt; font-size: 1.6em; font-weight: bold; break-inside: avoid; break-before: avoid; }
.under-price { margin-top: 6pt; }
.scope th, .scope td { text-align: left; vertical-align: top; white-space: normal; }
.scope th[scope] { width: 42%; }
.scope .many { break-inside: auto; page-break-inside: auto; }
.scope .amount { text-align: right; white-space: nowrap; font-weight: bold; }
.terms p { white-space: pre-line; }
.terms h2 { margin: 12pt 0 3pt; }
.signing { margin-top: 16pt; break-before: avoid; break-inside: avoid; page-break-inside: avoid; }
.signing .across { align-items: flex-start; margin-top: 30pt; }
.signing .across p { flex: 1; padding-top: 2pt; border-top: 1pt solid ${NAVY}; font-size: 0.9em; color: ${GREY}; }
.signing .across p:first-child { flex: 3; }
.delivery { margin-top: 4pt; font-size: 1.15em; font-weight: bold; }
.delivery.typed { font-weight: normal; white-space: pre-line; }
.stocking { break-inside: avoid; page-break-inside: avoid; }
.stocking th, .stocking td { padding: 2.5pt 4pt; border: 1px solid ${RULE}; text-align: center; }
.stocking tr > :first-child { text-align: left; }
.stocking .wide + .wide { margin-top: 8pt; }
.stocking thead th { text-transform: none; letter-spacing: 0; }
.stocking thead td { border: 0; }
.stocking tr.room > th { padding-left: 12pt; }
.stocking.fine { font-size: 0.75em; line-height: 1.1; }
.stocking.fine th, .stocking.fine td { padding: 0.6pt 2pt; }
.stocking.fine tr.room > th { padding-left: 8pt; }
.for-crew .calculation { margin-top: 10pt; }
.for-crew .gold { padding: 0; background: none; color: black; }
.room-head { align-items: flex-start; break-inside: avoid; }
.room-head h2 { margin-top: 0; font-size: 1.6em; }
.room-head figure { flex: none; max-width: 40%; margin-bottom: -12pt; }
.room-pages { break-before: page; page-break-before: always; }
.floor-page + * { break-before: page; page-break-before: always; }
.floor-page { font-size: 0.9em; line-height: 1.25; }
.floor-page.fine { font-size: 0.72em; line-height: 1.15; }
.floor-page .across { margin: 10pt 0 4pt; align-items: baseline; }
.floor-page h2 { margin: 0; font-size: 16pt; }
.floor-page tbody { border-top: 1px solid ${NAVY}; break-inside: avoid; page-break-inside: avoid; }
.floor-page th, .floor-page td { padding: 0.25em 0 0.25em 0.7em; border: 0; text-align: left; vertical-align: top; white-space: normal; }
.floor-page tr > :first-child { width: 18%; padding-left: 0; }
.floor-page tr > :nth-child(2) { width: 28%; }
.floor-page tr > :nth-child(n + 5) { width: 1%; text-align: center; white-space: nowrap; }
.floor-page tr.remarks > td { width: auto; padding: 0 0 0.3em 1.5em; }
.floor-page tr.total > td { font-weight: normal; }
.floor-page .remarks .note, .floor-page > .note { color: inherit; font-size: 1em; }
.floor-page > .note { margin-top: 4pt; }
.box.done { background: black; }
.surface { display: flex; flex-wrap: wrap; align-items: flex-start; gap: 4pt 12pt; margin-top: 8pt; padding-top: 6pt; border-top: 1pt solid ${NAVY}; break-inside: avoid; page-break-inside: avoid; }
.surface.narrow { display: inline-grid; grid-template-columns: auto 1fr; width: 47%; margin-right: 2%; vertical-align: top; gap: 2pt 8pt; }
.narrow .drawn, .narrow figure { display: contents; }
.narrow h3, .narrow figure > .note { grid-column: 1 / -1; }
.narrow figure > .note { order: 1; font-size: 0.8em; }
.drawn { max-width: 100%; }
.drawn figure { text-align: left; }
.cuts { flex: 1 1 2.4in; width: auto; }
.cuts th, .cuts td { padding-block: 1.5pt; text-align: left; vertical-align: top; white-space: normal; }
.cuts tr > :first-child { width: 0.45in; font-weight: bold; white-space: nowrap; }
.box { display: inline-block; width: 8pt; height: 8pt; border: 1px solid black; }
/* Small enough for two rooms to a page. */
@media print { dl { font-size: 0.9em; line-height: 1.25; } td { padding-block: 2.5pt; white-space: nowrap; } .fine dl { font-size: 0.65em; line-height: 1.05; } }
@media screen { .room-pages, .floor-page + .floor-page { margin-top: 24pt; } .floor-page table { min-width: 620px; } .wide { overflow-x: auto; } .wide th { overflow-wrap: normal; } body { max-width: 8.5in; margin: auto; padding: ${MARGIN_POINTS}pt; font-size: 0.92rem; } }
@media screen and (max-width: 560px) {
  body { padding: 14px; }
  .across { flex-wrap: wrap; gap: 6pt; }
  .logo { max-width: 1.25in; max-height: 0.5in; }
  .sides { display: block; }
  .sides > * + * { margin-top: 8pt; }
  .calculation .gold { max-width: 100%; }
  th, td { padding-left: 6pt; }
  .totals { width: auto; }
  .room-head figure { max-width: 100%; }
  .surface.narrow { width: 100%; }
  .remarks p { max-width: 85vw; }
}`,
});
