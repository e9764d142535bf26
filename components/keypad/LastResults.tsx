import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { keepFocus } from '@/components/ui/TapShield';
import { gap } from '@/constants/tokens';
import { operandOf, showEntry } from '@/lib/forms/entry';
import type { KeyedField } from '@/lib/forms/fields';
import { withTotal } from '@/lib/forms/keyed-text';
import { readKeyed } from '@/lib/forms/read-field';
import { changeKeyed, displayOf, useKeypad } from '@/stores/app/keypad';
import { useLastResults } from '@/stores/app/last-results';

/** The scratch pad's last results. A tap puts one, unrounded, in place of the number being typed. */
export function LastResults({ field }: { field: KeyedField }) {
  useEffect(() => void useLastResults.load(), []);
  const texts = useLastResults((results) => results.texts);
  const precision = useKeypad((keypad) => displayOf(keypad).precision);
  if (!texts.length) return null;
  return (
    <ScrollView
      horizontal
      {...keepFocus}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {texts.map((text) => {
        const { value, style } = readKeyed(field, text);
        if (!value) return null;
        const shown = showEntry(field, { value, style }, { precision });
        return (
          <Chip
            key={text}
            testID="last-result"
            label={shown}
            spokenLabel={`Use ${shown}`}
            onPress={() =>
              changeKeyed((keyed) => withTotal(keyed, operandOf(field, { value, style }), shown))
            }
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: gap.sm, paddingBottom: gap.xs } });
