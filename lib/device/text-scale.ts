import { PixelRatio } from 'react-native';

/** How much larger than normal the user likes text. Layouts widen their columns by it. */
export const textScale = (): number => PixelRatio.getFontScale();

/** The system enlarges text itself. */
export const fontSize = (points: number): number => points;
