import { BoardRow } from '@/components/job/BoardRow';
import type { WayOntoFloor } from '@/lib/projects/ways-onto-floor';
import { pick } from '@/stores/app/prompts';

type Props = { ways: WayOntoFloor[]; way: WayOntoFloor; onPick: (value: WayOntoFloor['value']) => void };

/** The board that a room will be saved with. Where there is another way, it opens a picker. */
export function WayOntoFloorRow({ ways, way, onPick }: Props) {
  async function choose() {
    const value = await pick({ title: "This room's board", options: ways, selected: way.value });
    if (value) onPick(value);
  }
  return (
    <BoardRow
      testID="save-board"
      title={way.label}
      words={way.detail}
      onPress={ways.length > 1 ? choose : undefined}
    />
  );
}
