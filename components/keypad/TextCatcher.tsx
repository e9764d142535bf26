import { memo, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { colour } from '@/constants/tokens';
import { measureOf } from '@/lib/forms/entry';
import { backspace, CLEARED, typeText, type KeyedText } from '@/lib/forms/keyed-text';
import { MAX_TEXT_LENGTH } from '@/lib/measure/parsed';
import { attempt } from '@/stores/app/failures';
import { changeKeyed, confirmKeyed, totalKeyed, useKeypad, type KeypadStop } from '@/stores/app/keypad';

/**
 * An unseen input behind the readout, for a hardware keyboard and paste. It holds only what came through it since
 * the last key on the screen, because writing to a focused input would make every such key slow.
 */
export const TextCatcher = memo(function TextCatcher({ stop }: { stop: KeypadStop }) {
  const [caught, setCaught] = useState<{ text: string; keyed: KeyedText }>();
  const text = useKeypad(({ keyed }) => (keyed.length && keyed === caught?.keyed ? caught.text : ''));

  function take(next: string) {
    const measure = measureOf(stop.field);
    if (next.startsWith(text)) {
      for (const [at, part] of next
        .slice(text.length, text.length + MAX_TEXT_LENGTH + 1)
        .split('=')
        .entries()) {
        if (at) totalKeyed();
        if (part) changeKeyed((keyed, old) => typeText(keyed, part, measure, old));
      }
    } else {
      changeKeyed((keyed, old) =>
        next === text.slice(0, -1) ? backspace(keyed, old) : typeText(CLEARED, next, measure),
      );
    }
    setCaught({ text: next, keyed: useKeypad.getState().keyed });
  }

  return (
    <TextInput
      testID="keypad-input"
      aria-label={stop.label}
      value={text}
      onChangeText={take}
      onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Backspace' && !text && changeKeyed(backspace)}
      onSubmitEditing={() => attempt(() => confirmKeyed('next'))}
      submitBehavior="submit"
      blurOnSubmit={false}
      autoFocus
      autoCorrect={false}
      autoCapitalize="none"
      autoComplete="off"
      inputMode="none"
      showSoftInputOnFocus={false}
      selectionColor={colour.bar}
      style={[StyleSheet.absoluteFill, styles.input]}
    />
  );
});

const styles = StyleSheet.create({
  // Under 16 px, Safari on a phone zooms in on a focused input.
  input: { width: '100%', color: colour.bar, fontSize: 16, outlineStyle: 'solid', outlineWidth: 0 },
});
