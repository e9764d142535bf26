import { Platform, StyleSheet, Text, type StyleProp, type TextProps, type TextStyle } from 'react-native';

import { colour, typeface, typeSize } from '@/constants/tokens';
import { fontSize } from '@/lib/device/text-scale';
import { speak } from '@/lib/measure/speak';

export type TextVariant = keyof typeof textStyles;

type Props = TextProps & { variant?: TextVariant; tint?: string; centred?: boolean };

const MIXED_INCHES = /(\d+) (\d+\/\d+)"/;
const NO_WRAP = { whiteSpace: 'nowrap' } as TextStyle;
const FRACTION_SCALE = 0.72;

/**
 * Broken across two lines, 1 1/16" reads as 1/16", and in one size on this typeface's narrow space as 11/16".
 * So it is kept whole, by a style in a browser and a hard space on a phone, and its fraction is set smaller.
 */
function setInches(text: string, style: StyleProp<TextStyle>) {
  const parts = text.split(MIXED_INCHES);
  if (parts.length === 1) return text;
  const points = StyleSheet.flatten(style)?.fontSize ?? 0;
  const smaller = { fontSize: Math.max(fontSize(typeSize.label), Math.round(points * FRACTION_SCALE)) };
  const web = Platform.OS === 'web';
  return parts.map((part, at) =>
    at % 3 === 0 ? (
      part
    ) : at % 3 === 1 ? (
      <Text key={at} style={web && NO_WRAP}>
        {part + (web ? ' ' : '\u00A0')}
        <Text style={smaller}>{parts[at + 1]}</Text>
        {'"'}
      </Text>
    ) : null,
  );
}

/** All of the app's text. A string with feet and inches in it is read aloud as words. */
export function AppText({ variant = 'body', tint, centred, style, children, ...rest }: Props) {
  const spoken = typeof children === 'string' && /\d['"]|ft|³|×/.test(children) ? speak(children) : undefined;
  return (
    <Text
      aria-label={spoken === children ? undefined : spoken}
      {...rest}
      style={[textStyles[variant], tint !== undefined && { color: tint }, centred && styles.centred, style]}
    >
      {spoken && typeof children === 'string' ? setInches(children, [textStyles[variant], style]) : children}
    </Text>
  );
}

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

const styles = StyleSheet.create({ centred: { textAlign: 'center' } });
