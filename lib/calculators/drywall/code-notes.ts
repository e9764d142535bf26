import { BOARD_TYPES, isFiveEighths, isOverlay, isThin } from './boards';
import type { RoomInput } from './fields';
import type { Takeoff } from './takeoff';

/** From the International Residential Code. A warning means that the board as ordered would not pass. */
export function codeNotes(room: RoomInput, areas: Takeoff): { notes: string[]; warnings: string[] } {
  const notes: string[] = [];
  const warnings: string[] = [];
  const ceilings = areas.parts
    .filter(({ kind, area }) => kind !== 'wall' && area.gt(0))
    .map(({ covering }) => covering);
  const notTypeX = ceilings.find(({ type }) => type !== 'typeX');
  const thin = areas.parts.flatMap(({ covering, area }) =>
    isThin(covering.type) && area.gt(0) ? covering : [],
  );

  if (room.use.startsWith('garage') || room.openings.some(({ kind }) => kind === 'garage')) {
    notes.push(
      'Garage: the wall shared with the house takes 1/2" board or thicker on the garage side (IRC R302.6).',
    );
    if (room.use !== 'garageUnder') {
      notes.push('If there are rooms above this garage, its ceiling takes 5/8" Type X (IRC R302.6).');
    } else if (!ceilings.length) {
      warnings.push(
        'This order has no ceiling. A garage ceiling under rooms must be 5/8" Type X (IRC R302.6).',
      );
    } else if (notTypeX) {
      warnings.push(
        `A garage ceiling under rooms must be 5/8" Type X (IRC R302.6). This order has ${BOARD_TYPES[notTypeX.type].label} there.`,
      );
    } else {
      notes.push(
        'A garage ceiling under rooms takes 5/8" Type X, fastened every 6" (IRC R302.6 and R702.3.5).',
      );
    }
  }

  if (
    ceilings.some(
      ({ type, spacing }) => !isFiveEighths(type) && !isThin(type) && type !== 'ceiling' && spacing === '24',
    )
  ) {
    notes.push(
      '1/2" board on 24" ceiling framing must run across the joists. Under water-based texture, use 5/8" or sag-resistant 1/2" (IRC R702.3.5).',
    );
  }
  if (thin.some(isOverlay))
    notes.push(
      '1/4" board goes over a solid surface, such as old plaster. The 1 5/8" screws reach the framing through 3/4" of that; use longer ones for more.',
    );
  if (thin.some(({ type, spacing }) => type === 'threeEighths' && spacing === '24'))
    warnings.push(
      '3/8" board on bare framing needs it 16" on center or closer (IRC R702.3.5). This framing is 24".',
    );
  return { notes, warnings };
}
