/** `copied` and `saved` happen in a browser, which may have no share sheet. */
export type ShareOutcome = 'shared' | 'cancelled' | 'copied' | 'saved';

export interface Sharing {
  text(message: string): Promise<ShareOutcome>;
  /** `uri` is a file in the cache folder, or a blob address in a browser. */
  file(file: {uri: string; name: string; mimeType: string}): Promise<ShareOutcome>;
}
