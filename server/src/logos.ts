import type { LogoReply } from '@calc/contract';

import type { Database } from './database/schema';
import { withUserLocked } from './database/user-lock';
import { Refusal } from './refusal';
import { sha256 } from './sha256';

const SIGNATURES = { 'image/png': '89504e470d0a1a0a', 'image/jpeg': 'ffd8ff' };

function mediaTypeOf(image: Buffer): string {
  const start = image.toString('hex', 0, 8);
  const match = Object.entries(SIGNATURES).find(([, signature]) => start.startsWith(signature));
  if (!match) throw new Refusal(415, 'not_an_image', 'A logo must be a PNG or JPEG image.');
  return match[0];
}

/** Replaces the account's logo; an empty image clears it. */
export function keepLogo(db: Database, uid: string, image: Buffer): Promise<LogoReply> {
  const logo =
    image.length > 0
      ? { uid, hash: sha256(image), media_type: mediaTypeOf(image), base64: image.toString('base64') }
      : null;
  return withUserLocked(db, uid, async (trx) => {
    await trx.deleteFrom('logos').where('uid', '=', uid).execute();
    if (logo) await trx.insertInto('logos').values(logo).execute();
    return { hash: logo?.hash ?? null };
  });
}

export async function logoOf(db: Database, uid: string): Promise<{ mediaType: string; image: Buffer }> {
  const logo = await db
    .selectFrom('logos')
    .select(['media_type', 'base64'])
    .where('uid', '=', uid)
    .executeTakeFirstOrThrow(() => new Refusal(404, 'no_logo', 'This account has no logo.'));
  return { mediaType: logo.media_type, image: Buffer.from(logo.base64, 'base64') };
}
