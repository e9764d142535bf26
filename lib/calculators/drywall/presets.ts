import type { Preset } from '@/lib/calculation/definition';
import type { Form } from '@/lib/forms/fields';

/** A hanger's habits, which hold for a whole house. The board is the floor's, and all else belongs to one room. */
const HOUSE_FIELDS = [
  'height',
  'sheet',
  'waste',
  'hang',
  'deduct',
  'doorArea',
  'windowArea',
  'wrapWindows',
  'returnDepth',
];

export const houseChoices = (form: Form): Form =>
  Object.fromEntries(
    Object.entries(form).filter(([name, text]) => HOUSE_FIELDS.includes(name) && text !== '3x5'),
  );

const preset = (label: string, icon: Preset['icon'], length: string, width: string, rest: Form): Preset => ({
  label,
  icon,
  when: ({ mode }) => mode === 'room',
  form: (before) => ({ ...houseChoices(before), length, width, ceiling: 'yes', ...rest }),
});

export const PRESETS = [
  preset('Bedroom', 'bed-outline', "12'", "12'", { doors: '2', windows: '1' }),
  preset('Bath', 'water-outline', "8'", "5'", { doors: '1', use: 'bath' }),
  preset('Closet', 'shirt-outline', "6'", "2'", { doors: '1' }),
  preset('Garage', 'car-outline', "22'", "22'", { doors: '1', use: 'garage' }),
  // It is open at the top and at the foot.
  preset('Stairwell', 'trending-up-outline', "12'", `3' 6"`, { doors: '2', use: 'stairwell' }),
];
