import type {TextClipboard} from './types';

export const clipboard: TextClipboard = {
  copy: async text => navigator.clipboard.writeText(text),
  paste: () => navigator.clipboard.readText().catch(() => ''),
};
