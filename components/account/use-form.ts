import { useRef, useState } from 'react';
import * as v from 'valibot';

import { explainFailure } from '@/lib/account/server-error';

/** A form of text fields, checked by the schema that the server will check it with. */
export function useForm<Name extends string, Output>(
  schema: v.GenericSchema<Record<Name, string>, Output>,
  initial: Record<Name, string>,
  send: (checked: Output) => Promise<unknown>,
) {
  const [typed, setTyped] = useState(initial);
  const [errors, setErrors] = useState<Partial<Record<string, string[]>>>({});
  const [failure, setFailure] = useState<string | null>(null);
  const [busy, setBusy] = useState(false);
  // State lags a render behind a double tap.
  const sending = useRef(false);

  async function submit(): Promise<void> {
    if (sending.current) return;
    const checked = v.safeParse(schema, typed);
    setErrors(checked.success ? {} : (v.flatten(checked.issues).nested ?? {}));
    setFailure(null);
    if (!checked.success) return;
    sending.current = true;
    setBusy(true);
    await send(checked.output).catch((error: unknown) => setFailure(explainFailure(error)));
    sending.current = false;
    setBusy(false);
  }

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

  return { field, submit, failure, busy };
}

export type Form = Omit<ReturnType<typeof useForm>, 'field'>;
