import type { marginText as onIos } from './margin-text';

/** Android prints with Chromium, which has set a document's margin text since 131. That spares it 0.9 MB of PDF library. */
export const marginText: typeof onIos = {
  beforePrinting: (html) => html,
  afterPrinting: async (base64) => Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
};
