import { useImperativeHandle, useRef, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colour, gap, size } from '@/constants/tokens';

import { useAccent } from './accent';
import { textStyles } from './AppText';
import { IconButton } from './Button';
import { Icon, type IconName } from './Icon';
import { Labelled, wellStyles, type LabelledProps } from './Labelled';
import { KeepsKeyboard, noteTyping } from './system-keyboard';

export type TextInputHandle = React.ComponentRef<typeof TextInput>;

type Props = Omit<TextInputProps, 'style'> &
  LabelledProps & {
    label: string;
    hideLabel?: boolean;
    icon?: IconName;
    trailing?: ReactNode;
    ref?: Ref<TextInputHandle>;
  };

/** Words, on the system keyboard. Numbers go through KeyedField. */
export function TextField({
  label,
  hideLabel,
  hint,
  error,
  attention,
  style,
  icon,
  trailing,
  onFocus,
  onBlur,
  ref,
  ...input
}: Props) {
  const accent = useAccent();
  const [focused, setFocused] = useState(false);
  const field = useRef<TextInputHandle>(null);
  useImperativeHandle(ref, () => field.current as TextInputHandle, []);
  return (
    <Labelled
      label={hideLabel ? undefined : label}
      hint={hint}
      error={error}
      attention={attention}
      style={style}
    >
      <View
        style={[
          wellStyles.well,
          styles.row,
          focused && { borderColor: accent },
          Boolean(error) && wellStyles.wrong,
        ]}
      >
        {icon && <Icon name={icon} size={20} tint={colour.muted} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colour.muted}
          selectionColor={accent}
          keyboardAppearance="dark"
          {...input}
          ref={field}
          onFocus={(event) => {
            setFocused(true);
            noteTyping(field);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.lines]}
        />
        {trailing && (
          <View style={styles.trailing}>
            <KeepsKeyboard value>{trailing}</KeepsKeyboard>
          </View>
        )}
      </View>
    </Labelled>
  );
}

type SearchProps = { label: string; value: string; onChangeText: (text: string) => void; testID?: string };

export function SearchField(props: SearchProps) {
  const clear = props.value !== '' && (
    <IconButton
      look="plain"
      icon="close-circle-outline"
      label="Clear the search"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      {...props}
      hideLabel
      icon="search-outline"
      placeholder={props.label}
      autoCorrect={false}
      returnKeyType="search"
      trailing={clear}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.target,
    paddingVertical: gap.sm,
    paddingHorizontal: 0,
    color: colour.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.title.fontSize,
    // The well's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  lines: { minHeight: 120, textAlignVertical: 'top' },
  trailing: { marginRight: -gap.md },
});
