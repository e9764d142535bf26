import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View, type ViewProps } from 'react-native';

import { colour } from '@/constants/tokens';

import { Accent } from './accent';

type Props = ViewProps & { accent?: string; children: ReactNode };

/** The root of every screen, sheet and dialog: it sets the accent and makes way for the system keyboard. */
export function Layer({ accent = colour.accent, style, children, ...rest }: Props) {
  // In a browser, Tab would otherwise reach the screen under a sheet.
  const covered = !useIsFocused() && Platform.OS === 'web' ? { inert: true } : null;
  return (
    <Accent value={accent}>
      <View {...covered} style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View {...rest} style={[styles.fill, style]}>
            {children}
          </View>
        </KeyboardAvoidingView>
      </View>
    </Accent>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
