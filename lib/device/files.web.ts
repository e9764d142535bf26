import { setStringAsync } from 'expo-clipboard';
import { getDocumentAsync } from 'expo-document-picker';

import { safeFileName } from '@/lib/projects/text';

import { FILE_TYPES, type FileKind, type PickedFile, type TextShared } from './files-types';

export async function shareAsFile(name: string, kind: FileKind, text: string): Promise<void> {
  const uri = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[kind].mimeType }));
  Object.assign(document.createElement('a'), { href: uri, download: safeFileName(name, kind) }).click();
  // The download reads the address after the click has returned.
  setTimeout(() => URL.revokeObjectURL(uri), 60_000);
}

export async function shareText(text: string): Promise<TextShared> {
  if (!(await setStringAsync(text))) throw new Error('The clipboard refused the text');
  return 'copied';
}

export async function pickFile(): Promise<PickedFile | null> {
  return (await getDocumentAsync({ base64: false })).assets?.[0]?.file ?? null;
}
