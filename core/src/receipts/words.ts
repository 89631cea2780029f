import type {Language} from '../api/common';
import type {PaymentAction, TransactionStatus} from '../api/wallet';

interface ReceiptWords {
  receipt: string;
  type: string;
  from: string;
  to: string;
  fee: string;
  note: string;
  time: string;
  reference: string;
  /** What follows a label: French sets a space before its colon. */
  colon: string;
  sandbox: string;
  verify: string;
  scan: string;
  live: string;
  missingTitle: string;
  missing: string;
  actions: Record<PaymentAction, string>;
  statuses: Record<TransactionStatus, string>;
  meanings: Record<TransactionStatus, string>;
}

/** A receipt reads the same on screen, in a message, in a PDF and on the web. */
export const RECEIPT_WORDS: Record<Language, ReceiptWords> = {
  en: {
    receipt: 'Amps receipt',
    type: 'Type',
    from: 'From',
    to: 'To',
    fee: 'Fee',
    note: 'Note',
    time: 'Time',
    reference: 'Reference',
    colon: ': ',
    sandbox: 'Sandbox: play money with no value',
    verify: 'Check that this receipt is real',
    scan: 'Scan to see this payment’s current status.',
    live: 'This is the status right now. To be sure that the money reached you, open Amps and use “Check a receipt” in your wallet.',
    missingTitle: 'No such receipt',
    missing: 'Amps has no payment at this link. Do not accept it as proof of payment.',
    actions: {
      transfer: 'Transfer',
      return: 'Returned payment',
      reversal: 'Reversal',
      invoice_payment: 'Invoice payment',
      hosted_payment: 'Invoice payment',
      topup: 'Top-up',
      withdrawal: 'Withdrawal',
      payout: 'Payout',
    },
    statuses: {pending: 'Pending', completed: 'Completed', failed: 'Failed', reversed: 'Reversed'},
    meanings: {
      pending: 'The money has not arrived yet.',
      completed: 'The money has arrived.',
      failed: 'The payment did not go through.',
      reversed: 'The money went back to the sender.',
    },
  },
  fr: {
    receipt: 'Reçu Amps',
    type: 'Type',
    from: 'De',
    to: 'À',
    fee: 'Frais',
    note: 'Note',
    time: 'Date',
    reference: 'Référence',
    colon: '\u00a0: ',
    sandbox: 'Mode test\u00a0: argent fictif, sans valeur',
    verify: 'Vérifiez que ce reçu est authentique',
    scan: 'Scannez pour voir l’état actuel de ce paiement.',
    live: 'Voici l’état actuel du paiement. Pour vous assurer d’avoir reçu l’argent, ouvrez Amps et utilisez «\u00a0Vérifier un reçu\u00a0» dans votre portefeuille.',
    missingTitle: 'Reçu introuvable',
    missing: 'Aucun paiement Amps ne correspond à ce lien. Ne l’acceptez pas comme preuve.',
    actions: {
      transfer: 'Transfert',
      return: 'Remboursement',
      reversal: 'Annulation',
      invoice_payment: 'Paiement de facture',
      hosted_payment: 'Paiement de facture',
      topup: 'Dépôt',
      withdrawal: 'Retrait',
      payout: 'Versement',
    },
    statuses: {
      pending: 'En attente',
      completed: 'Effectué',
      failed: 'Échoué',
      reversed: 'Remboursé',
    },
    meanings: {
      pending: 'L’argent n’est pas encore arrivé.',
      completed: 'L’argent est arrivé.',
      failed: 'Le paiement n’a pas abouti.',
      reversed: 'L’argent est retourné à l’expéditeur.',
    },
  },
  sw: {
    receipt: 'Risiti ya Amps',
    type: 'Aina',
    from: 'Kutoka',
    to: 'Kwenda',
    fee: 'Ada',
    note: 'Maelezo',
    time: 'Wakati',
    reference: 'Kumbukumbu',
    colon: ': ',
    sandbox: 'Majaribio: pesa si halisi, hazina thamani',
    verify: 'Hakikisha kuwa risiti hii ni halisi',
    scan: 'Changanua ili uone hali ya sasa ya malipo haya.',
    live: 'Hii ndiyo hali ya sasa. Ili kuhakikisha kuwa pesa zimekufikia, fungua Amps na utumie “Kagua risiti” kwenye pochi yako.',
    missingTitle: 'Risiti haipo',
    missing: 'Amps haina malipo kwenye kiungo hiki. Usikikubali kama uthibitisho wa malipo.',
    actions: {
      transfer: 'Uhamisho',
      return: 'Malipo yaliyorudishwa',
      reversal: 'Ubatilishaji',
      invoice_payment: 'Malipo ya ankara',
      hosted_payment: 'Malipo ya ankara',
      topup: 'Kuweka pesa',
      withdrawal: 'Kutoa pesa',
      payout: 'Malipo ya salio',
    },
    statuses: {
      pending: 'Inasubiri',
      completed: 'Imekamilika',
      failed: 'Imeshindwa',
      reversed: 'Imerudishwa',
    },
    meanings: {
      pending: 'Pesa bado hazijafika.',
      completed: 'Pesa zimefika.',
      failed: 'Malipo hayakufanikiwa.',
      reversed: 'Pesa zimerudi kwa mtumaji.',
    },
  },
};
