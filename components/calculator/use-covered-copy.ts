import { useId, useLayoutEffect } from 'react';
import { create } from 'zustand';

/** The calculators in the stack, bottom first. */
const useOpenCalculators = create<{ id: string; type: string }[]>(() => []);

/**
 * Whether the same calculator is open again further up the stack, as when a room is opened from the project
 * that it was just saved to. Both would answer to the keypad, so only the upper one is drawn.
 */
export function useIsCoveredCopy(type: string): boolean {
  const id = useId();
  useLayoutEffect(() => {
    useOpenCalculators.setState((open) => [...open, { id, type }], true);
    return () => useOpenCalculators.setState((open) => open.filter((each) => each.id !== id), true);
  }, [id, type]);
  return useOpenCalculators((open) => {
    const at = open.findIndex((each) => each.id === id);
    return at >= 0 && open.slice(at + 1).some((each) => each.type === type);
  });
}
