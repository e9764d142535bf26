import { router } from 'expo-router';
import { create } from 'zustand';

import { goTo } from '@/stores/app/navigation';

type Destination = {
  /** The project last saved to, created or added to, which the save sheet offers first. */
  projectId: string | null;
  /** A new project's name as typed in the save sheet, kept in case the sheet is closed by accident. */
  newName: string;
  /** The floor as chosen in the save sheet. Until one is, it is that of the project's last room. */
  floor: string | null;
  /** The project whose screen is under the open calculator. */
  cameFrom: string | null;
  /** The room being added is only measured, for other trades. */
  measureOnly: boolean;
};

export const useDestination = create<Destination>(() => ({
  projectId: null,
  newName: '',
  floor: null,
  cameFrom: null,
  measureOnly: false,
}));

export const chooseForSaving = (projectId: string): void =>
  useDestination.setState({ projectId, newName: '' });

export const startVisit = (projectId: string): void =>
  useDestination.setState({ projectId, newName: '', floor: null, cameFrom: projectId, measureOnly: false });

export const endVisit = (): void => useDestination.setState({ cameFrom: null, measureOnly: false });

/** Goes back to the project's screen when that is still open underneath. */
export function openProject(id: string): void {
  if (useDestination.getState().cameFrom === id) router.dismissTo(`/projects/${id}`);
  else goTo(`/projects/${id}`);
}

/** What the project chooser is open for. It closes once `choose` has resolved. */
export type ProjectChoice = { title: string; exceptId?: string; choose: (projectId: string) => unknown };

export const useProjectChoice = create<{ choice: ProjectChoice | null }>(() => ({ choice: null }));

export function askForProject(choice: ProjectChoice): void {
  useProjectChoice.setState({ choice });
  goTo('/choose-project');
}
