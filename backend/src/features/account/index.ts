import type {Feature} from '../../platform/feature';
import {accountCommands} from './commands';
import {accountRoutes} from './routes';

export const account: Feature = {name: 'account', routes: accountRoutes, commands: accountCommands};
