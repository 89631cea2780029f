import type {Feature} from '../../platform/feature';

export const feed: Feature = {name: 'feed'};
