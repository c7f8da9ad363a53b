import {printAsync, printToFileAsync, type FilePrintOptions} from 'expo-print';

import type {PrintableDocument, PrintService} from '../types';
import {files} from './files';

/**
 * Android takes the margins from the document's `@page` rule, and iOS from `margins`. Without
 * `textZoom`, Android scales the text by the system's font size, and a receipt outgrows its page.
 */
function toPrintOptions({html, width, height, margin}: PrintableDocument): FilePrintOptions {
  return {html, width, height, margins: {top: margin, right: margin, bottom: margin, left: margin}, textZoom: 100};
}

export const printer: PrintService = {
  async print(document) {
    try {
      await printAsync(toPrintOptions(document));
    } catch (error) {
      // iOS rejects with this code when the user closes the print dialog.
      if ((error as {code?: string}).code !== 'ERR_PRINT_INCOMPLETE') {
        throw error;
      }
    }
  },

  async sharePdf(document) {
    const {base64} = await printToFileAsync({...toPrintOptions(document), base64: true});
    if (!base64) {
      throw new Error(`printToFileAsync returned no content for ${document.fileName}.`);
    }
    await files.shareFile({fileName: `${document.fileName}.pdf`, mimeType: 'application/pdf', base64});
  },
};
