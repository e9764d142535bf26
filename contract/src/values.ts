import * as v from 'valibot';

const LATEST_DATE = 8.64e15;

export const Identifier = v.pipe(
  v.string('An id must be text.'),
  v.regex(/^[\w.:-]{1,100}$/, 'An id is 1 to 100 letters, digits, dots, colons or dashes.'),
);

const NOT_A_TIME = 'A time is whole milliseconds since 1970.';

export const Instant = v.pipe(
  v.number(NOT_A_TIME),
  v.integer(NOT_A_TIME),
  v.minValue(0, NOT_A_TIME),
  v.maxValue(LATEST_DATE, NOT_A_TIME),
);

/**
 * How finely a release merges. Release 1 sends whole records and no `base`, release 2 merges by field, and neither
 * names itself. Once an account has been written at one level, a lower one is refused, and keeps its edits until updated.
 */
export const PROTOCOL = 3;
export const Protocol = v.optional(
  v.pipe(
    v.number(),
    v.integer(),
    v.minValue(1),
    v.maxValue(PROTOCOL, 'The server needs updating before it can sync this app.'),
  ),
);
