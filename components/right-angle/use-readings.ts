import { useFormActions } from '@/components/form/form-context';
import { useAccent } from '@/components/ui/accent';
import { FIELDS } from '@/lib/calculators/right-angle/fields';
import { itemsAt, textAt, type Changes } from '@/lib/forms/form';
import { openKeypad } from '@/stores/app/keypad';
import { notify } from '@/stores/app/notice';

export type Asked = { label: string; optional?: boolean };

/**
 * Asks for tape readings on the keypad. The result stands until every one that is needed is in.
 * Those that are in before then are kept aside, and the next asking goes on from there.
 */
export function useReadings() {
  const { edit, calculate, currentForm } = useFormActions();
  const accent = useAccent();
  return (asked: Asked[], changesFor: (readings: string[]) => Changes): void => {
    const kept = itemsAt(currentForm(), 'halfRead');
    const readings = asked.map(({ label }) =>
      textAt(kept.find((item) => item.label === label) ?? {}, 'reading'),
    );
    const firstMissing = () => asked.findIndex(({ optional }, at) => !optional && !readings[at]);
    const halfRead = () =>
      asked.flatMap(({ label }, at) => (readings[at] ? { label, reading: readings[at] } : []));
    const stops = asked.map(({ label, optional }, at) => ({
      id: `reading-${at}`,
      label: optional ? `${label} (optional)` : label,
      field: { ...FIELDS.measured, label },
      text: readings[at] ?? '',
      decimalFeet: currentForm().units === 'decimal',
      commit(text: string) {
        readings[at] = text;
        edit(firstMissing() < 0 ? { ...changesFor(readings), halfRead: [] } : { halfRead: halfRead() });
      },
    }));
    function finish() {
      const skipped = asked[firstMissing()];
      if (skipped)
        notify({ tone: 'problem', message: `${skipped.label} was skipped, so nothing was changed.` });
      else calculate();
    }
    openKeypad({ accent, stops, finish: { label: 'Calculate', run: finish } }, Math.max(0, firstMissing()));
  };
}
