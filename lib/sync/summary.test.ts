import { summariseSync } from './summary';

const QUIET = {
  signedIn: true,
  expired: false,
  phase: 'idle',
  problem: null,
  pending: 0,
  refused: 0,
  refusal: undefined,
};

test.each([
  [{}, 'synced', 'Everything is synced', undefined],
  [{ signedIn: false, pending: 3 }, 'local', 'Projects are on this device only', 'sign-in'],
  [{ phase: 'barred', pending: 3 }, 'local', 'Sync needs Pro', 'plans'],
  [{ phase: 'barred', receiptRefusal: 'It belongs to another account.' }, 'local', 'Sync needs Pro', 'plans'],
  [{ pending: 1 }, 'pending', 'Syncing…', undefined],
  [{ phase: 'offline', pending: 1 }, 'pending', '1 change waiting to sync', undefined],
  [{ phase: 'waiting' }, 'pending', "Couldn't check for changes", 'retry'],
  [{ phase: 'waiting', incomplete: true }, 'pending', 'The download is incomplete', 'retry'],
  [{ incomplete: true }, 'pending', 'Waiting for another device', 'retry'],
  [{ refused: 2, refusal: 'Full.' }, 'error', "2 changes didn't sync", 'retry'],
  [{ problem: "Your logo didn't sync." }, 'error', 'Projects are synced', 'retry'],
])('%j reads as %s: %s', (facts, state, title, offer) => {
  const summary = summariseSync({ ...QUIET, ...facts });
  expect([summary.state, summary.title, summary.offer]).toEqual([state, title, offer]);
});
