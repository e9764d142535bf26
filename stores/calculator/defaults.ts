import { CATALOGUE } from '@/lib/calculators/catalogue';
import { keepFields } from '@/lib/forms/form';
import type { Field } from '@/lib/forms/fields';
import type { Settings } from '@/lib/settings';

import { worksheetFor } from './worksheet';
import { useSettings } from '@/stores/app/settings';

/**
 * Changes settings that fields start from, such as the waste. An older choice left on a calculator gives way,
 * so that the next calculation follows the new default. Resolves to whether the settings were written.
 */
export async function changeDefaults(changes: Partial<Settings>): Promise<boolean> {
  const before = useSettings.getState();
  const after = { ...before, ...changes };
  const written = useSettings.update(changes);
  const moved = ({ initial }: Field) => typeof initial === 'function' && initial(before) !== initial(after);

  await Promise.all(
    CATALOGUE.map(worksheetFor).map(async ({ calculator: { fields }, useDraft }) => {
      if (!Object.values(fields).some(moved) || !(await useDraft.load())) return;
      await useDraft.update({
        form: keepFields(fields, useDraft.getState().form, (field) => !moved(field)),
      });
    }),
  );
  return written;
}
