import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {launchCamera, launchImageLibrary, type Asset} from 'react-native-image-picker';
import {newId} from '../ids';
import {permissions} from '../permissions';
import {JPEG_QUALITY, LONG_SIDE_PX, MAX_BYTES, type Images, type PickedImage} from './types';

export type {PickedImage} from './types';

const FOLDER = `${DocumentDirectoryPath}/picked`;

// Worked out on each use, because iOS moves the documents folder when the app is updated.
const pathOf = (image: Pick<PickedImage, 'id'>): string => `${FOLDER}/${image.id}`;

// The picker's own file is temporary, and may be gone before the outbox sends it.
async function keep({uri = '', width = 0, height = 0}: Asset): Promise<PickedImage> {
  const image = {id: `${newId()}.jpg`, width, height};
  await mkdir(FOLDER, {NSURLIsExcludedFromBackupKey: true});
  await copyFile(decodeURI(uri.replace('file://', '')), pathOf(image));
  return image;
}

export const images: Images = {
  async pick({source, limit = 1}) {
    if (!(await permissions.request(source === 'camera' ? 'camera' : 'photos'))) {
      return {status: 'denied'};
    }
    const launch = source === 'camera' ? launchCamera : launchImageLibrary;
    const {didCancel, errorCode, assets} = await launch({
      mediaType: 'photo',
      maxWidth: LONG_SIDE_PX,
      maxHeight: LONG_SIDE_PX,
      quality: JPEG_QUALITY,
      selectionLimit: limit,
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) return {status: 'cancelled'};
    if (errorCode === 'permission') return {status: 'denied'};
    // Older Android pickers ignore the selection limit.
    const chosen = assets?.slice(0, limit) ?? [];
    if (chosen.length === 0) return {status: 'unreadable'};
    if (chosen.some(asset => (asset.fileSize ?? 0) > MAX_BYTES)) return {status: 'too_large'};
    try {
      return {status: 'picked', images: await Promise.all(chosen.map(keep))};
    } catch {
      return {status: 'unreadable'};
    }
  },
  uri: async image => `file://${pathOf(image)}`,
  async appendTo(form, field, image) {
    if (!(await exists(pathOf(image)))) throw new Error('The picked image is gone');
    // The picker's `type` is unreliable, so the server goes by the bytes.
    const part = {uri: `file://${pathOf(image)}`, name: image.id, type: 'image/jpeg'};
    form.append(field, part as unknown as Blob);
  },
  async discard(image) {
    if (await exists(pathOf(image))) await unlink(pathOf(image));
  },
  async keptBefore(time) {
    const files = (await exists(FOLDER)) ? await readDir(FOLDER) : [];
    return files.filter(file => Number(file.mtime) < time).map(file => ({id: file.name}));
  },
};
