import { useNavigation } from 'expo-router';
import { useEffect } from 'react';

/**
 * Runs `start` whenever this screen comes to the front, and what that returns when it leaves.
 * The router's `useFocusEffect` would also draw the whole component a second time.
 */
export function useWhileInFront(start: () => (() => void) | undefined): void {
  const navigation = useNavigation();
  useEffect(() => {
    let running: { stop?: () => void } | undefined;
    const begin = () => void (running ??= { stop: start() });
    function end() {
      running?.stop?.();
      running = undefined;
    }
    if (navigation.isFocused()) begin();
    const stops = [navigation.addListener('focus', begin), navigation.addListener('blur', end), end];
    return () => stops.forEach((stop) => stop());
  }, [navigation, start]);
}
