import { useEffect, useEffectEvent } from 'react';

/** Lets one part of the screen send the user to another, when the shared layout keeps them far apart. */
function jump<Args extends unknown[]>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    go: (...args: Args) => listeners.forEach((listener) => listener(...args)),
    useArrival(arrive: (...args: Args) => void): void {
      const onArrival = useEffectEvent(arrive);
      useEffect(() => {
        const listener = (...args: Args) => onArrival(...args);
        listeners.add(listener);
        return () => void listeners.delete(listener);
      }, []);
    },
  };
}

export const toOpening = jump<[at: number]>();
