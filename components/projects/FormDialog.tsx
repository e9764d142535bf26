import { useState, type ComponentProps, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import { useSubmit } from '@/components/ui/use-submit';
import type { Parsed } from '@/lib/measure/parsed';
import { readText, type TextRule } from '@/lib/projects/text';
import { requirePro } from '@/stores/account/billing';
import { goBack } from '@/stores/app/navigation';

export type FormField<Value> = Pick<
  ComponentProps<typeof TextField>,
  'label' | 'inputMode' | 'multiline' | 'placeholder' | 'autoCapitalize' | 'autoFocus'
> & {
  initial: string;
  read: (typed: string) => Parsed<Value> & { hint?: string };
};

type Props<Values> = {
  title: string;
  fields: { [Name in keyof Values]: FormField<Values[Name]> };
  /** `changed` has only the fields that the user changed, so that what has synced in meanwhile stays. */
  save: (values: Values, changed: Partial<Values>) => Promise<unknown>;
  /** Goes under the fields, given what has been typed in them. */
  children?: (typed: Partial<Record<string, string>>) => ReactNode;
};

/** A few typed fields, each with its error beside it. The test id of each is `edit-` and its name. */
export function FormDialog<Values>({ title, fields, save, children }: Props<Values>) {
  const [typed, setTyped] = useState<Partial<Record<string, string>>>({});
  const [tried, setTried] = useState(false);
  const { submit, busy, failure } = useSubmit({ closes: true });
  const rows = Object.entries<FormField<unknown>>(fields).map(([name, { initial, read, ...input }]) => {
    const text = typed[name] ?? initial;
    return { name, text, input, changed: text !== initial, ...read(text) };
  });

  function confirm() {
    setTried(true);
    if (rows.some((row) => row.error) || !requirePro()) return;
    // Each value came from its own field's reader.
    const valuesOf = (some: typeof rows) =>
      Object.fromEntries(some.map(({ name, value }) => [name, value])) as Values;
    void submit(() => save(valuesOf(rows), valuesOf(rows.filter((row) => row.changed))));
  }

  const buttons = (
    <>
      <Button label="Cancel" look="plain" grow onPress={goBack} />
      <Button testID="form-save" label="Save" look="filled" grow busy={busy} onPress={confirm} />
    </>
  );
  return (
    <Dialog title={title} buttons={buttons} tapOutsideCloses={!Object.keys(typed).length}>
      {rows.map(({ name, text, input, error, hint }) => (
        <TextField
          key={name}
          {...input}
          testID={`edit-${name}`}
          value={text}
          onChangeText={(next) => setTyped((all) => ({ ...all, [name]: next }))}
          error={tried || text ? error : undefined}
          hint={hint}
        />
      ))}
      {children?.(typed)}
      {failure && <Callout tone="error" message={failure} />}
    </Dialog>
  );
}

export const textField = (rule: TextRule, initial: string): FormField<string> => ({
  label: rule.label,
  multiline: rule.multiline,
  initial,
  read: (typed) => readText(rule, typed),
});
