import { useState } from 'react';
import * as v from 'valibot';

import { useSubmit } from '@/components/ui/use-submit';
import { explainFailure } from '@/lib/account/server-error';

/** A form of text fields, checked by the schema that the server will check it with. */
export function useForm<Name extends string, Output>(
  schema: v.GenericSchema<Record<Name, string>, Output>,
  initial: Record<Name, string>,
  send: (checked: Output) => Promise<unknown>,
) {
  const [typed, setTyped] = useState(initial);
  const [errors, setErrors] = useState<Partial<Record<string, string[]>>>({});
  const { submit: sendOnce, busy, failure } = useSubmit({ explain: explainFailure });

  const submit = () =>
    sendOnce(() => {
      const checked = v.safeParse(schema, typed);
      setErrors(checked.success ? {} : (v.flatten(checked.issues).nested ?? {}));
      return checked.success && send(checked.output);
    });

  const field = (name: Name) => ({
    testID: `account-${name}`,
    value: typed[name],
    error: errors[name]?.[0],
    onChangeText(text: string) {
      setTyped((before) => ({ ...before, [name]: text }));
      setErrors((before) => ({ ...before, [name]: undefined }));
    },
    onSubmitEditing: () => void submit(),
  });

  return { field, fill: setTyped, submit, failure, busy };
}

export type AccountForm = Omit<ReturnType<typeof useForm>, 'field' | 'fill'>;
