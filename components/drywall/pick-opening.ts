import type { IconName } from '@/constants/icons';
import type { Form } from '@/lib/forms/fields';
import { OPENING_PRESETS } from '@/lib/room/opening-edits';
import { pick } from '@/stores/app/prompts';

const ICONS: Record<string, IconName> = {
  door: 'exit-outline',
  window: 'grid-outline',
  garage: 'car-outline',
};

/** A new opening of the size that the user picks, or null when they back out. */
export async function pickOpening(form: Form, presets = OPENING_PRESETS): Promise<Form | null> {
  const size = await pick({
    title: 'Add an opening',
    options: [
      {
        value: 'other',
        label: 'Another size',
        detail: 'Key in the width and height',
        icon: 'resize-outline',
      },
      ...presets.map(({ label, opening: { kind, width, height, sill } }) => ({
        value: label,
        label,
        detail: kind === 'window' ? `Sill at ${sill}` : `Opening of ${width} × ${height}`,
        icon: ICONS[kind],
      })),
    ],
  });
  const opening: Form = presets.find(({ label }) => label === size)?.opening ?? {};
  const isWrapped = opening.kind === 'window' && form.wrapWindows === 'yes';
  return size ? { ...opening, ...(isWrapped && { wrapped: 'yes' }) } : null;
}
