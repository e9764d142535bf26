import { withHardSpaces } from './typeset';

// An underscore stands for a space that can't break.
it.each([
  `It is 16'_4_1/8" long, or 10'_0_1/2" by 8'_6".`,
  `12' × 10' × 7_9/16"`,
  `1,200'_3" and 57'_2.76"`,
  `12'_6 + 9'_4_1/2 − 3'_53/8`,
  `3_1/2' of wall`,
  `Lot 4 1/6/2027, 12 sheets of 4×8`,
])('keeps each length of %s on one line', (marked) => {
  expect(withHardSpaces(marked.replace(/_/g, ' '))).toBe(marked.replace(/_/g, '\u00A0'));
});
