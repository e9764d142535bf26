import { viewOfSize } from './scene';
import { svgNodes } from './svg';

const colours = { ink: 'black', guide: 'grey', solid: 'white' };
const drawn = (...shapes) =>
  svgNodes({ view: viewOfSize(9, 9), shapes, words: '' }, { colours, fontFamily: '', id: 'a' }).map(
    ({ attributes }) => attributes.d,
  );
const upright = (x, paint) => ({
  kind: 'line',
  points: [
    { x, y: 0 },
    { x, y: 5 },
  ],
  stroke: 'ink',
  ...paint,
});
const box = (paint) => ({ kind: 'rect', bounds: viewOfSize(4, 2), ...paint });

it('draws a run of lines in one paint as one path, and keeps their order', () => {
  expect(drawn(upright(1), upright(2), upright(3, { dash: [1, 2] }), upright(4))).toEqual([
    'M1,0L1,5M2,0L2,5',
    'M3,0L3,5',
    'M4,0L4,5',
  ]);
});

it("keeps apart shapes whose fill would hide the one before's edge", () => {
  const edged = box({ fill: 'solid', stroke: 'ink' });
  expect(drawn(edged, edged)).toEqual(['M0,0h4v2h-4z', 'M0,0h4v2h-4z']);
});
