import {CachesDirectoryPath, readFile, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {errorCodes, isErrorWithCode, keepLocalCopy, pick} from '@react-native-documents/picker';
import Share from 'react-native-share';

import type {FileService} from '../types';

/** A picked document can be read only through a local copy. */
async function readPickedBytes(uri: string): Promise<Uint8Array> {
  const [copy] = await keepLocalCopy({files: [{uri, fileName: 'import'}], destination: 'cachesDirectory'});
  if (copy.status === 'error') {
    throw new Error(`Copying ${uri} failed: ${copy.copyError}`);
  }
  const path = decodeURIComponent(copy.localUri.replace('file://', ''));
  return fromBase64(await readFile(path, 'base64').finally(() => unlink(path)));
}

export const files: FileService = {
  async shareFile({fileName, mimeType, base64}) {
    const path = `${CachesDirectoryPath}/${fileName}`;
    await writeFile(path, base64, 'base64');
    await Share.open({url: encodeURI(`file://${path}`), type: mimeType, failOnCancel: false});
  },

  async pickFile() {
    try {
      const [{uri, name, size}] = await pick();
      return {name: name ?? '', sizeBytes: size, readBytes: () => readPickedBytes(uri)};
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
