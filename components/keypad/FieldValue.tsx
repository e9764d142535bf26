import { useState } from 'react';

import { AppText, pointsToFit } from '@/components/ui/AppText';
import { colour, typeSize } from '@/constants/tokens';
import { fontSize, textScale } from '@/lib/device/text-scale';

/** No field has less room than this, so a value that fits it needs no measuring. */
const LEAST_ROOM = 62;

/** Set smaller where it would not fit, since a length must neither break nor lose its end. */
function LongValue({ shown }: { shown: string }) {
  const [room, setRoom] = useState(Infinity);
  const points = pointsToFit(shown, room / textScale());
  return (
    <AppText
      variant="input"
      numberOfLines={3}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setRoom(nativeEvent.layout.width)}
      style={points < typeSize.input && { fontSize: fontSize(points) }}
    >
      {shown}
    </AppText>
  );
}

export function FieldValue({ shown, placeholder }: { shown: string; placeholder: string }) {
  if (pointsToFit(shown, LEAST_ROOM) < typeSize.input) return <LongValue shown={shown} />;
  return (
    <AppText variant={shown ? 'input' : 'body'} tint={shown ? undefined : colour.muted}>
      {shown || placeholder}
    </AppText>
  );
}
