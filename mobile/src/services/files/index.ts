import {writeFile} from '@dr.pogodin/react-native-fs';
import {sharing} from '../sharing';
import {exportPath} from './exportPath';
import type {Files} from './types';

// Keeps `fromCharCode` well under the engine's limit on arguments.
const CHUNK_BYTES = 8192;

function toBase64(buffer: ArrayBuffer): string {
  const bytes = new Uint8Array(buffer);
  let binary = '';
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    binary += String.fromCharCode(...bytes.subarray(at, at + CHUNK_BYTES));
  }
  return btoa(binary);
}

export const files: Files = {
  async share({name, mimeType, bytes}) {
    const path = await exportPath(name);
    await writeFile(path, toBase64(bytes), 'base64');
    return sharing.file({uri: `file://${path}`, name, mimeType});
  },
};
