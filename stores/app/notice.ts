import { create } from 'zustand';

export type Notice = {
  message: string;
  /** A problem stays until it is dismissed; the rest fade. */
  tone?: 'done' | 'problem';
  action?: { label: string; run: () => unknown };
  testID?: string;
};

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

/** Shows a bar over whichever screen is open. */
export const notify = (notice: Notice): void => useNotice.setState({ notice });

export const dismissNotice = (): void => useNotice.setState({ notice: null });
