export const FILE_TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
} as const;

/** Also the file's extension. */
export type FileKind = keyof typeof FILE_TYPES;

/** The size comes first, so that a huge file can be refused unread. */
export type PickedFile = { size: number; text: () => Promise<string> };

/** Text is copied where there is no share sheet. */
export type TextShared = 'shared' | 'copied';
