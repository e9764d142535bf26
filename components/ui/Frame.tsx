import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colour, corner, gap, tintedEdge, size, typeSize } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import { goBack } from '@/stores/app/navigation';

import { AppText, textStyles } from './AppText';
import { IconButton } from './Button';
import { clippedCover } from './clipped-cover';
import { Layer } from './Layer';
import { NoticeBar } from './NoticeBar';
import { Scroller } from './Scroller';

type Props = {
  title: string;
  accent?: string;
  /** One or two IconButtons, at the right of the bar. */
  action?: ReactNode;
  /** In place of the back button, title and action. */
  bar?: ReactNode;
  /** Stays in thumb reach under the content. */
  footer?: ReactNode;
  /** False for a screen that brings its own list; give that list `columnStyle`. */
  scroll?: boolean;
  testID?: string;
  children: ReactNode;
};

export function Frame({
  title,
  accent = colour.accent,
  action,
  bar,
  footer,
  scroll = true,
  testID,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const disc = { backgroundColor: `${accent}0D` };
  return (
    <Layer accent={accent} role="main" aria-label={title} testID={testID} style={styles.page}>
      <View style={clippedCover}>
        <View style={[styles.disc, styles.highDisc, disc]} />
        <View style={[styles.disc, styles.lowDisc, disc]} />
      </View>
      <View style={[styles.bar, sides, { paddingTop: insets.top, borderBottomColor: tintedEdge(accent) }]}>
        <View style={styles.barRow}>
          {bar ?? (
            <>
              <IconButton icon="chevron-back" label="Back" onPress={goBack} testID="back" />
              <View style={styles.titleBox}>
                {textScale() < TITLE_GROWTH && <View style={[styles.dot, { backgroundColor: accent }]} />}
                <AppText
                  variant="title"
                  role="heading"
                  aria-level={1}
                  numberOfLines={2}
                  maxFontSizeMultiplier={TITLE_GROWTH}
                  centred
                  style={styles.title}
                >
                  {title}
                </AppText>
              </View>
              <View style={styles.action}>{action}</View>
            </>
          )}
        </View>
      </View>
      <View style={[styles.content, sides]}>{scroll ? <Scroller>{children}</Scroller> : children}</View>
      <NoticeBar />
      <View style={[Boolean(footer) && styles.footer, sides, { paddingBottom: insets.bottom }]}>
        {footer && <View style={styles.footerRow}>{footer}</View>}
      </View>
    </Layer>
  );
}

// Between its buttons, a title any larger would break in the middle of a word.
const TITLE_GROWTH = 1.3;
const titleSize = Math.min(textStyles.title.fontSize, typeSize.title * TITLE_GROWTH);

const centred = {
  width: '100%',
  maxWidth: size.content,
  alignSelf: 'center',
  paddingHorizontal: gap.lg,
  paddingVertical: gap.sm,
  gap: gap.sm,
} as const;

const styles = StyleSheet.create({
  page: { backgroundColor: colour.page },
  disc: { position: 'absolute', borderRadius: corner.pill, pointerEvents: 'none' },
  highDisc: { width: 260, height: 260, top: -70, right: -80 },
  lowDisc: { width: 200, height: 200, top: 170, left: -90 },
  bar: { backgroundColor: colour.bar, borderBottomWidth: 2 },
  barRow: { ...centred, flexDirection: 'row', alignItems: 'center' },
  titleBox: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: gap.sm },
  dot: { width: 10, height: 10, borderRadius: corner.pill },
  title: { flexShrink: 1, minWidth: 0, fontSize: titleSize, lineHeight: Math.round(titleSize * 1.35) },
  action: { flexDirection: 'row', justifyContent: 'flex-end', gap: gap.sm, minWidth: size.target },
  content: { flex: 1 },
  footer: { backgroundColor: colour.bar, borderTopWidth: 1, borderTopColor: colour.edge },
  footerRow: centred,
});
