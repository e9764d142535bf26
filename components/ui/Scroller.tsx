import { useCallback, useMemo, useRef, type ReactNode } from 'react';
import { Dimensions, ScrollView, StyleSheet, View } from 'react-native';

import { gap, size } from '@/constants/tokens';
import { useKeypad } from '@/stores/app/keypad';

import { RevealContext, type Reveal } from './reveal';
import type { ViewHandle } from './Touch';
import { SightContext, type Sight } from './use-near-sight';

/** Room to scroll the last field above the keypad. */
function KeypadSpace() {
  return <View style={{ height: useKeypad((keypad) => keypad.height) }} />;
}

/** A screen's scrolling column. */
export function Scroller({ children, maxWidth = size.content }: { children: ReactNode; maxWidth?: number }) {
  const port = useRef<ViewHandle>(null);
  const scroll = useRef<React.ComponentRef<typeof ScrollView>>(null);
  const column = useRef<ViewHandle>(null);
  const offset = useRef(0);
  const sight = useMemo<Sight>(
    () => ({
      watchers: new Set(),
      // It is measured in the column, which does not depend on when the native side notes a scroll.
      measure: (view, answer) =>
        column.current && view.measureLayout(column.current, (_left, top) => answer(top - offset.current)),
    }),
    [],
  );
  const tellWatchers = () => sight.watchers.forEach((watcher) => watcher());
  const marginRight = useKeypad((keypad) => keypad.widthTaken);

  const reveal = useCallback<Reveal>((view, where) => {
    // A frame later, what has just been rendered has its place.
    requestAnimationFrame(() =>
      port.current?.measureInWindow((_x, portTop, _width, portHeight) => {
        if (!column.current) return;
        view?.measureLayout(column.current, (_left, top, _across, height) => {
          const aboveKeypad = Dimensions.get('window').height - useKeypad.getState().height - portTop;
          const atTop = top - gap.sm;
          const atFoot = top + height + gap.sm - Math.min(portHeight, aboveKeypad);
          const y = where === 'top' ? atTop : Math.min(atTop, Math.max(offset.current, atFoot));
          scroll.current?.scrollTo({ y: Math.max(0, y), animated: false });
        });
      }),
    );
  }, []);

  return (
    <View ref={port} collapsable={false} style={[styles.port, { marginRight }]}>
      <ScrollView
        ref={scroll}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
          tellWatchers();
        }}
        onContentSizeChange={tellWatchers}
      >
        <View ref={column} collapsable={false} style={[columnStyle, { maxWidth }]}>
          <RevealContext value={reveal}>
            <SightContext value={sight}>{children}</SightContext>
          </RevealContext>
        </View>
        <KeypadSpace />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  port: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    gap: gap.md,
    padding: gap.lg,
    paddingBottom: gap.xxl,
  },
});

/** The same column, for a list's `contentContainerStyle`. */
export const columnStyle = styles.column;
