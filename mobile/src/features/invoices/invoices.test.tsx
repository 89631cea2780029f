import type {Invoice, Page} from '@amps/core';
import {newId} from '@services/ids';
import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {launchApp, navigation} from '../../../test/app';
import {phone} from '../../../test/phone';
import {startSandbox, type Account, type Sandbox} from '../../../test/sandbox';

let sandbox: Sandbox;
beforeAll(async () => {
  sandbox = await startSandbox();
});
afterAll(() => sandbox.stop());
beforeEach(() => phone.reset());

async function signUpOwner(handle: string): Promise<Account> {
  const owner = await sandbox.signUp(handle);
  await owner.request('POST', '/business', {name: 'Corner Shop', category: 'retail'});
  return owner;
}

async function launchAsOwner(handle: string): Promise<Account> {
  const owner = await signUpOwner(handle);
  await launchApp(owner);
  return owner;
}

const press = async (name: string) => fireEvent.press(await screen.findByRole('button', {name}));
const prefill = {
  customerName: 'Kofi',
  items: [{description: 'Rice', quantity: '2', unitPriceMinor: 1500}],
  taxRatePct: '10',
};

it('keeps an edit made after the reply to the first save was lost', async () => {
  const owner = await launchAsOwner('edits');
  const invoices = async () => ((await owner.request('GET', '/invoices')) as Page<Invoice>).items;
  act(() => navigation().navigate('InvoiceEditor', {prefill}));
  expect(await screen.findByTestId('invoice-total')).toHaveTextContent('₦33.00');
  expect(await invoices()).toEqual([]);

  phone.network.loseNextReply(/^POST \/invoices/);
  await press('Save');
  await waitFor(async () => expect(await invoices()).toHaveLength(1));
  act(() => phone.network.setConnected(false));
  await press('Edit');
  fireEvent.changeText(await screen.findByLabelText('Quantity'), '3');
  await press('Save');
  await screen.findByText('Queued');

  act(() => phone.network.setConnected(true));
  await screen.findByText('Draft');
  expect(await invoices()).toMatchObject([{totalMinor: 4950, customer: {name: 'Kofi'}}]);
});

it('shows an invoice, its PDF, its QR code and its payment page on the phone', async () => {
  const owner = await signUpOwner('screens');
  const {id} = (await owner.request('POST', '/invoices', {
    ...prefill,
    clientId: newId(),
    newCustomer: {clientId: newId(), name: 'Kofi'},
    dueDate: '2099-01-31',
  })) as Invoice;
  await owner.request('POST', `/invoices/${id}/send`);
  await launchApp(owner);
  act(() => navigation().navigate('Invoices'));
  fireEvent.press(await screen.findByTestId('invoice-row'));
  await press('Share PDF');
  await waitFor(() => expect(phone.device.printed[0]?.html).toContain('Invoice INV-00001'));
  await press('Open');
  await screen.findByLabelText('Payment page');
  await press('Back');
  await press('QR code');
  await screen.findByText('Scan to pay ₦33.00');
  act(() => navigation().navigate('PayInvoice', {invoiceId: id}));
  await screen.findByRole('button', {name: 'Pay ₦33.00'});
});

it.each([
  ['BusinessProfile', 'Formalization'],
  ['CreateBusiness', 'Invoice prefix'],
  ['Payout', /offered when you withdraw/],
  ['Customers', 'No customers yet'],
  ['CustomerEditor', 'Phone (optional)'],
] as const)('mounts %s on the phone', async (route, text) => {
  await launchAsOwner(route);
  act(() => navigation().navigate(route as 'Customers'));
  expect(await screen.findByText(text)).toBeOnTheScreen();
});
