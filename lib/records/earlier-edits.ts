import { isNewer } from '@calc/contract';

import { stampOf } from './field-stamps';
import { asPlain, BUILT_ON, STAMPS } from './fields';
import { isBuiltOn } from './history';
import type { Versions } from './judge';
import type { StoredRecord } from './record';

/**
 * How to merge an edit that was still unsent when the app was updated. Neither earlier release logged what it
 * changed, so wherever a value may be lost, that counts as a conflict and is shown.
 */
export function earlierEdit(
  own: StoredRecord,
  theirs: StoredRecord,
): Pick<Versions, 'tiesToMine' | 'mayConflict'> {
  const { base } = own;
  if (base) {
    // Release 2 stamped each field that it changed, but a calculation or a typed line only as a whole.
    const sameStart = isBuiltOn(theirs.body, base);
    return {
      mayConflict: ({ other, inside, coarse, later, ownAround }) =>
        ownAround > 0 && (!later || (inside && !sameStart) || (!coarse && other > 0)),
    };
  }
  // Release 1 stamped nothing. If a later release made the other edit, what differs under one stamp was changed here.
  const stamped = Object.keys(asPlain(asPlain(theirs.body)[STAMPS])).some(
    (path) => stampOf(theirs.body, path) > stampOf(own.body, path),
  );
  return {
    tiesToMine: stamped || BUILT_ON in asPlain(theirs.body) || isNewer(own, theirs),
    mayConflict: ({ own: here, other, later }) => !later || (here > other && other > 0),
  };
}
