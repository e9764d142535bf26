import { planRoom } from '../surfaces';
import { jobFrom } from '../testing/forms';
import { cutNotes, sizeOf } from './wording';

const cuts = (wall, openings = []) =>
  planRoom(jobFrom({ mode: 'walls', sheet: '4x16', walls: [wall], openings })).surfacePlans[0].pieces.map(
    (piece) => [sizeOf(piece), ...cutNotes(piece)],
  );

it('measures a window on both pieces that it crosses', () => {
  const window = { kind: 'window', position: `4' 0 1/2"`, width: '3', sill: '3', height: '4' };
  expect(cuts({ length: '16' }, [window])).toEqual([
    ['192" × 48"', 'Window: 48 1/2" to 84 1/2" from the left,\n12" to 48" from the top'],
    ['192" × 48"', 'Window: 48 1/2" to 84 1/2" from the left,\n0" to 12" from the top'],
  ]);
});

it('marks both rakes of a gable', () => {
  expect(cuts({ length: '16', height: '4', shape: 'gable', peak: '8' })[0]).toEqual([
    '192" × 48"',
    'Rake: from the lower left corner to the top edge, 96" from the left',
    'Rake: from the lower right corner to the top edge, 96" from the left',
  ]);
});

it('marks a rake that falls to the right', () => {
  // 6" of fall for each foot: the top course ends 8' along, and the next is cut from there to 2' up its end.
  expect(cuts({ length: '12', height: '8', shape: 'raked', rightHeight: '2' })).toEqual([
    ['96" × 48"', 'Rake: from the lower right corner to the upper left corner'],
    ['144" × 48"', 'Rake: from 24" up the right end to the top edge, 96" from the left'],
  ]);
});
