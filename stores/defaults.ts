import { CATALOGUE } from '@/lib/calculators/catalogue';
import { keepEntries } from '@/lib/calculators/form';
import type { Field } from '@/lib/calculators/fields';
import type { Settings } from '@/lib/settings';

import { worksheetFor } from './calculator';
import { useSettings } from './settings';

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
        form: keepEntries(fields, useDraft.getState().form, (field) => !moved(field)),
      });
    }),
  );
  return written;
}
