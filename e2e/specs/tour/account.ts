import {SANDBOX_CODE} from '@amps/core';
import {newPhone} from '../../harness';
import {enterPin, shown} from '../paying';
import type {Leg} from './tourist';

export const signingIn: Leg = {
  screens: ['Welcome', 'Code', 'ProfileSetup'],
  async walk(tour, cast) {
    const {auth, common, media} = tour.words;
    const page = await cast.visitor();
    await tour.stop('welcome', auth.welcome.title);
    await tour.tap(auth.welcome.country);
    await tour.stop('countries', page.getByRole('dialog').getByRole('button'));
    await page.getByRole('dialog').getByRole('button').first().click();
    await tour.type(auth.welcome.identifier, newPhone(tour.look.country));
    await tour.tap(common.continue);
    await tour.type(auth.code.label, '135790');
    await tour.stop('code-wrong', auth.problems.wrong_code);
    await tour.type(auth.code.label, SANDBOX_CODE);
    await tour.tap(common.save);
    await tour.stop('profile-setup', auth.profile.handleRule);
    await tour.peek('photo-source', media.add);
  },
};

export const account: Leg = {
  screens: [
    'Settings',
    'EditProfile',
    'ChangePin',
    'ResetPin',
    'Devices',
    'Passkeys',
    'DeleteAccount',
  ],
  async walk(tour, cast) {
    const {auth, common, payments, settings} = tour.words;
    const {page, api, phone} = await cast.me({balanceMinor: 1_250_000});
    await tour.tap(common.settings, settings.pin.set);
    await tour.stop('pin-choose', shown(page, 'pin-pad'));
    await enterPin(page);
    await enterPin(page);
    await tour.stop('recovery-code', payments.recovery.why);
    await tour.dismiss(payments.recovery.saved);
    await tour.stop('settings', settings.pin.change);
    await tour.peek('freeze', settings.freeze.label, common.cancel);
    await tour.peek('recovery-renew', settings.recovery.title);
    await tour.peek('sign-out', settings.signOut, common.cancel);

    for (const [place, row, ready] of [
      ['profile', settings.profile.edit, auth.profile.handleHint],
      ['pin-change', settings.pin.change, payments.pin.choose],
      ['pin-reset', settings.pin.forgot, settings.reset.intro],
      ['passkeys', settings.passkeys.title, settings.passkeys.empty],
      ['delete-account', settings.deletion.title, settings.deletion.moneyTitle],
    ] as const) {
      await tour.tap(row);
      await tour.stop(place, ready);
      await tour.back();
    }

    await api.post('/auth/start', {identifier: phone});
    await api.post('/auth/verify', {identifier: phone, code: SANDBOX_CODE, deviceLabel: 'Tecno'});
    await tour.stop('security-notice', settings.notices.title);
    await tour.dismiss(settings.notices.review);
    await tour.stop('devices', settings.devices.current);
  },
};
