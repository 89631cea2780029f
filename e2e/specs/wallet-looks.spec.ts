import {checkScreen, expect, openTab, test} from '../harness';
import {button, enterPin, shown, transfer, typeAmount} from './paying';

const WORDS = {
  en: {
    country: 'NG',
    keys: '2500',
    send: 'Send',
    next: 'Continue',
    confirm: 'Confirm',
    note: 'Note',
  },
  fr: {
    country: 'SN',
    keys: '25000',
    send: 'Envoyer',
    next: 'Continuer',
    confirm: 'Confirmer',
    note: 'Note',
  },
  sw: {
    country: 'KE',
    keys: '2500',
    send: 'Tuma',
    next: 'Endelea',
    confirm: 'Thibitisha',
    note: 'Maelezo',
  },
};

for (const language of ['en', 'fr', 'sw'] as const) {
  test(`the send flow is accessible and fits a small phone in ${language}`, async ({
    newUser,
    newAccount,
  }) => {
    const {country, keys, ...words} = WORDS[language];
    const longName = 'Marie-Joséphine Ndiaye Oluwaseun Wanjiru';
    const ama = await newUser({country, language, balanceMinor: 1_250_000, pin: true});
    const friend = await newAccount({
      name: language === 'en' ? 'Chidi Okafor' : longName,
      country,
      pin: true,
    });
    const {page} = ama;
    const check = (name: string) =>
      checkScreen(page, `${name}-${language}`, {
        dark: language === 'en',
        largeText: language !== 'sw',
      });
    await ama.api.post('/me/recovery-code/saved');
    await transfer(ama, friend, 180_000, 'Rice');
    await transfer(friend, ama, 45_000);

    await openTab(page, 'Wallet');
    await expect(shown(page, 'transaction')).toHaveCount(3);
    await check('wallet');
    await button(page, words.send).click();
    await expect(page.getByRole('button', {name: friend.handle})).toBeVisible();
    await check('send-recipient');
    await page.getByRole('button', {name: friend.handle}).click();
    await page.getByRole('textbox', {name: words.note}).fill('Tomatoes');
    await typeAmount(page, keys);
    await check('send-amount');
    await button(page, words.next).click();
    await check('send-confirm');
    await button(page, words.confirm).click();
    await enterPin(page, ama.pin.slice(0, 3));
    await check('send-pin');
    await enterPin(page, ama.pin.slice(3));
    await expect(shown(page, 'receipt')).toBeVisible();
    await check('send-receipt');
  });
}
