import { LIMITS } from '@calc/contract';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import { ExplainedError } from '@/lib/failure';
import { logoType } from '@/lib/report/logo-image';

import { readLogoFile, removeLogoFile, writeLogoFile } from './logo-files';

// A logo is kept under the SHA-256 of its bytes, so its name holds on every device and in every backup.

const listeners = new Set<(hash: string) => void>();

async function hashOf(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Null when this device lacks the logo, or its write was cut short. */
export async function readLogo(hash: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const bytes = /^[0-9a-f]{64}$/.test(hash) ? await readLogoFile(hash) : null;
  return bytes && (await hashOf(bytes)) === hash ? bytes : null;
}

/** Resolves to the logo's hash. */
export async function writeLogo(image: Uint8Array): Promise<string> {
  if (!logoType(image)) throw new ExplainedError('The logo is not a PNG or JPEG picture.');
  if (image.length > LIMITS.logoBytes) throw new ExplainedError('The logo is larger than 1 MB.');
  const bytes = new Uint8Array(image);
  const hash = await hashOf(bytes);
  await writeLogoFile(hash, bytes).catch((cause: unknown) => {
    throw new ExplainedError("The logo wasn't saved: this device's storage is full or can't be written.", {
      cause,
    });
  });
  listeners.forEach((listener) => listener(hash));
  return hash;
}

export async function eraseLogo(hash: string | null): Promise<void> {
  if (hash && (await readLogo(hash))) await removeLogoFile(hash);
}

/** Sync can bring a logo after the record that names it. */
export function onLogoWritten(listener: (hash: string) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
