import {errorText} from '@api';
import {toast} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import {useCallback} from 'react';
import {openChatWith} from '../../data/chats';

/** Opens the conversation with a user. `replace` leaves the current screen out of the way back. */
export function useOpenChat(
  how: 'navigate' | 'replace' = 'navigate',
): (userId: string) => Promise<void> {
  const navigation = useAppNavigation();
  return useCallback(
    async userId => {
      try {
        const params = {conversationId: await openChatWith(userId)};
        if (how === 'replace') navigation.replace('Conversation', params);
        else navigation.navigate('Conversation', params);
      } catch (error) {
        toast(errorText(error), 'danger');
      }
    },
    [navigation, how],
  );
}
