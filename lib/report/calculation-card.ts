import { goldQuantity, type Section } from '@/lib/calculation/calculation';
import { findCalculator } from '@/lib/calculators/catalogue';
import { describeInputs } from '@/lib/calculators/describe';
import { titleOf, typeTitle, type SavedCalculation } from '@/lib/projects/project';
import { isCounted } from '@/lib/projects/trades';

import { drawingFigure } from './drawing';
import { html, words, type Markup } from './markup';
import { noteList, rowList, warningList } from './parts';

// Past this many lines in a column, a calculation's rows run on as text, so that it still fits one page.
const MAX_LINES = 32;
// Past this many, they need fine print too.
const MAX_RUN_ON_LINES = 160;
const CHARACTERS_A_LINE = 44;

const linesOf = (sections: Section[]) =>
  sections
    .flatMap(({ title, rows }) => [title, ...rows.map(({ label, value }) => label + value)])
    .reduce((lines, text) => lines + Math.ceil(text.length / CHARACTERS_A_LINE), 0);

// prettier-ignore
const column = (sections: Section[]) => html`<div>${sections
  .filter(({ rows }) => rows.length)
  .map(({ title, rows }) => html`<h4>${title}</h4><dl>${rowList(rows)}</dl>`)}</div>`;

type Options = {
  /** For a room whose order is not its gold quantity. */
  ordered?: string;
  /** The results come first, with a line for each, however many pages that takes. */
  toWorkFrom?: boolean;
};

/** One calculation in full. `at` must be unique in the document. */
export function calculationCard(
  saved: SavedCalculation,
  at: number,
  { ordered = '', toWorkFrom }: Options = {},
): Markup {
  const { label, excluded, calculation } = saved;
  if (!calculation) {
    return html`<article class="calculation">
      <h3>${titleOf(saved)}</h3>
      <p class="soft">Saved by a newer version of the app, which is needed to print it.</p>
    </article>`;
  }
  const { results, warnings } = calculation;
  const sides = [
    [{ title: 'Inputs', rows: describeInputs(calculation) }],
    [{ title: 'Results', rows: results.figures }, ...results.sections],
  ];
  // A plain box of a room says nothing that its length and width don't, and would take a page to itself.
  const isBox = calculation.inputs.mode === 'room' && calculation.type === 'drywall';
  const sketches =
    (!isBox && findCalculator(calculation.type)?.load().drawingsOf(calculation, 'sketch')) || [];
  const lines = Math.max(...sides.map(linesOf));
  const overflow = toWorkFrom ? ' tall' : lines > MAX_RUN_ON_LINES ? ' long fine' : ' long';
  const caption = [
    label && typeTitle(saved),
    saved.floor,
    excluded
      ? `${isCounted(saved) ? 'Measured for other trades' : 'Alternative'}, not in the order list`
      : results.goldLabel,
  ];
  return html`<article class="calculation${lines > MAX_LINES && overflow}">
    <div class="across">
      <div>
        <h3>${words(titleOf(saved))}</h3>
        <p class="soft">${caption.filter(Boolean).join(' · ')}</p>
      </div>
      <p class="gold">${words(goldQuantity(calculation))}</p>
    </div>
    <p>${words(results.sentence)} ${ordered && html`<strong>${words(ordered)}</strong>`}</p>
    ${warningList(warnings)}
    ${sketches.map((sketch, index) => drawingFigure(sketch, `sketch-${at}-${index}`))}
    <div class="sides">${(toWorkFrom ? sides.reverse() : sides).map(column)}</div>
    ${noteList([...results.notes, results.materials.length || toWorkFrom ? '' : 'It adds nothing to the order.'])}
  </article>`;
}
