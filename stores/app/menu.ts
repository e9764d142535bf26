import { requirePro } from '@/stores/account/billing';

import { attempt } from './failures';
import { pick, type PickerOption } from './prompts';

/** A lapsed subscriber can do only what is marked `free`. */
type MenuItem = PickerOption & { run: () => unknown; free?: boolean };

export async function showMenu(title: string, items: readonly (MenuItem | false)[]): Promise<void> {
  const options = items.filter((item) => item !== false);
  const value = await pick({ title, options });
  const item = options.find((option) => option.value === value);
  if (item && (item.free || requirePro())) await attempt(item.run);
}
