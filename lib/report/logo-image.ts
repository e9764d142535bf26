const SIGNATURES = [
  { type: 'image/png', start: [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a] },
  { type: 'image/jpeg', start: [0xff, 0xd8, 0xff] },
];

/** The largest that a logo prints, in inches. */
export const LOGO_BOX = { width: 2.5, height: 1 };

// At this density even an uncompressed PNG of the whole box is under the 1 MB limit.
const PIXELS_PER_INCH = 240;

type Size = { width: number; height: number };

/** The size in pixels to keep a picture at. It is never enlarged. */
export function logoSize({ width, height }: Size): Size {
  const scale = Math.min(
    1,
    (LOGO_BOX.width * PIXELS_PER_INCH) / width,
    (LOGO_BOX.height * PIXELS_PER_INCH) / height,
  );
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** By content, since a logo from sync or a backup has no file name. Null for anything but a PNG or JPEG. */
export const logoType = (bytes: Uint8Array): string | null =>
  SIGNATURES.find(({ start }) => start.every((byte, at) => bytes[at] === byte))?.type ?? null;

export const toBase64 = (bytes: Uint8Array): string =>
  btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));

export const fromBase64 = (text: string): Uint8Array<ArrayBuffer> =>
  Uint8Array.from(atob(text), (character) => character.charCodeAt(0));

/** iOS prints only images that are inside the document. */
export const logoSource = (bytes: Uint8Array): string => `data:${logoType(bytes)};base64,${toBase64(bytes)}`;
