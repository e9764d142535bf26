import { createElement, memo, useId, type ElementType, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { ClipPath, G, Path, Text } from 'react-native-svg';

import { useAccent } from '@/components/ui/accent';
import { colour, tintedEdge, typeface } from '@/constants/tokens';
import type { Scene, Tone } from '@/lib/drawing/scene';
import { svgNodes, viewBoxOf, type SvgNode, type SvgTag } from '@/lib/drawing/svg';
import { speak } from '@/lib/measure/speak';

const ELEMENTS: Record<SvgTag, ElementType> = {
  g: G,
  clipPath: ClipPath,
  path: Path,
  text: Text,
};

const onScreen = (accent: string, ground: string): Record<Tone, string> => ({
  ground,
  solid: colour.bar,
  hollow: colour.page,
  ink: colour.text,
  soft: colour.second,
  faint: colour.muted,
  guide: colour.inputEdge,
  accent,
  accentTint: tintedEdge(accent),
  warning: colour.warning,
  good: colour.good,
  inverse: colour.ink,
});

const draw = ({ tag, attributes, children }: SvgNode, key: number): ReactNode =>
  createElement(
    ELEMENTS[tag],
    { key, ...attributes },
    typeof children === 'string' ? children : children?.map(draw),
  );

type Props = {
  scene: Scene;
  /** The colour behind it. */
  ground?: string;
  /** Points to one of the scene's units. */
  scale?: number;
  /** Shrinks from that scale where there is less room. */
  fit?: boolean;
  testID?: string;
};

/** Draws any scene on screen, in the screen's accent. */
export const SceneView = memo(function SceneView({
  scene,
  ground = colour.card,
  scale = 1,
  fit,
  testID,
}: Props) {
  const style = {
    colours: onScreen(useAccent(), ground),
    fontFamily: typeface.strong,
    id: `scene${useId().replace(/\W/g, '')}`,
  };
  const [width, height] = [scene.view.width * scale, scene.view.height * scale];
  const access = scene.words
    ? ({ accessible: true, role: 'img', 'aria-label': speak(scene.words) } as const)
    : { 'aria-hidden': true };
  return (
    <View
      {...access}
      testID={testID}
      style={[
        styles.frame,
        fit ? { width: '100%', maxWidth: width, aspectRatio: width / height } : { width, height },
      ]}
    >
      <Svg width="100%" height="100%" viewBox={viewBoxOf(scene)}>
        {svgNodes(scene, style).map(draw)}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ frame: { alignSelf: 'center' } });
