import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { colour } from '@/constants/tokens';
import { reportError } from '@/stores/diagnostics';

import { Button } from './Button';
import { EmptyView } from './EmptyView';

/** In place of a screen that threw. Inputs live in stores and on the device, so none go with it. */
export function CrashView({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => void reportError(error), [error]);

  function goHome() {
    router.dismissTo('/');
    void retry();
  }
  return (
    <View role="main" testID="crash" style={styles.page}>
      <EmptyView
        icon="construct-outline"
        headline="This screen hit a problem"
        hint="Your measurements and projects are safe on this device."
        action={{ label: 'Go to Home', icon: 'home-outline', onPress: goHome, testID: 'crash-home' }}
      />
      <Button look="plain" label="Try again" onPress={retry} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colour.page },
});
