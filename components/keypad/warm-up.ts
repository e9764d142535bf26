import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Sheet } from '@/components/ui/Sheet';

import { Keys } from './Keys';
import { Readout } from './Readout';

/** A module runs when it is first named, and a sheet's libraries are too large to leave to the first tap. */
export const warmUpKeypad = (): (() => unknown)[] => [
  () => useSharedValue,
  () => [Animated.View, useAnimatedStyle, withTiming],
  () => [GestureDetector, usePanGesture],
  () => [Sheet, Readout, Keys],
];
