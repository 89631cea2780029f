import {CachesDirectoryPath, exists, mkdir, unlink} from '@dr.pogodin/react-native-fs';

// Android's share provider may read only the cache folder.
const FOLDER = `${CachesDirectoryPath}/exports`;

/** A free path for a file to share. Earlier exports are removed, as they hold private figures. */
export async function exportPath(name: string): Promise<string> {
  if (await exists(FOLDER)) await unlink(FOLDER);
  await mkdir(FOLDER);
  return `${FOLDER}/${name.replace(/[^\w.-]+/g, '-')}`;
}
