import { startTransition, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Labelled, wellStyles, type LabelledProps } from '@/components/ui/Labelled';
import { useReveal } from '@/components/ui/reveal';
import { Touch, type ViewHandle } from '@/components/ui/Touch';
import { colour, gap, size, tintedFill } from '@/constants/tokens';
import { textScale } from '@/lib/device/text-scale';
import { showEntry, withUnit, type Display } from '@/lib/forms/entry';
import type { CountField, KeyedField as FieldRules } from '@/lib/forms/fields';
import { countRange, readKeyed, showField } from '@/lib/forms/read-field';
import { activeStop, openKeypad, useKeypad } from '@/stores/app/keypad';
import { useSettings } from '@/stores/app/settings';
import { vibrate } from '@/stores/app/vibrate';

import { FieldValue } from './FieldValue';

type Props = Omit<LabelledProps, 'label' | 'hint'> & {
  /** Unique on the screen. The test id is `field-` and this. */
  id: string;
  field: FieldRules;
  /** In full, for the keypad and screen readers: "Wall 2: Height". */
  fullLabel?: string;
  hideLabel?: boolean;
  text: string;
  decimalFeet?: boolean;
  /** In place of the one in Settings. */
  precision?: number;
  onChange: (text: string) => void;
  /** In place of opening the keypad on this field alone. */
  onOpen?: () => void;
};

function Step({
  by,
  field,
  label,
  text,
  onChange,
}: { by: 1 | -1; field: CountField; label: string } & Pick<Props, 'text' | 'onChange'>) {
  const accent = useAccent();
  const { min, max } = countRange(field);
  const now = readKeyed(field, text).value?.valueOf();
  const next = now === undefined ? min : now + by;
  const disabled = next < min || next > max;
  return (
    <Touch
      label={`${by > 0 ? 'More' : 'Less'}: ${label}`}
      disabled={disabled}
      cover="nothing"
      onPress={() => {
        vibrate('choice');
        onChange(String(next));
      }}
      style={styles.step}
    >
      <Icon name={by > 0 ? 'add' : 'remove'} size={24} tint={disabled ? colour.inputEdge : accent} />
    </Touch>
  );
}

type LiveProps = { field: FieldRules; display: Display; shown: string; placeholder: string };

/** What the field would hold if the keypad closed now. It is drawn after the sheet, so that it never delays a key. */
function LiveValue({ field, display, shown, placeholder }: LiveProps) {
  const [reading, setReading] = useState(() => useKeypad.getState().reading);
  useEffect(() => {
    const follow = () => startTransition(() => setReading(useKeypad.getState().reading));
    follow();
    return useKeypad.subscribe(follow);
  }, []);
  const live =
    reading.kind === 'value'
      ? withUnit(field, showEntry(field, reading, display))
      : reading.kind === 'empty'
        ? ''
        : shown;
  return <FieldValue shown={live} placeholder={placeholder} />;
}

/** A length or a number. Tapping it opens the keypad, never the system keyboard. */
export function KeyedField({
  id,
  field,
  fullLabel = field.label,
  hideLabel,
  text,
  decimalFeet = false,
  precision,
  error,
  attention,
  style,
  onChange,
  onOpen,
}: Props) {
  const accent = useAccent();
  // The sheet's height while it is on this field, so that the field is revealed again as the sheet grows.
  const keypadHeight = useKeypad((keypad) => activeStop(keypad)?.id === id && keypad.height);
  const active = keypadHeight !== false;
  useLayoutEffect(() => {
    if (active) useKeypad.setState({ display: { decimalFeet, precision } });
  }, [active, decimalFeet, precision]);
  // Only the well has to clear the sheet, which names the field itself. A small phone has room for no more.
  const well = useRef<ViewHandle>(null);
  const reveal = useReveal();
  useEffect(() => {
    if (keypadHeight) reveal(well.current);
  }, [keypadHeight, reveal]);
  const open =
    onOpen ??
    (() => openKeypad({ accent, stops: [{ id, label: fullLabel, field, text, commit: onChange }] }));
  const display = { precision: useSettings((settings) => precision ?? settings.fractionDenom), decimalFeet };
  const shown = showField(field, text, display);
  const placeholder = field.optional
    ? 'Optional'
    : field.kind === 'length'
      ? field.bare === 'ft'
        ? 'ft  in'
        : 'in'
      : (field.unit ?? '');
  const step = (by: 1 | -1) =>
    field.kind === 'count' &&
    field.stepper && <Step by={by} field={field} label={fullLabel} text={text} onChange={onChange} />;
  const stepper = field.kind === 'count' && field.stepper;

  return (
    <Labelled
      label={hideLabel ? undefined : field.label}
      hint={field.hint}
      error={error}
      attention={attention}
      style={style}
    >
      <View style={styles.row}>
        <View
          ref={well}
          collapsable={false}
          style={[
            wellStyles.well,
            styles.well,
            { flexBasis: 88 * textScale() },
            Boolean(error) && wellStyles.wrong,
            active && { borderColor: accent, backgroundColor: tintedFill(accent) },
          ]}
        >
          {step(-1)}
          <Touch
            testID={`field-${id}`}
            label={`${fullLabel}, ${shown || `empty, ${placeholder}`}`}
            onPress={open}
            style={[styles.value, stepper && styles.stepped]}
          >
            {active ? (
              <LiveValue {...{ field, display, shown, placeholder }} />
            ) : (
              <FieldValue {...{ shown, placeholder }} />
            )}
          </Touch>
          {step(1)}
        </View>
        {field.quick?.map((quick) => (
          <Chip
            key={quick}
            label={quick}
            spokenLabel={`${fullLabel} ${quick}`}
            selected={showField(field, quick) === showField(field, text)}
            onPress={() => onChange(quick)}
          />
        ))}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.xs + 2 },
  well: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, paddingHorizontal: 0 },
  value: { flex: 1, justifyContent: 'center', paddingHorizontal: gap.md },
  stepped: { alignItems: 'center', paddingHorizontal: 0 },
  step: { width: size.target, alignItems: 'center', justifyContent: 'center' },
});
