import { SpaceGrotesk_400Regular } from '@expo-google-fonts/space-grotesk/400Regular';
import { SpaceGrotesk_600SemiBold } from '@expo-google-fonts/space-grotesk/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { loadAsync } from 'expo-font';
import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { colour, typeface } from '@/constants/tokens';
import { loadEssentials, startBackgroundWork } from '@/stores/app/start';

import { CrashView } from './CrashView';

void preventAutoHideAsync();

function prepare(): Promise<unknown> {
  const fonts = loadAsync({
    [typeface.regular]: SpaceGrotesk_400Regular,
    [typeface.strong]: SpaceGrotesk_600SemiBold,
    [typeface.bold]: SpaceGrotesk_700Bold,
    [typeface.icons]: require('../assets/icons.ttf'),
  });
  const settled = Promise.allSettled([fonts, setBackgroundColorAsync(colour.page)]);
  // A browser redraws text when its font arrives; a phone does not.
  return Promise.all([loadEssentials(), Platform.OS !== 'web' && settled]);
}

// Begun as the app loads, so that it overlaps the router's own start.
const prepared = prepare();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colour.page, card: colour.bar } };
const PAGE = { headerShown: false, contentStyle: { backgroundColor: colour.page } };
const MODAL = {
  headerShown: false,
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;
const optionsFor = ({ route }: { route: { name: string } }) =>
  route.name.startsWith('(modals)') ? MODAL : PAGE;

export function AppStack() {
  const [ready, setReady] = useState(false);
  useEffect(() => void prepared.then(() => setReady(true)), []);
  useEffect(() => {
    if (!ready) return;
    hide();
    return startBackgroundWork();
  }, [ready]);

  return (
    // The router's own provider gives a browser no insets.
    <SafeAreaProvider>
      {ready && (
        <ThemeProvider value={THEME}>
          <StatusBar style="light" />
          <Stack screenOptions={optionsFor} unstable_screenErrorBoundary={CrashView} />
        </ThemeProvider>
      )}
    </SafeAreaProvider>
  );
}
