import {newId} from '../ids';
import {onShelf} from './blobShelf.web';
import {JPEG_QUALITY, LONG_SIDE_PX, MAX_BYTES, type Images, type PickedImage} from './types';

const addresses = new Map<string, string>();

function chooseFiles(camera: boolean, multiple: boolean): Promise<File[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, {type: 'file', accept: 'image/*', multiple});
    if (camera) input.setAttribute('capture', 'environment');
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function shrinkAndKeep(file: File): Promise<PickedImage> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, LONG_SIDE_PX / Math.max(bitmap.width, bitmap.height));
  const width = Math.max(1, Math.round(bitmap.width * scale));
  const height = Math.max(1, Math.round(bitmap.height * scale));
  const canvas = new OffscreenCanvas(width, height);
  const pen = canvas.getContext('2d');
  if (!pen) throw new Error('The browser gave no canvas');
  // JPEG would turn transparent parts black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, width, height);
  pen.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();
  const blob = await canvas.convertToBlob({type: 'image/jpeg', quality: JPEG_QUALITY});
  const id = `${newId()}.jpg`;
  await onShelf(shelf => shelf.put(new File([blob], id, {type: blob.type}), id));
  return {id, width, height};
}

async function blobOf({id}: PickedImage): Promise<Blob> {
  const blob = await onShelf<Blob | undefined>(shelf => shelf.get(id));
  if (!blob) throw new Error('The picked image is gone');
  return blob;
}

export const images: Images = {
  async pick({source, limit = 1}) {
    const chosen = (await chooseFiles(source === 'camera', limit > 1)).slice(0, limit);
    if (chosen.length === 0) return {status: 'cancelled'};
    // Checked before shrinking, since a browser decodes the whole file in memory.
    if (chosen.some(file => file.size > MAX_BYTES)) return {status: 'too_large'};
    try {
      return {status: 'picked', images: await Promise.all(chosen.map(shrinkAndKeep))};
    } catch {
      return {status: 'unreadable'};
    }
  },
  async uri(image) {
    const address = addresses.get(image.id) ?? URL.createObjectURL(await blobOf(image));
    addresses.set(image.id, address);
    return address;
  },
  appendTo: async (form, field, image) => form.append(field, await blobOf(image), image.id),
  async discard({id}) {
    URL.revokeObjectURL(addresses.get(id) ?? '');
    addresses.delete(id);
    await onShelf(shelf => shelf.delete(id));
  },
  async keptBefore(time) {
    const ids = (await onShelf(shelf => shelf.getAllKeys())) as string[];
    const files = await Promise.all(
      ids.map(id => onShelf<Partial<File> | undefined>(shelf => shelf.get(id))),
    );
    return ids.filter((_, index) => (files[index]?.lastModified ?? 0) < time).map(id => ({id}));
  },
};
