import type {Feature} from '../../platform/feature';
import {dropCallOf, finishNextDueCall} from './ending';
import {relaySettings} from './relay';
import {callRoutes} from './routes';

export const calls: Feature = {
  name: 'calls',
  settings: relaySettings,
  routes: callRoutes,
  runDue: finishNextDueCall,
  eraseAccount: dropCallOf,
};
