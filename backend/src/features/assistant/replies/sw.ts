import type {en} from './en';

export const sw: typeof en = {
  help: 'Naweza kujibu kutoka kwenye hesabu zako na kuandaa ankara. Jaribu:\n• Muhtasari wa mauzo ya mwezi huu\n• Nilitumia kiasi gani wiki iliyopita?\n• Ninamdai nani?\n• Ankara zipi zimechelewa?\n• Wateja wangu bora ni nani?\n• Nini kimebaki kurasimisha biashara?\n• Andaa ankara kwa Amina, mifuko 3 kwa 2000',
  declineTransfer:
    'Siwezi kutuma wala kuhamisha pesa. Ili kumlipa mtu, fungua Pochi kisha gusa Tuma; utaidhinisha mwenyewe hapo.',
  declineChange:
    'Ninasoma hesabu zako tu, kwa hiyo siwezi kuhifadhi, kubadilisha wala kufuta chochote. Fanya hivyo kwenye kichupo cha Biashara.',
  noBusiness:
    'Bado huna biashara, kwa hiyo hakuna hesabu za kusoma. Iunde kwenye kichupo cha Biashara. Tayari naweza kuandaa ankara.',
  period: {all: 'Tangu mwanzo', range: '{{from}} hadi {{to}}'},
  summary: {
    sales: '{{period}}: mauzo na mapato mengine ni {{income}}.',
    expenses: '{{period}}: matumizi yako ni {{expenses}}.',
    profit: '{{period}}: umepata faida ya {{profit}}.',
    loss: '{{period}}: umepata hasara ya {{profit}}.',
    both: '• Mapato: {{income}}\n• Matumizi: {{expenses}}',
    noSales: '{{period}}: hakuna mauzo wala mapato mengine yaliyorekodiwa.',
    noExpenses: '{{period}}: hakuna matumizi yaliyorekodiwa.',
    nothing: '{{period}}: hakuna mapato wala matumizi yaliyorekodiwa.',
    unpaid: 'Ankara huhesabiwa ikishalipwa. Bado unawadai wateja {{total}}.',
  },
  customerRow_one: '• {{name}}: {{total}} (ankara {{count}})',
  customerRow_other: '• {{name}}: {{total}} (ankara {{count}})',
  row: '• {{name}}: {{total}}',
  more: '…na zaidi kwenye kichupo cha Biashara.',
  debtors: {
    some_one: 'Unadai {{total}} kwenye ankara {{count}}:',
    some_other: 'Unadai {{total}} kwenye ankara {{count}}:',
    none: 'Humdai mtu yeyote kwenye ankara zilizotumwa.',
    named: 'Bado kulipwa:',
    settled: '{{name}} hana ankara ambayo haijalipwa.',
    unknown: 'Huna mteja anayeitwa “{{name}}”.',
  },
  overdue: {
    some_one: 'Ankara {{count}} imechelewa, ya {{total}}:',
    some_other: 'Ankara {{count}} zimechelewa, jumla {{total}}:',
    row: '• {{number}}, {{name}}: {{total}}, mwisho {{date}}',
    none: 'Hakuna ankara iliyochelewa.',
  },
  topCustomers: {
    some: '{{period}}: wateja wako bora, kwa ankara zilizolipwa:',
    none: '{{period}}: hakuna ankara iliyolipwa, kwa hiyo bado hakuna wateja bora.',
  },
  formalization: {
    complete: 'Orodha yako ya kurasimisha biashara imekamilika.',
    missing: 'Bado vinakosekana kwenye orodha ya kurasimisha:',
    where: 'Vijaze kwenye kichupo cha Biashara, katika wasifu wa biashara.',
    name: 'Jina la biashara',
    category: 'Aina',
    contactPhone: 'Simu ya mawasiliano',
    taxId: 'Namba ya mlipakodi',
    registrationNumber: 'Namba ya usajili',
    registrationStatus: 'Hali iwe Imesajiliwa',
  },
  draft: {
    ready: 'Hii ni rasimu ya ankara ya {{name}}:',
    line: '• {{quantity}} × {{description}} kwa {{price}}',
    tax: '• Kodi ya {{rate}}%: {{tax}}',
    total: 'Jumla: {{total}}',
    due: 'Tarehe ya mwisho: {{date}}',
    unsaved: 'Hakuna kinachohifadhiwa hadi uguse Hifadhi kwenye kihariri.',
    tooLong: 'Hayo ni mengi mno kwa ankara moja. Fupisha majina au punguza mistari.',
  },
  ask: {
    everything: 'Ni ya nani, na umeuza nini? Kwa mfano: Amina, mifuko 3 kwa 2000',
    customer: 'Ankara hii ni ya nani?',
    lines: 'Nimtoze {{name}} kwa nini, na kwa bei gani? Kwa mfano: mifuko 3 kwa 2000',
    description: '{{price}} ni ya nini?',
    price: 'Bei ya kimoja ni ngapi, kwa “{{goods}}”?',
    eachOrTotal: 'Kwa “{{goods}}”, {{price}} ni bei ya kila moja, au jumla?',
  },
  unsure: {
    wording:
      'Sina uhakika wa maana ya “{{quote}}”. Taja bidhaa, idadi na bei kwa kila mstari: Ankara kwa Amina, mifuko 3 kwa 2000, usafiri 500',
    amount: 'Sitakisia “{{quote}}”. Tafadhali rudia ukiandika kiasi chote kwa tarakimu, kama 2500.',
    ambiguous: '“{{quote}}” inaweza kuwa maelfu au desimali. Tafadhali rudia bila alama ya maelfu.',
    too_many_decimals:
      '“{{quote}}” ina desimali nyingi kuliko {{currency}} inavyoruhusu. Tafadhali rudia kwa bei kamili.',
    too_large: 'Kiasi hicho ni kikubwa mno kwa ankara.',
    currency:
      'Ankara zako ni za {{currency}}, na siwezi kubadilisha “{{quote}}”. Tafadhali rudia kwa {{currency}}.',
    quantity:
      'Sina uhakika wa idadi “{{quote}}”. Tumia namba rahisi iliyo juu ya sifuri, kama 1500 au 2.5.',
    tax: 'Sina uhakika wa kodi. Taja bei kabla ya kodi, na kiwango kimoja kama “VAT 16%”.',
    discount: 'Ankara haina mstari wa punguzo wala malipo ya awali. Nipe bei zilizobaki kulipwa.',
    dueDate:
      'Sikuweza kusoma “{{quote}}” kama siku ya kuanzia leo. Jaribu “kulipwa Ijumaa” au “kulipwa ndani ya siku 14”.',
    period:
      'Sina uhakika wa kipindi unachomaanisha. Jaribu “mwezi uliopita”, “Machi” au “1 hadi 15 Machi”.',
  },
};
