import { Summary } from '@/components/calculator/Summary';
import type { DeepViews, ResultViewProps } from '@/components/calculator/views';
import { useFormActions } from '@/components/form/form-context';
import { Button } from '@/components/ui/Button';
import { continueFrom } from '@/lib/calculators/fraction';

function UnderGold({ calculation }: ResultViewProps) {
  const { edit, openField } = useFormActions();
  return (
    <>
      <Summary calculation={calculation} />
      <Button
        testID="continue-from-result"
        icon="calculator-outline"
        label="Continue from this"
        onPress={() => {
          edit(continueFrom(calculation));
          openField('value');
        }}
      />
    </>
  );
}

export const fractionViews: DeepViews = { UnderGold };
