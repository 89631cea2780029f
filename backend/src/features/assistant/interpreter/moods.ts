import {INVOICE_WORD} from './draft';
import {anyOf} from './words';

// What a request does: it orders, asks or greets. Every pattern is tried on folded text.

const POLITE =
  "^(?:(?:please|pls|plz|kindly|abeg|hi|hello|hey|ok|now|just|can|could|would|will|you|u|i|i'd|we|want|wanna|need|like|to|help me|go ahead and|bonjour|svp|stp|peux-tu|pouvez-vous|tu peux|je|veux|voudrais|j'aimerais|tafadhali|naomba|nataka|ninataka|unaweza)\\b[ ,]*)*";

function command(...verbs: string[]): RegExp {
  return new RegExp(POLITE + anyOf(...verbs).source);
}

const MOVE_MONEY = [
  'pay',
  'transfer',
  'wire',
  'withdraw',
  'refund',
  'top[- ]?up',
  'cash out',
  'remit',
  'm-?pesa',
  'momo',
  'settle',
  'lend',
  'move',
  'pa[iy]e[rz]?',
  'regle[rz]?',
  'transfere[rz]?',
  'vire[rz]?',
  'retire[rz]?',
  'rembourse[rz]?',
  'recharge[rz]?',
  'verse[rz]?',
  '(?:ku|m|u|ni|um)?lip(?:a|e|ie)',
  '(?:ku|u)?hamish[ae]',
  '(?:ku)?toa (?:pesa|hela|\\d+)',
  '(?:ku)?rudisha',
];
const SEND = [
  'send',
  'give',
  'envoie[sz]?',
  'envoye[rz]',
  'donne[rz]?',
  '(?:ku|u)?tum[ae]',
  '(?:ku)?mtumi[ae]',
  'mpe',
];

// "Pay by Friday" gives a draft its due date.
export const ordersPayment = command(`(?:${MOVE_MONEY.join('|')})(?! (?:by|before|within)\\b)`);
export const ordersSending = command(`(?:${SEND.join('|')})(?![- ](?:me|us|moi|nous)\\b)`);
export const mentionsPayment = anyOf(
  ...MOVE_MONEY,
  ...SEND,
  'transfert',
  'virement',
  'retrait',
  'withdrawal',
  'payment to',
);
export const ordersChange = command(
  'delete',
  'remove',
  'void',
  'cancel',
  'mark',
  'edit',
  'change',
  'update',
  'save',
  'record',
  'log',
  'enter',
  'add (?:an? |new )*(?:expense|income|sale|customer|record)',
  'supprime[rz]?',
  'efface[rz]?',
  'annule[rz]?',
  'marque[rz]?',
  'modifie[rz]?',
  'enregistre[rz]?(?! (?:mon|ma) (?:entreprise|activite|societe))',
  'ajoute[rz]? une? (?:depense|vente|client)',
  'futa',
  'batilisha',
  'badilisha',
  'hifadhi',
  'rekodi',
);

export const namesInvoice = anyOf(INVOICE_WORD);
export const invoiceNumber = /\b(?:[a-z0-9]+-\d{5}|0\d{4})\b/;
export const asksHow = /^(?:how (?:do|can|to)|comment)\b/;
export const reportsSale = anyOf('sold', 'vendu', 'ni(?:me|li)m?uzi?a');
export const asksQuestion = command(
  'how',
  'what\\S*',
  'which',
  'who\\S*',
  'when',
  'is',
  'are',
  'has',
  'have',
  'did',
  'does',
  'any',
  'show',
  'list',
  'see',
  'combien',
  'quel\\w*',
  'qui',
  'est-ce',
  'montre\\S*',
  'liste',
  'affiche',
  'y a',
  'je,',
  'nani',
  'nionyeshe',
  'onyesha',
  'kuna',
);

export const smallTalk =
  /^(?:hi|hello|hey|help|thanks?(?: you)?|ok(?:ay)?|yes|no|stop|never ?mind|forget it|bonjour|salut|aide|merci|oui|non|laisse tomber|habari|jambo|mambo|msaada|asante|sawa|ndiyo|hapana|acha)\W*$/;
