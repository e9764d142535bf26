import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';

import { ExplainedError } from '@/lib/failure';
import { fromBase64, logoSize } from '@/lib/report/logo-image';

import { presentSystemSheet } from './system-sheet';

/** A PNG, whatever was picked, so that a clear background stays clear. */
async function shrink(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height can be 0, or from before a photo's rotation.
  const original = await context.renderAsync();
  const small = await context.resize(logoSize(original)).renderAsync();
  const { base64 = '' } = await small.saveAsync({ format: SaveFormat.PNG, base64: true });
  for (const held of [original, small, context]) held.release();
  return fromBase64(base64);
}

export async function pickLogo(): Promise<Uint8Array | 'cancelled' | 'denied'> {
  if (!(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  try {
    const { assets } = await presentSystemSheet(() => launchImageLibraryAsync({ mediaTypes: ['images'] }));
    return assets?.[0] ? await shrink(assets[0].uri) : 'cancelled';
  } catch (cause) {
    throw new ExplainedError("That file couldn't be read as a picture. Choose a PNG, a JPEG or a photo.", {
      cause,
    });
  }
}
