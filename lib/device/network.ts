import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// Left on, the probe calls a third party's address from iOS.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const isOnline = async (): Promise<boolean> => (await NetInfo.fetch()).isConnected !== false;

/** Calls `listener` when the connection comes back and when the app returns to the foreground. */
export function onWake(listener: () => void): () => void {
  let wasOffline = false;
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    if (wasOffline && isConnected) listener();
    wasOffline = isConnected === false;
  });
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => {
    stopListening();
    foreground.remove();
  };
}
