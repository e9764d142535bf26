/** In inches. Two tapings of one wall can differ by this much, so walls only have to meet this nearly. */
export const TAPE_SLACK = 2;
