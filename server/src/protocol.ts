import type { Database } from './database/schema';
import { Refusal } from './refusal';

/** What an app that sends `base` and names no protocol speaks. */
export const UNNAMED_PROTOCOL = 2;

/** An earlier release stops its sync at this status and shows the message, so its unsent edits stay as they are. */
export function refuseEarlier(protocol: number, accountProtocol: number): void {
  if (protocol >= accountProtocol) return;
  throw new Refusal(
    426,
    'update_needed',
    'Another of your devices has a newer version. Update this app to sync. Your changes are kept here until then.',
  );
}

export async function protocolOf(db: Database, uid: string): Promise<number> {
  const user = await db.selectFrom('users').select('protocol').where('uid', '=', uid).executeTakeFirst();
  return user?.protocol ?? 1;
}
