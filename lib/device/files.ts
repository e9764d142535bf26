import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { ExplainedError } from '@/lib/failure';
import { safeFileName } from '@/lib/projects/text';

import { FILE_TYPES, type FileKind, type PickedFile, type TextShared } from './files-types';
import { fileIn } from './named-file';
import { pause, presentSystemSheet } from './system-sheet';

/** By then a share sheet has been refused, or is up and covers the app. */
const OPENING_MS = 800;

let opening = false;

/** Nothing waits for the sheet to close, since the system does not always say that it has. */
const openShareSheet = (share: () => Promise<unknown>) =>
  presentSystemSheet(() => Promise.race([share(), pause(OPENING_MS)]));

/** Puts a file in the cache under the user's own name for it, since the share sheet takes no other. */
export async function shareAsFile(name: string, kind: FileKind, content: string | Uint8Array): Promise<void> {
  if (opening) return;
  opening = true;
  try {
    const file = fileIn(Paths.cache, safeFileName(name, kind));
    await file.write(content);
    await openShareSheet(() => shareAsync(file.uri, { ...FILE_TYPES[kind], dialogTitle: name }));
  } catch (cause) {
    if ((cause as { code?: string }).code !== 'ERR_SHARING_IN_PROGRESS') throw cause;
    throw new ExplainedError('Another share is still open. Close it, or restart the app.', { cause });
  } finally {
    opening = false;
  }
}

export async function shareText(message: string): Promise<TextShared> {
  await openShareSheet(() => Share.share({ message }));
  return 'shared';
}

/** Null when the user backs out. Any type is offered, since mail and chat apps relabel files. */
export async function pickFile(): Promise<PickedFile | null> {
  // Android's copy lands where Expo Go may not read, and the original can be read in place. On iOS it can't.
  const copyToCacheDirectory = Platform.OS === 'ios';
  const asset = (await presentSystemSheet(() => getDocumentAsync({ copyToCacheDirectory }))).assets?.[0];
  return asset ? new File(asset.uri) : null;
}
