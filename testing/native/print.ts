import { Platform } from 'react-native';

import { lenient, OUTSIDE_THE_PROJECT, putFile } from './file-system';

/** Prints two blank Letter pages, to where the native module would. */
export const print = {
  printToFileAsync: jest.fn(async ({ base64 }) => {
    const pdf = await jest.requireActual('pdf-lib').PDFDocument.create();
    pdf.addPage([612, 792]);
    pdf.addPage([612, 792]);
    const bytes = await pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
    const cache = Platform.OS === 'ios' ? lenient.Paths.cache.uri : OUTSIDE_THE_PROJECT;
    return {
      uri: await putFile(`${cache}Print/1.pdf`, bytes),
      numberOfPages: 2,
      base64: base64 ? Buffer.from(bytes).toString('base64') : undefined,
    };
  }),
};
