import { ChoiceGrid, GridField, inRowsOf } from '@/components/form/ChoiceGrid';
import { useFieldMarks, useFormActions, useFormState } from '@/components/form/form-context';
import { ChipChoice } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { gap, size } from '@/constants/tokens';
import { FIELDS } from '@/lib/calculators/right-angle/fields';
import { toleranceFor } from '@/lib/calculators/right-angle/judging';
import type { Ruler } from '@/lib/calculators/right-angle/ruler';
import type { Option } from '@/lib/forms/fields';
import { textAt } from '@/lib/forms/form';
import { exact } from '@/lib/measure/exact';

const inThrees = (options: readonly Option[]) => inRowsOf(3, options);

export const ModeChoice = () => <GridField path="mode" arrange={inThrees} />;

type Props = { value: string; stale: boolean };

export function TapeChoice({ value, stale }: Props) {
  const { applyResultChoice } = useFormActions();
  return (
    <Labelled label="Your tape">
      <ChoiceGrid
        testID="field-tape"
        label="Your tape"
        rows={[FIELDS.tape.options]}
        cellWidth={size.target - gap.xs}
        isChosen={(tape) => tape === value}
        disabled={stale}
        onPress={(tape) => applyResultChoice({ tape })}
      />
    </Labelled>
  );
}

export function ToleranceChoice({ value, stale, ruler, hint }: Props & { ruler: Ruler; hint: string }) {
  const { applyResultChoice } = useFormActions();
  const { label } = FIELDS.tolerance;
  const options = FIELDS.tolerance.options.map(({ value: choice }) => {
    const allowed = ruler.write(toleranceFor(choice, exact(100 * 12), ruler));
    return { value: choice, label: choice === 'per100' ? `${allowed} per 100'` : allowed };
  });
  return (
    <Labelled label={label} hint={hint}>
      <ChipChoice
        testID="field-tolerance"
        label={label}
        options={options}
        value={value}
        disabled={stale}
        onChange={(tolerance) => applyResultChoice({ tolerance })}
      />
    </Labelled>
  );
}

/** The units change no measurement, so a result on show follows them at no cost. */
export function UnitsChoice() {
  const { edit, applyResultChoice } = useFormActions();
  const { form } = useFormState();
  const marks = useFieldMarks('units');
  function choose(units: string) {
    applyResultChoice({ units });
    edit({ units });
  }
  return (
    <Labelled {...marks}>
      <ChipChoice
        testID="field-units"
        label={FIELDS.units.label}
        options={FIELDS.units.options}
        value={textAt(form, 'units')}
        onChange={choose}
      />
    </Labelled>
  );
}
