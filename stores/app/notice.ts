import { create } from 'zustand';

export type Notice = {
  message: string;
  /** A problem stays until it is dismissed; the rest fade. */
  tone?: 'done' | 'problem';
  /** It is offered only on the screen where the user was left, so that an Undo can't be hit during other work. */
  action?: { label: string; run: () => unknown };
  testID?: string;
};

export const useNotice = create<{ notice: Notice | null }>(() => ({ notice: null }));

/** The screen that last showed the notice. It is not settled while the action behind it may still be closing one. */
let place: { screen?: string; settled?: boolean } = {};

/** Shows a bar over whichever screen is open. */
export function notify(notice: Notice): void {
  place = {};
  useNotice.setState({ notice });
}

export const dismissNotice = (): void => useNotice.setState({ notice: null });

/** From now on, a change of screen is the user's own. */
export function settleNotice(): void {
  place.settled = place.screen !== undefined;
}

export function showNoticeOn(screen: string): void {
  const { notice } = useNotice.getState();
  if (!place.settled) place = { screen };
  else if (notice?.action && place.screen !== screen)
    useNotice.setState({ notice: notice.tone === 'problem' ? { ...notice, action: undefined } : null });
}
