import { useFormActions, useFormState } from '@/components/form/form-context';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { itemsAt } from '@/lib/forms/form';
import { measureCounted } from '@/lib/room/opening-edits';

import { toOpening } from './jumps';

export function Unplaced({ count, stale }: { count: number; stale: boolean }) {
  const { edit } = useFormActions();
  const { form } = useFormState();
  function place() {
    const changes = measureCounted(form);
    edit(changes);
    toOpening.go(itemsAt(changes, 'openings').findIndex(({ position }) => !position));
  }
  return (
    <Callout
      testID="plan-unplaced"
      tone="note"
      message={`Doors and windows not located yet: ${count}. The plan hangs solid board over ${count === 1 ? 'it' : 'them'}.`}
    >
      <Button
        testID="place-openings"
        label={count === 1 ? 'Locate it' : 'Locate them'}
        disabled={stale}
        onPress={place}
      />
    </Callout>
  );
}
