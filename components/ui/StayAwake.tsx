import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

function WakeLock() {
  // Without the option, letting go of a lock that the browser refused is an unhandled rejection.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Keeps the screen on. A browser drops its lock when the page is hidden, so it is taken again on return. */
export function StayAwake() {
  const [inFront, setInFront] = useState(true);
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => setInFront(state === 'active'));
    return () => watch.remove();
  }, []);
  return inFront ? <WakeLock /> : null;
}
