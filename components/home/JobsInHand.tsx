import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Heading } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { colour, corner, gap, tintedEdge, tintedFill } from '@/constants/tokens';
import { formatCount } from '@/lib/measure/format';
import { goTo } from '@/stores/app/navigation';
import { openProject } from '@/stores/projects/destination';
import { useLatestJobs } from '@/stores/projects/latest-jobs';
import { createProject } from '@/stores/projects/project-menu';
import { useRecords } from '@/stores/projects/records';

type CardProps = { icon: IconName; title: string; detail: string; onPress: () => unknown; testID: string };

function JobCard({ icon, title, detail, onPress, testID }: CardProps) {
  return (
    <Touch testID={testID} label={`${title}, ${detail}`} onPress={onPress} style={styles.card}>
      <Icon name={icon} tint={colour.accent} />
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="small" tint={colour.second}>
          {detail}
        </AppText>
      </View>
    </Touch>
  );
}

function Unread() {
  const failed = useRecords(({ status }) => status === 'failed');
  return (
    <JobCard
      testID="jobs-unread"
      icon={failed ? 'alert-circle-outline' : 'folder-outline'}
      title="Your jobs"
      detail={failed ? "Couldn't be read. Tap to try again" : 'Loading…'}
      onPress={() => goTo('/projects')}
    />
  );
}

function LatestJobs() {
  const jobs = useLatestJobs((latest) => latest.jobs);
  if (!jobs) return <Unread />;
  if (!jobs.length) {
    return (
      <JobCard
        testID="start-project"
        icon="add"
        title="Start a project"
        detail="One order for the whole job"
        onPress={() => createProject()}
      />
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toTheEdges}
      contentContainerStyle={styles.row}
    >
      {jobs.map(({ id, name, calculations }) => (
        <JobCard
          key={id}
          testID="job-in-hand"
          icon="folder-outline"
          title={name}
          detail={formatCount(calculations, 'calculation')}
          onPress={() => openProject(id)}
        />
      ))}
    </ScrollView>
  );
}

/** The projects last worked on. The row is always one card high, so that no tile moves under a finger. */
export const JobsInHand = () => (
  <View style={styles.jobs}>
    <Heading tint={colour.accent}>Jobs in hand</Heading>
    <LatestJobs />
  </View>
);

const styles = StyleSheet.create({
  jobs: { gap: gap.xs + 2 },
  toTheEdges: { marginHorizontal: -gap.lg },
  row: { flexGrow: 1, gap: gap.sm, paddingHorizontal: gap.lg },
  words: { flexShrink: 1 },
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm + 2,
    paddingHorizontal: gap.md,
    paddingVertical: gap.sm,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: tintedEdge(colour.accent),
    backgroundColor: tintedFill(colour.accent),
  },
});
