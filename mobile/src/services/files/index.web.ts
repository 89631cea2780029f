import {sharing} from '../sharing';
import type {Files} from './types';

let latest = '';

export const files: Files = {
  share({name, mimeType, bytes}) {
    // A download gives no sign of its end, so each one frees the one before.
    URL.revokeObjectURL(latest);
    latest = URL.createObjectURL(new Blob([bytes], {type: mimeType}));
    return sharing.file({uri: latest, name, mimeType});
  },
};
