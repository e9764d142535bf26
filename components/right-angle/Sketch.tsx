import { useMemo } from 'react';

import { SceneView } from '@/components/drawing/SceneView';
import { useFormState } from '@/components/form/form-context';
import { FIELDS } from '@/lib/calculators/right-angle/fields';
import { sketch } from '@/lib/calculators/right-angle/square/figure';
import { figureScene } from '@/lib/calculators/right-angle/square/scene';
import type { LineName } from '@/lib/calculators/right-angle/square/target';
import { sketchWords } from '@/lib/calculators/right-angle/square/wording';
import { activeStop, useKeypad } from '@/stores/app/keypad';

import { Preview } from './outline/Preview';

const LINE_OF_FIELD: Partial<Record<string, LineName>> = {
  a: 'AB',
  b: 'AD',
  a2: 'DC',
  b2: 'BC',
  d1: 'AC',
  d2: 'BD',
  measured: 'BD',
  diagonal: 'BD',
  dc: 'DC',
  bc: 'BC',
  ac: 'AC',
  bd: 'BD',
};

/** Shows which letter is where, and lights up the line that the keypad is asking for. */
export function Sketch() {
  const { form } = useFormState();
  const mode =
    form.mode === 'rectangle' || form.mode === 'walls'
      ? 'rectangle'
      : form.mode === 'side'
        ? 'side'
        : 'corner';
  const held = form.held === 'b' && FIELDS.held.when(form, form) ? 'b' : 'a';
  const asked = useKeypad((keypad) => LINE_OF_FIELD[activeStop(keypad)?.id ?? '']);
  const scene = useMemo(
    () => figureScene(sketch(mode, held, asked), sketchWords(mode, held)),
    [mode, held, asked],
  );
  if (form.mode === 'polygon') return <Preview testID="layout-sketch" />;
  // An outline draws itself as it is walked.
  return form.mode === 'outline' ? null : <SceneView scene={scene} fit testID="layout-sketch" />;
}
