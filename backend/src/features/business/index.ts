import type {Feature} from '../../platform/feature';

export const business: Feature = {name: 'business'};
