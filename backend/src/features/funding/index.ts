import type {Feature} from '../../platform/feature';

export const funding: Feature = {name: 'funding'};
