import { StyleSheet, View } from 'react-native';
import Svg, { Polygon, Rect } from 'react-native-svg';

import { useAccent } from '@/components/ui/accent';
import { colour, tintedEdge } from '@/constants/tokens';
import { heightOf } from '@/lib/calculators/drywall/plan/surfaces';
import { sketchWall } from '@/lib/calculators/drywall/sketch';
import type { Form } from '@/lib/forms/fields';

import { projection } from './shapes';

const [WIDTH, HEIGHT, MARGIN] = [280, 96, 2];

/** A wall as seen from the room, redrawn as it is measured, so that a slip shows before Calculate. */
export function WallSketch({ form, wall, editing }: { form: Form; wall: number; editing?: Form }) {
  const accent = useAccent();
  const sketch = sketchWall(form, wall, editing);
  if (!sketch) return null;
  const { surface, edited } = sketch;
  const whole = { x0: 0, x1: surface.length, y0: 0, y1: heightOf(surface) };
  const scale = Math.min((WIDTH - 2 * MARGIN) / whole.x1, (HEIGHT - 2 * MARGIN) / whole.y1);
  const to = projection(whole, scale, {
    x: (WIDTH - whole.x1 * scale) / 2,
    y: (HEIGHT - whole.y1 * scale) / 2,
  });
  return (
    <View aria-hidden testID="wall-sketch" style={styles.frame}>
      <Svg width="100%" height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Polygon points={to.outline(surface)} fill={colour.card} stroke={colour.second} strokeWidth={1.5} />
        {surface.openings.map((opening, at) => (
          <Rect key={at} {...to.rect(opening)} fill={colour.page} stroke={colour.inputEdge} />
        ))}
        {edited && <Rect {...to.rect(edited)} fill={tintedEdge(accent)} stroke={accent} strokeWidth={2} />}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ frame: { width: '100%' } });
