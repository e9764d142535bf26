import { useFormActions } from '@/components/form/form-context';
import { useAccent } from '@/components/ui/accent';
import { ROD } from '@/lib/calculators/right-angle/fields';
import { rodText, withRod } from '@/lib/calculators/right-angle/outline/rods';
import type { Stake } from '@/lib/calculators/right-angle/outline/stakes';
import { openKeypad } from '@/stores/app/keypad';

/** Asks for the rod reading at each of these stakes, any of which may be skipped. The last key calculates. */
export function useRods() {
  const { edit, calculate, currentForm } = useFormActions();
  const accent = useAccent();
  return (corners: Stake[], stakes: Stake[]): void => {
    const form = currentForm();
    const stops = stakes.map((stake) => ({
      id: `rod-${stake.name}`,
      label: `Rod at ${stake.name}`,
      field: ROD,
      text: rodText(form, corners, stake),
      decimalFeet: form.units === 'decimal',
      commit: (text: string) => edit(withRod(currentForm(), corners, stake, text)),
    }));
    openKeypad({ accent, stops, finish: { label: 'Calculate', run: calculate } });
  };
}
