import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SHEET_WIDTH } from '@/components/ui/sheet-parts';
import { gap, size } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';

import { KEY_GAP, PADS } from './pads';

/** How the keypad is laid out, so that all of it is in view and nothing has to scroll. */
export type Fit = {
  /** The keys' width where they stand beside the readout, as on a phone on its side. The fields show above it. */
  keysBeside: number | null;
  /** How much width the screen behind gives up to them. One with two columns has its inputs on the left already. */
  widthTaken: number;
  /** How far the readout's words follow the text size. */
  textGrowth: number;
  readoutWidth: number;
  /** The height that what was typed can take, with any buttons under it, before the sheet would cover its field. */
  roomForExpression: number;
};

const PAD_HEIGHT = PADS.length.length * (size.key + KEY_GAP) - KEY_GAP;

/** The title bar, a field, the readout and a row of buttons: what doesn't grow with the text size, and what does. */
const ABOVE_KEYS = { fixed: 170, text: 80 };
/** The title bar and margins, the field, and the readout's name and preview. */
const BESIDE_EXPRESSION = { fixed: 100, field: 30, readout: 58 };
const CRAMPED_GROWTH = 1.3;
const KEYS_BESIDE = { least: 320, most: 400 };

export function useFit(): Fit {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  const scale = textScale();
  const roomy = height >= PAD_HEIGHT + ABOVE_KEYS.fixed + ABOVE_KEYS.text * scale;
  const textGrowth = roomy ? scale : Math.min(scale, CRAMPED_GROWTH);
  const { fixed, field, readout } = BESIDE_EXPRESSION;
  const left = height - fixed - field * scale - readout * textGrowth;

  if (roomy || width < height) {
    const readoutWidth = Math.min(width, SHEET_WIDTH);
    return {
      keysBeside: null,
      widthTaken: 0,
      textGrowth,
      readoutWidth,
      roomForExpression: left - PAD_HEIGHT,
    };
  }
  const keysBeside = Math.min(KEYS_BESIDE.most, Math.max(KEYS_BESIDE.least, width / 2 - gap.xxl));
  const widthTaken = window.width < size.tablet * scale ? keysBeside : 0;
  return { keysBeside, widthTaken, textGrowth, readoutWidth: width - keysBeside, roomForExpression: left };
}
