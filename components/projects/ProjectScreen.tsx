import { useEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { BidAction, BidSection } from '@/components/bid/BidSection';
import { ProjectGate, toProjectList } from '@/components/job/ProjectGate';
import { useJob } from '@/components/job/use-job';
import { OrderAction, OrderSection } from '@/components/order/OrderSection';
import { Button, ButtonRow, IconButton } from '@/components/ui/Button';
import { Frame } from '@/components/ui/Frame';
import { Scroller } from '@/components/ui/Scroller';
import { Spinner } from '@/components/ui/Spinner';
import { useIsCramped } from '@/components/ui/use-cramped';
import { gap, size } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import type { Job } from '@/lib/projects/job/job';
import { hasPaper, type Project } from '@/lib/projects/project';
import { goTo } from '@/stores/app/navigation';
import { endVisit } from '@/stores/projects/destination';
import { showProjectMenu } from '@/stores/projects/project-menu';
import { showSection, useSection, type Section } from '@/stores/projects/section';

import { ProjectNotes } from './ProjectNotes';
import { RoomsAction, RoomsSection } from './RoomsSection';
import { SectionTabs } from './SectionTabs';

/** The sections that have nothing to show until the job is worked out. */
const OF_THE_JOB = {
  order: { Body: OrderSection, Action: OrderAction },
  bid: { Body: BidSection, Action: BidAction },
};

type JobSectionProps = { section: keyof typeof OF_THE_JOB; job?: Job };

function JobSection({ section, job, notes }: JobSectionProps & { notes?: ReactNode }) {
  const { Body } = OF_THE_JOB[section];
  return (
    <Scroller key={section}>
      {notes}
      {job ? <Body job={job} /> : <Spinner label="Adding up the order" />}
    </Scroller>
  );
}

function JobAction({ section, job }: JobSectionProps) {
  const { Action } = OF_THE_JOB[section];
  return job && <Action job={job} />;
}

function OpenProject({ project }: { project: Project }) {
  const { id, name } = project;
  const job = useJob(project);
  const section = useSection(id);
  const sideBySide = useWindowDimensions().width >= size.tablet * textScale();
  const choose = (chosen: Section) => showSection(id, chosen);
  const second = section === 'rooms' ? 'order' : section;
  const notes = <ProjectNotes project={project} />;
  const rooms = <RoomsSection project={project} job={job} notes={notes} />;
  const roomsAction = <RoomsAction project={project} />;
  const jobAction = <JobAction section={second} job={job} />;
  const pdfInBar = useIsCramped() && !sideBySide;
  const pdf = {
    testID: 'export-pdf',
    label: 'Export PDF',
    disabled: !hasPaper(project),
    onPress: () => goTo(`/projects/${id}/pdf`),
  };
  const exportPdf = !pdfInBar && <Button {...pdf} grow />;
  return (
    <Frame
      title={name}
      scroll={false}
      action={
        <>
          {pdfInBar && <IconButton {...pdf} icon="document-text-outline" />}
          <IconButton
            testID="project-actions"
            icon="ellipsis-vertical"
            label="Actions for this project"
            onPress={() => showProjectMenu(project, toProjectList)}
          />
        </>
      }
      footer={
        sideBySide ? (
          <View style={styles.footers}>
            <ButtonRow style={styles.column}>
              {exportPdf}
              {roomsAction}
            </ButtonRow>
            <ButtonRow style={styles.column}>{jobAction}</ButtonRow>
          </View>
        ) : (
          <ButtonRow>
            {exportPdf}
            {section === 'rooms' ? roomsAction : jobAction}
          </ButtonRow>
        )
      }
    >
      {sideBySide ? (
        <View style={styles.columns}>
          <View style={styles.column}>
            <SectionTabs inset sections={['rooms']} shown="rooms" />
            {rooms}
          </View>
          <View style={styles.column}>
            <SectionTabs inset sections={['order', 'bid']} shown={second} onChoose={choose} />
            <JobSection section={second} job={job} />
          </View>
        </View>
      ) : (
        <>
          <SectionTabs sections={['rooms', 'order', 'bid']} shown={section} onChoose={choose} />
          {section === 'rooms' ? rooms : <JobSection section={section} job={job} notes={notes} />}
        </>
      )}
    </Frame>
  );
}

export function ProjectScreen() {
  useEffect(() => endVisit, []);
  return <ProjectGate title="Project">{(project) => <OpenProject project={project} />}</ProjectGate>;
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', width: '100%', maxWidth: size.content, alignSelf: 'center' },
  column: { flex: 1 },
  footers: { flexDirection: 'row', gap: 2 * gap.lg },
});
