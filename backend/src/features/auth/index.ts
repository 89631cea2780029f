import type {Feature} from '../../platform/feature';
import {closeCodeSenders} from './codes';
import {endSessions} from './devices';
import {closeEndedSockets} from './ended-sockets';
import {wellKnownRoutes} from './relying-party';
import {authRoutes} from './routes';
import {authSettings} from './settings';

export {endSessions, listDevices, lockAccount, lockUser} from './devices';
export {readIdentifier} from './identifier';
export {notifyOtherDevices} from './notices';
export {addPasskey, listPasskeys, passkeyCreationOptions} from './passkeys';
export {authenticate} from './sessions';
export type {Session} from './tables';

export const auth: Feature = {
  name: 'auth',
  settings: authSettings,
  routes(api, ctx) {
    authRoutes(api, ctx);
    wellKnownRoutes(api, ctx);
  },
  runDue: closeEndedSockets,
  async eraseAccount(ctx, tx, userId) {
    await endSessions(ctx, tx, userId);
    const sessions = tx.selectFrom('sessions').select('id').where('userId', '=', userId);
    await tx.deleteFrom('securityNotices').where('sessionId', 'in', sessions).execute();
    await tx.deleteFrom('passkeys').where('userId', '=', userId).execute();
    await tx.updateTable('sessions').set({deviceLabel: ''}).where('userId', '=', userId).execute();
  },
  close: closeCodeSenders,
};
