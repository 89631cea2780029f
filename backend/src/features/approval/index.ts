import type {Feature} from '../../platform/feature';
import {approvalRoutes} from './routes';

export {withApproval} from './approve';
export {checkPin} from './check-pin';

export const approval: Feature = {name: 'approval', routes: approvalRoutes};
