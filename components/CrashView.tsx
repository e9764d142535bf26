import { router, useLocalSearchParams, type ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { colour } from '@/constants/tokens';
import { findCalculator } from '@/lib/calculators/catalogue';
import { reportError } from '@/stores/app/diagnostics';
import { newWorkFor } from '@/stores/calculator/new-work';

import { Button } from './ui/Button';
import { EmptyView } from './ui/EmptyView';

/** In place of a screen that threw. Inputs live in stores and on the device, so none go with it. */
export function CrashView({ error, retry }: ErrorBoundaryProps) {
  const { type = '', saved } = useLocalSearchParams<{ type?: string; saved?: string }>();
  useEffect(() => void reportError(error), [error]);

  function goHome() {
    const item = findCalculator(type);
    if (item && !saved) newWorkFor(item).putAwayResult();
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
