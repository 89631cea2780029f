import type {Likes, Post} from '@amps/core';
import {api, mapPages, queryClient, usePagedQuery, type Pages} from '@api';
import {uploadPhoto, type LocalPhoto} from '@features/media';

const POSTS_KEY = ['feed', 'posts'];

export interface Draft {
  clientId: string;
  text: string;
  photos: LocalPhoto[];
  asBusiness: boolean;
}

export function usePosts(): ReturnType<typeof usePagedQuery<Post>> {
  return usePagedQuery<Post>({
    queryKey: POSTS_KEY,
    path: '/feed',
    params: {limit: 15},
    persist: true,
  });
}

function editPosts(change: (posts: Post[], pageIndex: number) => Post[]): void {
  queryClient.setQueryData<Pages<Post>>(POSTS_KEY, data => mapPages(data, change));
}

/** Drops the later pages first, or each of them would be fetched again too. */
export function reloadPosts(): Promise<void> {
  queryClient.setQueryData<Pages<Post>>(
    POSTS_KEY,
    data => data && {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)},
  );
  return queryClient.invalidateQueries({queryKey: POSTS_KEY});
}

/** Safe to repeat after a lost reply: the post and each photo carry an id made on the phone. */
export async function publish({photos, ...draft}: Draft): Promise<void> {
  const imageIds: string[] = [];
  // One at a time, so that on a weak link each has the whole of it and a retry resumes.
  for (const photo of photos) imageIds.push((await uploadPhoto(photo)).id);
  const post = await api.post<Post>('/posts', {...draft, imageIds});
  editPosts((posts, page) => [
    ...(page === 0 ? [post] : []),
    ...posts.filter(({id}) => id !== post.id),
  ]);
  void reloadPosts();
}

export async function deletePost(postId: string): Promise<void> {
  await api.delete(`/posts/${postId}`);
  editPosts(posts => posts.filter(({id}) => id !== postId));
}

function showLikes(postId: string, likes: Likes): void {
  editPosts(posts => posts.map(post => (post.id === postId ? {...post, ...likes} : post)));
}

const liking = new Set<string>();

/** Shows at once and is undone on failure. Taps are ignored meanwhile, so that none overtakes. */
export async function toggleLike({id, liked, likeCount}: Post): Promise<void> {
  if (liking.has(id)) return;
  liking.add(id);
  showLikes(id, {liked: !liked, likeCount: likeCount + (liked ? -1 : 1)});
  try {
    showLikes(id, await api[liked ? 'delete' : 'put']<Likes>(`/posts/${id}/like`));
  } catch (error) {
    showLikes(id, {liked, likeCount});
    throw error;
  } finally {
    liking.delete(id);
  }
}
