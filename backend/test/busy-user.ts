import {randomUUID} from 'node:crypto';
import {softwarePasskey} from './authenticator';
import {PIN} from './client';
import {uploadTestImage} from './images';
import type {TestServer} from './server';

/** Stands in every private text, so that one search finds any leak. */
export const PRIVATE_WORD = 'zebracorn';

/** A user who owns one of everything. Whatever a new feature stores for a user belongs here. */
export async function busyUser(server: TestServer) {
  const [user, friend] = await Promise.all([
    server.signUp({balance: 400_000}),
    server.signUp({balance: 400_000}),
  ]);
  const key = randomUUID();
  const note = PRIVATE_WORD;
  const post = (path: string, body: object = {}) => user.ok('POST', path, {clientId: key, ...body});
  const first = async (path: string) => (await user.ok('GET', path)).items[0];

  await user.signInAgain(server, note);
  const options = await post('/me/passkeys/options', {pin: PIN});
  await post('/me/passkeys', {
    passkey: softwarePasskey(server.url.replace('127.0.0.1', 'localhost')).create(options),
  });

  const sent = (await user.send(friend, 10_000, {note, idempotencyKey: key})).body;
  const received = (await friend.send(user, 10_000, {note})).body;
  const destination = {kind: 'mobile_money', phone: user.profile.phone};
  const withdrawal = await post('/withdrawals', {
    amountMinor: 10_000,
    currency: 'NGN',
    destination,
    idempotencyKey: randomUUID(),
    proof: {pin: PIN},
  });

  const conversation = await post('/conversations', {userId: friend.id});
  await (
    await user.connect()
  ).emitWithAck('message:send', {
    clientId: key,
    conversationId: conversation.id,
    kind: 'text',
    body: note,
  });

  const image = await uploadTestImage(user);
  await post('/business', {name: 'Ama Stores', category: 'retail', taxId: note});
  const customer = await post('/customers', {name: note});
  const invoice = {
    customerId: customer.id,
    items: [{description: note, quantity: '1', unitPriceMinor: 10_000}],
    dueDate: '2027-02-15',
  };
  const draft = await post('/invoices', invoice);
  const bill = await post('/invoices', {...invoice, clientId: randomUUID()});
  await post(`/invoices/${bill.id}/send`);
  const record = await post('/records', {
    kind: 'expense',
    category: note,
    amountMinor: 500,
    date: '2027-01-15',
    receiptId: image.id,
  });
  await post('/assistant', {text: `Draft an invoice for ${note}, 3 bags at 2,000`});
  const publicPost = await post('/posts', {text: 'Open today'});

  for (let step = 0; step < 5; step += 1) await server.tick(2000);
  const call = await post('/calls', {conversationId: conversation.id});
  const owned = [
    sent,
    received,
    withdrawal,
    conversation,
    call,
    image,
    customer,
    draft,
    bill,
    record,
    (await user.ok('GET', '/me/devices')).items[1],
    await first('/me/passkeys'),
    await first('/me/notices'),
    await first('/destinations'),
  ];
  return {
    user,
    imageUrl: image.url,
    reference: sent.reference as string,
    privateIds: [key, ...owned.map(({id}) => id as string)],
    publicIds: [user.id, publicPost.id as string],
  };
}
