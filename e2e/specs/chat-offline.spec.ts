import type {Conversation} from '@amps/core';
import type {Page} from '@playwright/test';
import {randomUUID} from 'node:crypto';
import {io} from 'socket.io-client';
import {checkScreen, expect, test, type Account} from '../harness';
import {bubbles, chatRow, startChat, statusMark, storedMessages, write} from './chatting';
import {button, shown} from './paying';

/** Sends `m1`, `m2`… all at once, so that many share a millisecond. */
async function sendBurst(
  url: string,
  from: Account,
  to: Account,
  count: number,
): Promise<string[]> {
  const {id: conversationId} = await from.api.post<Conversation>('/conversations', {userId: to.id});
  const socket = io(url, {transports: ['websocket'], auth: {token: from.tokens.accessToken}});
  const bodies = Array.from({length: count}, (_, index) => `m${index + 1}`);
  await Promise.all(
    bodies.map(body =>
      socket.emitWithAck('message:send', {
        clientId: randomUUID(),
        conversationId,
        kind: 'text',
        body,
      }),
    ),
  );
  socket.close();
  return bodies;
}

/** Scrolls up to `first`, and returns every text met, top to bottom. Only rows in sight are drawn. */
async function readAll(page: Page, first: string, last: string): Promise<string[]> {
  let all: string[] = [];
  await expect(async () => {
    const inSight = await shown(page, 'messages').evaluate(list => {
      const frame = list.getBoundingClientRect();
      return [...list.querySelectorAll('[data-testid="message"] [dir="auto"]:first-child')]
        .map(text => ({text: text.textContent ?? '', top: text.getBoundingClientRect().top}))
        .filter(({text, top}) => !text.includes(':') && top >= frame.top && top < frame.bottom)
        .sort((a, b) => a.top - b.top)
        .map(({text}) => text);
    });
    // A list that is still laying itself out may not be at its end yet.
    if (all.length === 0 && inSight.at(-1) !== last) {
      await shown(page, 'messages').evaluate(list => list.scrollBy(0, list.scrollHeight));
      expect(inSight.at(-1)).toBe(last);
    }
    const overlap = all[0] ? inSight.indexOf(all[0]) : inSight.length;
    if (overlap >= 0) all = [...inSight.slice(0, overlap), ...all];
    await shown(page, 'messages').evaluate(
      (list, by) => list.scrollBy(0, by),
      overlap >= 0 ? -300 : 100,
    );
    expect(all[0]).toBe(first);
  }).toPass({intervals: [100], timeout: 90_000});
  return all;
}

/** Routes the page's socket through the test, which can then lose frames on purpose. */
async function loseFrames(page: Page): Promise<{toServer?: RegExp; toApp?: RegExp; sends: number}> {
  const link: {toServer?: RegExp; toApp?: RegExp; sends: number} = {sends: 0};
  await page.routeWebSocket(/socket\.io/, app => {
    const server = app.connectToServer();
    app.onMessage(frame => {
      if (String(frame).includes('message:send')) link.sends += 1;
      if (!link.toServer?.test(String(frame))) server.send(frame);
    });
    server.onMessage(frame => link.toApp?.test(String(frame)) || app.send(frame));
  });
  await page.reload();
  return link;
}

test('acceptance check 3: a message written offline is pending, then sent, and arrives once', async ({
  newUser,
}) => {
  const ama = await newUser();
  const kofi = await newUser({name: 'Kofi Boateng'});
  await startChat(ama, kofi);
  await kofi.context.setOffline(true);
  await ama.context.setOffline(true);
  await expect(button(ama.page, 'Send money')).toBeDisabled();

  await write(ama.page, 'from the bus');
  await expect(statusMark(bubbles(ama.page, 'from the bus'), 'Pending')).toBeVisible();
  await checkScreen(ama.page, 'conversation-offline');
  expect(await storedMessages(ama, kofi)).toEqual([]);

  await ama.context.setOffline(false);
  await expect(statusMark(bubbles(ama.page, 'from the bus'), 'Sent')).toBeVisible();
  await kofi.context.setOffline(false);
  await expect(statusMark(bubbles(ama.page, 'from the bus'), 'Delivered')).toBeVisible();
  await chatRow(kofi.page, ama).click();
  await expect(bubbles(kofi.page)).toHaveText([/from the bus/]);
  expect(await storedMessages(kofi, ama)).toHaveLength(1);
});

