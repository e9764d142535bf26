import type { Project } from '@/lib/projects/project';
import { useAccount } from '@/stores/account/account';

import { LeftOutLines } from './LeftOutLines';
import { SyncNews } from './SyncNews';
import { SyncStatus } from './SyncStatus';

/** Where sync stands, and what it did to this project. Someone who has never signed in is shown none of it. */
export function ProjectSync({ project }: { project: Project }) {
  const syncs = useAccount(({ session, expired }) => session !== null || expired);
  return (
    <>
      {syncs && <SyncStatus slim />}
      <SyncNews projectId={project.id} />
      <LeftOutLines project={project} />
    </>
  );
}
