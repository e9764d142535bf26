import { useLayoutEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';

import { colour } from '@/constants/tokens';
import { noteDismissal } from '@/lib/device/system-sheet';

import { Accent } from './accent';
import { fieldTypedIn } from './system-keyboard';
import { TapShield } from './TapShield';

type Props = ViewProps & { accent?: string; children: ReactNode };

/** The root of every screen, sheet and dialog: it sets the accent, makes way for the system keyboard and stops double taps. */
export function Layer({ accent = colour.accent, style, children, ...rest }: Props) {
  // The screen behind a sheet stays mounted, and would keep its keyboard. Its field is noted before one in here takes the focus.
  const [fieldBehind] = useState(fieldTypedIn);
  useLayoutEffect(() => void fieldBehind?.blur(), [fieldBehind]);
  useLayoutEffect(() => noteDismissal, []);

  return (
    <Accent value={accent}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View {...rest} style={[styles.fill, style]}>
          {children}
        </View>
        <TapShield />
      </KeyboardAvoidingView>
    </Accent>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
