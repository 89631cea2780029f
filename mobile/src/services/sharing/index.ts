import Share, {type ShareOptions} from 'react-native-share';
import type {ShareOutcome, Sharing} from './types';

export type {ShareOutcome} from './types';

async function openSheet(options: ShareOptions): Promise<ShareOutcome> {
  const {success} = await Share.open({...options, failOnCancel: false});
  return success ? 'shared' : 'cancelled';
}

export const sharing: Sharing = {
  text: message => openSheet({message}),
  file: ({uri, mimeType}) => openSheet({url: uri, type: mimeType}),
};
