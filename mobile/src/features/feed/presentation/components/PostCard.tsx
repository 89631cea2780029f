import type {Post} from '@amps/core';
import {errorText} from '@api';
import {Avatar, Card, confirm, Icon, IconButton, Text, toast} from '@components/ui';
import {Photo} from '@features/media';
import {useOnline} from '@services/connectivity';
import {useUser} from '@store/session';
import {formatRecent} from '@utils/dates';
import Heart from 'lucide-react-native/icons/heart';
import Trash from 'lucide-react-native/icons/trash';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {deletePost, toggleLike} from '../../data/posts';
import {bylineOf} from './AccountRow';

const showFailure = (error: unknown): void => toast(errorText(error), 'danger');

function Photos({post}: {post: Post}): ReactElement {
  const {t} = useTranslation('feed');
  const height = post.imageUrls.length === 1 ? 220 : 140;
  return (
    <View className="flex-row flex-wrap gap-1 overflow-hidden rounded-control">
      {post.imageUrls.map((url, index) => (
        <View key={url} className="grow basis-[45%]">
          <Photo
            source={url}
            size="thumb"
            zoomable
            label={t('photo', {position: index + 1, name: post.author.name})}
            style={{width: '100%', height}}
          />
        </View>
      ))}
    </View>
  );
}

export const PostCard = memo(function PostCard({post}: {post: Post}): ReactElement {
  const {t} = useTranslation('feed');
  const {t: common} = useTranslation();
  const online = useOnline();
  const mine = useUser().id === post.author.ownerId;
  const {author, liked, likeCount} = post;
  const likes = t('likes', {count: likeCount});

  async function askToDelete(): Promise<void> {
    const sure = await confirm({
      title: t('deletePost.title'),
      message: t('deletePost.message'),
      confirmLabel: common('delete'),
      destructive: true,
    });
    if (sure) await deletePost(post.id).then(() => toast(t('deletePost.done')), showFailure);
  }

  return (
    <Card testID="post" className="gap-3">
      <View className="flex-row items-center gap-3">
        <Avatar name={author.name} photoUrl={author.photoUrl} size={40} />
        <View className="flex-1">
          <Text weight="semibold" numberOfLines={2}>
            {author.name}
          </Text>
          <Text variant="caption">{`${bylineOf(author)} · ${formatRecent(post.createdAt)}`}</Text>
        </View>
      </View>
      {post.text ? <Text selectable>{post.text}</Text> : null}
      {post.imageUrls.length > 0 && <Photos post={post} />}
      <View className="-m-2 flex-row items-center justify-between">
        <Pressable
          role="button"
          aria-label={likeCount ? `${t(liked ? 'unlike' : 'like')}, ${likes}` : t('like')}
          disabled={!online}
          onPress={() => toggleLike(post).catch(showFailure)}
          className="min-h-11 shrink flex-row items-center gap-2 rounded-full px-2 active:bg-sunken">
          <Icon icon={Heart} tone={liked ? 'accent' : 'muted'} solid={liked} />
          <Text variant="label" tone={liked ? 'accent' : 'muted'} className="shrink">
            {likeCount ? likes : t('like')}
          </Text>
        </Pressable>
        {mine && (
          <IconButton
            icon={Trash}
            tone="muted"
            label={t('deletePost.action')}
            disabled={!online}
            onPress={askToDelete}
          />
        )}
      </View>
    </Card>
  );
});
