import type {Feature} from '../../platform/feature';

export const account: Feature = {name: 'account'};
