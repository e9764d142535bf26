import { useFormActions, useFormState } from '@/components/form/form-context';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { lengthText, sourceIn } from '@/lib/calculation/source';
import { oldWallsIn } from '@/lib/calculators/studs';
import { requirePro } from '@/stores/account/billing';
import { goTo } from '@/stores/app/navigation';
import { useSavedCalculation } from '@/stores/projects/library';

import type { ResultViewProps } from './views';

function Note({ id, name }: { id: string; name: string }) {
  const saved = useSavedCalculation(id);
  const place = [saved?.label || name || 'a saved calculation', saved?.floor].filter(Boolean).join(', ');
  const follows = saved ? ' They follow it, unless you type over one. Clear that to follow again.' : '';
  return <Callout testID="source-note" tone="note" message={`Sizes from ${place}.${follows}`} />;
}

/** Says which room or layout a trade's sizes came from. */
export function SourceNote() {
  const source = sourceIn(useFormState().form);
  return source && <Note id={source.id} name={source.name} />;
}

export function NewWalls() {
  const { form } = useFormState();
  const { edit } = useFormActions();
  const old = oldWallsIn(form);
  const toggle = (id: string) =>
    edit({ oldWalls: (old.includes(id) ? old.filter((other) => other !== id) : [...old, id]).join() });
  return (
    <Labelled label="New walls">
      <ButtonRow role="group" aria-label="New walls">
        {sourceIn(form)?.walls?.map(({ id, name, length }) => (
          <Chip
            key={id}
            testID={`new-wall-${id}`}
            role="checkbox"
            icon={old.includes(id) ? 'square-outline' : 'checkbox'}
            label={`${name}, ${lengthText(length)}`}
            selected={!old.includes(id)}
            onPress={() => toggle(id)}
          />
        ))}
      </ButtonRow>
      <AppText variant="small">Uncheck those that are already standing.</AppText>
    </Labelled>
  );
}

export function AddToMany({ calculation, stale, editing: { item, savedId } }: ResultViewProps) {
  const room = useSavedCalculation(sourceIn(calculation.inputs)?.id ?? '');
  if (!room) return null;
  const params = { id: room.projectId, type: item.type, ...(savedId && { saved: savedId }) };
  return (
    <Button
      testID="add-to-many"
      icon="albums-outline"
      label="Add to many rooms"
      disabled={stale}
      onPress={() => requirePro() && goTo({ pathname: '/projects/[id]/many', params })}
    />
  );
}
