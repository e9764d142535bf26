import { ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Chip } from '@/components/ui/Chip';
import { gapsText, type Gap } from '@/lib/projects/gaps';
import type { Project } from '@/lib/projects/project';
import { MARKUP } from '@/lib/projects/rates';
import { askNotCharged } from '@/stores/projects/agreement';
import { fillGaps } from '@/stores/projects/prices';

type Props = {
  project: Project;
  gaps: readonly Gap[];
  /** What follows from them, in a sentence. */
  outcome: string;
  /** A change order has the markup that was agreed, so none can be set for it. */
  agreed?: boolean;
};

/** What keeps a price from a client, and the two ways to settle it. */
export function GapsNote({ project, gaps, outcome, agreed }: Props) {
  if (!gaps.length) return null;
  const toFill = gaps.filter(({ id }) => !agreed || id !== MARKUP);
  return (
    <Callout testID="price-gaps" tone="warning" message={`${gapsText(gaps)} ${outcome}`}>
      {project.standing === 'ordinary' && (
        <ButtonRow>
          {toFill.length > 0 && (
            <Chip testID="fill-gaps" label="Set prices" grow onPress={() => fillGaps(project, toFill)} />
          )}
          <Chip testID="not-charged" label="Not charged" grow onPress={() => askNotCharged(project, gaps)} />
        </ButtonRow>
      )}
    </Callout>
  );
}
