import type {Feature} from '../../platform/feature';
import {peopleRoutes} from './routes';

export {findAccount} from './find-account';
export {lockUser} from './lock-user';
export {searchPeople} from './search';
export {readPeople, readUser, toUser} from './views';

export const people: Feature = {
  name: 'people',
  routes: peopleRoutes,
  // The row stays for the ledger, and keeps its handle so that nobody else can take it.
  async eraseAccount(ctx, tx, userId) {
    await tx
      .updateTable('users')
      .set({phone: null, email: null, displayName: '', photoUrl: null, deletedAt: ctx.clock.now()})
      .where('id', '=', userId)
      .execute();
  },
};
