import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { KeyedField } from '@/components/keypad/KeyedField';
import { ChipChoice } from '@/components/ui/Chip';
import { Labelled } from '@/components/ui/Labelled';
import { TextField } from '@/components/ui/TextField';
import { Toggle } from '@/components/ui/Toggle';
import { textScale } from '@/lib/device/text-scale';
import { ownDisplay, type Display } from '@/lib/forms/entry';
import { isKeyed, type SingleField } from '@/lib/forms/fields';
import { fieldAt, labelAt, textAt, type Path } from '@/lib/forms/form';

import { useFormActions, useFormState } from './form-context';
import { PickerField } from './PickerRow';

type ControlProps = Display & {
  path: Path;
  field: SingleField;
  text: string;
  error?: string;
  attention: number | false;
};

const Control = memo(function Control({ path, field, text, decimalFeet, precision, ...marks }: ControlProps) {
  const { fields, edit, openField } = useFormActions();
  const change = (next: string) => edit({ [path]: next });
  const testID = `field-${path}`;

  if (isKeyed(field)) {
    const basis = field.kind === 'count' && field.stepper ? 150 : 120;
    const width = field.quick ? styles.whole : [styles.shared, { flexBasis: basis * textScale() }];
    return (
      <KeyedField
        {...marks}
        id={path}
        field={field}
        fullLabel={labelAt(fields, path)}
        text={text}
        decimalFeet={decimalFeet}
        precision={precision}
        onChange={change}
        onOpen={() => openField(path)}
        style={width}
      />
    );
  }
  if (field.kind === 'text') {
    return (
      <TextField
        {...marks}
        label={field.label}
        hint={field.hint}
        value={text}
        onChangeText={change}
        testID={testID}
        style={styles.whole}
      />
    );
  }
  return (
    <Labelled
      {...marks}
      label={field.kind === 'choice' && path !== 'mode' ? field.label : undefined}
      hint={field.hint}
      style={styles.whole}
    >
      {field.kind === 'choice' ? (
        <ChipChoice
          label={labelAt(fields, path)}
          options={field.options}
          value={text}
          onChange={change}
          testID={testID}
        />
      ) : (
        <Toggle
          label={field.label}
          value={text === 'yes'}
          onChange={(on) => change(on ? 'yes' : 'no')}
          testID={testID}
        />
      )}
    </Labelled>
  );
});

/** The control for the field at `path`, with its error. Put it in a FieldGrid. */
export function FieldInput({ path }: { path: Path }) {
  const field = fieldAt(useFormActions().fields, path);
  const { form, errors, refusals } = useFormState();
  if (!field || field.kind === 'list') return null;
  if (field.kind === 'choice' && field.picker) return <PickerField path={path} />;
  const error = errors.find((candidate) => candidate.path === path);
  return (
    <Control
      path={path}
      field={field}
      text={textAt(form, path)}
      {...ownDisplay(field, form)}
      error={error?.message}
      attention={error !== undefined && error === errors[0] && refusals}
    />
  );
}

const styles = StyleSheet.create({
  whole: { width: '100%' },
  shared: { flexGrow: 1, flexShrink: 1 },
});
