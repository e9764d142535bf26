import { StyleSheet } from 'react-native';

/** Covers its parent and lets taps through. It clips its own children, since a browser would scroll to reach them. */
export const { clippedCover } = StyleSheet.create({
  clippedCover: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'box-none' },
});
