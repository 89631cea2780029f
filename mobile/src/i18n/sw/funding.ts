import type {funding as english} from '../en/funding';

export const funding: typeof english = {
  topup: {title: 'Weka pesa', account: 'Lipa kutoka', next: 'Idhinisha ombi kwenye simu hiyo'},
  withdrawal: {
    title: 'Toa pesa',
    account: 'Toa kwenda',
    next: 'Zinashikiliwa hadi zifike, au zinarudishwa',
  },
  next: 'Kinachofuata',
  chooseAccount: 'Chagua akaunti',
  anotherAccount: 'Akaunti nyingine',
  useAccount: 'Tumia akaunti hii',
  forget: 'Ondoa {{account}}',
  kinds: {mobile_money: 'Pesa kwa simu', bank: 'Akaunti ya benki'},
  sources: {
    own: 'Namba yako',
    payout: 'Akaunti ya malipo ya biashara yako',
    saved: 'Imewahi kutumika',
  },
  fields: {
    kind: 'Aina ya akaunti',
    phone: 'Namba ya pesa kwa simu',
    bankName: 'Benki',
    bankNameRule: 'Andika jina la benki, herufi 2 hadi 80 bila $.',
    accountNumber: 'Namba ya akaunti',
    accountNumberRule: 'Namba ya akaunti ina herufi au tarakimu 5 hadi 34.',
    accountName: 'Jina la akaunti',
    accountNameRule: 'Andika jina la mwenye akaunti, herufi 2 hadi 80 bila $.',
    bankCode: 'Msimbo wa benki',
    bankCodeHint: 'Si lazima: msimbo wa benki, tawi au SWIFT',
    bankCodeRule: 'Msimbo wa benki una herufi au tarakimu zisizozidi 15.',
  },
  holder: {
    notFound: 'Mtoa huduma haitambui akaunti hii. Kagua namba.',
    unavailable: 'Hatukuweza kujua akaunti hii ni ya nani. Kagua namba kabla ya kuthibitisha.',
  },
  sandbox: {
    title: 'Namba za majaribio',
    numbers:
      'Namba yoyote inafanya kazi. Imalizie kwa 0001 ili ikataliwe, 0002, 0003 au 0004 kwa uthibitisho unaochelewa au kujirudia, 0005 kwa kiasi kisicho sahihi, au 0006 ili ibaki ikisubiri.',
  },
  problems: {
    no_provider:
      'Kuweka na kutoa pesa kumezimwa kwa {{currency}}, kwa sababu hakuna mtoa huduma aliyeunganishwa. Bado unaweza kutuma na kupokea.',
    amount_step: 'Mtoa huduma anapokea vigawe vya {{limit}} pekee.',
    amount_below_minimum: 'Mtoa huduma anapokea kuanzia {{limit}}.',
    amount_above_maximum: 'Mtoa huduma anapokea hadi {{limit}} kwa mara moja.',
    bank_payouts_off:
      'Sarafu hii haiwezi kutumwa kwenye akaunti ya benki. Tumia namba ya pesa kwa simu.',
    invalid_phone: 'Andika namba ya simu ya mkononi. Kwa nchi nyingine, anza na + na msimbo wake.',
    too_many_pending:
      'Maombi mengi ya kuweka pesa hayajalipwa katika saa iliyopita. Idhinisha yanayosubiri, au jaribu baadaye.',
  },
};
