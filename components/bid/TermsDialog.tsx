import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { FormDialog, textField } from '@/components/projects/FormDialog';
import { AppText } from '@/components/ui/AppText';
import { readKeyed } from '@/lib/forms/read-field';
import { termsOf } from '@/lib/projects/agreement/offer';
import { TEXT_RULES } from '@/lib/projects/text';
import type { Terms } from '@/lib/records/bodies';
import { currentBranding } from '@/stores/projects/branding';
import { library, operations } from '@/stores/projects/library';

const DAYS = { kind: 'count', label: 'Days that the price holds', min: 1, max: 365 } as const;

function readDays(typed: string) {
  const read = readKeyed(DAYS, typed);
  return read.value ? { value: read.value.valueOf() } : read;
}

export function TermsDialog() {
  const params = useLocalSearchParams<{ project: string }>();
  const [[project, branding]] = useState(() => [library.project(params.project), currentBranding()] as const);
  if (!project) return <Redirect href="/projects" />;
  const terms = termsOf(project, branding);
  return (
    <FormDialog<Terms & { license: string }>
      title="Terms of the bid"
      fields={{
        exclusions: {
          ...textField(TEXT_RULES.exclusions, terms.exclusions),
          placeholder: 'Such as painting and permits',
        },
        payment: {
          ...textField(TEXT_RULES.payment, terms.payment),
          placeholder: 'Such as half at the start',
        },
        days: { label: DAYS.label, inputMode: 'numeric', initial: String(terms.days), read: readDays },
        license: { ...textField(TEXT_RULES.license, branding.license), autoCapitalize: 'characters' },
      }}
      save={({ license: _license, ...typed }, changed) =>
        operations.setTerms(project.id, typed, changed.license)
      }
    >
      {() => <AppText variant="small">Later bids start with these.</AppText>}
    </FormDialog>
  );
}
