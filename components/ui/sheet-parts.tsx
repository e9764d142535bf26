import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewProps, type ViewStyle } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useReducedMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colour, corner, gap } from '@/constants/tokens';

import { Overlay } from './Overlay';

// What the keypad shares with every other bottom sheet.

const CLOSING_DRAG = 72;
const CLOSING_SPEED = 900;

export const SHEET_WIDTH = 560;

/** A sheet's short rise, and the drag that closes it. Give `drag` to its head, and `dropped` to its animated view. */
export function useSheetDrag(onClose: () => void) {
  const drop = useSharedValue(useReducedMotion() ? 0 : 32);
  useEffect(() => drop.set(withTiming(0, { duration: 120 })), [drop]);
  const drag = usePanGesture({
    activeOffsetY: 8,
    testID: 'sheet-drag',
    onUpdate: ({ translationY }) => {
      'worklet';
      drop.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY, canceled }) => {
      'worklet';
      if (!canceled && (translationY > CLOSING_DRAG || velocityY > CLOSING_SPEED)) scheduleOnRN(onClose);
      else drop.set(withTiming(0));
    },
  });
  const dropped = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));
  return { drag, dropped };
}

type StageProps = ViewProps & {
  title: string;
  accent?: string;
  /** Leaves the screen behind undimmed, and lets the sheet reach the status bar. */
  clear?: boolean;
  onClose: () => void;
  children: ReactNode;
};

/** The whole screen, with the sheet at its foot. */
export function SheetStage({ title, accent, clear, onClose, children, ...rest }: StageProps) {
  const { top, left, right } = useSafeAreaInsets();
  const margins = { paddingTop: top + (clear ? 0 : gap.xl), paddingLeft: left, paddingRight: right };
  return (
    <GestureHandlerRootView {...rest} style={styles.fill}>
      <Overlay title={title} accent={accent} clear={clear} onClose={onClose} style={[styles.stage, margins]}>
        {children}
      </Overlay>
    </GestureHandlerRootView>
  );
}

type HeadProps = {
  drag: ReturnType<typeof useSheetDrag>['drag'];
  style: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Only a sheet's head drags, so that a sliding glove can't close it. */
export function SheetHead({ drag, style, children }: HeadProps) {
  return (
    <GestureDetector gesture={drag}>
      <View collapsable={false} style={style}>
        <View testID="sheet-handle" style={styles.handle} />
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  surface: {
    borderTopLeftRadius: corner.panel,
    borderTopRightRadius: corner.panel,
    borderTopWidth: 1,
    borderColor: colour.chipEdge,
    backgroundColor: colour.bar,
    boxShadow: `0 -8px 24px ${colour.scrim}`,
  },
  handle: {
    alignSelf: 'center',
    width: 44,
    height: 5,
    marginVertical: gap.xs,
    borderRadius: corner.pill,
    backgroundColor: colour.inputEdge,
  },
});

export const sheetSurface = styles.surface;
