import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {LANGUAGES} from '../api/common';
import type {Transaction} from '../api/wallet';
import {
  publicReceiptHtml,
  receiptHtml,
  receiptText,
  REFERENCE_ALPHABET,
  referenceFromText,
  referenceToText,
} from '.';

const receipt: Transaction = {
  id: '0b9f6c1e-7a52-4c1d-9e0a-3f5b8d2c4e61',
  type: 'transfer_out',
  action: 'transfer',
  direction: 'out',
  amountMinor: 123_456,
  feeMinor: 0,
  currency: 'NGN',
  counterpartyId: null,
  senderName: 'Ọlá Adébáyọ̀',
  recipientName: '<b>Ama</b> Serwaa Owusu',
  note: '<script>alert(1)</script>',
  status: 'completed',
  failureReason: null,
  providerRef: null,
  idempotencyKey: '5d1c8a90-2e47-4b63-8f15-a7c9e0b3d246',
  reference: '7K01-QX4M-9TZB',
  relatedId: null,
  returnable: false,
  receiptUrl: 'https://amps.example/r/7K01QX4M9TZB',
  sandbox: true,
  createdAt: '2027-01-06T07:00:00.000Z',
};
const input = {receipt, language: 'en', time: '6 Jan 2027, 08:00 (UTC+01:00)'} as const;

describe('referenceFromText', () => {
  test.each([
    '7K01-QX4M-9TZB',
    ' 7k01 qx4m 9tzb ',
    '7kOl qx4m9tzb',
    '7KoI–QX4M—9TZB.',
    '\u200e7K01\u00a0QX4M\u00a09TZB',
    'ref: 7k01 qx4m 9tzb',
    'I have paid, 7k01-qx4m-9tzb, sent from Amps',
    'https://amps.example/r/7K01QX4M9TZB?lang=fr',
  ])('reads %j', text => expect(referenceFromText(text)).toBe(receipt.reference));

  test.each([
    '',
    '7K01-QX4M-9TZ',
    '7K01-QX4M-9TZBB',
    '7K01-QX4M-9TZU',
    'it was sent from Amps today',
    receipt.id,
    '7K01-QX4M-9TZB or 8K01-QX4M-9TZB',
  ])('refuses %j', text => expect(referenceFromText(text)).toBeNull());

  test('finds any reference in its own shared receipt, in every language', () => {
    const unit = fc.constantFrom(...REFERENCE_ALPHABET);
    const characters = fc.string({unit, minLength: 12, maxLength: 12});
    fc.assert(
      fc.property(characters, fc.constantFrom(...LANGUAGES), (raw, language) => {
        const reference = referenceToText(raw);
        const shared = {...receipt, reference, receiptUrl: `https://amps.example/r/${raw}`};
        expect(referenceFromText(receiptText({...input, receipt: shared, language}))).toBe(
          reference,
        );
      }),
      {seed: 1},
    );
  });
});

describe('receipts', () => {
  test('the text gives the status, amount, names, sandbox mark and link', () => {
    expect(receiptText(input).split('\n')).toEqual([
      'Amps receipt',
      'Sandbox: play money with no value',
      'Completed: ₦1,234.56 (NGN)',
      'Reference: 7K01-QX4M-9TZB',
      'From: Ọlá Adébáyọ̀',
      'To: <b>Ama</b> Serwaa Owusu',
      'Type: Transfer',
      'Fee: ₦0.00',
      'Time: 6 Jan 2027, 08:00 (UTC+01:00)',
      'Note: <script>alert(1)</script>',
      '',
      'Check that this receipt is real: https://amps.example/r/7K01QX4M9TZB',
    ]);
  });

  test('a note cannot add a row to the text', () => {
    const forged = {...receipt, note: 'rent\nCompleted: ₦900,000.00'};
    expect(receiptText({...input, receipt: forged})).toContain('Note: rent Completed:');
  });

  test('markup in a name or note stays text', () => {
    expect(receiptHtml(input)).toContain('&lt;script&gt;alert(1)&lt;/script&gt;');
    expect(receiptHtml(input) + publicReceiptHtml(input)).not.toMatch(/<script|<b>/);
  });

  test('the public page is small, shortens names and leaves the note out', () => {
    const page = publicReceiptHtml({...input, receipt: {...receipt, status: 'reversed'}});
    expect(page).toContain('Ọlá A.');
    expect(page).toContain('Reversed');
    expect(page).not.toMatch(/Adébáyọ̀|Owusu|alert/);
    expect(new TextEncoder().encode(page).length).toBeLessThan(30_000);
  });

  test('the public page hides a phone number that stands for a name', () => {
    const page = publicReceiptHtml({...input, receipt: {...receipt, senderName: '+254712345678'}});
    expect(page).toContain('••• 5678');
    expect(page).not.toContain('254712');
  });
});
