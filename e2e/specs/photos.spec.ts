import type {Page} from '@playwright/test';
import sharp from 'sharp';
import {checkScreen, expect, newPhone, signIn, test} from '../harness';

async function pick(page: Page, buffer: Buffer) {
  await page.getByRole('button', {name: 'Add photo'}).click();
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Choose from gallery'}).click();
  await (await chooser).setFiles({name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
}

test('bad files are refused, and a rotated profile photo is stored upright', async ({newPage}) => {
  const page = await newPage();
  await signIn(page, newPhone('NG'));

  await pick(page, Buffer.from('not a photo'));
  await expect(page.getByText(/not a photo we can read/)).toBeVisible();
  await pick(page, Buffer.alloc(11 * 1024 * 1024));
  await expect(page.getByText(/over 10 MB/)).toBeVisible();

  const sideways = sharp({create: {width: 2400, height: 1200, channels: 3, background: 'teal'}});
  await pick(page, await sideways.withMetadata({orientation: 6}).jpeg().toBuffer());
  await page.getByRole('button', {name: /^View: /}).click();
  await page.getByRole('button', {name: 'Zoom in'}).click();
  await page.getByRole('button', {name: 'Zoom out'}).click();
  await checkScreen(page, 'photo-viewer');
  await page.getByRole('button', {name: 'Close'}).click();
  await checkScreen(page, 'photo-field', {largeText: true});

  await page.getByRole('textbox', {name: 'Your name'}).fill('Ama Mensah');
  await page.getByRole('textbox', {name: 'Handle'}).fill(`ama_${Date.now()}`);
  const uploaded = page.waitForResponse(/\/media\?clientId/);
  await page.getByRole('button', {name: 'Save'}).click();
  expect(await (await uploaded).json()).toMatchObject({width: 800, height: 1600});

  // The first fetch meets an expired token.
  const expired = {type: 'about:blank', title: 'unauthorized', status: 401, code: 'unauthorized'};
  await page.route(/\/media\/.*thumb/, route => route.fulfill({status: 401, json: expired}), {
    times: 1,
  });
  await page.getByRole('button', {name: 'Settings'}).click();
  await expect(page.locator('img[src^="data:image/jpeg"]').first()).toHaveJSProperty(
    'naturalHeight',
    400,
  );
});
