import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { SheetStage } from '@/components/ui/sheet-parts';

import { Keys } from './Keys';
import { Readout } from './Readout';

/** Loads the sheet's large libraries before the first tap. With inline requires, naming an import loads it. */
export const warmUpKeypad = (): (() => unknown)[] => [
  () => useSharedValue,
  () => [Animated.View, useAnimatedStyle, withTiming],
  () => [GestureDetector, usePanGesture],
  () => [SheetStage, Readout, Keys],
];
