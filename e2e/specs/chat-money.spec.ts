import {checkScreen, expect, test} from '../harness';
import {bubbles, chatRow, startChat} from './chatting';
import {approve, booksOf, button, expectReceipt, shown, transfer, typeAmount} from './paying';

test('a payment from a chat shows as a card, which can be asked back and returned', async ({
  newUser,
}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true});
  const kofi = await newUser({name: 'Kofi Boateng', pin: true});
  await startChat(ama, kofi);
  await button(ama.page, 'Send money').click();
  await typeAmount(ama.page, '25');
  await ama.page.getByRole('textbox', {name: 'Note'}).fill('For the cloth');
  await button(ama.page, 'Continue').click();
  await approve(ama.page);
  await expectReceipt(ama.page, '25.00');
  await button(ama.page, 'Back').click();

  const sent = shown(ama.page, 'payment-card').filter({hasText: 'You sent'});
  await expect(sent).toContainText(/25\.00.*For the cloth.*Completed/);
  await expect(chatRow(kofi.page, ama)).toContainText(/25\.00 · You received/);
  await chatRow(kofi.page, ama).click();
  const received = shown(kofi.page, 'payment-card').filter({hasText: 'You received'});
  await received.getByText('View receipt').click();
  await expectReceipt(kofi.page, '25.00', 'Ama Mensah', 'For the cloth');
  await button(kofi.page, 'Back').click();
  await expect(button(sent, 'Return')).toHaveCount(0);
  await expect(button(received, 'Ask for it back')).toHaveCount(0);
  await checkScreen(ama.page, 'conversation-paid', {dark: true, largeText: true});

  await button(sent, 'Ask for it back').click();
  await ama.page.getByText('Send request').click();
  await expect(bubbles(kofi.page, 'Please return the ₦25.00')).toBeVisible();
  await checkScreen(kofi.page, 'conversation-asked-back', {dark: true, largeText: true});

  await button(received, 'Return').click();
  await approve(kofi.page);
  await expectReceipt(kofi.page, '25.00');
  await button(kofi.page, 'Back').click();
  await expect(received).toContainText('Reversed');
  await expect(sent).toContainText('Reversed');
  await expect(shown(ama.page, 'payment-card').filter({hasText: 'Returned to you'})).toHaveCount(1);
  await expect(button(kofi.page, 'Return')).toHaveCount(0);
  await expect(button(ama.page, 'Ask for it back')).toHaveCount(0);
  await checkScreen(ama.page, 'conversation-returned');
  expect([(await booksOf(ama)).balance, (await booksOf(kofi)).balance]).toEqual([10_000, 0]);
});

test('a card follows a return that happened while its phone was offline', async ({
  newUser,
  newAccount,
}) => {
  const ama = await newUser({balanceMinor: 10_000, pin: true});
  const kofi = await newAccount({name: 'Kofi Boateng', pin: true});
  const {id} = await transfer(ama, kofi, 2500);
  await chatRow(ama.page, kofi).click();
  const sent = shown(ama.page, 'payment-card').filter({hasText: 'You sent'});
  await expect(sent).toContainText('Completed');

  await ama.context.setOffline(true);
  await expect(button(ama.page, 'Send money')).toBeDisabled();
  await kofi.api.post(`/transactions/${id}/return`, {
    idempotencyKey: crypto.randomUUID(),
    proof: {pin: kofi.pin},
  });
  await ama.context.setOffline(false);
  await expect(sent).toContainText('Reversed');
});
