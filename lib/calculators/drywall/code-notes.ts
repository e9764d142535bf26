import type { RoomInput } from './fields';
import type { Takeoff } from './takeoff';

/** From the International Residential Code. A warning means that the board as ordered would not pass. */
export function codeNotes(room: RoomInput, areas: Takeoff): { notes: string[]; warnings: string[] } {
  const notes: string[] = [];
  const warnings: string[] = [];
  const ceilings = areas.parts
    .filter(({ kind, area }) => kind !== 'wall' && area.gt(0))
    .map(({ covering }) => covering);
  const halfInch = ceilings.filter(({ type }) => type !== 'typeX');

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
    } else if (halfInch.length) {
      warnings.push(
        'A garage ceiling under rooms must be 5/8" Type X (IRC R302.6). This order has 1/2" there.',
      );
    } else {
      notes.push(
        'A garage ceiling under rooms takes 5/8" Type X, fastened every 6" (IRC R302.6 and R702.3.5).',
      );
    }
  }

  if (halfInch.some(({ type, spacing }) => type !== 'ceiling' && spacing === '24')) {
    notes.push(
      '1/2" board on 24" ceiling framing must run across the joists. Under water-based texture, use 5/8" or sag-resistant 1/2" (IRC R702.3.5).',
    );
  }
  return { notes, warnings };
}
