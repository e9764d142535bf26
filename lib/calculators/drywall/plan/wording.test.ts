import { oneCeiling, oneWall, planOf } from './testing/surfaces';
import { cutNotes, sizeOf } from './wording';

const notesOf = (room) =>
  planOf(room).surfacePlans[0].pieces.map((piece) => [sizeOf(piece), ...cutNotes(piece)]);
const cuts = (wall, holes = []) => notesOf(oneWall({ height: 96, ...wall, holes }, { size: '4x16' }));

it('measures a window on both pieces that it crosses', () => {
  const window = { label: 'Window', left: 48.5, right: 84.5, bottom: 36, top: 84 };
  expect(cuts({ length: 192 }, [window])).toEqual([
    ['192" × 48"', 'Window: 48 1/2" to 84 1/2" from the left,\n12" to 48" from the top'],
    ['192" × 48"', 'Window: 48 1/2" to 84 1/2" from the left,\n0" to 12" from the top'],
  ]);
});

it('marks both rakes of a gable', () => {
  expect(cuts({ length: 192, height: 48, peak: 96 })[0]).toEqual([
    '192" × 48"',
    'Rake: from the lower left corner to the top edge, 96" from the left',
    'Rake: from the lower right corner to the top edge, 96" from the left',
  ]);
});

it('marks a rake that falls to the right', () => {
  // 6" of fall for each foot: the top course ends 8' along, and the next is cut from there to 2' up its end.
  expect(cuts({ length: 144, rightHeight: 24 })).toEqual([
    ['96" × 48"', 'Rake: from the lower right corner to the upper left corner'],
    ['144" × 48"', 'Rake: from 24" up the right end to the top edge, 96" from the left'],
  ]);
});

it('marks a notch and a 45° corner on a ceiling', () => {
  const outline = [
    [0, 0],
    [0, 96],
    [100, 96],
    [100, 72],
    [180, 72],
    [180, 24],
    [156, 0],
  ];
  expect(notesOf(oneCeiling({ length: 180, width: 96, outline }, { size: '4x16' }))).toEqual([
    ['180" × 48"', 'Notch: from 100" along the top edge, to 100" along and 24" up, to 24" up the right end'],
    ['180" × 48"', 'Cut: from 24" up the right end, to 156" along the bottom edge'],
  ]);
});
