import { GridField, inRowsOf } from '@/components/form/ChoiceGrid';
import { useFormActions, useFormState } from '@/components/form/form-context';
import { useAccent } from '@/components/ui/accent';
import { Button } from '@/components/ui/Button';
import type { Option } from '@/lib/forms/fields';
import { textAt, type Path } from '@/lib/forms/form';
import { readTurn, TURN_FIELD, turnWords } from '@/lib/outline/form';
import { closeKeypad, openKeypad } from '@/stores/app/keypad';

import { angleStop } from './turn-stops';

const inPairs = (turns: readonly Option[]) => inRowsOf(2, turns);

/** The turn at a side's end: one of the usual four, or any angle on the keypad. Put it in a FieldGrid. */
export function TurnChoice({ path }: { path: Path }) {
  const { edit } = useFormActions();
  const accent = useAccent();
  const turn = readTurn(textAt(useFormState().form, path))?.value ?? 'left';
  const isUsual = TURN_FIELD.options.some(({ value }) => value === turn);
  const keyAngle = () =>
    openKeypad({ accent, stops: [angleStop(path, turn, (next) => edit({ [path]: next }), closeKeypad)] });
  return (
    <>
      <GridField path={path} cellWidth={100} arrange={inPairs} />
      <Button
        testID={`field-${path}-other`}
        look={isUsual ? 'tinted' : 'filled'}
        label={isUsual ? 'Another angle' : turnWords(turn)}
        grow
        onPress={keyAngle}
      />
    </>
  );
}
