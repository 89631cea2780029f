import {describe, expect, test} from 'vitest';
import {businessRequestSchema} from '../api/business';
import {invoiceRequestSchema, type Invoice} from '../api/invoices';
import {
  calendarDateToText,
  formalizationChecklist,
  invoiceHtml,
  invoiceNumber,
  invoiceRefusal,
} from '.';

const formal = {
  name: 'Shop',
  category: 'retail',
  contactPhone: '+233241234567',
  taxId: 'P001',
  registrationNumber: 'BN1',
  registrationStatus: 'registered',
} as const;

describe('the formalization checklist', () => {
  test('is complete when every field is filled and the business is registered', () => {
    expect(formalizationChecklist(formal).complete).toBe(true);
  });

  test.each([
    ['taxId', null],
    ['taxId', '  '],
    ['contactPhone', null],
    ['registrationNumber', ''],
    ['registrationStatus', 'in_progress'],
  ])('names %s as missing when it is %j', (field, value) => {
    const {complete, steps} = formalizationChecklist({...formal, [field]: value});
    expect(complete).toBe(false);
    expect(steps.filter(step => !step.done)).toEqual([{field, done: false}]);
  });
});

test.each([
  ['draft', false, 'edit delete send void'],
  ['sent', false, 'edit send pay void'],
  ['sent', true, 'send pay void'],
  ['overdue', false, 'edit send pay void'],
  ['paid', false, ''],
  ['void', false, ''],
] as const)('a %s invoice (payment pending: %s) allows: %s', (status, paymentPending, allowed) => {
  const actions = ['edit', 'delete', 'send', 'pay', 'void'] as const;
  const open = actions.filter(action => !invoiceRefusal({status, paymentPending}, action));
  expect(open.join(' ')).toBe(allowed);
});

test('numbers have five digits, and more once they need them', () => {
  expect([1, 99_999, 100_000].map(n => invoiceNumber('INV', n))).toEqual([
    'INV-00001',
    'INV-99999',
    'INV-100000',
  ]);
  const typed = {name: 'Shop', category: 'retail', invoicePrefix: ' inv- '};
  expect(businessRequestSchema.parse(typed).invoicePrefix).toBe('INV');
});

test.each([
  ['2', '2'],
  [2, '2'],
  ['100', '100'],
  ['010.500', '10.5'],
  ['10.000', '10'],
  ['0.050', '0.05'],
  ['0', undefined],
  ['0.000', undefined],
  ['-1', undefined],
  ['1.2345', undefined],
  [1e21, undefined],
])('the quantity %j is stored as %j', (quantity, stored) => {
  const id = '00000000-0000-4000-8000-000000000000';
  const items = [{description: 'Rice', quantity, unitPriceMinor: 1}];
  const parsed = invoiceRequestSchema.safeParse({
    clientId: id,
    customerId: id,
    items,
    dueDate: '2027-01-31',
  });
  expect(parsed.data?.items[0]?.quantity).toBe(stored);
});

test('a date is written without passing through a time zone', () => {
  expect(calendarDateToText('2027-01-31', 'en')).toBe('31 January 2027');
  expect(calendarDateToText('2027-08-01', 'fr')).toBe('1 août 2027');
  expect(calendarDateToText('2027-12-05', 'sw')).toBe('5 Desemba 2027');
});

test('what people typed stays text in the printed invoice', () => {
  const typed = '"><script>alert(1)</script>';
  const invoice = {
    number: 'INV-00001',
    status: 'sent',
    seller: {name: typed, addressText: typed, taxId: typed, registrationNumber: typed},
    customer: {name: typed, email: typed},
    items: [{description: typed, quantity: '1', unitPriceMinor: 1}],
    taxRatePct: '0',
    subtotalMinor: 1,
    taxMinor: 0,
    totalMinor: 1,
    currency: 'GHS',
    dueDate: '2027-01-31',
    notes: typed,
  } as Invoice;
  const page = invoiceHtml({invoice, language: 'en', locale: 'en-GH'}, `data:image/png${typed}`);
  expect(page).not.toContain('<script');
  expect(page.match(/&lt;script&gt;/g)).toHaveLength(9);
});
