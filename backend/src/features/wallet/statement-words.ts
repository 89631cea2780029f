import type {Language} from '@amps/core';

export const STATEMENT_WORDS: Record<
  Language,
  {columns: string[]; opening: string; closing: string}
> = {
  en: {
    columns: [
      'Time',
      'Reference',
      'Type',
      'Name',
      'Note',
      'Status',
      'Currency',
      'Amount',
      'Balance',
    ],
    opening: 'Opening balance',
    closing: 'Closing balance',
  },
  fr: {
    columns: ['Heure', 'Référence', 'Type', 'Nom', 'Note', 'Statut', 'Devise', 'Montant', 'Solde'],
    opening: 'Solde initial',
    closing: 'Solde final',
  },
  sw: {
    columns: [
      'Wakati',
      'Kumbukumbu',
      'Aina',
      'Jina',
      'Maelezo',
      'Hali',
      'Sarafu',
      'Kiasi',
      'Salio',
    ],
    opening: 'Salio la mwanzo',
    closing: 'Salio la mwisho',
  },
};
