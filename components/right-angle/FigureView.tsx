import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Rect, type LineProps } from 'react-native-svg';

import { DrawingLabel } from '@/components/drawing/DrawingLabel';
import { categoryColour, colour } from '@/constants/tokens';
import { STAKE_RADIUS, type Figure, type Segment, type Stroke } from '@/lib/calculators/right-angle/figure';
import { LABEL_SIZE, type Tone } from '@/lib/drawing/labels';
import { speak } from '@/lib/measure/speak';

const ACCENT = categoryColour['Layout and Math'];
const ARROW_HEAD = 12;

export const STROKES: Record<Stroke, LineProps> = {
  held: { stroke: colour.text, strokeWidth: 5 },
  side: { stroke: colour.text, strokeWidth: 2.5 },
  diagonal: { stroke: ACCENT, strokeWidth: 1.5 },
  asked: { stroke: ACCENT, strokeWidth: 7 },
  square: { stroke: colour.muted, strokeWidth: 1.5, strokeDasharray: [6, 5] },
  marks: { stroke: colour.good, strokeWidth: 2.5, strokeDasharray: [0.5, 6], strokeLinecap: 'round' },
  string: { stroke: colour.muted, strokeWidth: 1.25 },
  board: { stroke: colour.inputEdge, strokeWidth: 6 },
};

const TINTS: Record<Tone, string> = {
  plain: colour.text,
  quiet: colour.second,
  reading: ACCENT,
  move: colour.warning,
  marks: colour.good,
};

function Arrow({ from, to }: Segment) {
  const length = Math.hypot(to.x - from.x, to.y - from.y);
  const turn = (Math.atan2(to.y - from.y, to.x - from.x) * 180) / Math.PI;
  return (
    <G transform={`translate(${to.x} ${to.y}) rotate(${turn})`} testID="move-arrow">
      <Line x1={-length} x2={1 - ARROW_HEAD} stroke={TINTS.move} strokeWidth={4.5} />
      <Polygon points={`0,0 ${-ARROW_HEAD},-7 ${-ARROW_HEAD},7`} fill={TINTS.move} />
    </G>
  );
}

type Props = {
  figure: Figure;
  /** What a screen reader says in its place. */
  words: string;
  /** The colour behind it, which labels cover lines with. */
  ground: string;
  /** How far it may grow beyond its own units. */
  maxScale: number;
  testID: string;
};

export const FigureView = memo(function FigureView({ figure, words, ground, maxScale, testID }: Props) {
  const { view, lines, marks, homes, arrows, stakes, labels } = figure;
  return (
    <View
      accessible
      role="img"
      aria-label={speak(words)}
      testID={testID}
      style={[styles.frame, { maxWidth: view.width * maxScale, aspectRatio: view.width / view.height }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox={`${view.x - view.width / 2} ${view.y - view.height / 2} ${view.width} ${view.height}`}
      >
        {lines.map(({ from, to, stroke }, at) => (
          <Line key={at} x1={from.x} y1={from.y} x2={to.x} y2={to.y} {...STROKES[stroke]} />
        ))}
        {labels.map(({ x, y, width, height, text, size, tone, turned }, at) => (
          <G key={at}>
            <Rect x={x - width / 2} y={y - height / 2} width={width} height={height} rx={6} fill={ground} />
            <DrawingLabel x={x} y={y} text={text} size={size} tint={TINTS[tone]} turn={turned ? -90 : 0} />
          </G>
        ))}
        {marks.map(({ at: { x, y }, onStake }, at) => (
          <Circle key={at} cx={x} cy={y} r={onStake ? STAKE_RADIUS + 3 : 5} fill={TINTS.marks} />
        ))}
        {homes.map(({ x, y }, at) => (
          <Circle key={at} cx={x} cy={y} r={4} fill={colour.muted} />
        ))}
        {arrows.map((arrow, at) => (
          <Arrow key={at} {...arrow} />
        ))}
        {stakes.map(({ letter, at: { x, y }, moves }) => (
          <G key={letter}>
            <Circle cx={x} cy={y} r={STAKE_RADIUS} fill={moves ? TINTS.move : colour.text} stroke={ground} />
            <DrawingLabel x={x} y={y} text={letter} size={LABEL_SIZE} tint={colour.ink} />
          </G>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { width: '100%', alignSelf: 'center' } });
