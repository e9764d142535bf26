import { FLOOR_BOARD } from '@/lib/calculators/drywall/floor-board';
import { choicesOn } from '@/lib/projects/floor-choices';
import { floorOrJob } from '@/lib/projects/floors';
import type { Project } from '@/lib/projects/project';
import { requirePro } from '@/stores/account/billing';
import { goTo } from '@/stores/app/navigation';

import { BoardRow } from './BoardRow';

/** What a floor's new rooms take. It opens the screen that sets that. */
export const FloorBoardRow = ({ project, floor }: { project: Project; floor: string }) => (
  <BoardRow
    testID="floor-board"
    title={`Board for ${floorOrJob(project, floor)}`}
    words={FLOOR_BOARD.floorWords(choicesOn(project, floor, 'drywall'))}
    onPress={() =>
      requirePro() && goTo({ pathname: '/projects/[id]/floor', params: { id: project.id, floor } })
    }
  />
);
