import { Figures } from '@/components/calculator/Summary';
import type { ResultViewProps } from '@/components/calculator/views';
import { useFormActions, useFormState } from '@/components/form/form-context';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { FIELDS } from '@/lib/calculators/right-angle/fields';
import type { Layout } from '@/lib/calculators/right-angle/square/layout';
import { LINE_READ } from '@/lib/calculators/right-angle/square/on-slope';
import { nextReading } from '@/lib/calculators/right-angle/square/run';
import { LETTERING } from '@/lib/calculators/right-angle/square/target';
import { finding, instructions, verdictWords } from '@/lib/calculators/right-angle/square/wording';
import { joinWithAnd } from '@/lib/lists';

import { HalfRead } from '../HalfRead';
import { useReadings } from '../use-readings';
import { VerdictPanel } from '../Verdict';
import { LayoutDrawing } from './LayoutDrawing';

function measureLabel({ mode, check, run, choices: { dropped } }: Layout): string {
  if (dropped === 'd1' || dropped === 'd2') return `Measure ${LINE_READ[dropped]}`;
  if (check?.verdict === 'unproven') return `Add ${joinWithAnd(check.unmeasured)}`;
  if (run.length || mode === 'side') return 'Measure again';
  return mode === 'corner' ? 'Measure BD' : 'Measure AC and BD';
}

function NextSteps({ layout, stale }: { layout: Layout; stale: boolean }) {
  const { applyResultChoice } = useFormActions();
  const askFor = useReadings();
  const modeChanged = useFormState().form.mode !== layout.mode;
  const { mode, held, check } = layout;

  function measureAgain() {
    const { needed, optional } = nextReading(layout);
    const names = [...needed, ...optional];
    askFor(
      names.map((name, at) => ({ label: FIELDS[name].label, optional: at >= needed.length })),
      (readings) =>
        Object.fromEntries(names.flatMap((name, at) => (readings[at] ? [[name, readings[at]]] : []))),
    );
  }

  return (
    <ButtonRow>
      <Button
        testID="measure-again"
        icon="resize-outline"
        label={measureLabel(layout)}
        look={check?.verdict === 'square' || mode === 'side' ? 'tinted' : 'filled'}
        grow
        disabled={modeChanged}
        onPress={measureAgain}
      />
      {mode !== 'side' && (
        <Button
          testID="swap-held"
          label={`Keep side ${LETTERING[held].side} fixed`}
          grow
          disabled={stale}
          onPress={() => applyResultChoice({ held: held === 'a' ? 'b' : 'a' })}
        />
      )}
    </ButtonRow>
  );
}

/** What the user needs at the stake: the verdict, the move, the drawing, and the way to the next reading. */
export function Outcome({ layout, calculation, stale }: ResultViewProps & { layout: Layout }) {
  const { sentence, figures } = calculation.results;
  const { check } = layout;
  return (
    <>
      {check ? (
        <VerdictPanel
          verdict={check.verdict}
          title={verdictWords(check)}
          finding={finding(layout, check)}
          instructions={instructions(layout, check)}
          large={check.moves.length > 0}
          stale={stale}
        />
      ) : (
        <AppText>{sentence}</AppText>
      )}
      <LayoutDrawing layout={layout} />
      <NextSteps layout={layout} stale={stale} />
      <HalfRead resumeWith={measureLabel(layout)} />
      <Figures figures={figures} />
    </>
  );
}
