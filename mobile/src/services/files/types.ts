import type {ShareOutcome} from '../sharing';

export interface Files {
  /** Hands downloaded bytes to the share sheet, or to the browser's downloads. */
  share(file: {name: string; mimeType: string; bytes: ArrayBuffer}): Promise<ShareOutcome>;
}
