import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { whatIsNew } from '@/lib/calculators/describe';
import { useSettings } from '@/stores/app/settings';
import { worksheetFor, type Editing } from '@/stores/calculator/editing';

/** A saved result keeps the coverage or mortar ratio that it was made with, and offers the one in Settings. */
export function TodaysSettings({ editing }: { editing: Editing }) {
  const worksheet = worksheetFor(editing);
  const { shown } = worksheet.useDraft();
  const today = worksheet.today(useSettings());
  if (!today || !shown) return null;
  return (
    <Callout
      testID="earlier-settings"
      tone="note"
      message={`This keeps the settings that it was made with. Today's would give:\n${whatIsNew(today, shown)}`}
    >
      <Button
        testID="use-todays-settings"
        label="Use today's settings"
        onPress={() => worksheet.show(today)}
      />
    </Callout>
  );
}
