import type {Feature} from '../../platform/feature';
import {approvalRoutes} from './routes';

export {withApproval} from './approve';
export {checkPin, withPin} from './check-pin';
export {assertNotFrozenByOperator, freezeAsOperator, liftFreezes} from './freeze';
export {forgetGuesses} from './guesses';
export {assertPinUndisputed, isFunded} from './holds';
export {issueOperatorCode} from './recovery-codes';

export const approval: Feature = {
  name: 'approval',
  routes: approvalRoutes,
  async eraseAccount(_ctx, tx, userId) {
    await tx.deleteFrom('pins').where('userId', '=', userId).execute();
  },
};
