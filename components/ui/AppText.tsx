import { memo } from 'react';
import { Platform, StyleSheet, Text, type StyleProp, type TextProps, type TextStyle } from 'react-native';

import { colour, typeface, typeSize } from '@/constants/tokens';
import { fontSize } from '@/lib/device/text-scale';
import { speak } from '@/lib/measure/speak';
import { splitAtFraction, splitAtLengths, widthInEms, withHardSpaces } from '@/lib/measure/typeset';

export type TextVariant = keyof typeof textStyles;

type Props = TextProps & { variant?: TextVariant; tint?: string; centred?: boolean };

const FRACTION_SCALE = 0.72;

/**
 * A length, kept on one line: by hard spaces on a phone, and by a style where text can be selected and copied.
 * In one size, on this typeface's narrow space, 1 1/16" reads as 11/16", so the fraction is set smaller.
 */
const Length = memo(function Length({ text, points }: { text: string; points: number }) {
  const web = Platform.OS === 'web';
  const kept = web ? text : withHardSpaces(text);
  const [whole = kept, fraction, mark] = splitAtFraction(kept) ?? [];
  const smaller = { fontSize: Math.max(typeSize.label, Math.round(points * FRACTION_SCALE)) };
  const parts = (
    <>
      {whole}
      {fraction && <Text style={smaller}>{fraction}</Text>}
      {mark}
    </>
  );
  return web ? <Text style={styles.whole}>{parts}</Text> : parts;
});

/** The largest size at which a figure takes no more than `room`. It is 12 at the least, like all text. */
export function pointsToFit(text: string, room: number): number {
  const points = Math.floor(room / widthInEms(text, FRACTION_SCALE));
  if (points * FRACTION_SCALE >= typeSize.label) return points;
  // The fraction has reached the least size, so only the rest still shrinks.
  const rest = widthInEms(text, 0);
  const left = room - (widthInEms(text) - rest) * typeSize.label;
  return Math.max(typeSize.label, Math.floor(left / rest));
}

function setLengths(text: string, style: StyleProp<TextStyle>) {
  const pieces = splitAtLengths(text);
  if (pieces.length === 1) return text;
  const points = StyleSheet.flatten(style)?.fontSize ?? 0;
  return pieces.map((piece, at) => (at % 2 ? <Length key={at} text={piece} points={points} /> : piece));
}

/** All of the app's text. Feet and inches in it are kept whole, and read aloud as words. */
export const AppText = memo(function AppText({
  variant = 'body',
  tint,
  centred,
  style,
  children,
  ...rest
}: Props) {
  const text = typeof children === 'string' ? children : null;
  const spoken = text ? speak(text) : undefined;
  const styled = [
    textStyles[variant],
    tint !== undefined && { color: tint },
    centred && styles.centred,
    style,
  ];
  return (
    <Text aria-label={spoken === text ? undefined : spoken} {...rest} style={styled}>
      {text ? setLengths(text, styled) : children}
    </Text>
  );
});

const face = (family: string, points: number, color: string, leading = 1.35) => ({
  fontFamily: family,
  fontSize: fontSize(points),
  lineHeight: Math.round(fontSize(points) * leading),
  color,
});

export const textStyles = StyleSheet.create({
  gold: { ...face(typeface.bold, typeSize.gold, colour.gold, 1.15), letterSpacing: 1 },
  figure: face(typeface.bold, typeSize.figure, colour.text, 1.25),
  input: face(typeface.strong, typeSize.input, colour.text, 1.25),
  title: face(typeface.bold, typeSize.title, colour.text),
  strong: face(typeface.strong, typeSize.body, colour.text),
  body: face(typeface.regular, typeSize.body, colour.second, 1.45),
  small: face(typeface.regular, typeSize.small, colour.muted),
  label: {
    ...face(typeface.strong, typeSize.label, colour.muted),
    textTransform: 'uppercase',
    letterSpacing: 0.8,
  },
});

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  whole: { whiteSpace: 'nowrap' } as TextStyle,
});
