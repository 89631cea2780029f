import type {Feature} from '../../platform/feature';

export const calls: Feature = {name: 'calls'};
