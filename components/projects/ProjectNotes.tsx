import { OrderGrew } from '@/components/order/JobPlan';
import { ProjectSync } from '@/components/sync/ProjectSync';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { INCOMPLETE } from '@/lib/projects/order-notes';
import type { Project } from '@/lib/projects/project';
import { NEEDS_UPDATE } from '@/lib/records/errors';
import { setArchived } from '@/stores/projects/project-menu';

const STANDING = {
  newer: `${NEEDS_UPDATE} this project's details and prices, which a newer version saved.`,
  recovered: 'The project that these were saved to is gone. Move them to another project, or delete them.',
};

/** What must be known about a project before any of its figures is trusted. */
export function ProjectNotes({ project }: { project: Project }) {
  const { standing, archived, incomplete } = project;
  return (
    <>
      {standing !== 'ordinary' && <Callout tone="warning" message={STANDING[standing]} />}
      {archived && (
        <Callout testID="project-archived" tone="note" message="This project is archived.">
          <Button
            testID="unarchive"
            label="Take out of the archive"
            onPress={() => setArchived(project, false)}
          />
        </Callout>
      )}
      <ProjectSync project={project} />
      {incomplete && <Callout testID="project-incomplete" tone="warning" message={INCOMPLETE} />}
      <OrderGrew project={project} />
    </>
  );
}
