import { randomUUID } from 'expo-crypto';
import * as v from 'valibot';

import { markFrom } from '@/lib/projects/numbered';

import { persisted } from './persisted';

export const useDeviceMark = persisted(
  'device-mark',
  'order numbers',
  v.object({ mark: v.optional(v.string()) }),
);

/** Three characters that tell this device's numbers from another's. They are drawn when first needed. */
export function deviceMark(): string {
  const stored = useDeviceMark.getState().mark;
  if (stored) return stored;
  const mark = markFrom(randomUUID());
  void useDeviceMark.update({ mark });
  return mark;
}
