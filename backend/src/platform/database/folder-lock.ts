import {tryLock} from 'fs-native-extensions';
import {closeSync, mkdirSync, openSync} from 'node:fs';
import {join} from 'node:path';
import {StartError} from '../settings';

/** The system holds the lock, so it ends with the process however that dies. */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, {recursive: true, mode: 0o700});
  const file = openSync(join(folder, 'lock'), 'a');
  if (!tryLock(file)) {
    closeSync(file);
    throw new StartError(`${folder} is in use by another Amps process. Stop that one first.`);
  }
  return () => closeSync(file);
}
