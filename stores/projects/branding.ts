import { useEffect, useState } from 'react';

import { onLogoWritten, readLogo, writeLogo } from '@/lib/device/logo';
import { pickLogo } from '@/lib/device/logo-picker';
import { BRANDING_ID, type Body } from '@/lib/records/bodies';
import { logoSource } from '@/lib/report/logo-image';

import { records, useRecords } from './records';

// Branding is a record, so it syncs, is backed up and stays with its account.

export type Branding = Body<'branding'>;

const UNBRANDED: Branding = { companyName: '', companyPhone: '', license: '', logoHash: null, coverage: [] };

export const useBranding = (): Branding => useRecords(currentBranding);

export const currentBranding = (): Branding => records.read('branding', BRANDING_ID) ?? UNBRANDED;

/** Rejects with a message for the user. */
export const saveBranding = (changes: Partial<Branding>): Promise<void> =>
  records.edit((batch) => batch.put('branding', BRANDING_ID, changes));

/** Rejects with a message for the user. */
export async function chooseLogo(): Promise<'saved' | 'cancelled' | 'denied'> {
  const picked = await pickLogo();
  if (typeof picked === 'string') return picked;
  await saveBranding({ logoHash: await writeLogo(picked) });
  return 'saved';
}

/** The logo as a data address: undefined while it is being read, null when this device has none. */
export function useLogo(hash: string | null): string | null | undefined {
  const [read, setRead] = useState<{ hash: string; source: string | null }>();

  useEffect(() => {
    if (!hash) return;
    let wanted = true;
    const load = async () => {
      const bytes = await readLogo(hash).catch(() => null);
      if (wanted) setRead({ hash, source: bytes && logoSource(bytes) });
    };
    void load();
    const stop = onLogoWritten((written) => written === hash && void load());
    return () => {
      wanted = false;
      stop();
    };
  }, [hash]);

  if (!hash) return null;
  return read?.hash === hash ? read.source : undefined;
}
