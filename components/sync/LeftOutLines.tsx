import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import type { Project } from '@/lib/projects/project';
import { requirePro } from '@/stores/account/billing';
import { operations } from '@/stores/projects/library';
import { offerUndo } from '@/stores/projects/undo';

/** The typed lines that sync brought back. Each stays here, outside the order and the bid, until it is counted or deleted. */
export function LeftOutLines({ project: { id, extras } }: { project: Project }) {
  async function remove(line: Project['extras'][number]) {
    await operations.removeExtra(id, line.id);
    offerUndo(`${line.name} deleted`, () => operations.putExtra(id, line));
  }
  return extras
    .filter(({ excluded }) => excluded)
    .map((line) => (
      <Callout
        key={line.id}
        testID="left-out-line"
        tone="warning"
        message={`${line.name} came back, left out of the order and the bid. One device edited what another had deleted.`}
      >
        <ButtonRow>
          <Button
            testID="count-line"
            label="Count it"
            grow
            onPress={() => requirePro() && operations.putExtra(id, line, { excluded: undefined })}
          />
          <Button
            testID="delete-left-out-line"
            label="Delete it"
            grow
            onPress={() => requirePro() && remove(line)}
          />
        </ButtonRow>
      </Callout>
    ));
}
