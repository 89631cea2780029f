import type {Feature} from '../../platform/feature';
import {eraseHistory} from './history';
import {assistantRoutes} from './routes';
import {assistantSettings} from './understand';

export const assistant: Feature = {
  name: 'assistant',
  settings: assistantSettings,
  routes: assistantRoutes,
  eraseAccount: (_ctx, tx, userId) => eraseHistory(tx, userId),
};
