import Svg from 'react-native-svg';

import { SceneView } from '@/components/drawing/SceneView';
import { ChoiceGrid } from '@/components/form/ChoiceGrid';
import { FieldGrid } from '@/components/form/FieldGrid';
import { FieldInput } from '@/components/form/FieldInput';
import { FieldValue } from '@/components/keypad/FieldValue';
import { KeyedField } from '@/components/keypad/KeyedField';
import { Button } from '@/components/ui/Button';
import { CATALOGUE } from '@/lib/calculators/catalogue';
import { sketch } from '@/lib/calculators/right-angle/square/figure';
import { figureScene } from '@/lib/calculators/right-angle/square/scene';
import { sketchWords } from '@/lib/calculators/right-angle/square/wording';
import { svgNodes } from '@/lib/drawing/svg';
import { isKeyed } from '@/lib/forms/fields';
import { showField } from '@/lib/forms/read-field';
import { useSettings } from '@/stores/app/settings';
import { newWorkFor } from '@/stores/calculator/new-work';

import { CalculatorScreen } from './CalculatorScreen';
import { viewsFor } from './deep-views';
import { InputForm } from './InputForm';
import { NewWorkView } from './NewWorkView';
import { RecentList } from './RecentList';
import { WorksheetView } from './WorksheetView';

/** Loads the calculators while Home is idle, so that a tap on a tile only has to draw. */
export const warmUpCalculators = (): (() => unknown)[] => [
  // With inline requires, naming an import loads it.
  () => [CalculatorScreen, NewWorkView, WorksheetView, InputForm, RecentList],
  () => [FieldGrid, FieldInput, ChoiceGrid, KeyedField, FieldValue, Button, showField, isKeyed],
  () => [Svg, SceneView, svgNodes, figureScene, sketch, sketchWords],
  ...CATALOGUE.map((item) => async () => {
    const { useDraft, errorsIn } = newWorkFor(item);
    viewsFor(item.type);
    await useDraft.load();
    errorsIn(useDraft.getState().form, false, useSettings.getState());
  }),
];
