import {appendFileSync, cpSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {expect, it, onTestFinished} from 'vitest';
import {connectorAndSandbox} from '../../../test/provider-rig';

it.each([
  ['5678', {state: 'completed', amountMinor: 10_000}, 1],
  ['0001', {state: 'failed', reason: 'declined'}, 1],
  ['0002', {state: 'completed', amountMinor: 10_000}, 0],
  ['0004', {state: 'completed', amountMinor: 10_000}, 3],
  ['0005', {state: 'completed', amountMinor: 10_100}, 1],
  ['0006', {state: 'pending'}, 0],
])('treats a number ending in %s as documented', async (ending, outcome, callbackCount) => {
  const {provider, request, callbacks, twoSecondsLater} = await connectorAndSandbox();
  const payment = request(ending);
  expect(await provider.send(payment)).toMatchObject({state: 'pending'});
  await twoSecondsLater();
  await twoSecondsLater();
  expect(await provider.check(payment, null)).toMatchObject(outcome);
  expect(callbacks).toHaveLength(callbackCount);
});

it('completes for 0003 though the request times out', async () => {
  const {provider, request, twoSecondsLater} = await connectorAndSandbox({timeoutMs: 1_500});
  const payment = request('0003');
  expect(await provider.send(payment)).toMatchObject({state: 'unknown'});
  await twoSecondsLater();
  await expect
    .poll(() => provider.check(payment, null), {timeout: 20_000})
    .toMatchObject({state: 'completed'});
});

it('carries only whole shillings, and pays a repeated request once', async () => {
  const {provider, request, sandbox} = await connectorAndSandbox();
  expect(await provider.send(request('5678', {amountMinor: 10_050}))).toMatchObject({
    state: 'failed',
  });
  const payment = request('5678');
  await Promise.all([provider.send(payment), provider.send(payment)]);
  expect(sandbox.payments()).toHaveLength(1);
});

it('refunds a collection once, and lists every movement across pages', async () => {
  const {provider, request, sandbox, clock, twoSecondsLater} = await connectorAndSandbox();
  for (let count = 0; count < 105; count++) await provider.send(request('0002'));
  await provider.send(request('0001'));
  await twoSecondsLater();
  const refundOf = sandbox.payments()[0]!.reference;
  const refund = () => provider.send(request('0002', {kind: 'refund', refundOf}));
  expect(await refund()).toMatchObject({state: 'pending'});
  expect(await refund()).toMatchObject({state: 'failed'});
  await twoSecondsLater();

  const directions = [];
  for await (const entry of provider.statement(new Date(0), clock.now())) {
    directions.push(entry.direction);
  }
  expect(directions).toEqual([...Array(105).fill('in'), 'out']);
});

it('resumes from the files that a killed process leaves, torn last line and all', async () => {
  const root = mkdtempSync(join(tmpdir(), 'amps-provider-'));
  onTestFinished(() => rmSync(root, {recursive: true}));
  const first = await connectorAndSandbox({dataDir: join(root, 'running')});
  const payment = first.request('5678');
  await first.provider.send(payment);
  cpSync(join(root, 'running'), join(root, 'killed'), {recursive: true});
  appendFileSync(join(root, 'killed', 'provider.jsonl'), '{"id":"cut sh');

  const second = await connectorAndSandbox({dataDir: join(root, 'killed')});
  await second.twoSecondsLater();
  expect(await second.provider.check(payment, null)).toMatchObject({state: 'completed'});
  expect(first.callbacks).toEqual([payment.id]);

  const third = await connectorAndSandbox({dataDir: join(root, 'killed')});
  expect(third.sandbox.payments()).toMatchObject([{id: payment.id, callbacksOwed: 0}]);
});
