import {useSocketEvent} from '@api';
import {Button, IconButton, QueryList, Screen} from '@components/ui';
import {useAppNavigation} from '@navigation/routes';
import {useOnline} from '@services/connectivity';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import SquarePen from 'lucide-react-native/icons/square-pen';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {reloadPosts, usePosts} from '../../data/posts';
import {EmptyFeed} from '../components/EmptyFeed';
import {PostCard} from '../components/PostCard';

export function FeedScreen(): ReactElement {
  const {t} = useTranslation('feed');
  const navigation = useAppNavigation();
  const online = useOnline();
  const posts = usePosts();
  const [announced, setAnnounced] = useState<string>();

  // A new post waits behind a button, so that nothing moves under the reader and no data is spent.
  useSocketEvent('feed:new', ({postId}) => {
    setAnnounced(postId);
    if (posts.items.length === 0) void reloadPosts();
  });
  const hasNews =
    announced !== undefined &&
    posts.items.length > 0 &&
    !posts.items.some(({id}) => id === announced);

  async function showNews(): Promise<void> {
    setAnnounced(undefined);
    await reloadPosts();
  }

  return (
    <Screen
      title={t('title')}
      scroll={false}
      padded={false}
      actions={
        <>
          <IconButton
            filled
            icon={SquarePen}
            label={t('compose.title')}
            disabled={!online}
            onPress={() => navigation.navigate('Compose')}
          />
          <IconButton
            icon={UserPlus}
            label={t('accounts.title')}
            onPress={() => navigation.navigate('FeedAccounts')}
          />
        </>
      }>
      <QueryList
        // A new newest post starts the list again from its top.
        key={posts.items[0]?.id}
        query={{...posts, refetch: showNews}}
        items={posts.items}
        keyOf={post => post.id}
        typeOf={post => `${post.imageUrls.length} photos`}
        renderItem={post => <PostCard post={post} />}
        empty={<EmptyFeed />}
      />
      {hasNews && online && (
        <View className="absolute top-1 self-center">
          <Button size="pill" icon={ArrowUp} label={t('newPosts')} onPress={showNews} />
        </View>
      )}
    </Screen>
  );
}
