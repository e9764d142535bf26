import { drywall } from '@/lib/calculators/drywall';
import { rightAngle } from '@/lib/calculators/right-angle';
import { viewOfSize } from '@/lib/drawing/scene';
import { calculate } from '@/testing/calculate';

import { drawingFigure } from './drawing';

it("prints a room's plan from its stored calculation alone", () => {
  const room = calculate('drywall', { length: 8, width: 8, height: 8, ceiling: 'yes' });
  const drawings = drywall.drawingsOf(room, 'plan');
  expect(drawings.map(({ title }) => title)).toEqual(['Ceiling', 'Wall 1', 'Wall 2', 'Wall 3', 'Wall 4']);
  // An 8' square is two whole sheets.
  expect(drawingFigure(drawings[0], 'a').markup.match(/>96&#34; × 48&#34;</g)).toHaveLength(2);
});

it("prints a corner's stakes and diagonal", () => {
  const [drawing] = rightAngle.drawingsOf(calculate('right-angle', { a: 16, b: 12 }), 'sketch');
  const labels = [...drawingFigure(drawing, 'a').markup.matchAll(/>([^<]+)<\/text>/g)].map(
    ([, text]) => text,
  );
  expect(labels).toEqual(expect.arrayContaining(['A', 'B', 'D', 'BD 20&#39;']));
});

it("keeps a user's words as text", () => {
  const text = '</text><script>"';
  const label = { kind: 'label', at: { x: 0, y: 0 }, text, size: 12, tone: 'ink' };
  const { markup } = drawingFigure(
    { title: '', notes: [text], scene: { view: viewOfSize(9, 9), shapes: [label], words: text } },
    'a',
  );
  expect(markup).not.toContain('<script>');
  expect(markup.match(/<\/text>/g)).toHaveLength(1);
});
