import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {createProgram} from '../../src/cli/program';
import {DAY} from '../../src/platform/clock';
import {onPostgres, randomPhone, useTestServer} from '..';
import {fundingOf, phoneEnding} from '../funding';
import {page} from './operations-page';

describe.runIf(onPostgres)("the operations page's commands, beside a server", () => {
  const server = useTestServer({env: {AMPS_LOG_LEVEL: 'error'}});
  const {kenyan, topUp, withdraw, wallet} = fundingOf(server);
  const tried = new Set(['serve']);

  async function amps(name: string, ...args: string[]) {
    tried.add(name);
    const printed = vi.spyOn(console, 'log').mockReturnValue();
    const words = [name, ...args, '--sandbox', '--data', server.dataDir];
    try {
      await createProgram('').parseAsync(words, {from: 'user'});
      expect(process.exitCode, printed.mock.calls.join('\n')).toBeUndefined();
      return printed.mock.calls.join('\n');
    } finally {
      printed.mockRestore();
      process.exitCode = undefined;
    }
  }
  const operate = (name: string, ...args: string[]) => amps(name, ...args, '--reason', 'A test');

  it('each do what the table says', async () => {
    vi.stubEnv('DATABASE_URL', server.postgres!.url);
    onTestFinished(() => void vi.unstubAllEnvs());
    // The commands go by the machine's clock.
    server.clock.set(new Date(Date.now() - DAY - 60_000).toISOString());
    const [ama, kofi] = [await kenyan(), await kenyan()];
    await topUp(ama, 50_000);
    await server.tick(2_000);
    const transfer = (await ama.send(kofi, 1_000)).body;
    const stuck = (await withdraw(ama, 2_000, '0006')).body;
    await server.tick(DAY);

    expect(await amps('migrate')).toContain('up to date');
    expect(JSON.parse(await operate('account', ama.profile.handle!))).toMatchObject({
      id: ama.id,
      balances: [{availableMinor: 47_000, heldMinor: 2_000}],
    });
    await operate('freeze', ama.profile.phone!);
    expect((await ama.send(kofi, 100)).status).toBe(403);
    await operate('unfreeze', ama.id);
    expect(JSON.parse(await operate('payment', transfer.reference)).entries).toHaveLength(2);
    await operate('reverse', transfer.reference, '--cover-shortfall');
    expect(await kofi.balance()).toBe(0);

    expect(JSON.parse(await operate('reviews'))).toMatchObject([{reference: stuck.reference}]);
    await operate('settle', stuck.reference, 'failed');
    expect(await wallet(ama)).toMatchObject({availableMinor: 50_000, heldMinor: 0});
    await operate('payout', ama.id, 'KES', '--phone', phoneEnding('5678'));
    server.clock.set(new Date().toISOString());
    for (let step = 0; step < 2; step += 1) await server.tick(2_000);
    expect(await wallet(ama)).toMatchObject({availableMinor: 0, heldMinor: 0});
    const [from, to] = [-2, 1].map(days =>
      new Date(Date.now() + days * DAY).toISOString().slice(0, 10),
    );
    expect(
      JSON.parse(await operate('reconcile', 'KES', '--from', from!, '--to', to!)),
    ).toMatchObject({findings: []});

    const [recoveryCode] = /(\w{4}-){3}\w{4}/.exec(await operate('allow-pin-reset', kofi.id))!;
    await kofi.ok('POST', '/me/pin/reset', {recoveryCode, pin: '739104'});
    kofi.profile.phone = randomPhone();
    await operate('move-number', kofi.id, kofi.profile.phone);
    expect((await kofi.get('/me')).status).toBe(401);
    expect((await kofi.signInAgain()).id).toBe(kofi.id);

    expect(await amps('audit')).toContain('The ledger is sound');
    expect((await amps('log')).split('\n').map(line => JSON.parse(line))).toContainEqual(
      expect.objectContaining({command: 'freeze', reason: 'A test', outcome: 'done'}),
    );

    const table = page.slice(page.indexOf("## The operator's commands"));
    const listed = [...table.matchAll(/^\| `([a-z-]+)/gm)].map(match => match[1]).sort();
    const existing = createProgram('').commands.map(command => command.name());
    expect([listed, [...tried].sort()]).toEqual([existing.sort(), existing.sort()]);
  });
});
