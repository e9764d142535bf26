import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { GLYPHS, type IconName } from '@/constants/icons';
import { colour, corner, tintedEdge, tintedFill, typeface } from '@/constants/tokens';

export type { IconName };

type Props = { name: IconName; size?: number; tint?: string };

/** Decoration only: the control around it carries the label. For a name that is new to the app, run `npm run icons`. */
export const Icon = memo(function Icon({ name, size = 22, tint = colour.text }: Props) {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={[styles.glyph, { fontSize: size, width: size, color: tint }]}
    >
      {GLYPHS[name]}
    </Text>
  );
});

/** An icon on a tinted square, as on tiles and list rows. */
export function IconSquare({ name, tint, size = 44 }: Props & { tint: string }) {
  return (
    <View
      style={[
        styles.square,
        { width: size, height: size, backgroundColor: tintedFill(tint), borderColor: tintedEdge(tint) },
      ]}
    >
      <Icon name={name} tint={tint} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: typeface.icons, textAlign: 'center', flexShrink: 0 },
  square: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.button, borderWidth: 1 },
});
