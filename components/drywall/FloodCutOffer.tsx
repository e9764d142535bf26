import { useFormActions, useFormState } from '@/components/form/form-context';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { asFloodCut } from '@/lib/calculators/drywall/flood-cut';

/** For walls that are lower than their counted doors. It stands on the result, or in the form when that was refused. */
export function FloodCutOffer({ onResult }: { onResult?: boolean }) {
  const { edit, applyResultChoice } = useFormActions();
  const { form, errors } = useFormState();
  const offer =
    (onResult || errors.some(({ path }) => path === 'doors' || path === 'windows')) && asFloodCut(form);
  if (!offer) return null;
  return (
    <Callout
      testID="flood-cut-offer"
      tone="warning"
      message={`Whole doors and windows come off these ${offer.height} walls. A flood cut takes off only the part below the cut.`}
    >
      <Button
        testID="make-flood-cut"
        label={`Make it a ${offer.height} flood cut`}
        onPress={() => (onResult ? applyResultChoice : edit)(offer.changes)}
      />
    </Callout>
  );
}
