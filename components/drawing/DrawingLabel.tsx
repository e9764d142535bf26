import { Text } from 'react-native-svg';

import { colour, typeface, typeSize } from '@/constants/tokens';

type Props = {
  /** The label's anchor; `y` is the middle of its height. */
  x: number;
  y: number;
  text: string;
  size?: number;
  tint?: string;
  anchor?: 'start' | 'middle' | 'end';
  /** Degrees clockwise about the anchor. */
  turn?: number;
};

/** Text inside an Svg, in the app's typeface. */
export function DrawingLabel({
  x,
  y,
  text,
  size = typeSize.label,
  tint = colour.text,
  anchor = 'middle',
  turn,
}: Props) {
  return (
    <Text
      x={x}
      y={y + size * 0.35}
      fill={tint}
      fontFamily={typeface.strong}
      fontSize={size}
      textAnchor={anchor}
      // As in AppText, so that 1 1/16" can't pass for 11/16".
      wordSpacing={size * 0.12}
      transform={turn ? `rotate(${turn} ${x} ${y})` : undefined}
    >
      {text}
    </Text>
  );
}
