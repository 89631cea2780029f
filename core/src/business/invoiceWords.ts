import type {Language} from '../api/common';

const en = {
  invoice: 'Invoice',
  billedTo: 'Billed to',
  issued: 'Date',
  due: 'Due',
  paidOn: 'Paid on',
  taxId: 'Tax ID',
  registrationNumber: 'Registration no.',
  description: 'Description',
  amount: 'Amount',
  subtotal: 'Subtotal',
  tax: 'Tax',
  total: 'Total',
  howToPay: 'To pay by mobile money, scan this code or open the link.',
  sandbox: 'Sandbox: this is play money.',
  status: {draft: 'Draft', sent: 'Unpaid', overdue: 'Overdue', paid: 'Paid', void: 'Void'},
  months: 'January February March April May June July August September October November December',
};

export const INVOICE_WORDS: Record<Language, typeof en> = {
  en,
  fr: {
    invoice: 'Facture',
    billedTo: 'Facturé à',
    issued: 'Date',
    due: 'Échéance',
    paidOn: 'Payée le',
    taxId: 'Identifiant fiscal',
    registrationNumber: 'N° d’immatriculation',
    description: 'Description',
    amount: 'Montant',
    subtotal: 'Sous-total',
    tax: 'Taxe',
    total: 'Total',
    howToPay: 'Pour payer par mobile money, scannez ce code ou ouvrez le lien.',
    sandbox: 'Mode test\u00a0: cet argent est fictif.',
    status: {
      draft: 'Brouillon',
      sent: 'À payer',
      overdue: 'En retard',
      paid: 'Payée',
      void: 'Annulée',
    },
    months: 'janvier février mars avril mai juin juillet août septembre octobre novembre décembre',
  },
  sw: {
    invoice: 'Ankara',
    billedTo: 'Mteja',
    issued: 'Tarehe',
    due: 'Mwisho wa kulipa',
    paidOn: 'Imelipwa tarehe',
    taxId: 'Namba ya mlipakodi',
    registrationNumber: 'Namba ya usajili',
    description: 'Maelezo',
    amount: 'Kiasi',
    subtotal: 'Jumla ndogo',
    tax: 'Kodi',
    total: 'Jumla',
    howToPay: 'Kulipa kwa simu, changanua msimbo huu au fungua kiungo.',
    sandbox: 'Majaribio: hizi si pesa halisi.',
    status: {
      draft: 'Rasimu',
      sent: 'Haijalipwa',
      overdue: 'Imechelewa',
      paid: 'Imelipwa',
      void: 'Imebatilishwa',
    },
    months: 'Januari Februari Machi Aprili Mei Juni Julai Agosti Septemba Oktoba Novemba Desemba',
  },
};

/** '2027-01-31' as '31 January 2027'. It never becomes an instant, so no time zone can move it. */
export function calendarDateToText(date: string, language: Language): string {
  const [year, month, day] = date.split('-').map(Number);
  return `${day} ${INVOICE_WORDS[language].months.split(' ')[Number(month) - 1]} ${year}`;
}
