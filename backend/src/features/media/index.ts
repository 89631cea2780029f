import type {Feature} from '../../platform/feature';
import {mediaRoutes} from './routes';
import {eraseMedia, sweepMedia} from './sweep';

export {setAttachments} from './attachments';

export const media: Feature = {
  name: 'media',
  routes: mediaRoutes,
  runDue: sweepMedia,
  eraseAccount: eraseMedia,
};
