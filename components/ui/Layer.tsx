import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ViewProps } from 'react-native';

import { colour } from '@/constants/tokens';

import { Accent } from './accent';
import { TapShield } from './TapShield';

type Props = ViewProps & { accent?: string; children: ReactNode };

/** The root of every screen, sheet and dialog: it sets the accent, makes way for the system keyboard and stops double taps. */
export function Layer({ accent = colour.accent, style, children, ...rest }: Props) {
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
