import {RECEIPT_WORDS} from '@amps/core';
import {expect, test} from 'vitest';
import {PIN, useTestServer, type TestUser} from '../../../test';

const server = useTestServer();

async function paid(displayName = 'Adaeze Okafor', note = 'Rent') {
  const sender = await server.signUp({balance: 123_456, displayName});
  const recipient = await server.signUp({displayName: 'Kofi Mensah', pin: false});
  const {body: transfer} = await sender.send(recipient, 123_456, {note});
  return {sender, recipient, transfer, path: new URL(transfer.receiptUrl).pathname};
}

test('the page is small, needs no sign-in, shortens names and shows the live status', async () => {
  const {transfer, path} = await paid();
  const {status, text, headers} = await server.anonymous.get(path);
  expect(status).toBe(200);
  expect(Buffer.byteLength(text)).toBeLessThan(30_000);
  expect(headers.get('cache-control')).toContain('no-store');
  for (const part of ['₦1,234.56', transfer.reference, 'Adaeze', '10:00 UTC+01:00', 'Sandbox']) {
    expect(text).toContain(part);
  }
  expect(text).not.toMatch(/Okafor|Mensah/);
  expect(text).toContain(RECEIPT_WORDS.en.statuses.completed);

  await server.operate('reverse', [transfer.reference]);
  const later = await server.anonymous.get(path, {'accept-language': 'sw-KE'});
  expect(later.text).toContain(RECEIPT_WORDS.sw.statuses.reversed);
});

test('a wrong secret and an unknown reference get the same page', async () => {
  const [{transfer, path}, other] = [await paid(), await paid()];
  const missing = await server.anonymous.get(path.replace(transfer.reference, '0000-0000-0000'));
  expect(missing.status).toBe(404);
  for (const forged of [
    other.path.replace(other.transfer.reference, transfer.reference),
    `/r/0/${transfer.reference}`,
    '/r/%00/%00',
  ]) {
    expect(await server.anonymous.get(forged)).toMatchObject({status: 404, text: missing.text});
  }
});

test('markup in a name or note stays text', async () => {
  const {path} = await paid('<script>alert(1)</script>', '<script>alert(2)</script>');
  const {text, headers} = await server.anonymous.get(path);
  expect(text).not.toContain('<script');
  expect(text).toContain('&lt;script');
  expect(headers.get('content-security-policy')).toContain("default-src 'none'");
});

test("a receipt outlives its sender's account", async () => {
  const {sender, recipient, transfer, path} = await paid();
  await sender.ok('POST', '/me/delete', {pin: PIN});
  expect((await server.anonymous.get(path)).text).toContain(transfer.reference);
  expect((await recipient.ok('GET', `/transactions/${transfer.id}`)).senderName).toBe(
    'Adaeze Okafor',
  );
});

test('a check says whether the money reached you, however the reference is typed', async () => {
  const {sender, recipient, transfer} = await paid();
  const check = async (user: TestUser, reference: string) =>
    (await user.get(`/receipts/check?${new URLSearchParams({reference})}`)).body;
  const reference: string = transfer.reference;
  for (const typed of [
    reference,
    ` ${reference.toLowerCase().replaceAll('-', ' ')} `,
    reference.replaceAll('0', 'O').replaceAll('1', 'l'),
    transfer.receiptUrl,
  ]) {
    const verdict = {verdict: 'received', transaction: {id: transfer.id}};
    expect(await check(recipient, typed)).toMatchObject(verdict);
  }
  expect((await check(sender, reference)).verdict).toBe('sent_by_you');
  const notYours = {verdict: 'not_yours', transaction: null};
  expect(await check(await server.signUp({pin: false}), reference)).toEqual(notYours);
  expect(await check(recipient, '0000-0000-0000')).toEqual(notYours);
  expect((await check(recipient, 'paid!')).code).toBe('invalid_request');
  await server.operate('reverse', [reference]);
  expect((await check(recipient, reference)).verdict).toBe('reversed');
});
