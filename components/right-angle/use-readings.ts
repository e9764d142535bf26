import { useFormActions } from '@/components/form/form-context';
import { useAccent } from '@/components/ui/accent';
import { FIELDS } from '@/lib/calculators/right-angle/fields';
import type { Changes } from '@/lib/forms/form';
import { openKeypad } from '@/stores/app/keypad';
import { notify } from '@/stores/app/notice';

export type Asked = { label: string; optional?: boolean };

/** Asks for tape readings on the keypad. The form is left as it was until every one that is needed is in. */
export function useReadings() {
  const { edit, calculate, currentForm } = useFormActions();
  const accent = useAccent();
  return (asked: Asked[], changesFor: (readings: string[]) => Changes): void => {
    const readings = asked.map(() => '');
    const missing = () => asked.find(({ optional }, at) => !optional && !readings[at]);
    const stops = asked.map(({ label, optional }, at) => ({
      id: `reading-${at}`,
      label: optional ? `${label} (optional)` : label,
      field: { ...FIELDS.measured, label },
      text: '',
      decimalFeet: currentForm().units === 'decimal',
      commit(text: string) {
        readings[at] = text;
        if (!missing()) edit(changesFor(readings));
      },
    }));
    function finish() {
      const skipped = missing();
      if (skipped)
        notify({ tone: 'problem', message: `${skipped.label} was skipped, so nothing was changed.` });
      else calculate();
    }
    openKeypad({ accent, stops, finish: { label: 'Calculate', run: finish } });
  };
}
