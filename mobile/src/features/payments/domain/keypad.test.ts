import {pressAmountKey, readAmount, typedFigure, type AmountKey, type AmountStyle} from './keypad';

const NAMED_KEYS: Record<string, AmountKey> = {'.': 'decimal', '<': 'erase'};

function type(keys: string, style: AmountStyle, start = '') {
  const text = [...keys].reduce(
    (typed, key) => pressAmountKey(typed, NAMED_KEYS[key] ?? (key as AmountKey), style),
    start,
  );
  const reading = readAmount(text, style);
  return [typedFigure(text, style), reading.ok ? reading.minor : reading.reason];
}

test.each([
  ['XOF', 'fr-SN', '5000', '5\u00a0000', 5000],
  ['XOF', 'fr-SN', '1.500', '1\u00a0500', 1500],
  ['TND', 'fr-TN', '75', '75', 75_000],
  ['TND', 'en-TN', '1.5009', '1.500', 1500],
  ['ZAR', 'en-ZA', '12.50', '12,50', 1250],
  ['KES', 'en-KE', '19.99', '19.99', 1999],
  ['NGN', 'en-NG', '1.500', '1.50', 150],
  ['NGN', 'en-NG', '.5.', '0.5', 50],
  ['NGN', 'en-NG', '007', '7', 700],
  ['NGN', 'en-NG', '1234.', '1,234.', 123_400],
  ['NGN', 'en-NG', '1234<', '123', 12_300],
  ['NGN', 'en-NG', '1<<', '0', 0],
  ['NGN', 'en-NG', '999999999999', '9,999,999,999', 999_999_999_900],
])('%s in %s: the keys %s show %s', (currency, locale, keys, figure, minor) => {
  expect(type(keys, {currency, locale})).toEqual([figure, minor]);
});

describe('pasted text', () => {
  const naira = {currency: 'NGN', locale: 'en-NG'};

  test('is shown as it was understood', () => {
    expect(type('', naira, '₦ 1,500')).toEqual(['1,500.00', 150_000]);
    expect(type('', naira, '12,50')).toEqual(['12.50', 1250]);
  });

  test('keeps its thousands when a digit is erased', () => {
    expect(type('<', naira, '1,500')).toEqual(['150', 15_000]);
  });

  test('is never rounded or guessed', () => {
    expect(type('', naira, '1.500')).toEqual(['1.500', 'ambiguous']);
    expect(type('', naira, '10.0051')).toEqual(['10.0051', 'too_many_decimals']);
    expect(type('', naira, '$20')).toEqual(['$20', 'invalid']);
  });

  test('that cannot be read gives way to the next key', () => {
    expect(type('4', naira, '$20')).toEqual(['4', 400]);
  });
});
