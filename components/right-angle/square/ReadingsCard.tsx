import { Card } from '@/components/ui/Card';
import type { Layout } from '@/lib/calculators/right-angle/square/layout';
import { removeReading } from '@/lib/calculators/right-angle/square/run';
import { outcomeWords, tapedWords } from '@/lib/calculators/right-angle/square/wording';

import { ToleranceChoice } from '../Choices';
import { ReadingRow } from '../ReadingRow';
import { useRemoval } from '../use-removal';

/** The run of readings, and the tolerance that they are judged by. */
export function ReadingsCard({ layout, stale }: { layout: Layout; stale: boolean }) {
  const remove = useRemoval();
  const { mode, run, tolerance, choices, ruler } = layout;
  const judged =
    mode === 'rectangle' ? 'on each diagonal and side, and between the diagonals' : 'on the diagonal';
  return (
    <Card title="Readings">
      {run.map((check, at) => (
        <ReadingRow
          key={at}
          name={`Reading ${at + 1}`}
          verdict={check.verdict}
          taped={tapedWords(layout, check)}
          outcome={outcomeWords(layout, check)}
          stale={stale}
          onRemove={() => remove(`Removed reading ${at + 1}`, (form) => removeReading(form, at))}
        />
      ))}
      <ToleranceChoice
        value={choices.tolerance}
        stale={stale}
        ruler={ruler}
        hint={`Allows ${ruler.write(tolerance)} ${judged}.`}
      />
    </Card>
  );
}
