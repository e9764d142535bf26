import { ButtonRow } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { colour } from '@/constants/tokens';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { openKeypad } from '@/stores/app/keypad';

const field = DRYWALL_FIELDS.height;

/** The usual wall heights, and the keypad for any other. `height` is empty while none is chosen. */
export function HeightChips({ height, onChange }: { height: string; onChange: (height: string) => void }) {
  const isOther = height !== '' && !field.quick.some((usual) => usual === height);
  const keyIn = () =>
    openKeypad({
      accent: colour.accent,
      stops: [{ id: 'job-height', label: 'Wall height', field, text: height, commit: onChange }],
    });
  return (
    <Labelled label="Wall height">
      <ButtonRow role="radiogroup" aria-label="Wall height">
        {field.quick.map((usual) => (
          <Chip
            key={usual}
            testID={`height-${parseInt(usual)}`}
            role="radio"
            grow
            label={usual}
            selected={usual === height}
            onPress={() => onChange(usual)}
          />
        ))}
        <Chip
          testID="height-other"
          role="radio"
          grow
          label={isOther ? height : 'Other'}
          selected={isOther}
          onPress={keyIn}
        />
      </ButtonRow>
    </Labelled>
  );
}
