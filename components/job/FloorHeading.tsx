import { StyleSheet, View } from 'react-native';

import { Heading, ValueRow } from '@/components/ui/Card';
import { colour, gap } from '@/constants/tokens';
import { byFloor, floorTitle } from '@/lib/projects/floors';
import { progressOf, progressText } from '@/lib/projects/job/floor-progress';
import type { Project } from '@/lib/projects/project';
import { folded } from '@/lib/projects/text';
import { ticksOf } from '@/stores/calculator/stored-ticks';
import { useRecords } from '@/stores/projects/records';

import { FloorBoardRow } from './FloorBoardRow';

const LABELS = { hung: 'Hung', finished: 'Finished' };

function StageRow({ rooms, stage }: { rooms: Project['calculations']; stage: keyof typeof LABELS }) {
  // A tick rebuilds no project, so this follows the records itself.
  const words = useRecords(() => {
    const progress = progressOf(rooms, stage, ticksOf);
    return progress.all.rooms ? progressText(progress) : '';
  });
  return words ? (
    <View testID={`floor-${stage}`}>
      <ValueRow label={LABELS[stage]} value={words} />
    </View>
  ) : null;
}

/** Over a floor's rooms: its board, and the square feet that are hung and finished. */
export function FloorHeading({ project, floor }: { project: Project; floor: string }) {
  const rooms =
    byFloor(project.calculations, (saved) => saved.floor).find((each) => folded(each.floor) === folded(floor))
      ?.items ?? [];
  const isNamed = project.calculations.some((saved) => saved.floor);
  const takesBoard = rooms.some(({ calculation }) => calculation?.type === 'drywall');
  return (
    <View testID="floor-heading" style={[styles.heading, isNamed && styles.apart]}>
      {isNamed && <Heading tint={colour.accent}>{floorTitle(floor)}</Heading>}
      {takesBoard && project.standing === 'ordinary' && <FloorBoardRow project={project} floor={floor} />}
      <StageRow rooms={rooms} stage="hung" />
      <StageRow rooms={rooms} stage="finished" />
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: gap.xs }, apart: { marginTop: gap.sm } });
