import {mediaUrlOf, type Media} from '@amps/core';

interface MediaRow {
  id: string;
  ownerId: string;
  /** Null while the files are being written, and once the image is erased. */
  clientId: string | null;
  width: number;
  height: number;
  /** Null while something has it attached. */
  sweepAt: Date | null;
  createdAt: Date;
}

declare module '../../platform/database/tables' {
  interface Tables {
    media: MediaRow;
    mediaAttachments: {
      subject: string;
      mediaId: string;
      everyone: boolean;
      viewerId: string | null;
    };
  }
}

export function toMedia({id, width, height}: MediaRow): Media {
  return {id, url: mediaUrlOf(id), width, height};
}
