export interface SecureStorage {
  /** Null when nothing is stored. Rejects when the keystore cannot be read, which may pass. */
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
