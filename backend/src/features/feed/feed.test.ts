import {FEED_LIMITS, type Followable, type Post} from '@amps/core';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {describe, expect, it, vi} from 'vitest';
import {useTestServer, type TestUser} from '../../../test';
import {uploadTestImage} from '../../../test/images';
import {HOUR} from '../../platform/clock';

const server = useTestServer();

const people = (count: number) =>
  Promise.all(Array.from({length: count}, () => server.signUp({pin: false}))) as Promise<
    [TestUser, TestUser, TestUser, ...TestUser[]]
  >;
const publish = (user: TestUser, text: string, more = {}): Promise<Post> =>
  user.ok('POST', '/posts', {clientId: randomUUID(), text, ...more});
const feedOf = async (user: TestUser): Promise<Post[]> => (await user.ok('GET', '/feed')).items;
const textsOf = async (user: TestUser) => (await feedOf(user)).map(post => post.text);
const openShop = (user: TestUser) =>
  user.ok('POST', '/business', {name: 'Ama Fabrics', category: 'retail', invoicePrefix: 'INV'});
const idsAt = async (user: TestUser, path: string) =>
  (await user.ok('GET', path)).items.map(({id}: Followable) => id);

async function everyPage(user: TestUser, path: string, limit: number) {
  const ids: string[] = [];
  let cursor = '';
  do {
    const page = await user.ok('GET', `${path}?limit=${limit}&cursor=${cursor}`);
    ids.push(...page.items.map(({id}: Post) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

describe('the feed', () => {
  it("holds one's own and followed posts, newest first, until the unfollow", async () => {
    const [reader, friend, stranger] = await people(3);
    await publish(friend, 'first');
    await publish(stranger, 'unseen');
    await publish(reader, 'second');
    await reader.ok('PUT', `/follows/${friend.id}`);
    expect(await textsOf(reader)).toEqual(['second', 'first']);
    await reader.ok('DELETE', `/follows/${friend.id}`);
    expect(await textsOf(reader)).toEqual(['second']);
  });

  it('pages without a gap or a repeat, with more authors than fit a page and equal times', async () => {
    const [reader, ...authors] = await people(6);
    for (const author of authors) await reader.ok('PUT', `/follows/${author.id}`);
    const newestFirst: string[] = [];
    for (const [turn, index] of [0, 0, 0, 1, 2, 3, 4, 4, 4, 4, 0, 2, 1, 1, 3].entries()) {
      if (turn % 4 === 0) server.clock.advance(1);
      newestFirst.unshift((await publish(authors[index]!, 'post')).id);
    }
    for (const limit of [1, 2, 4, 15])
      expect(await everyPage(reader, '/feed', limit)).toEqual(newestFirst);
    expect((await everyPage(reader, '/follows', 2)).sort()).toEqual(
      authors.map(({id}) => id).sort(),
    );
  });

  it('treats a business and its owner as two accounts', async () => {
    const [owner, customer] = await people(2);
    expect(
      (await owner.post('/posts', {clientId: randomUUID(), text: 'Open', asBusiness: true})).body
        .code,
    ).toBe('business_required');
    const shop = await openShop(owner);
    await customer.ok('PUT', `/follows/${shop.id}`);
    await publish(owner, 'personal');
    await publish(owner, 'New stock', {asBusiness: true});
    expect(await feedOf(customer)).toMatchObject([
      {
        text: 'New stock',
        authorId: shop.id,
        author: {kind: 'business', name: 'Ama Fabrics', handle: owner.profile.handle},
      },
    ]);
    expect(await textsOf(owner)).toEqual(['New stock', 'personal']);
    expect((await owner.put(`/follows/${shop.id}`)).body.code).toBe('self_follow');
  });

  it('tells followers of a new post, and nobody else', async () => {
    const [author, follower, other] = await people(3);
    await follower.ok('PUT', `/follows/${author.id}`);
    await other.ok('PUT', `/follows/${follower.id}`);
    const [heard, notHeard] = await Promise.all([follower.connect(), other.connect()]);
    const post = await publish(author, 'news');
    await vi.waitFor(
      () => expect(heard.received('feed:new')).toEqual([{postId: post.id, authorId: author.id}]),
      20_000,
    );
    const later = await publish(follower, 'later');
    await vi.waitFor(
      () =>
        expect(notHeard.received('feed:new')).toEqual([{postId: later.id, authorId: follower.id}]),
      20_000,
    );
  });
});

describe('posting', () => {
  it('makes one post of repeats, and lets a changed draft replace it', async () => {
    const [ama] = await people(1);
    const clientId = randomUUID();
    const posts = await Promise.all([1, 2, 3, 4].map(() => publish(ama, 'hello', {clientId})));
    expect(new Set(posts.map(({id}) => id)).size).toBe(1);
    await publish(ama, 'hello, all', {clientId});
    expect(await textsOf(ama)).toEqual(['hello, all']);
  });

  it('counts an emoji as one character, and keeps text as it was typed', async () => {
    const [ama] = await people(1);
    for (const text of ['🍅'.repeat(1000), `<b>Ọlá</b>\n'; -- ₦`])
      expect((await publish(ama, text)).text).toBe(text);
  });

  it.each([
    ['nothing', {text: ' \n'}],
    ['1,001 characters', {text: 'a'.repeat(1001)}],
    ['a control character', {text: 'a\u0000'}],
    ['five images', {imageIds: Array.from({length: 5}, () => randomUUID())}],
    ['one image twice', {imageIds: Array(2).fill(randomUUID())}],
  ])('refuses %s', async (_what, body) => {
    const [ama] = await people(1);
    expect((await ama.post('/posts', {clientId: randomUUID(), ...body})).body.code).toBe(
      'invalid_request',
    );
    expect(await feedOf(ama)).toEqual([]);
  });

  it('refuses a cursor that it did not make', async () => {
    const [ama] = await people(1);
    const yearZero = Buffer.from(JSON.stringify(['0000-01-01T00:00:00Z', randomUUID()])).toString(
      'base64url',
    );
    for (const cursor of ['nonsense', yearZero])
      expect((await ama.get(`/feed?cursor=${cursor}`)).body.code).toBe('invalid_request');
  });

  it('limits posts by the hour, and still answers a repeat', async () => {
    const [ama] = await people(1);
    const clientId = randomUUID();
    const first = await publish(ama, 'first', {clientId});
    for (let count = 1; count < FEED_LIMITS.postsPerHour; count++) await publish(ama, 'more');
    expect((await ama.post('/posts', {clientId: randomUUID(), text: 'over'})).body.code).toBe(
      'rate_limited',
    );
    expect((await publish(ama, 'first', {clientId})).id).toBe(first.id);
    server.clock.advance(HOUR);
    expect((await publish(ama, 'later')).text).toBe('later');
  });

  it('shows images to others while the post stands, and only its owner can delete it', async () => {
    const [ama, kofi] = await people(2);
    const image = await uploadTestImage(ama);
    expect(
      (await kofi.post('/posts', {clientId: randomUUID(), imageIds: [image.id]})).body.code,
    ).toBe('image_unavailable');
    expect(await feedOf(kofi)).toEqual([]);
    const post = await publish(ama, '', {imageIds: [image.id]});
    expect(post.imageUrls).toEqual([image.url]);
    expect((await kofi.delete(`/posts/${post.id}`)).status).toBe(404);
    expect((await kofi.get(image.url)).status).toBe(200);
    await ama.ok('DELETE', `/posts/${post.id}`);
    expect((await kofi.get(image.url)).status).toBe(404);
    expect((await kofi.put(`/posts/${post.id}/like`)).status).toBe(404);
  });
});

it('counts each liker once, however the requests race', async () => {
  const [author, ...fans] = await people(5);
  const path = `/posts/${(await publish(author, 'like me')).id}/like`;
  await Promise.all([...fans, ...fans].map(fan => fan.ok('PUT', path)));
  expect(await feedOf(author)).toMatchObject([{likeCount: 4, liked: false}]);
  await Promise.all([fans[0], fans[0], author].map(user => user.ok('DELETE', path)));
  await author.ok('PUT', path);
  expect(await feedOf(author)).toMatchObject([{likeCount: 4, liked: true}]);
});

describe('following', () => {
  it('suggests those who post and businesses, but not oneself, the followed or the silent', async () => {
    const [reader, writer, silent] = await people(3);
    server.clock.advance(1);
    await publish(reader, 'mine');
    await publish(writer, 'theirs');
    const suggested = await idsAt(reader, '/feed/accounts');
    expect(suggested[0]).toBe(writer.id);
    expect(suggested.filter((id: string) => id === reader.id || id === silent.id)).toEqual([]);
    await reader.ok('PUT', `/follows/${writer.id}`);
    expect(await idsAt(reader, '/feed/accounts')).not.toContain(writer.id);
  });

  it('finds a person with her business, and shows no phone number', async () => {
    const [reader, owner] = await people(2);
    const shop = await openShop(owner);
    await reader.ok('PUT', `/follows/${shop.id}`);
    const reply = await reader.get(`/feed/accounts?q=${owner.profile.handle}`);
    expect(reply.body.items).toMatchObject([
      {id: owner.id, following: false},
      {id: shop.id, following: true},
    ]);
    expect(reply.text).not.toContain(owner.profile.phone!.slice(4));
  });

  it('refuses an unknown account, and one past the limit', async () => {
    const [reader, last, extra] = await people(3);
    expect((await reader.put(`/follows/${randomUUID()}`)).status).toBe(404);
    await sql`insert into follows select ${reader.id}, gen_random_uuid(), ${last.id}, ${server.clock.now()}
      from generate_series(2, ${FEED_LIMITS.follows}::int)`.execute(server.ctx.db);
    await reader.ok('PUT', `/follows/${last.id}`);
    await reader.ok('PUT', `/follows/${last.id}`);
    expect((await reader.put(`/follows/${extra.id}`)).body.code).toBe('follow_limit');
  });
});

it("removes a deleted account's posts, images, likes and follows, and its business's", async () => {
  const [leaver, friend] = await people(2);
  const shop = await openShop(leaver);
  const image = await uploadTestImage(leaver);
  await publish(leaver, 'mine', {imageIds: [image.id]});
  await publish(leaver, 'my shop', {asBusiness: true});
  await leaver.ok('PUT', `/posts/${(await publish(friend, 'stays')).id}/like`);
  await leaver.ok('PUT', `/follows/${friend.id}`);
  for (const id of [leaver.id, shop.id]) await friend.ok('PUT', `/follows/${id}`);
  expect(await feedOf(friend)).toHaveLength(3);

  await leaver.ok('POST', '/me/delete', {});

  expect(await feedOf(friend)).toMatchObject([{text: 'stays', likeCount: 0}]);
  expect((await friend.get(image.url)).status).toBe(404);
  expect((await friend.put(`/follows/${shop.id}`)).status).toBe(404);
  const {rows} = await sql`
    select from posts where owner_id = ${leaver.id}
    union all select from post_likes where user_id = ${leaver.id}
    union all select from follows where ${leaver.id} in (follower_id, followee_owner_id)`.execute(
    server.ctx.db,
  );
  expect(rows).toEqual([]);
});
