import type {assistant as english} from '../en/assistant';

export const assistant: typeof english = {
  title: 'Msaidizi',
  introTitle: 'Uliza kuhusu biashara yako',
  intro: 'Ninasoma hesabu zako na kuandaa ankara. Sihifadhi chochote wala kuhamisha pesa.',
  request: 'Ombi lako',
  ask: 'Uliza',
  working: 'Subiri kidogo…',
  openDraft: 'Fungua kwenye kihariri',
  offline: 'Msaidizi anahitaji mtandao.',
  tooLong: 'Fupisha hadi herufi {{limit}}.',
  left_one: 'Ombi {{count}} limebaki leo',
  left_other: 'Maombi {{count}} yamebaki leo',
  prompts: {
    sales: 'Muhtasari wa mauzo ya mwezi huu',
    draft: 'Andaa ankara',
    debtors: 'Ninamdai nani?',
    overdue: 'Ankara zipi zimechelewa?',
    profit: 'Faida ya mwezi uliopita',
    formalize: 'Nini kimebaki kurasimisha biashara?',
  },
  problems: {
    assistant_limit:
      'Umetumia maombi yako 30 ya leo. Unaweza kuuliza tena baada ya saa sita usiku.',
  },
};
