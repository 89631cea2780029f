import type {Feature} from '../../platform/feature';
import {walletCommands} from './commands';
import {paymentRoutes} from './payment-routes';
import {readingRoutes} from './reading-routes';

export const wallet: Feature = {
  name: 'wallet',
  routes(api, ctx) {
    paymentRoutes(api, ctx);
    readingRoutes(api, ctx);
  },
  commands: walletCommands,
};
