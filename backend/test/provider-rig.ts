import {randomUUID} from 'node:crypto';
import {createServer} from 'node:http';
import type {AddressInfo} from 'node:net';
import {onTestFinished} from 'vitest';
import {connectMobileMoney, type ProviderRequest} from '../src/connectors/mobile-money';
import {sandboxProviderSettings, startSandboxProvider} from '../src/sandbox/provider';

/** The real connector facing the sandbox's provider, with a listener for its callbacks. */
export async function connectorAndSandbox(options: {dataDir?: string; timeoutMs?: number} = {}) {
  const clock = {ms: Date.UTC(2027, 0, 1), now: () => new Date(clock.ms)};
  const sandbox = await startSandboxProvider({clock, dataDir: options.dataDir, manual: true});
  const callbacks: string[] = [];
  const listener = createServer((request, response) => {
    callbacks.push(request.url!.slice(1));
    response.writeHead(204).end();
  });
  await new Promise<void>(resolve => listener.listen(0, '127.0.0.1', resolve));
  onTestFinished(async () => {
    listener.close().closeAllConnections();
    await sandbox.close();
  });
  const settings = sandboxProviderSettings(sandbox.url, options.timeoutMs ?? 60_000);

  function request(ending: string, overrides: Partial<ProviderRequest> = {}): ProviderRequest {
    const id = randomUUID();
    return {
      id,
      kind: 'collection',
      amountMinor: 10_000,
      currency: 'KES',
      party: {kind: 'mobile_money', phone: `+25471234${ending}`},
      reference: 'REF',
      callbackUrl: `http://127.0.0.1:${(listener.address() as AddressInfo).port}/${id}`,
      refundOf: null,
      ...overrides,
    };
  }

  async function twoSecondsLater() {
    clock.ms += 2_000;
    await sandbox.step();
  }

  const provider = connectMobileMoney(settings, clock).get('KES')!;
  return {clock, sandbox, provider, callbacks, request, twoSecondsLater};
}
