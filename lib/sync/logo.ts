import { hasStatus } from '@/lib/account/server-error';
import { BRANDING_ID } from '@/lib/records/bodies';

import type { Link } from './link';

const NOT_ARRIVED =
  "Your logo hasn't arrived. Open the app where you chose it, with a signal, or choose it again.";

/** The device's logos, each under the SHA-256 of its bytes. */
export type LogoFiles = {
  read(hash: string): Promise<Uint8Array | null>;
  write(image: Uint8Array): Promise<string>;
};

/**
 * The branding record says which logo is right. Whichever of the device and the server lacks it gets
 * it from the other, so an upload that was lost or overtaken is made good by the next sync.
 */
export function createLogoSync(files: LogoFiles) {
  // Spares each sync from reading and hashing the file.
  let onDevice: string | null = null;
  let refusal: { hash: string | null; reason: string } | null = null;

  async function upload({ backend, caller }: Link, hash: string | null): Promise<string | null> {
    if (refusal?.hash === hash) return refusal.reason;
    const image = hash === null ? new Uint8Array() : await files.read(hash);
    try {
      if (image) await backend.putLogo(caller, image);
      return null;
    } catch (error) {
      if (!hasStatus(error, 400, 413, 415, 422)) throw error;
      refusal = { hash, reason: `Your logo didn't sync. ${error.message}` };
      return refusal.reason;
    }
  }

  return {
    /** Returns why the logo is not in step, if it is not. */
    async reconcile(link: Link, onServer: string | null, mayUpload: boolean): Promise<string | null> {
      const { backend, records, uid, caller } = link;
      const branding = records.owner() === uid && records.read('branding', BRANDING_ID);
      if (!branding) return null;
      const wanted = branding.logoHash;
      if (wanted !== onServer) {
        if (wanted !== null && !(await files.read(wanted))) return NOT_ARRIVED;
        return mayUpload && records.get(BRANDING_ID)?.syncState === 'synced' ? upload(link, wanted) : null;
      }
      if (wanted !== null && wanted !== onDevice) {
        onDevice = (await files.read(wanted)) ? wanted : await files.write(await backend.getLogo(caller));
      }
      return null;
    },
    forgetRefusal: (): void => void (refusal = null),
  };
}

export type LogoSync = ReturnType<typeof createLogoSync>;
