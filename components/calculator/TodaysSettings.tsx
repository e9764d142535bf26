import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { goldQuantity } from '@/lib/calculation/calculation';
import { useSettings } from '@/stores/app/settings';
import { worksheetFor, type Editing } from '@/stores/calculator/editing';

/** A saved result keeps the coverage or mortar ratio that it was made with, and offers the one in Settings. */
export function TodaysSettings({ editing }: { editing: Editing }) {
  const worksheet = worksheetFor(editing);
  worksheet.useDraft();
  const today = worksheet.today(useSettings());
  if (!today) return null;
  return (
    <Callout
      testID="earlier-settings"
      tone="note"
      message={`This keeps the settings that it was made with. Today's give ${goldQuantity(today)}: ${today.results.sentence}`}
    >
      <Button
        testID="use-todays-settings"
        label="Use today's settings"
        onPress={() => worksheet.show(today)}
      />
    </Callout>
  );
}
