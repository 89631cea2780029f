// Android keeps AsyncStorage in a 6 MB SQLite file, and reads a row through a 2 MB cursor window.
const DATABASE_BYTES = 6 * 1024 * 1024;
const ROW_BYTES = 2 * 1024 * 1024;

export const storedRows = new Map<string, string>();

function read(key: string): string | null {
  const value = storedRows.get(key) ?? null;
  if (value !== null && Buffer.byteLength(value) > ROW_BYTES) {
    throw new Error('Row too big to fit into CursorWindow');
  }
  return value;
}

function write(pairs: readonly (readonly [string, string])[]): void {
  if (pairs.some(([, value]) => typeof value !== 'string')) throw new Error('Invalid Value');
  let bytes = 0;
  for (const [key, value] of new Map([...storedRows, ...pairs])) {
    bytes += Buffer.byteLength(key) + Buffer.byteLength(value);
  }
  if (bytes > DATABASE_BYTES) throw new Error('database or disk is full (code 13 SQLITE_FULL)');
  for (const [key, value] of pairs) storedRows.set(key, value);
}

export const asyncStorage = {
  getItem: async (key: string) => read(key),
  setItem: async (key: string, value: string) => write([[key, value]]),
  removeItem: async (key: string) => void storedRows.delete(key),
  getAllKeys: async () => [...storedRows.keys()],
  multiGet: async (keys: string[]) => keys.map(key => [key, read(key)]),
  multiSet: async (pairs: [string, string][]) => write(pairs),
  multiRemove: async (keys: string[]) => keys.forEach(key => storedRows.delete(key)),
  clear: async () => storedRows.clear(),
};
