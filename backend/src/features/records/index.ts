import type {Feature} from '../../platform/feature';
import {recordRoutes} from './routes';
import {eraseRecords} from './service';

export {recordInvoiceIncome} from './service';
export {recordTotals} from './totals';

export const records: Feature = {name: 'records', routes: recordRoutes, eraseAccount: eraseRecords};
