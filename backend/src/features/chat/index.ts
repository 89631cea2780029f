import {onFollowUps} from '../../ledger';
import type {Feature} from '../../platform/feature';
import {writePaymentCards} from './cards';
import {eraseChats} from './changes';
import {chatEvents, chatRoutes} from './routes';

export {announceMessages, postServerMessage} from './append';
export {requireContact, requirePeer} from './pairs';

export const chat: Feature = {
  name: 'chat',
  routes(api, ctx) {
    chatRoutes(api, ctx);
    onFollowUps(ctx, () => ctx.background.wake(chat.name));
  },
  onSocket: chatEvents,
  runDue: writePaymentCards,
  eraseAccount: eraseChats,
};
