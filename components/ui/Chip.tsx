import { StyleSheet } from 'react-native';

import { colour, corner, gap } from '@/constants/tokens';
import { vibrate } from '@/stores/app/vibrate';

import { useAccent } from './accent';
import { AppText } from './AppText';
import { ButtonRow } from './Button';
import { Icon, type IconName } from './Icon';
import { Touch } from './Touch';

type Props = {
  label: string;
  onPress: () => unknown;
  /** Leave it out for a chip that acts, such as a preset. */
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  grow?: boolean;
  disabled?: boolean;
  /** For when the label means little without its heading. */
  spokenLabel?: string;
  testID?: string;
};

export function Chip({
  label,
  spokenLabel = label,
  onPress,
  selected,
  role = 'button',
  icon,
  grow,
  ...rest
}: Props) {
  const accent = useAccent();
  const text = selected ? colour.ink : rest.disabled ? colour.muted : colour.text;
  return (
    <Touch
      {...rest}
      label={spokenLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(selected)}
      onPress={() => {
        vibrate('choice');
        return onPress();
      }}
      style={[styles.chip, grow && styles.grow, selected && { backgroundColor: accent, borderColor: accent }]}
    >
      {icon && <Icon name={icon} size={18} tint={selected ? colour.ink : accent} />}
      <AppText variant="strong" tint={text} centred style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
}

type ChoiceProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
  disabled?: boolean;
  /** Each chip takes this, a hyphen and its value. */
  testID?: string;
};

/** One of a few. */
export function ChipChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  disabled,
  testID,
}: ChoiceProps<Value>) {
  return (
    <ButtonRow role="radiogroup" aria-label={label} testID={testID}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          disabled={disabled}
          grow
          onPress={() => onChange(option.value)}
          testID={testID && `${testID}-${option.value}`}
        />
      ))}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: gap.md - 2,
    paddingVertical: gap.xs,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: colour.chipEdge,
    backgroundColor: colour.bar,
  },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1, minWidth: 0 },
});