test('with the server out of reach, chats and unsent messages outlive a restart', async ({
  newUser,
  newAccount,
  server,
}) => {
  const ama = await newUser();
  const kofi = await newAccount({name: 'Kofi Boateng'});
  await sendBurst(server.url, kofi, ama, 2);
  await expect
    .poll(() => ama.page.evaluate(() => JSON.stringify({...localStorage})))
    .toMatch(/syncedSeq\\+":2/);

  // Only the app's own files still load, as they would from the phone's disk.
  let reachable = false;
  await ama.page.route(
    url => !reachable && !url.pathname.startsWith('/app/'),
    route => route.abort(),
  );
  await ama.page.routeWebSocket(/socket\.io/, socket =>
    reachable ? socket.connectToServer() : socket.close(),
  );
  await ama.page.reload();
  await chatRow(ama.page, kofi).click();
  await expect(bubbles(ama.page)).toHaveCount(2);
  await write(ama.page, 'first');
  await write(ama.page, 'second');
  await expect(statusMark(bubbles(ama.page), 'Pending')).toHaveCount(2);

  await ama.page.reload();
  await expect(statusMark(chatRow(ama.page, kofi), 'Pending')).toBeVisible();
  reachable = true;
  await expect(statusMark(chatRow(ama.page, kofi), 'Sent')).toBeVisible();
  expect((await storedMessages(kofi, ama)).map(({body}) => body)).toEqual([
    'm1',
    'm2',
    'first',
    'second',
  ]);
});

for (const history of ['an open conversation', 'no conversation yet']) {
  test(`120 messages sent to someone offline with ${history} arrive in order, once`, async ({
    newUser,
    newAccount,
    server,
  }) => {
    const ama = await newAccount();
    const kofi = await newUser({name: 'Kofi Boateng'});
    if (history === 'an open conversation') {
      await startChat(kofi, ama);
      await button(kofi.page, 'Back').click();
    }
    await kofi.context.setOffline(true);
    await expect(kofi.page.getByText(/You.re offline/).first()).toBeVisible();
    const bodies = await sendBurst(server.url, ama, kofi, 120);

    await kofi.context.setOffline(false);
    await expect(statusMark(chatRow(kofi.page, ama), '120 unread messages')).toBeVisible();
    await chatRow(kofi.page, ama).click();
    await expect(bubbles(kofi.page, 'm120')).toBeInViewport();
    // As when the keyboard opens.
    await kofi.page.setViewportSize({width: 360, height: 400});
    await expect(bubbles(kofi.page, 'm120')).toBeInViewport();
    await kofi.page.setViewportSize({width: 360, height: 640});
    expect(await readAll(kofi.page, 'm1', 'm120')).toEqual(bodies);
  });
}

test('a lost acknowledgement leaves one bubble on each side', async ({newUser}) => {
  const ama = await newUser();
  const kofi = await newUser({name: 'Kofi Boateng'});
  const link = await loseFrames(ama.page);
  await startChat(ama, kofi);
  link.toApp = /only once/;
  await write(ama.page, 'only once');
  await chatRow(kofi.page, ama).click();
  await expect.poll(() => link.sends, {timeout: 30_000}).toBeGreaterThan(1);

  link.toApp = undefined;
  await expect(statusMark(bubbles(ama.page), 'Read')).toBeVisible({timeout: 30_000});
  await expect(bubbles(ama.page)).toHaveText([/only once/]);
  await expect(bubbles(kofi.page)).toHaveText([/only once/]);
  expect(await storedMessages(kofi, ama)).toHaveLength(1);
});

test('a message fails after three retries, and Retry sends it', async ({newUser, newAccount}) => {
  const ama = await newUser();
  const kofi = await newAccount({name: 'Kofi Boateng'});
  await ama.page.clock.install();
  const link = await loseFrames(ama.page);
  await startChat(ama, kofi);
  link.toServer = /message:send/;
  await write(ama.page, 'into the void');
  await expect(async () => {
    await ama.page.clock.fastForward(1500);
    expect(await statusMark(bubbles(ama.page), 'Failed').count()).toBe(1);
  }).toPass({intervals: [200], timeout: 60_000});
  expect(link.sends).toBeGreaterThanOrEqual(4);

  link.toServer = undefined;
  await button(bubbles(ama.page), 'Retry').click();
  await expect(statusMark(bubbles(ama.page), 'Sent')).toBeVisible();
  expect(await storedMessages(kofi, ama)).toHaveLength(1);
});
