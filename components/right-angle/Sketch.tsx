import { useMemo } from 'react';

import { SceneView } from '@/components/drawing/SceneView';
import { useFormState } from '@/components/form/form-context';
import type { Line } from '@/lib/calculators/right-angle/check';
import { sketch } from '@/lib/calculators/right-angle/figure';
import { figureScene } from '@/lib/calculators/right-angle/scene';
import { sketchWords } from '@/lib/calculators/right-angle/wording';
import { activeStop, useKeypad } from '@/stores/app/keypad';

const LINE_OF_FIELD: Partial<Record<string, Line>> = {
  a: 'AB',
  b: 'AD',
  a2: 'DC',
  b2: 'BC',
  d1: 'AC',
  d2: 'BD',
  measured: 'BD',
  diagonal: 'BD',
};

/** Shows which letter is where, and lights up the line that the keypad is asking for. */
export function Sketch() {
  const { form } = useFormState();
  const mode = form.mode === 'rectangle' || form.mode === 'side' ? form.mode : 'corner';
  const held = form.held === 'b' && mode !== 'side' ? 'b' : 'a';
  const asked = useKeypad((keypad) => LINE_OF_FIELD[activeStop(keypad)?.id ?? '']);
  const scene = useMemo(
    () => figureScene(sketch(mode, held, asked), sketchWords(mode, held)),
    [mode, held, asked],
  );
  return <SceneView scene={scene} fit testID="layout-sketch" />;
}
