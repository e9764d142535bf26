import { File, Paths } from 'expo-file-system';

// The app's folder moves between installs on iOS, so the path is built afresh each time.
const logoFile = (hash: string) => new File(Paths.document, 'logos', hash);

export async function readLogoFile(hash: string): Promise<Uint8Array<ArrayBuffer> | null> {
  const file = logoFile(hash);
  return file.exists ? file.bytes() : null;
}

export async function writeLogoFile(hash: string, bytes: Uint8Array<ArrayBuffer>): Promise<void> {
  const file = logoFile(hash);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
}

export async function removeLogoFile(hash: string): Promise<void> {
  const file = logoFile(hash);
  if (file.exists) file.delete();
}
