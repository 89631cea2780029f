import {checkScreen, expect, test} from '../../harness';
import {button, connect, expectSoundBothWays, media, openChat, shown} from './steps';

test('sound flows both ways directly, with mute, camera and hang-up', async ({newUser}) => {
  const ama = await newUser({name: 'Ama Mensah'});
  const kofi = await newUser({name: 'Kofi Boateng'});
  await connect(ama, kofi);
  await expectSoundBothWays(ama, kofi);
  expect((await media(ama.page)).route).not.toBe('relay');
  await expect(ama.page.getByRole('timer')).not.toHaveText('0:00');
  await checkScreen(ama.page, 'call', {dark: true, largeText: true});

  await ama.page.getByRole('switch', {name: 'Mute'}).click();
  await expect.poll(async () => (await media(ama.page)).sending).toEqual([]);
  await ama.page.getByRole('switch', {name: 'Mute'}).click();
  await kofi.page.getByRole('switch', {name: 'Camera'}).click();
  await expect.poll(async () => (await media(ama.page)).framesSeen).toBeGreaterThan(5);
  expect((await media(ama.page)).sending).toEqual(['audio']);
  await checkScreen(ama.page, 'call-video');

  await button(kofi.page, 'Hang up').click();
  await expect(shown(ama.page, 'Call ended')).toBeVisible();
  await expect(ama.page.locator('iframe')).toHaveCount(0);
  await button(ama.page, 'Close').click();
  await expect(shown(ama.page, 'Outgoing call')).toBeVisible();
});

test('a call comes back after the app is restarted in the middle of it', async ({newUser}) => {
  const ama = await newUser({name: 'Ama Mensah'});
  const kofi = await newUser({name: 'Kofi Boateng'});
  await connect(ama, kofi);
  for (const {page} of [ama, kofi]) {
    await page.reload();
    await expect(shown(page, 'Connected')).toBeVisible({timeout: 45_000});
    await expectSoundBothWays(ama, kofi);
  }
});

test('acceptance 4: unanswered for 45 s, both see a missed call', async ({newUser, server}) => {
  const ama = await newUser({name: 'Ama Mensah'});
  const kofi = await newUser({name: 'Kofi Boateng'});
  await openChat(ama, kofi);
  await button(ama.page, 'Call').click();
  await expect(shown(ama.page, 'Ringing…')).toBeVisible();
  await expect(button(kofi.page, 'Answer')).toBeVisible();
  await checkScreen(kofi.page, 'call-incoming');
  await server.restart();

  await expect(shown(ama.page, 'No answer')).toBeVisible({timeout: 70_000});
  await checkScreen(ama.page, 'call-no-answer');
  await button(ama.page, 'Close').click();
  await kofi.page.getByRole('button', {name: /Ama Mensah/}).click();
  for (const {page} of [ama, kofi]) await expect(shown(page, 'Missed call')).toBeVisible();
  await checkScreen(kofi.page, 'call-entry');
});

test('declined, then busy, and no calling offline', async ({newUser, newAccount}) => {
  const ama = await newUser({name: 'Ama Mensah'});
  const kofi = await newUser({name: 'Kofi Boateng'});
  await openChat(ama, kofi);
  await button(ama.page, 'Call').click();
  await button(kofi.page, 'Decline').click();
  await expect(shown(ama.page, 'Call declined')).toBeVisible();
  await expect(button(kofi.page, 'Decline')).toBeHidden();

  const esi = await newAccount({name: 'Esi Owusu'});
  const {id} = await esi.api.post('/conversations', {userId: kofi.id});
  await esi.api.post('/calls', {conversationId: id});
  await button(ama.page, 'Call again').click();
  await expect(ama.page.getByRole('status').filter({hasText: 'On another call'})).toBeVisible();

  await button(ama.page, 'Close').click();
  await ama.context.setOffline(true);
  await expect(button(ama.page, 'Call')).toBeDisabled();
});

test('a denied microphone is explained, and rings nobody', async ({newUser}) => {
  const ama = await newUser({name: 'Ama Mensah'});
  const kofi = await newUser({name: 'Kofi Boateng'});
  await openChat(ama, kofi);
  // This Chromium is started to grant every prompt.
  await ama.page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('', 'NotAllowedError'));
  });
  await button(ama.page, 'Call').click();
  await expect(shown(ama.page, 'Amps needs the microphone')).toBeVisible();
  await checkScreen(ama.page, 'call-microphone');
  expect((await kofi.api.get('/calls/current')).call).toBeNull();
});
