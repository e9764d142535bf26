import { projectIdOf } from './deleted';
import type { StoredRecord } from './record';

/** The pending records. They leave a project at a time, so that other devices seldom see part of one. */
export function createOutbox() {
  const byId = new Map<string, StoredRecord>();
  const byProject = new Map<string, Set<StoredRecord>>();

  return {
    count: (): number => byId.size,
    get: (id: string): StoredRecord | undefined => byId.get(id),

    set(id: string, stored: StoredRecord): void {
      const projectId = projectIdOf(stored);
      byId.set(id, stored);
      byProject.set(projectId, (byProject.get(projectId) ?? new Set<StoredRecord>()).add(stored));
    },

    delete(id: string): void {
      const stored = byId.get(id);
      if (!stored) return;
      byId.delete(id);
      const project = byProject.get(projectIdOf(stored));
      project?.delete(stored);
      if (!project?.size) byProject.delete(projectIdOf(stored));
    },

    clear: (): void => [byId, byProject].forEach((index) => index.clear()),

    /** A project goes before its calculations, and its delete after theirs, so that none shows as Recovered. */
    *inOrder(): Generator<StoredRecord> {
      for (const [projectId, records] of byProject) {
        const project = byId.get(projectId);
        const head = project?.kind === 'project' ? project : undefined;
        if (head && !head.deleted) yield head;
        for (const stored of records) if (stored !== head) yield stored;
        if (head?.deleted) yield head;
      }
    },
  };
}
