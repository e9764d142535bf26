import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { gap } from '@/constants/tokens';
import { goBack } from '@/stores/app/navigation';

import { AppText } from './AppText';
import { IconButton } from './Button';
import { SHEET_WIDTH, SheetHead, SheetStage, sheetSurface, useSheetDrag } from './sheet-parts';

type Props = {
  title: string;
  accent?: string;
  /** Stays put under the scrolling content. */
  footer?: ReactNode;
  onClose?: () => void;
  testID?: string;
  children: ReactNode;
};

/** A bottom sheet, for a route under app/(modals). */
export function BottomSheet({ title, accent, footer, onClose = goBack, testID, children }: Props) {
  const { bottom } = useSafeAreaInsets();
  const { drag, dropped } = useSheetDrag(onClose);
  return (
    <SheetStage title={title} accent={accent} onClose={onClose}>
      <Animated.View
        testID={testID}
        style={[sheetSurface, styles.sheet, { paddingBottom: bottom + gap.sm }, dropped]}
      >
        <SheetHead drag={drag} style={styles.head}>
          <View style={styles.titleRow}>
            <AppText variant="title" role="heading" aria-level={1} numberOfLines={2} style={styles.title}>
              {title}
            </AppText>
            <IconButton look="plain" icon="close" label="Close" onPress={onClose} testID="sheet-close" />
          </View>
        </SheetHead>
        <ScrollView
          bounces={false}
          tabIndex={0}
          keyboardShouldPersistTaps="always"
          style={styles.scroll}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.body}>{footer}</View>}
      </Animated.View>
    </SheetStage>
  );
}

const styles = StyleSheet.create({
  sheet: { width: '100%', maxWidth: SHEET_WIDTH, flexShrink: 1 },
  head: { paddingHorizontal: gap.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  title: { flex: 1, minWidth: 0 },
  scroll: { flexGrow: 0 },
  body: { gap: gap.md, paddingVertical: gap.sm, paddingHorizontal: gap.lg },
});
