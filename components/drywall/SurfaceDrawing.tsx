import { useId, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { ClipPath, Defs, G, Line, Path, Polygon, Rect } from 'react-native-svg';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { DrawingLabel } from '@/components/drawing/DrawingLabel';
import { colour, gap } from '@/constants/tokens';
import { OPENING_KINDS } from '@/lib/calculators/drywall/fields';
import type { MarkedJoint, Piece } from '@/lib/calculators/drywall/plan';
import { fitLabel, LABEL, labelPiece, labelWidth, type Label } from '@/lib/calculators/drywall/plan/labels';
import {
  framingBetween,
  heightOf,
  INCH,
  type Rectangle,
  type Surface,
} from '@/lib/calculators/drywall/plan/surfaces';
import { onTape, sizeOf } from '@/lib/calculators/drywall/plan/wording';
import { textScale } from '@/lib/device/text-scale';

import { projection, type Projection } from './shapes';

const MARGIN = { x: 8, y: 20 };
/** Points to an inch. A surface that would fit only below `least` scrolls sideways instead. */
const SCALE = { least: 1.15, scrolled: 1.5, most: 3 };
const COMFORTABLE_HEIGHT = 460;

function scaleFor({ x0, x1, y0, y1 }: Rectangle, width: number): number {
  const across = ((width - 2 * MARGIN.x) * INCH) / (x1 - x0);
  const upright = Math.max(SCALE.scrolled, (COMFORTABLE_HEIGHT * INCH) / (y1 - y0));
  return (across < SCALE.least ? SCALE.scrolled : Math.min(across, upright, SCALE.most)) / INCH;
}

const around = (boxes: readonly Rectangle[]): Rectangle => ({
  x0: Math.min(...boxes.map(({ x0 }) => x0)),
  x1: Math.max(...boxes.map(({ x1 }) => x1)),
  y0: Math.min(...boxes.map(({ y0 }) => y0)),
  y1: Math.max(...boxes.map(({ y1 }) => y1)),
});

/** `ground` hides the framing behind the words. */
function Words({ label, to, tint, ground }: { label: Label; to: Projection; tint: string; ground?: string }) {
  const { lines, turned } = label;
  const [width, height] = [labelWidth(lines), lines.length * LABEL.line - 2];
  return (
    <G transform={`translate(${to.x(label.x)} ${to.y(label.y)}) rotate(${turned ? -90 : 0})`}>
      {ground !== undefined && (
        <Rect x={-width / 2} y={-height / 2} width={width} height={height} fill={ground} />
      )}
      {lines.map((text, at) => (
        <DrawingLabel
          key={at}
          x={0}
          y={(at - (lines.length - 1) / 2) * LABEL.line}
          text={text}
          size={LABEL.size}
          tint={tint}
        />
      ))}
    </G>
  );
}

type Props = {
  surface: Surface;
  pieces: readonly Piece[];
  marked: readonly MarkedJoint[];
  ticked: ReadonlySet<string>;
  /** False when the pieces are one part of a large surface. */
  whole: boolean;
};

function Picture({
  surface,
  pieces,
  marked,
  ticked,
  view,
  scale,
  zoom,
}: Props & { view: Rectangle; scale: number; zoom: number }) {
  const accent = useAccent();
  const clip = `outline${useId().replace(/\W/g, '')}`;
  const to = projection(view, scale, MARGIN);
  const [width, height] = [to.x(view.x1) + MARGIN.x, to.y(view.y0) + MARGIN.y];
  const framing = framingBetween(surface, view.x0 + 1, view.x1 - 1)
    .map((x) => `M${to.x(x)} ${to.y(view.y1)}V${to.y(view.y0)}`)
    .join('');
  const fillOf = (piece: Piece) =>
    ticked.has(piece.letter) ? accent : piece.narrow ? colour.warning : colour.bar;
  const openings = surface.openings.filter(({ x0, x1 }) => x1 > view.x0 && x0 < view.x1);

  return (
    <Svg width={width * zoom} height={height * zoom} viewBox={`0 0 ${width} ${height}`}>
      <Defs>
        <ClipPath id={clip}>
          <Polygon points={to.outline(surface)} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clip})`}>
        {pieces.map((piece) => (
          <Rect key={piece.letter} {...to.rect(piece)} fill={fillOf(piece)} />
        ))}
        <Path d={framing} stroke={colour.inputEdge} strokeDasharray="3 4" />
        {pieces.map((piece) => (
          <Rect
            key={piece.letter}
            {...to.rect(piece)}
            fill="none"
            stroke={ticked.has(piece.letter) ? colour.ink : piece.narrow ? colour.warning : accent}
            strokeWidth={2}
          />
        ))}
      </G>
      <Polygon
        points={to.outline(surface)}
        fill="none"
        stroke={colour.text}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      {openings.map((opening, at) => {
        const { label: kind } = OPENING_KINDS[opening.kind];
        const [wide, high] = [onTape(opening.x1 - opening.x0), onTape(opening.y1 - opening.y0)];
        const label = fitLabel(
          [opening],
          [[kind, sizeOf(opening)], [kind, wide, `× ${high}`], [kind]],
          scale,
        );
        return (
          <G key={at}>
            <Rect {...to.rect(opening)} fill={colour.page} stroke={colour.second} strokeWidth={1.5} />
            {label && <Words label={label} to={to} tint={colour.muted} />}
          </G>
        );
      })}
      {marked.map(({ x, y0, y1, fault }) => (
        <Line
          key={`${x} ${y0} ${fault}`}
          x1={to.x(x)}
          x2={to.x(x)}
          y1={to.y(y0)}
          y2={to.y(y1)}
          stroke={colour.warning}
          strokeWidth={6}
          strokeDasharray="8 3"
        />
      ))}
      {pieces.map((piece) => {
        const label = labelPiece(piece, scale);
        const fill = fillOf(piece);
        const tint = label.outside
          ? piece.narrow
            ? colour.warning
            : colour.text
          : fill === colour.bar
            ? colour.text
            : colour.ink;
        return (
          <Words
            key={piece.letter}
            label={label}
            to={to}
            tint={tint}
            ground={label.outside ? undefined : fill}
          />
        );
      })}
    </Svg>
  );
}

/** A wall or ceiling to scale, with its framing, its openings and each piece. */
export function SurfaceDrawing(props: Props) {
  const { surface, pieces, whole } = props;
  const [room, setRoom] = useState(340);
  // The picture grows with the text, so that its labels do.
  const zoom = Math.min(Math.max(textScale(), 1), 1.5);
  const view = whole ? { x0: 0, x1: surface.length, y0: 0, y1: heightOf(surface) } : around(pieces);
  const scale = scaleFor(view, room / zoom);
  const scrolls = ((view.x1 - view.x0) * scale + 2 * MARGIN.x) * zoom > room + 1;
  const picture = (
    <View
      accessible
      role="img"
      aria-label={`Drawing of ${surface.name}. Its pieces are listed below.`}
      testID="plan-drawing"
      style={styles.picture}
    >
      <Picture {...props} view={view} scale={scale} zoom={zoom} />
    </View>
  );
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      {scrolls ? (
        <>
          <ScrollView horizontal tabIndex={0}>
            {picture}
          </ScrollView>
          <AppText variant="small" centred>
            Swipe sideways for the rest
          </AppText>
        </>
      ) : (
        picture
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Out to the card's edges: every point of width makes the labels fit better.
  frame: { marginHorizontal: -gap.lg, overflow: 'hidden' },
  picture: { alignSelf: 'center' },
});
