import {RECEIPT_WORDS} from '@amps/core';
import {expect, openTab} from '../../harness';
import {cutSocket, enterPin, onNextTransfer, shown, transfer, typeAmount} from '../paying';
import type {Leg} from './tourist';

export const sending: Leg = {
  screens: ['Wallet', 'Send', 'Receipt', 'History', 'CheckReceipt'],
  async walk(tour, cast) {
    const {common, payments, wallet} = tour.words;
    const me = await cast.me({balanceMinor: 1_250_000, pin: true});
    const friend = await cast.other();
    const {page} = me;
    await me.api.post('/me/recovery-code/saved');
    await transfer(me, friend, 180_000, 'Attiéké');
    const received = await transfer(friend, me, 45_000);
    await cutSocket(page);

    await openTab(page, 'Wallet');
    await tour.stop('wallet', shown(page, 'transaction'));
    await tour.tap(wallet.history.open);
    await tour.stop('history', shown(page, 'transaction'));
    await tour.peek('history-filters', wallet.history.filters);
    await tour.peek('statement', wallet.statement.title);
    await tour.back();
    await tour.tap(wallet.check.title);
    await tour.type(wallet.check.reference, received.reference);
    await page.keyboard.press('Enter');
    await tour.stop('check-receipt', wallet.check.verdicts.received);
    await shown(page, 'transaction').last().click();
    await tour.peek('return', wallet.receipt.return);
    await tour.back();
    await tour.back();

    await tour.tap(wallet.actions.send);
    await tour.stop('send-recipient', friend.handle);
    await tour.tap(friend.name);
    await tour.type(wallet.send.note, 'Ugali');
    await typeAmount(page, '900000');
    await tour.stop('send-too-much', page.getByRole('alert'));
    await tour.type(payments.amount.label, '2500');
    await tour.stop('send-amount', payments.amount.available);
    await tour.tap(common.continue);
    await tour.stop('send-confirm', payments.review.balanceAfter);
    await tour.tap(payments.review.confirm);
    await enterPin(page, '730158');
    await tour.stop('send-pin-wrong', payments.problems.wrong_pin_other);
    await onNextTransfer(page, route => route.abort());
    await enterPin(page);
    await tour.stop('send-unseen', payments.progressHints.unseen);
    await tour.tap(payments.sendAgain);
    await enterPin(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await tour.stop('receipt', shown(page, 'receipt'));
    const {statuses, meanings} = RECEIPT_WORDS[tour.look.language];
    expect(await tour.print('receipt', wallet.receipt.pdf)).toContain(statuses.completed);

    await page.goto(received.receiptUrl);
    await tour.stop('hosted-receipt', meanings.completed);
  },
};

export const funding: Leg = {
  screens: ['AddMoney', 'Withdraw'],
  async walk(tour, cast) {
    const {common, funding: words, payments, wallet} = tour.words;
    const {page, context} = await cast.me({balanceMinor: 1_250_000, pin: true});
    await openTab(page, 'Wallet');
    await tour.tap(wallet.actions.add);
    await typeAmount(page, '2500');
    await tour.stop('add-money', shown(page, 'funding-account'));
    await tour.peek('add-money-confirm', common.continue);
    await tour.back();

    await tour.tap(wallet.actions.withdraw);
    await typeAmount(page, '2500');
    await tour.stop('withdraw', payments.amount.available);
    await shown(page, 'funding-account').click();
    // The sandbox's provider leaves this number's payments pending.
    await tour.type(words.fields.phone, '+254712120006');
    await tour.stop('withdraw-account', words.sandbox.numbers);
    await tour.dismiss(words.useAccount);
    await tour.tap(common.continue);
    await tour.stop('withdraw-confirm', words.withdrawal.next);
    await tour.tap(payments.review.confirm);
    await enterPin(page);
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await tour.stop('receipt-pending', wallet.receipt.pendingWithdrawal);
    await tour.tap(common.done);
    await expect(tour.text(wallet.balance.held)).toBeVisible();
    await context.setOffline(true);
    await tour.stop('wallet-offline', wallet.balance.age);
  },
};
