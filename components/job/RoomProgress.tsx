import type { StyleProp, ViewStyle } from 'react-native';

import { ButtonRow } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { stageAreas } from '@/lib/projects/job/floor-progress';
import { isFinished, isHung } from '@/lib/projects/job/progress';
import { isInOrder, titleOf, type SavedCalculation } from '@/lib/projects/project';
import { setStage, useTicksOf } from '@/stores/projects/progress';

const STAGES = [
  { stage: 'hung', label: 'Hung', isDone: isHung },
  { stage: 'finished', label: 'Finished', isDone: isFinished },
] as const;

/** Room hung and Room finished, for anything in the order that takes board. */
export function RoomProgress({ saved, style }: { saved: SavedCalculation; style?: StyleProp<ViewStyle> }) {
  const ticks = useTicksOf(saved.id);
  const areas = isInOrder(saved) && stageAreas(saved.calculation);
  if (!areas || !areas.hung) return null;
  return (
    <ButtonRow style={style}>
      {STAGES.filter(({ stage }) => areas[stage]).map(({ stage, label, isDone }) => {
        const done = isDone(saved, ticks);
        return (
          <Chip
            key={stage}
            testID={`room-${stage}`}
            role="checkbox"
            icon={done ? 'checkbox' : 'square-outline'}
            label={label}
            spokenLabel={`${titleOf(saved)} ${stage}`}
            selected={done}
            grow
            onPress={() => setStage(saved, stage, !done)}
          />
        );
      })}
    </ButtonRow>
  );
}
