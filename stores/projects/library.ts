import { useEffect } from 'react';
import * as v from 'valibot';
import { create } from 'zustand';

import { createLibrary } from '@/lib/projects/library';
import { createOperations } from '@/lib/projects/operations';
import type { Project, SavedCalculation } from '@/lib/projects/project';
import { SORT_NAMES } from '@/lib/projects/search';
import { deviceMark } from '@/stores/app/device-mark';
import { persisted } from '@/stores/app/persisted';

import { loadRecords, records, stamper } from './records';

export const library = createLibrary(records);
export const operations = createOperations(records, library, stamper, deviceMark);

// Subscribed after the library, so that selectors read what it has just learnt.
const useRevision = create(() => 0);
records.subscribe(() => useRevision.setState((revision) => revision + 1, true));

export function useLibrary<T>(read: () => T): T {
  useEffect(() => void loadRecords(), []);
  return useRevision(read);
}

/** Empty until `useRecords` says that the records are ready. */
export const useProjects = (): Project[] => useLibrary(library.projects);

export const useProject = (id: string | undefined): Project | null =>
  useLibrary(() => (id ? library.project(id) : null));

export const useSavedCalculation = (id: string): SavedCalculation | null =>
  useLibrary(() => library.calculation(id));

export const useProjectList = persisted(
  'project-list',
  'list options',
  v.object({ sort: v.optional(v.picklist(SORT_NAMES), 'edited') }),
);
