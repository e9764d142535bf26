import { Callout } from '@/components/ui/Callout';
import { boardName } from '@/lib/calculators/drywall/boards';
import { isAtYard } from '@/lib/calculators/drywall/job-facts';
import { boardFromId } from '@/lib/calculators/drywall/order';
import { joinWithAnd } from '@/lib/lists';
import type { Project } from '@/lib/projects/project';

/** A room that is ordered or hung keeps its lengths, and so can come to want more of one that the yard has run out of. */
export function YardWarning({ project: { lengths }, lines }: { project: Project; lines: { id: string }[] }) {
  if (!lengths) return null;
  const missing = lines
    .flatMap(({ id }) => boardFromId(id) ?? [])
    .filter((board) => !isAtYard(board, lengths));
  if (!missing.length) return null;
  return (
    <Callout
      testID="not-at-the-yard"
      tone="warning"
      message={`${joinWithAnd(missing.map(boardName))} ${missing.length > 1 ? 'are' : 'is'} not among the yard's lengths. Ask the yard, or open the room and choose other lengths.`}
    />
  );
}
