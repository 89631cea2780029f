import {randomUUID} from 'node:crypto';
import {queryClient} from '@api';
import {FEATURES, TAB_FEATURES} from '@navigation/features';
import type {Routes, TabName} from '@navigation/routes';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {launchApp, navigation} from './app';
import {phone} from './phone';
import {PIN, startSandbox, type Account, type Sandbox} from './sandbox';
import {loadStyles} from './styles';

interface Visit<Params> {
  params?: () => Params | Promise<Params>;
  /** Text that shows only once the screen has drawn, with its data where it has any. */
  shows: string | RegExp;
  as?: 'newcomer' | 'customer';
}

let sandbox: Sandbox;
let users: Record<'owner' | 'customer' | 'newcomer', Account>;
const ids = {conversationId: '', transactionId: '', customerId: '', invoiceId: ''};

const pick =
  <Name extends keyof typeof ids>(name: Name) =>
  () =>
    ({[name]: ids[name]}) as Record<Name, string>;

async function create(account: Account, route: string, body: object): Promise<string> {
  return (await account.request<{id: string}>('POST', route, body)).id;
}

const TABS: Record<TabName, string | RegExp> = {
  Chats: 'Kofi Boateng',
  Feed: 'Fresh bread today',
  Wallet: '₦75.00',
  Business: 'Ama Foods',
  Assistant: /Draft an invoice/,
};

const VISITS: {[Name in Exclude<keyof Routes, 'Tabs'>]?: Visit<Routes[Name]>} = {
  Conversation: {params: pick('conversationId'), shows: /₦25\.00/},
  FindPeople: {shows: /Find people/},
  Dial: {params: pick('conversationId'), shows: 'Ringing…'},
  Call: {
    params: async () => ({callId: await create(users.owner, '/calls', pick('conversationId')())}),
    shows: 'Kofi Boateng',
  },
  Compose: {shows: /post/i},
  FeedAccounts: {shows: 'Kofi Boateng'},
  Send: {shows: 'Kofi Boateng'},
  Receipt: {params: pick('transactionId'), shows: /₦25\.00/},
  History: {shows: /₦25\.00/},
  CheckReceipt: {shows: /reference/i},
  AddMoney: {shows: /Add money/},
  Withdraw: {shows: /₦75\.00/},
  CreateBusiness: {as: 'newcomer', shows: /Create business/},
  BusinessProfile: {shows: /Tax ID/},
  Payout: {shows: /payout/i},
  Customers: {shows: 'Kofi Boateng'},
  CustomerEditor: {params: pick('customerId'), shows: /Phone/},
  Invoices: {shows: /INV-00001/},
  InvoiceEditor: {params: pick('invoiceId'), shows: /₦33\.00/},
  InvoiceDetail: {params: pick('invoiceId'), shows: /Bags of rice/},
  PayInvoice: {as: 'customer', params: pick('invoiceId'), shows: /₦33\.00/},
  PaymentPage: {params: pick('invoiceId'), shows: /pay/i},
  Records: {shows: /₦12\.00/},
  RecordEditor: {shows: /Category/},
  Settings: {shows: 'Ama Mensah'},
  EditProfile: {shows: 'Your name'},
  ChangePin: {shows: /PIN/},
  ResetPin: {shows: /recovery code/i},
  Passkeys: {shows: /passkey/i},
  Devices: {shows: /Test phone/},
  DeleteAccount: {shows: /Delete/},
};

beforeAll(loadStyles);
beforeAll(async () => {
  sandbox = await startSandbox();
  const owner = await sandbox.signUp('ama', {displayName: 'Ama Mensah'});
  const customer = await sandbox.signUp('kofi', {displayName: 'Kofi Boateng'});
  users = {owner, customer, newcomer: await sandbox.signUp('esi')};
  const userId = customer.user.id;
  await sandbox.fund(owner, 10_000);
  ids.conversationId = await create(owner, '/conversations', {userId});
  ids.transactionId = await create(owner, '/transfers', {
    recipientId: userId,
    amountMinor: 2500,
    currency: 'NGN',
    idempotencyKey: randomUUID(),
    proof: {pin: PIN},
  });
  await create(owner, '/posts', {clientId: randomUUID(), text: 'Fresh bread today'});
  await create(customer, '/posts', {clientId: randomUUID(), text: 'Yams are in'});
  await create(owner, '/business', {name: 'Ama Foods', category: 'food', invoicePrefix: 'INV'});
  ids.customerId = await create(owner, '/customers', {
    clientId: randomUUID(),
    name: 'Kofi Boateng',
    userId,
  });
  ids.invoiceId = await create(owner, '/invoices', {
    clientId: randomUUID(),
    customerId: ids.customerId,
    items: [{description: 'Bags of rice', quantity: '2', unitPriceMinor: 1500}],
    taxRatePct: '10',
    dueDate: '2099-01-31',
  });
  await create(owner, `/invoices/${ids.invoiceId}/send`, {});
  await create(owner, '/records', {
    clientId: randomUUID(),
    kind: 'expense',
    category: 'transport',
    amountMinor: 1200,
    date: new Date().toISOString().slice(0, 10),
  });
});
afterAll(() => sandbox.stop());

let errors: string[];
beforeEach(() => {
  phone.reset();
  errors = [];
  jest.spyOn(console, 'error').mockImplementation((...parts) => {
    if (!String(parts[0]).includes('not wrapped in act')) errors.push(parts.join(' '));
  });
});
afterEach(() => jest.mocked(console.error).mockRestore());

async function expectDrawn(text: string | RegExp): Promise<void> {
  await screen.findAllByText(text);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const failed = queryClient
    .getQueryCache()
    .findAll({predicate: query => query.state.error !== null});
  expect(failed.map(query => query.queryKey)).toEqual([]);
  expect(screen.queryAllByText(text)).not.toHaveLength(0);
  expect(errors).toEqual([]);
}

it('visits every screen that a feature registers', () => {
  const registered = FEATURES.flatMap(feature => Object.keys(feature.screens ?? {}));
  expect(Object.keys(VISITS).sort()).toEqual(registered.sort());
  expect(Object.keys(TABS)).toEqual(Object.keys(TAB_FEATURES));
});

it('mounts Welcome, Code and Profile setup', async () => {
  await launchApp();
  fireEvent.changeText(screen.getByLabelText('Phone number or e-mail'), 'yaw@example.com');
  fireEvent.press(screen.getByRole('button', {name: 'Continue'}));
  fireEvent.changeText(await screen.findByLabelText('Code'), '000000');
  await expectDrawn('Your name');
});

it.each(Object.entries(TABS))('mounts the %s tab', async (name, shows) => {
  await launchApp(users.owner);
  act(() => navigation().navigate('Tabs', {screen: name as TabName}));
  await expectDrawn(shows);
});

it.each(Object.entries(VISITS))('mounts %s', async (name, {params, shows, as}) => {
  const route = {name, params: await params?.()};
  await launchApp(users[as ?? 'owner']);
  // Alone in the stack, so that no text of a screen beneath can pass for its own.
  act(() => navigation().reset({routes: [route as never]}));
  await expectDrawn(shows);

  // A call left ringing would open over the next screen.
  const {call} = await users.owner.request<{call: {id: string} | null}>('GET', '/calls/current');
  if (call) await users.owner.request('POST', `/calls/${call.id}/hang-up`);
});
