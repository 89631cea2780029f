import type {Feature} from '../../platform/feature';

export const invoices: Feature = {name: 'invoices'};
