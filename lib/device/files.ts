import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { safeFileName } from '@/lib/projects/text';

import { FILE_TYPES, type FileKind, type PickedFile, type TextShared } from './files-types';

let sharing = false;

/** Puts a file in the cache under the user's own name for it, since the share sheet takes no other. */
async function share(name: string, kind: FileKind, fill: (file: File) => void | Promise<void>) {
  // Android throws when a second share starts during the first.
  if (sharing) return;
  sharing = true;
  try {
    const file = new File(Paths.cache, safeFileName(name, kind));
    if (file.exists) file.delete();
    await fill(file);
    await shareAsync(file.uri, { ...FILE_TYPES[kind], dialogTitle: name });
  } finally {
    sharing = false;
  }
}

export const shareAsFile = (name: string, kind: FileKind, text: string): Promise<void> =>
  share(name, kind, (file) => file.write(text));

/** For a file that is on the device already, such as a printed PDF. The file is moved. */
export const shareFileAt = (name: string, kind: FileKind, uri: string): Promise<void> =>
  share(name, kind, (file) => new File(uri).move(file));

export async function shareText(message: string): Promise<TextShared> {
  await Share.share({ message });
  return 'shared';
}

/** Null when the user backs out. Any type is offered, since mail and chat apps relabel files. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync()).assets?.[0];
  return asset ? new File(asset.uri) : null;
}
