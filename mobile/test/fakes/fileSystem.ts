export const storedFiles = new Map<string, Buffer>();

const under = (path: string) =>
  [...storedFiles.keys()].filter(name => name === path || name.startsWith(`${path}/`));

export function fileAt(pathOrUri: string): Buffer {
  const bytes = storedFiles.get(pathOrUri.replace('file://', ''));
  if (!bytes) throw new Error(`ENOENT: ${pathOrUri}`);
  return bytes;
}

export const fileSystem = {
  CachesDirectoryPath: '/phone/cache',
  DocumentDirectoryPath: '/phone/documents',
  mkdir: async () => {},
  exists: async (path: string) => under(path).length > 0,
  // Every file counts as old.
  readDir: async (path: string) =>
    under(path).map(name => ({name: name.slice(path.length + 1), mtime: new Date(0)})),
  copyFile: async (from: string, to: string) => void storedFiles.set(to, fileAt(from)),
  async moveFile(from: string, to: string) {
    storedFiles.set(to, fileAt(from));
    storedFiles.delete(from);
  },
  writeFile: async (path: string, content: string, encoding: BufferEncoding = 'utf8') =>
    void storedFiles.set(path, Buffer.from(content, encoding)),
  async unlink(path: string) {
    if (under(path).length === 0) throw new Error(`ENOENT: ${path}`);
    under(path).forEach(name => storedFiles.delete(name));
  },
};

const NodeFormData = FormData as unknown as new () => {
  append(field: string, value: unknown, name?: string): void;
};

/** Takes a file as `{uri, name, type}`, as React Native's does. */
export class PhoneFormData extends NodeFormData {
  override append(field: string, value: string | {uri: string; name: string; type: string}): void {
    if (typeof value !== 'object') return super.append(field, value);
    const {Blob} = require('node:buffer');
    super.append(field, new Blob([fileAt(value.uri)], {type: value.type}), value.name);
  }
}
