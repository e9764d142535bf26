import { Platform } from 'react-native';

// Expo's own in-memory file system, which accepts any address, behind the checks of Android's native code.

export const lenient = jest.requireActual('expo-file-system');

/** Expo Go on Android lets a project use only its own folders. Print and the document picker write here instead. */
export const OUTSIDE_THE_PROJECT = 'file:///expo-go/cache/';

export function checkAddress(uri) {
  if (Platform.OS !== 'android' || uri.startsWith('content:')) return;
  // JavaFile.kt passes the address to java.net.URI.create.
  if (/[\s"<>[\\\]^`{|}]|%(?![\da-f]{2})/i.test(uri)) throw new Error(`Illegal character in path: ${uri}`);
  if (uri.startsWith(OUTSIDE_THE_PROJECT)) throw new Error(`Missing permission for accessing ${uri}`);
}

class File extends lenient.File {
  constructor(...parts) {
    super(...parts);
    checkAddress(this.uri);
  }
}

export const fileSystem = { ...lenient, File };

/** As another app or a native module would: with no checks. */
export async function putFile(uri, content) {
  const file = new lenient.File(uri);
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  return uri;
}
