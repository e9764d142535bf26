import { memo, useDeferredValue, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldGrid } from '@/components/form/FieldGrid';
import { FieldInput } from '@/components/form/FieldInput';
import { useFormActions, useFormState } from '@/components/form/form-context';
import { AfterPaint } from '@/components/ui/AfterPaint';
import { Card } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { Labelled } from '@/components/ui/Labelled';
import { describeField } from '@/lib/forms/describe';
import type { Field, Form } from '@/lib/forms/fields';
import { activeFields, itemsAt, textAt } from '@/lib/forms/form';
import type { CalculationSettings } from '@/lib/settings';
import { useSettings } from '@/stores/app/settings';

import { Presets, type PresetProps } from './Presets';
import type { DeepViews } from './views';

/** The measurements that a finger goes to. They are drawn first, and the rest while the screen slides in. */
const FIRST_FIELDS = 3;

type Named = [name: string, field: Field];

type FieldsProps = { fields: Named[]; editors: DeepViews['editors'] };

/** Memoised, so that the later fields' arrival does not draw the first ones again. */
const Control = memo(function Control({ name, Editor }: { name: string; Editor?: ComponentType }) {
  return Editor ? (
    <View style={styles.whole}>
      <Editor />
    </View>
  ) : (
    <FieldInput path={name} />
  );
});

const Fields = ({ fields, editors }: FieldsProps) => (
  <FieldGrid>
    {fields.map(([name]) => (
      <Control key={name} name={name} Editor={editors?.[name]} />
    ))}
  </FieldGrid>
);

function MainFields({ fields, editors }: FieldsProps) {
  const drawn = useDeferredValue(Infinity, FIRST_FIELDS);
  return <Fields fields={fields.slice(0, drawn)} editors={editors} />;
}

/** A closed fold says what it holds, so that nothing changes the answer unseen. */
function summarise(fields: Named[], form: Form, settings: CalculationSettings): string {
  return fields
    .flatMap(([name, field]) => {
      if (field.kind === 'list')
        return itemsAt(form, name).length ? `${field.label}: ${itemsAt(form, name).length}` : [];
      const value = describeField(field, textAt(form, name), settings, form);
      if (field.kind === 'toggle') return value === 'Yes' ? field.label : [];
      return value ? `${field.label}: ${value}` : [];
    })
    .join(' · ');
}

/** The top-level field that a path lies in. */
const topName = (path: string) => path.split('.')[0] ?? '';

function Folds({ fields, editors, notes }: FieldsProps & { notes: DeepViews['foldNotes'] }) {
  const { form, errors } = useFormState();
  return [...new Set(fields.flatMap(([, field]) => field.fold ?? []))].map((fold) => {
    const inside = fields.filter(([, field]) => field.fold === fold);
    return (
      <Fold
        key={fold}
        title={fold}
        summary={[notes?.[fold]?.(form), summarise(inside, form, useSettings.getState())]
          .filter(Boolean)
          .join(' · ')}
        demandsOpen={errors.some(({ path }) => inside.some(([name]) => name === topName(path)))}
      >
        <Fields fields={inside} editors={editors} />
      </Fold>
    );
  });
}

export const InputForm = memo(function InputForm({
  presets = [],
  onPreset,
  views,
}: Partial<PresetProps> & { views: DeepViews }) {
  const { fields } = useFormActions();
  const { form, errors, refusals } = useFormState();
  const shown = activeFields(fields, form).filter(([name, field]) => !field.hidden && name !== 'mode');
  const Mode = views.editors?.mode;
  const offered = presets.filter((preset) => preset.when?.(form) ?? true);

  return (
    <>
      {Mode ? <Mode /> : <FieldInput path="mode" />}
      {onPreset && offered.length > 0 && <Presets presets={offered} onPreset={onPreset} />}
      <Card>
        {views.AboveInputs && <views.AboveInputs />}
        <MainFields fields={shown.filter(([, field]) => !field.fold)} editors={views.editors} />
        {/* A link can give a bad value to a field that has no control here. */}
        {errors
          .filter(({ path }) => fields[topName(path)]?.hidden)
          .map(({ path, message }) => (
            <Labelled key={path} error={message} attention={refusals} />
          ))}
      </Card>
      <AfterPaint>
        <Folds fields={shown} editors={views.editors} notes={views.foldNotes} />
      </AfterPaint>
    </>
  );
});

const styles = StyleSheet.create({ whole: { width: '100%' } });
