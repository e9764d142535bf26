import fc from 'fast-check';

import { labelPiece, partsOf } from './labels';
import { anyRoom, shapedRoom } from './testing/rooms';
import { oneCeiling, oneWall, planOf } from './testing/surfaces';

it('letters every piece, on the piece and clear of its openings where there is room', () => {
  fc.assert(
    fc.property(fc.oneof(anyRoom, shapedRoom), fc.constantFrom(1.15, 2, 3), (room, pointsPerInch) => {
      const misplaced = planOf(room)
        .surfacePlans.flatMap(({ pieces }) => pieces)
        .filter((piece) => {
          const { x, y, lines, outside } = labelPiece(piece, pointsPerInch / 16);
          const on = (box) => x > box.x0 && x < box.x1 && y > box.y0 && y < box.y1;
          const placed = outside ? Number.isFinite(x + y) : on(piece) && !piece.surface.openings.some(on);
          return !placed || lines[0].split(' ')[0] !== piece.letter;
        });
      expect(misplaced).toEqual([]);
    }),
    { seed: 8, numRuns: 40 },
  );
});

it("draws a 40' ceiling whole, and a 190' wall in parts that hold each piece once", () => {
  const piecesOf = (room) => planOf(room).surfacePlans[0].pieces;
  expect(partsOf(piecesOf(oneCeiling({ length: 480, width: 480 })))).toHaveLength(1);
  const pieces = piecesOf(oneWall({ length: 2280, height: 96 }));
  expect(partsOf(pieces)).toHaveLength(4);
  expect(new Set(partsOf(pieces).flat())).toEqual(new Set(pieces));
});
