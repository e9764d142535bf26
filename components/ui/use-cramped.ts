import { useWindowDimensions } from 'react-native';

import { textScale } from '@/lib/device/text-scale';

/** At the usual text size, the least height that has room for more than one row of buttons in a footer. */
const ROOMY_HEIGHT = 440;

/** With large text, or on a phone on its side, a footer keeps only the main action. */
export const useIsCramped = (): boolean => useWindowDimensions().height < ROOMY_HEIGHT * textScale();
