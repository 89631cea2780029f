import type {AppFeature} from '@navigation/routes';
import {OutboxRunner} from '@services/outbox';
import {useUnreadTotal} from './data/list';
import {ChatSync} from './presentation/ChatSync';
import {ChatsScreen} from './presentation/screens/ChatsScreen';
import {ConversationScreen} from './presentation/screens/ConversationScreen';
import {FindPeopleScreen} from './presentation/screens/FindPeopleScreen';

export {useChatAddOn, type ChatAddOn, type ChatCardProps} from './presentation/addOns';
export {onIncomingMessage} from './presentation/ChatSync';

export const chatFeature: AppFeature = {
  tab: {screen: ChatsScreen, useBadge: useUnreadTotal},
  screens: {Conversation: ConversationScreen, FindPeople: FindPeopleScreen},
  background: [OutboxRunner, ChatSync],
};
