import { formatCount } from '@/lib/measure/format';

import type { SyncProgress } from './engine';

export type SyncFacts = SyncProgress & {
  signedIn: boolean;
  /** The server ended the last session. */
  expired: boolean;
  pending: number;
  refused: number;
  /** A download, or another device's upload, has not reached its end. */
  incomplete?: boolean;
  /** Why the first refused record was refused. */
  refusal: string | undefined;
};

export type SyncSummary = {
  state: 'local' | 'synced' | 'pending' | 'error';
  title: string;
  detail?: string;
  offer?: 'sign-in' | 'plans' | 'retry';
};

/** Where sync stands, in one line, and what the user can do about it. */
export function summariseSync({
  signedIn,
  expired,
  phase,
  problem,
  receiptRefusal,
  pending,
  refused,
  incomplete,
  refusal,
}: SyncFacts): SyncSummary {
  if (!signedIn) {
    const detail = expired ? 'You were signed out. Sign in again to sync.' : undefined;
    return { state: 'local', title: 'Projects are on this device only', detail, offer: 'sign-in' };
  }
  if (phase === 'barred') {
    return {
      state: 'local',
      title: 'Sync needs Pro',
      detail: receiptRefusal ?? 'Changes stay on this device.',
      offer: 'plans',
    };
  }
  if (refused > 0) {
    return {
      state: 'error',
      title: `${formatCount(refused, 'change')} didn't sync`,
      detail: refusal,
      offer: 'retry',
    };
  }
  const unsent = pending > 0 ? `${formatCount(pending, 'change')} waiting to sync` : undefined;
  const waiting = incomplete ? 'The download is incomplete' : unsent;
  if (phase === 'offline') {
    return { state: 'pending', title: waiting ?? 'Offline', detail: 'Sync resumes when you have a signal.' };
  }
  if (phase === 'waiting') {
    return {
      state: 'pending',
      title: waiting ?? "Couldn't check for changes",
      detail: problem ?? undefined,
      offer: 'retry',
    };
  }
  if (phase === 'idle' && incomplete) {
    return {
      state: 'pending',
      title: 'Waiting for another device',
      detail: 'It has sent only part of a project. Open the app there, with a signal.',
      offer: 'retry',
    };
  }
  if (phase === 'syncing' || waiting) return { state: 'pending', title: 'Syncing…' };
  if (problem) return { state: 'error', title: 'Projects are synced', detail: problem, offer: 'retry' };
  return { state: 'synced', title: 'Everything is synced', detail: receiptRefusal ?? undefined };
}
