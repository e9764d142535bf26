import { CATALOGUE } from '@/lib/calculators/catalogue';
import type { Field } from '@/lib/forms/fields';
import type { Settings } from '@/lib/settings';
import { useSettings } from '@/stores/app/settings';
import { offerUndo } from '@/stores/projects/undo';

import { newWorkFor } from './new-work';

/**
 * Changes settings that fields start from, such as the waste. An older choice left on a calculator gives way,
 * so that the next calculation follows the new default. Resolves to whether the settings were written.
 */
export async function changeDefaults(changes: Partial<Settings>): Promise<boolean> {
  const before = useSettings.getState();
  const after = { ...before, ...changes };
  const written = useSettings.update(changes);
  const moved = ({ initial }: Field) => typeof initial === 'function' && initial(before) !== initial(after);

  const affected = CATALOGUE.map(newWorkFor).filter(({ calculator }) =>
    Object.values(calculator.fields).some(moved),
  );
  await Promise.all(affected.map(({ useDraft }) => useDraft.load()));
  const unsaved = affected.flatMap(({ item, followSettings }) => {
    const undo = followSettings(moved);
    return undo ? { title: item.title, undo } : [];
  });
  if (unsaved.length) {
    const titles = unsaved.map(({ title }) => title).join(', ');
    offerUndo(`The new default replaced your choice in ${titles}`, () =>
      unsaved.forEach(({ undo }) => undo()),
    );
  }
  return written;
}
