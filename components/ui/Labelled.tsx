import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colour, corner, gap } from '@/constants/tokens';

import { AppText } from './AppText';
import { FieldError } from './Callout';
import { useReveal } from './reveal';
import type { ViewHandle } from './Touch';

export type LabelledProps = {
  label?: string;
  hint?: string;
  error?: string;
  /** Scrolls the field into view whenever this turns to a new truthy value. */
  attention?: number | false;
  style?: StyleProp<ViewStyle>;
};

/** A field's label above it, and its error or hint below. */
export function Labelled({
  label,
  hint,
  error,
  attention,
  style,
  children,
}: LabelledProps & { children?: ReactNode }) {
  const box = useRef<ViewHandle>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (attention) reveal(box.current);
  }, [attention, reveal]);
  return (
    <View ref={box} collapsable={false} style={[styles.field, style]}>
      {label !== undefined && <AppText variant="label">{label}</AppText>}
      {children}
      {error ? <FieldError message={error} /> : hint ? <AppText variant="small">{hint}</AppText> : null}
    </View>
  );
}

export const wellStyles = StyleSheet.create({
  well: {
    minHeight: 52,
    paddingHorizontal: gap.md,
    borderRadius: corner.tile,
    borderWidth: 1.5,
    borderColor: colour.inputEdge,
    backgroundColor: colour.well,
  },
  wrong: { borderColor: colour.error },
});

const styles = StyleSheet.create({ field: { gap: gap.xs + 2 } });
