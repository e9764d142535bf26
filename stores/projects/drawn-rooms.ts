import { useEffect, useMemo } from 'react';
import * as v from 'valibot';

import { hasPlan, isInOrder, type Project, type Readable } from '@/lib/projects/project';
import { persisted } from '@/stores/app/persisted';

import { library } from './library';

// A choice of what to print, so it stays on the device and needs no subscription.
const useDrawn = persisted(
  'drawn-rooms',
  'choices of drawings',
  v.object({ ids: v.optional(v.array(v.string()), []) }),
);

export const drawableRooms = ({ calculations }: Project): Readable[] =>
  calculations.filter(isInOrder).filter(hasPlan);

/** The rooms whose drawings and cut lists the crew's paper has. */
export function useDrawnRooms(project: Project): ReadonlySet<string> {
  useEffect(() => void useDrawn.load(), []);
  const { ids } = useDrawn();
  return useMemo(
    () => new Set(drawableRooms(project).flatMap(({ id }) => (ids.includes(id) ? id : []))),
    [ids, project],
  );
}

export async function setDrawnRooms(projectId: string, ids: ReadonlySet<string>): Promise<void> {
  await useDrawn.load();
  const others = useDrawn
    .getState()
    .ids.filter((id) => (library.calculation(id)?.projectId ?? projectId) !== projectId);
  await useDrawn.update({ ids: [...others, ...ids] });
}
