import type { Values } from '@/lib/forms/fields';

import type { ROOM_FIELDS } from './fields';

/** A form's values, with each mode's own measurements there only in that mode. A tally has no measurements. */
export type ByMode<All extends Record<OwnSize, unknown>> = Omit<All, 'mode' | OwnSize> &
  (
    | ({ mode: 'room' } & Pick<All, 'length' | 'width'>)
    | { mode: 'walls' }
    | ({ mode: 'perimeter' } & Pick<All, 'perimeter'>)
    | ({ mode: 'area' } & Pick<All, 'wallArea'>)
    | { mode: 'tally' }
  );
type OwnSize = 'length' | 'width' | 'perimeter' | 'wallArea';

/** A measured room, whatever is to cover it. Lengths are in inches, and areas in square feet. */
export type Room = ByMode<Values<typeof ROOM_FIELDS>>;
export type MeasuredOpening = Room['openings'][number];
export type RoomExtra = Room['extras'][number];

/** Whether its walls are known one by one, and not only by a total. */
export const hasShape = ({ mode }: { mode?: unknown }): boolean => mode === 'room' || mode === 'walls';
