import { useEffect, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { GestureDetector, GestureHandlerRootView, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { colour, corner, gap } from '@/constants/tokens';
import { goBack } from '@/stores/app/navigation';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { Overlay } from './Overlay';

const CLOSING_DRAG = 72;
const CLOSING_SPEED = 900;

type Props = {
  title: string;
  accent?: string;
  /** In place of the title and its close button. It can be dragged too. */
  header?: ReactNode;
  /** Stays put under the scrolling content. */
  footer?: ReactNode;
  /** For the keypad: no scrim, and narrow margins. */
  tight?: boolean;
  onClose?: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
  testID?: string;
  children: ReactNode;
};

/** A bottom sheet, for a route under app/(modals). Only its head drags, so a sliding glove can't close it. */
export function BottomSheet({
  title,
  accent,
  header,
  footer,
  tight,
  onClose = goBack,
  onLayout,
  testID,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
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
  const margins = tight ? styles.tight : styles.roomy;

  return (
    <GestureHandlerRootView style={styles.fill}>
      <Overlay
        title={title}
        accent={accent}
        clear={tight}
        onClose={onClose}
        style={[
          styles.stage,
          { paddingTop: insets.top + gap.xl, paddingLeft: insets.left, paddingRight: insets.right },
        ]}
      >
        <Animated.View
          testID={testID}
          onLayout={onLayout}
          style={[styles.sheet, { paddingBottom: insets.bottom + gap.sm }, dropped]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={margins}>
              <View testID="sheet-handle" style={styles.handle} />
              {header ?? (
                <View style={styles.titleRow}>
                  <AppText
                    variant="title"
                    role="heading"
                    aria-level={1}
                    numberOfLines={2}
                    style={styles.title}
                  >
                    {title}
                  </AppText>
                  <IconButton
                    look="plain"
                    icon="close"
                    label="Close"
                    onPress={onClose}
                    testID="sheet-close"
                  />
                </View>
              )}
            </View>
          </GestureDetector>
          <ScrollView
            bounces={false}
            tabIndex={tight ? undefined : 0}
            keyboardShouldPersistTaps="always"
            style={styles.scroll}
            contentContainerStyle={[margins, !tight && styles.body]}
          >
            {children}
          </ScrollView>
          {footer && <View style={[margins, styles.body]}>{footer}</View>}
        </Animated.View>
      </Overlay>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  stage: { justifyContent: 'flex-end', alignItems: 'center', overflow: 'hidden' },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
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
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  title: { flex: 1, minWidth: 0 },
  scroll: { flexGrow: 0 },
  tight: { paddingHorizontal: gap.sm },
  roomy: { paddingHorizontal: gap.lg },
  body: { gap: gap.md, paddingVertical: gap.sm },
});
