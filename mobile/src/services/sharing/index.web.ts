import {clipboard} from '../clipboard';
import type {Sharing} from './types';

export const sharing: Sharing = {
  async text(message) {
    if (!navigator.share) {
      await clipboard.copy(message);
      return 'copied';
    }
    try {
      await navigator.share({text: message});
      return 'shared';
    } catch (error) {
      if ((error as Error).name === 'AbortError') return 'cancelled';
      throw error;
    }
  },
  async file({uri, name}) {
    Object.assign(document.createElement('a'), {href: uri, download: name}).click();
    return 'saved';
  },
};
