import type {Feature} from '../../platform/feature';
import {peopleRoutes} from './routes';

export {readPeople, readUser, toPerson, toUser} from './views';

export const people: Feature = {name: 'people', routes: peopleRoutes};
