import type {Feature} from '../../platform/feature';

export const records: Feature = {name: 'records'};
