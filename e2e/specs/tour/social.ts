import {randomUUID} from 'node:crypto';
import {expect, openTab} from '../../harness';
import {bubbles} from '../chatting';
import {shown, transfer} from '../paying';
import type {Leg} from './tourist';

export const chatting: Leg = {
  screens: ['Chats', 'FindPeople', 'Conversation', 'Dial', 'Call'],
  async walk(tour, cast) {
    const {calls, chat, common} = tour.words;
    const me = await cast.me({pin: true});
    const friend = await cast.other({balanceMinor: 500_000});
    const {page} = me;
    await tour.stop('chats-empty', chat.noChats);
    await tour.tap(chat.findPeople);
    await tour.stop('find-people', chat.findTitle);
    await tour.back();
    await transfer(friend, me, 180_000, 'Attiéké');
    await transfer(me, friend, 45_000);
    await tour.stop('chats', shown(page, 'conversation'));
    await shown(page, 'conversation').click();
    await tour.type(chat.message, 'Asante, merci');
    await page.getByRole('button', {name: chat.send, exact: true}).click();
    await tour.stop('conversation', bubbles(page, chat.status.sent).filter({hasText: 'Asante'}));
    await expect(bubbles(page, 'Asante')).toBeInViewport({ratio: 1});
    await tour.peek('ask-back', chat.payment.askBack, common.cancel);
    await tour.peek('contact', chat.contact);
    await tour.text('Asante, merci').click();
    await tour.stop('message-options', chat.deleteHint);
    await tour.dismiss();

    const {id} = await friend.api.post('/conversations', {userId: me.id});
    await friend.api.post('/calls', {conversationId: id});
    await tour.stop('call-incoming', tour.button(calls.answer));
    await tour.tap(calls.answer);
    await tour.stop('call', tour.button(calls.hangUp));
    await tour.tap(calls.hangUp);
    await tour.stop('call-ended', tour.button(calls.callAgain));
    // This Chromium is started to grant every prompt.
    await page.evaluate(() => {
      navigator.mediaDevices.getUserMedia = () =>
        Promise.reject(new DOMException('', 'NotAllowedError'));
    });
    await tour.tap(calls.callAgain);
    await tour.stop('call-denied', calls.denied.microphone);
  },
};

export const reading: Leg = {
  screens: ['Feed', 'FeedAccounts', 'Compose', 'Assistant'],
  async walk(tour, cast) {
    const {assistant, common, feed} = tour.words;
    const friend = await cast.other({pin: false});
    await friend.api.post('/posts', {clientId: randomUUID(), text: 'Mangues, maembe, 500 / kg'});
    const {page, api} = await cast.me();
    await openTab(page, 'Feed');
    await tour.stop('feed-empty', tour.button(feed.accounts.followName));
    await api.put(`/follows/${friend.id}`);
    await tour.tap(feed.accounts.title);
    await page.getByRole('radio', {name: feed.accounts.following}).click();
    await tour.stop('feed-accounts', tour.button(feed.accounts.unfollowName));
    await tour.back();
    await tour.tap(feed.compose.title);
    await tour.type(feed.compose.text, 'Karibu, bienvenue');
    await tour.stop('compose', feed.compose.audience);
    await tour.peek('leave', common.back, common.leave.stay);
    await tour.tap(feed.compose.submit);
    await tour.stop('feed', 'Mangues');

    await openTab(page, 'Assistant');
    await tour.stop('assistant-empty', assistant.introTitle);
    await tour.tap(assistant.prompts.draft);
    await tour.stop('assistant-question', '2000');
    const example = (await tour.text('2000').innerText()).split(':').at(-1)!;
    await tour.type(assistant.request, example);
    await tour.tap(assistant.ask);
    await expect(shown(page, 'screen-InvoiceEditor')).toBeVisible();
    await tour.back();
    await expect(tour.button(assistant.openDraft)).toBeInViewport();
    await tour.stop('assistant-draft', tour.button(assistant.openDraft));
  },
};
