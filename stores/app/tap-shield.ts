import { create } from 'zustand';

import type { Point } from '@/lib/drawing/scene';

// A glove often taps twice, and the second tap would land on whatever the first one put under it.
// So each tap raises a small, brief shield over its own spot. Taps anywhere else go straight through.

/** From the tapped point to each edge of the shield. */
export const SHIELD_REACH = 28;
const SHIELD_MS = 500;

/**
 * What a tap shields. A digit or a stepper is meant to be tapped again, so it shields `nothing`. A key among digits
 * shields only itself, by its name, since a shield over its spot could reach a digit beside it.
 */
export type Cover = 'spot' | 'nothing' | { key: string };

type Shield = { spot: Point | null; key: { name: string; at: Point } | null };

const LOWERED: Shield = { spot: null, key: null };

export const useTapShield = create<Shield>(() => LOWERED);

let lowering: ReturnType<typeof setTimeout> | undefined;

/** Starts the shield's time again. A slow phone draws the next screen late, and the second tap waits for it. */
export function holdShield(): void {
  clearTimeout(lowering);
  lowering = setTimeout(() => useTapShield.setState(LOWERED, true), SHIELD_MS);
}

/** For when a key takes its own sheet away: the second tap would land beneath it, so its spot is shielded instead. */
export function shieldUnderKey(): void {
  const { key } = useTapShield.getState();
  if (key) useTapShield.setState({ spot: key.at, key: null }, true);
}

/** False for the second of a double tap. `at` is null for a keyboard or a screen reader, which never bounce. */
export function acceptTap(at: Point | null, cover: Cover): boolean {
  if (!at) return true;
  const { spot, key } = useTapShield.getState();
  // A phone picks a tap's target before the shield is drawn, so the spot is checked here too.
  if (spot && Math.abs(at.x - spot.x) <= SHIELD_REACH && Math.abs(at.y - spot.y) <= SHIELD_REACH)
    return false;
  if (typeof cover === 'object' && cover.key === key?.name) return false;

  if (cover === 'nothing') {
    useTapShield.setState(LOWERED, true);
  } else {
    useTapShield.setState(
      cover === 'spot' ? { spot: at, key: null } : { spot: null, key: { name: cover.key, at } },
      true,
    );
    holdShield();
  }
  return true;
}
