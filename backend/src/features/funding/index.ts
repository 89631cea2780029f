import type {Feature} from '../../platform/feature';
import {eraseFunding} from './closing';
import {payoutCommand} from './operator/payout';
import {reconcileCommand} from './operator/reconcile';
import {listReviewsCommand, settleCommand} from './operator/review-queue';
import {pollDue} from './poller';
import {fundingSettings} from './rails';
import {JOB} from './requests';
import {fundingRoutes} from './routes';

export {collectHostedPayment, onHostedPayment, readCollection} from './hosted';
export {railOf} from './rails';

export const funding: Feature = {
  name: JOB,
  settings: fundingSettings,
  routes: fundingRoutes,
  runDue: pollDue,
  eraseAccount: eraseFunding,
  commands: [listReviewsCommand, settleCommand, reconcileCommand, payoutCommand],
};
