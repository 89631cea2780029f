import type {SecurityStatus, Wallet} from '@amps/core';
import {toast} from '@components/ui';
import NetInfo from '@react-native-community/netinfo';
import {endSession} from '@store/session';
import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen, waitFor, within} from '@testing-library/react-native';
import {generateKeyPairSync} from 'node:crypto';
import {launchApp, navigation} from '../../../test/app';
import {phone} from '../../../test/phone';
import {PIN, startSandbox, type Account, type Sandbox} from '../../../test/sandbox';
import {useOpenPayments} from './data/intents';

const OFFER = 'Use fingerprint or face next time';

let sandbox: Sandbox;
let ama: Account;
let kofi: Account;
let serial = 0;

beforeAll(async () => {
  sandbox = await startSandbox();
  kofi = await sandbox.signUp('kofi');
});
afterAll(() => sandbox.stop());

beforeEach(async () => {
  phone.reset();
  ama = await sandbox.signUp(`ama${++serial}`);
  await sandbox.fund(ama, 123_456);
});

const security = () => ama.request<SecurityStatus>('GET', '/me/security');
const balance = async () =>
  (await ama.request<Wallet>('GET', '/wallet')).balances[0]!.availableMinor;

async function press(name: string): Promise<void> {
  fireEvent.press(await screen.findByRole('button', {name, disabled: false}));
}

async function confirmOneNaira(): Promise<void> {
  act(() => navigation().navigate('Send', {recipientId: kofi.user.id}));
  fireEvent.changeText(await screen.findByLabelText('Amount'), '1');
  await press('Continue');
  await press('Confirm');
}

async function enterPin(): Promise<void> {
  const pad = within(await screen.findByTestId('pin-pad'));
  for (const digit of PIN) fireEvent.press(pad.getByRole('button', {name: digit}));
}

async function closeReceipt(): Promise<void> {
  expect(within(await screen.findByTestId('receipt')).getByText('Completed')).toBeTruthy();
  await press('Done');
}

async function enrolWhilePaying(): Promise<void> {
  await launchApp(ama);
  await confirmOneNaira();
  fireEvent(await screen.findByLabelText(OFFER), 'valueChange', true);
  await enterPin();
  await screen.findByText('Biometric approval is on.');
  await closeReceipt();
}

describe('biometric approval', () => {
  test('is enrolled with the PIN, then signs the next payment alone', async () => {
    await enrolWhilePaying();
    expect(await security()).toMatchObject({hasDeviceKey: true});

    await confirmOneNaira();
    await closeReceipt();
    expect(phone.sensor.prompts).toBe(1);
    expect(await balance()).toBe(123_256);
    expect(
      [...phone.storage.values(), ...phone.keystore.items.values()].map(String).join(),
    ).not.toContain(`"${PIN}`);
  });

  test.each(['cancel', 'lockout'] as const)(
    'falls back to the PIN on %s, with no strike',
    async answer => {
      await enrolWhilePaying();
      phone.sensor.answer = answer;
      await confirmOneNaira();
      await screen.findByText('Enter your PIN');
      expect(await security()).toMatchObject({triesLeft: 5});
      expect(await balance()).toBe(123_356);

      await enterPin();
      await closeReceipt();
      expect(await balance()).toBe(123_256);
    },
  );

  test.each([
    ['dies after a new fingerprint', () => (phone.sensor.keyInvalidated = true)],
    [
      'is not the one that the server knows',
      () => (phone.sensor.key = generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey),
    ],
  ])('asks for the PIN and enrols again when the key %s', async (_what, spoilKey) => {
    await enrolWhilePaying();
    spoilKey();
    const spoiled = phone.sensor.key;
    await confirmOneNaira();
    await screen.findByText(/Fingerprint or face did not work/);
    expect(await security()).toMatchObject({triesLeft: 5});

    // Replaces the first enrolment's message, so that the second can be awaited.
    act(() => toast('Waiting'));
    await enterPin();
    await screen.findByText('Biometric approval is on.');
    await closeReceipt();
    expect(phone.sensor.key).not.toBe(spoiled);

    await confirmOneNaira();
    await closeReceipt();
    expect(await balance()).toBe(123_156);
  });

  test('signs a lost request again with its key', async () => {
    await enrolWhilePaying();
    phone.network.loseNextRequest(/^POST \/transfers/);
    await confirmOneNaira();
    await screen.findByText('Not received by Amps yet');
    await press('Send again');
    await closeReceipt();
    expect(phone.sensor.prompts).toBe(2);
    expect(await balance()).toBe(123_256);
  });

  test('loses its key at sign-out', async () => {
    await enrolWhilePaying();
    await act(() => endSession('chosen'));
    expect(phone.sensor.key).toBeNull();
  });

  test('is not offered without a sensor', async () => {
    phone.sensor.present = false;
    await launchApp(ama);
    await confirmOneNaira();
    await screen.findByText('Enter your PIN');
    expect(screen.queryByLabelText(OFFER)).toBeNull();
  });
});

test('a lost reply is settled by the live event or by its key, and paid once', async () => {
  await launchApp(ama);
  await confirmOneNaira();
  phone.network.loseNextReply(/^POST \/transfers/);
  await enterPin();
  await closeReceipt();
  expect(await balance()).toBe(123_356);
  await waitFor(() => expect([...phone.storage.keys()].join()).not.toContain('payment:'));
});

describe('an outcome that arrives while the app is in the background', () => {
  async function payAndLeave(beforePin?: () => Promise<unknown>): Promise<void> {
    await launchApp(ama);
    await confirmOneNaira();
    await screen.findByTestId('pin-pad');
    await beforePin?.();
    await enterPin();
    act(() => focusManager.setFocused(false));
    await waitFor(() =>
      expect(useOpenPayments.getState()[0]?.progress.state).toMatch(/paid|refused/),
    );
  }

  async function killAndReopen(): Promise<void> {
    screen.unmount();
    await NetInfo.refresh();
    focusManager.setFocused(true);
    await launchApp(ama);
  }

  afterEach(() => focusManager.setFocused(undefined));

  test('is shown when she comes back', async () => {
    await payAndLeave();
    act(() => focusManager.setFocused(true));
    await closeReceipt();
    expect(useOpenPayments.getState()).toEqual([]);
  });

  test('is shown after the system has closed the app: a receipt', async () => {
    await payAndLeave();
    await killAndReopen();
    await closeReceipt();
    expect(await balance()).toBe(123_356);
  });

  test('is shown after the system has closed the app: a refusal', async () => {
    await payAndLeave(() => ama.request('POST', '/me/freeze'));
    await killAndReopen();
    await screen.findByText(/No money moved/);
    expect(await balance()).toBe(123_456);
  });
});

test('the Wallet shows money without Intl.NumberFormat', async () => {
  const {NumberFormat} = Intl;
  Reflect.deleteProperty(Intl, 'NumberFormat');
  try {
    await launchApp(ama);
    fireEvent.press(screen.getByRole('tab', {name: 'Wallet'}));
    expect(await screen.findByTestId('balance-NGN')).toHaveTextContent('₦1,234.56');
    await screen.findByText('+₦1,234.56');
  } finally {
    Object.assign(Intl, {NumberFormat});
  }
});
