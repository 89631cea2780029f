export const funding = {
  topup: {title: 'Add money', account: 'Pay from', next: 'Approve the prompt on that phone'},
  withdrawal: {
    title: 'Withdraw',
    account: 'Withdraw to',
    next: 'Held until it arrives, or returned',
  },
  next: 'What happens next',
  chooseAccount: 'Choose an account',
  anotherAccount: 'Another account',
  useAccount: 'Use this account',
  forget: 'Remove {{account}}',
  kinds: {mobile_money: 'Mobile money', bank: 'Bank account'},
  sources: {own: 'Your number', payout: 'Your business’s payout account', saved: 'Used before'},
  fields: {
    kind: 'Kind of account',
    phone: 'Mobile-money number',
    bankName: 'Bank',
    bankNameRule: 'Enter the bank’s name, in 2 to 80 characters without $.',
    accountNumber: 'Account number',
    accountNumberRule: 'An account number has 5 to 34 letters or digits.',
    accountName: 'Name on the account',
    accountNameRule: 'Enter the holder’s name, in 2 to 80 characters without $.',
    bankCode: 'Bank code',
    bankCodeHint: 'Optional: the sort, branch or SWIFT code',
    bankCodeRule: 'A bank code has up to 15 letters or digits.',
  },
  holder: {
    notFound: 'The provider knows no such account. Check the number.',
    unavailable: 'We could not check whose account this is. Check the number before you confirm.',
  },
  sandbox: {
    title: 'Test numbers',
    numbers:
      'Any number works. End it in 0001 to be declined, 0002, 0003 or 0004 for a late or repeated confirmation, 0005 for a wrong amount, or 0006 to stay pending.',
  },
  problems: {
    no_provider:
      'Adding money and withdrawing are off in {{currency}}, because no mobile-money provider is connected for it. You can still send and receive.',
    amount_step: 'The provider only takes multiples of {{limit}}.',
    amount_below_minimum: 'The provider takes {{limit}} or more.',
    amount_above_maximum: 'The provider takes at most {{limit}} at a time.',
    bank_payouts_off: 'This currency cannot go to a bank account. Use a mobile-money number.',
    invalid_phone: 'Enter a mobile number. For another country, start with + and its code.',
    too_many_pending:
      'Too many top-ups went unpaid in the last hour. Approve those waiting, or try later.',
  },
};
