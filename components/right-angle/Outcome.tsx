import { useMemo } from 'react';

import { Figures, Summary } from '@/components/calculator/Summary';
import type { ResultViewProps } from '@/components/calculator/views';
import { useFormActions, useFormState } from '@/components/form/form-context';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { useAnnouncement } from '@/components/ui/Callout';
import { layoutOf } from '@/lib/calculators/right-angle';
import { LETTERING } from '@/lib/calculators/right-angle/check';
import type { Layout } from '@/lib/calculators/right-angle/layout';
import { nextReading } from '@/lib/calculators/right-angle/run';

import { LayoutDrawing } from './LayoutDrawing';
import { StayAwake } from './StayAwake';
import { VerdictPanel } from './Verdict';

function NextSteps({ layout, stale }: { layout: Layout; stale: boolean }) {
  const { edit, applyResultChoice, openField } = useFormActions();
  const modeChanged = useFormState().form.mode !== layout.mode;
  const { mode, held, check, run } = layout;

  function measureAgain() {
    const { fields, changes } = nextReading(layout);
    edit(changes);
    openField(fields[0], fields);
  }

  return (
    <ButtonRow>
      <Button
        testID="measure-again"
        icon="resize-outline"
        label={mode === 'corner' && !check && !run.length ? 'Measure BD' : 'Measure again'}
        look={check?.verdict === 'square' || mode === 'side' ? 'tinted' : 'filled'}
        grow
        disabled={modeChanged}
        onPress={measureAgain}
      />
      {mode !== 'side' && (
        <Button
          testID="swap-held"
          icon="swap-horizontal-outline"
          label={`Hold ${LETTERING[held].side}`}
          grow
          disabled={stale}
          onPress={() => applyResultChoice({ held: held === 'a' ? 'b' : 'a' })}
        />
      )}
    </ButtonRow>
  );
}

/** What the user needs at the stake: the verdict, the move, the drawing, and the way to the next reading. */
export function Outcome({ calculation, stale }: ResultViewProps) {
  const layout = useMemo(() => layoutOf(calculation), [calculation]);
  const { sentence, figures } = calculation.results;
  useAnnouncement(layout?.check && !stale ? sentence : null);
  if (!layout) return <Summary calculation={calculation} />;
  return (
    <>
      <StayAwake />
      {layout.check ? (
        <VerdictPanel layout={layout} check={layout.check} stale={stale} />
      ) : (
        <AppText>{sentence}</AppText>
      )}
      <LayoutDrawing layout={layout} />
      <NextSteps layout={layout} stale={stale} />
      <Figures figures={figures} />
    </>
  );
}
