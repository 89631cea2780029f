import {SearchBar} from '@components/filters';
import {EmptyState, IconButton, QueryList, Screen} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import {useOutboxItems} from '@services/outbox';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import SquarePen from 'lucide-react-native/icons/square-pen';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {savedConversation} from '../../data/cache';
import {useConversations} from '../../data/list';
import {outgoingMessage} from '../../data/sending';
import {ConversationRow} from '../components/ConversationRow';
import {PeopleResults} from '../components/PeopleResults';
import {useOpenChat} from '../hooks/useOpenChat';

export function ChatsScreen(): ReactElement {
  const {t} = useTranslation('chat');
  const navigation = useAppNavigation();
  const openChat = useOpenChat();
  const [search, setSearch] = useState('');
  const conversations = useConversations();
  const findPeople = (): void => navigation.navigate('FindPeople');

  // Conversations with something unsent come first, even those that the server has yet to list.
  const unsent = new Map(
    useOutboxItems(outgoingMessage).map(item => [item.payload.conversationId, item]),
  );
  const rows = [
    ...[...unsent.keys()].reverse().flatMap(id => savedConversation(id) ?? []),
    ...(conversations.data?.items.filter(item => !unsent.has(item.id)) ?? []),
  ];

  return (
    <Screen
      title={t('title')}
      scroll={false}
      padded={false}
      actions={<IconButton icon={SquarePen} label={t('newChat')} onPress={findPeople} />}>
      <View className="px-5 pb-1">
        <SearchBar label={t('search')} value={search} onChange={setSearch} />
      </View>
      {search.trim() ? (
        <PeopleResults
          text={search}
          onPick={userId => openChat(userId).then(() => setSearch(''))}
        />
      ) : (
        <QueryList
          query={conversations}
          items={rows}
          keyOf={conversation => conversation.id}
          renderItem={conversation => (
            <ConversationRow conversation={conversation} unsent={unsent.get(conversation.id)} />
          )}
          empty={
            <EmptyState
              icon={MessageCircle}
              title={t('noChats')}
              message={t('noChatsHint')}
              action={{label: t('findPeople'), onPress: findPeople}}
            />
          }
        />
      )}
    </Screen>
  );
}
