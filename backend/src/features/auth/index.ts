import type {Feature} from '../../platform/feature';
import {authRoutes} from './routes';

export {authenticate, startSession} from './sessions';

export const auth: Feature = {name: 'auth', routes: authRoutes};
