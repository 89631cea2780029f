import sharp from 'sharp';
import {checkScreen, expect, test} from '../harness';
import {bubbles, chatRow, composer, startChat, statusMark, storedMessages, write} from './chatting';
import {button, sheet, shown} from './paying';

const ALL_LOOKS = {dark: true, largeText: true};

test('acceptance check 2: a message arrives, and its status moves to delivered, then read', async ({
  newUser,
}) => {
  const ama = await newUser();
  const kofi = await newUser({name: 'Kofi Boateng'});
  await expect(ama.page.getByText('No chats yet')).toBeVisible();
  await checkScreen(ama.page, 'chats-empty');
  await button(ama.page, 'Find people').click();
  await checkScreen(ama.page, 'find-people');
  await ama.page.getByRole('textbox', {name: 'Handle or phone number'}).fill(kofi.phone);
  const found = ama.page.getByRole('button', {name: `@${kofi.handle}`});
  await expect(found).toBeVisible();
  await checkScreen(ama.page, 'find-people-results');
  await found.click();

  await write(ama.page, 'hello');
  await expect(chatRow(kofi.page, ama)).toContainText('hello');
  await expect(statusMark(chatRow(kofi.page, ama), '1 unread message')).toBeVisible();
  await expect(kofi.page.getByRole('tab', {name: /Chats.*1/})).toBeVisible();
  await expect(statusMark(bubbles(ama.page, 'hello'), 'Delivered')).toBeVisible();
  await checkScreen(kofi.page, 'chats', ALL_LOOKS);
  await expect(statusMark(bubbles(ama.page, 'hello'), 'Delivered')).toBeVisible();

  await chatRow(kofi.page, ama).click();
  await expect(bubbles(kofi.page, 'hello')).toHaveCount(1);
  await expect(statusMark(bubbles(ama.page, 'hello'), 'Read')).toBeVisible();

  await write(kofi.page, 'The prices are at www.example.com/cloth. <b>Come early</b>');
  await expect(bubbles(ama.page, '<b>Come early</b>').getByRole('link')).toHaveText(
    'www.example.com/cloth',
  );
  await checkScreen(ama.page, 'conversation', ALL_LOOKS);
  await button(kofi.page, 'Back').click();
  await expect(kofi.page.getByRole('tab', {name: 'Chats', exact: true})).toBeVisible();
});

test('a photo reaches the other side', async ({newUser}) => {
  const ama = await newUser();
  const kofi = await newUser({name: 'Kofi Boateng'});
  await startChat(ama, kofi);
  const create = {width: 900, height: 600, channels: 3, background: '#c2410c'} as const;
  const buffer = await sharp({create}).png().toBuffer();

  await button(ama.page, 'Send a photo').click();
  const chooser = ama.page.waitForEvent('filechooser');
  await button(ama.page, 'Choose from gallery').click();
  await (await chooser).setFiles({name: 'cloth.png', mimeType: 'image/png', buffer});

  await expect(chatRow(kofi.page, ama)).toContainText('Photo');
  await chatRow(kofi.page, ama).click();
  await expect(bubbles(kofi.page).locator('img')).toHaveJSProperty('naturalWidth', 400);
  await expect(statusMark(bubbles(ama.page), 'Read')).toBeVisible();
  await checkScreen(kofi.page, 'conversation-photo');
});

test('a message deleted for me stays gone, and the other keeps it', async ({newUser}) => {
  const ama = await newUser();
  const kofi = await newUser({name: 'Kofi Boateng'});
  await startChat(ama, kofi);
  await write(ama.page, 'keep this');
  await write(ama.page, 'drop this');
  await expect(statusMark(bubbles(ama.page, 'drop this'), 'Delivered')).toBeVisible();

  await bubbles(ama.page).getByText('drop this').click();
  await checkScreen(ama.page, 'message-options');
  await button(sheet(ama.page), 'Delete for me').click();
  await expect(bubbles(ama.page)).toHaveText([/keep this/]);

  await ama.page.reload();
  await expect(chatRow(ama.page, kofi)).toContainText('keep this');
  await chatRow(ama.page, kofi).click();
  await expect(bubbles(ama.page)).toHaveText([/keep this/]);
  await chatRow(kofi.page, ama).click();
  await expect(bubbles(kofi.page)).toHaveCount(2);
});

test('a block refuses messages and says so, and Retry works once it is lifted', async ({
  newUser,
}) => {
  const ama = await newUser();
  const kofi = await newUser({name: 'Kofi Boateng'});
  await startChat(kofi, ama);
  await button(kofi.page, 'Contact').click();
  await checkScreen(kofi.page, 'chat-contact');
  await button(sheet(kofi.page), 'Block').click();
  await expect(kofi.page.getByText('You have blocked Ama Mensah.')).toBeVisible();

  await startChat(ama, kofi);
  await write(ama.page, 'are you there?');
  await expect(statusMark(bubbles(ama.page), 'Failed')).toBeVisible();
  await expect(bubbles(ama.page)).toContainText('This chat is blocked');
  await checkScreen(ama.page, 'conversation-refused', ALL_LOOKS);
  expect(await storedMessages(kofi, ama)).toEqual([]);

  await button(kofi.page, 'Unblock').click();
  await expect(composer(kofi.page)).toBeVisible();
  await button(bubbles(ama.page), 'Retry').click();
  await expect(bubbles(kofi.page)).toHaveText([/are you there/]);
});

test('typed text is kept on leaving, and text that is too long is not cut', async ({
  newUser,
  newAccount,
}) => {
  const ama = await newUser();
  const kofi = await newAccount({name: 'Kofi Boateng'});
  await startChat(ama, kofi);
  await composer(ama.page).fill('x'.repeat(4001));
  await expect(ama.page.getByText('This one has 4001')).toBeVisible();
  await expect(button(ama.page, 'Send')).toBeDisabled();

  await composer(ama.page).fill('half a thought');
  await button(ama.page, 'Back').click();
  await expect(shown(ama.page, 'conversation')).toHaveCount(0);
  await startChat(ama, kofi);
  await expect(composer(ama.page)).toHaveValue('half a thought');
});
