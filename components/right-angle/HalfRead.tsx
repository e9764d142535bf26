import { useFormActions, useFormState } from '@/components/form/form-context';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { lengthText } from '@/lib/calculators/right-angle/outline/item-text';
import { itemsAt, textAt } from '@/lib/forms/form';
import { joinWithAnd } from '@/lib/lists';
import { useKeypad } from '@/stores/app/keypad';

/** Says that a reading is waiting for the rest of its set, after the keypad was closed halfway. */
export function HalfRead({ resumeWith }: { resumeWith: string }) {
  const { edit } = useFormActions();
  const { form } = useFormState();
  const keying = useKeypad(({ sequence }) => sequence !== null);
  const kept = itemsAt(form, 'halfRead').map(
    (item) => `${textAt(item, 'label')}, ${lengthText(form, textAt(item, 'reading'))}`,
  );
  if (keying || !kept.length) return null;
  return (
    <>
      <Callout
        testID="half-read"
        tone="note"
        message={`Kept: ${joinWithAnd(kept)}. Tap ${resumeWith} to add the rest.`}
      />
      <Button
        testID="drop-half-read"
        look="plain"
        label="Drop that reading"
        onPress={() => edit({ halfRead: [] })}
      />
    </>
  );
}
