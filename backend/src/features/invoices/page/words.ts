import type {Language} from '@amps/core';

const en = {
  languageName: 'English',
  phone: 'Your mobile money number',
  phoneHint: 'Your phone will ask you to approve. Never type your PIN on this page.',
  pay: (amount: string): string => `Pay ${amount}`,
  roundedUp: (amount: string): string =>
    `Mobile money here takes whole amounts only, so you pay ${amount}.`,
  unavailable: 'This invoice cannot be paid by mobile money. Ask the business how to pay.',
  otherPending:
    'A payment for this invoice is waiting for approval. If it is yours, do not pay again.',
  paid: 'This invoice is paid. There is nothing more to pay.',
  void: 'This invoice is void. Do not pay it.',
  closed: 'This invoice is void, because the business closed its account. Do not pay it.',
  errors: {
    phone: 'Enter a mobile money number, with its country code if it is from abroad.',
    changed: 'The business has changed this invoice. Check the new total. Nothing was charged.',
    tooMany: 'There have been too many tries. Nothing was charged. Try again in an hour.',
    refused: 'This number cannot pay this invoice. Nothing was charged. Try another number.',
  },
  attempts: {
    pending: {
      title: 'Approve the payment on your phone',
      text: 'This page updates by itself. You can close it and come back. Do not pay again.',
    },
    review: {
      title: 'We are checking this payment',
      text: 'Your provider has not given a clear answer. Do not pay again. Keep this link.',
    },
    failed: {
      title: 'The payment did not go through',
      text: 'Your provider reports that no money was taken.',
    },
    refunding: {
      title: 'Your money is on its way back',
      text: 'This invoice could no longer take your payment when it arrived, so we are refunding it in full.',
    },
    refunded: {
      title: 'Your money was refunded',
      text: 'This invoice could no longer take your payment when it arrived, so we sent it back in full.',
    },
  },
  checkAgain: 'Check again',
  backToInvoice: 'Back to the invoice',
  missing: {
    title: 'No such invoice',
    text: 'Check that the link is complete, or ask for it again.',
  },
};

export const PAGE_WORDS: Record<Language, typeof en> = {
  en,
  fr: {
    languageName: 'Français',
    phone: 'Votre numéro mobile money',
    phoneHint:
      'Votre téléphone vous demandera de confirmer. Ne saisissez jamais votre code sur cette page.',
    pay: amount => `Payer ${amount}`,
    roundedUp: amount =>
      `Ici, le mobile money n’accepte que des montants entiers\u00a0: vous payez ${amount}.`,
    unavailable:
      'Cette facture ne peut pas être payée par mobile money. Demandez à l’entreprise comment payer.',
    otherPending:
      'Un paiement de cette facture attend une confirmation. Si c’est le vôtre, ne payez pas à nouveau.',
    paid: 'Cette facture est payée. Il ne reste rien à régler.',
    void: 'Cette facture est annulée. Ne la payez pas.',
    closed: 'Cette facture est annulée, car l’entreprise a fermé son compte. Ne la payez pas.',
    errors: {
      phone: 'Saisissez un numéro mobile money, avec son indicatif s’il est étranger.',
      changed:
        'L’entreprise a modifié cette facture. Vérifiez le nouveau total. Rien n’a été débité.',
      tooMany: 'Trop de tentatives. Rien n’a été débité. Réessayez dans une heure.',
      refused:
        'Ce numéro ne peut pas payer cette facture. Rien n’a été débité. Essayez-en un autre.',
    },
    attempts: {
      pending: {
        title: 'Confirmez le paiement sur votre téléphone',
        text: 'Cette page se met à jour seule. Vous pouvez la fermer et revenir. Ne payez pas à nouveau.',
      },
      review: {
        title: 'Nous vérifions ce paiement',
        text: 'Votre opérateur n’a pas répondu clairement. Ne payez pas à nouveau. Gardez ce lien.',
      },
      failed: {
        title: 'Le paiement n’a pas abouti',
        text: 'Votre opérateur indique que rien n’a été prélevé.',
      },
      refunding: {
        title: 'Votre argent est en cours de remboursement',
        text: 'Cette facture ne pouvait plus recevoir votre paiement à son arrivée\u00a0: nous le remboursons en entier.',
      },
      refunded: {
        title: 'Votre argent a été remboursé',
        text: 'Cette facture ne pouvait plus recevoir votre paiement à son arrivée\u00a0: nous l’avons remboursé en entier.',
      },
    },
    checkAgain: 'Vérifier à nouveau',
    backToInvoice: 'Retour à la facture',
    missing: {
      title: 'Facture introuvable',
      text: 'Vérifiez que le lien est complet, ou demandez-le à nouveau.',
    },
  },
  sw: {
    languageName: 'Kiswahili',
    phone: 'Namba yako ya pesa kwa simu',
    phoneHint: 'Simu yako itakuomba uthibitishe. Usiandike PIN yako kwenye ukurasa huu kamwe.',
    pay: amount => `Lipa ${amount}`,
    roundedUp: amount => `Pesa kwa simu hapa haipokei senti, kwa hiyo utalipa ${amount}.`,
    unavailable: 'Ankara hii haiwezi kulipwa kwa simu. Uliza biashara jinsi ya kulipa.',
    otherPending:
      'Kuna malipo ya ankara hii yanayosubiri kuthibitishwa. Ikiwa ni yako, usilipe tena.',
    paid: 'Ankara hii imelipwa. Hakuna cha kulipa tena.',
    void: 'Ankara hii imebatilishwa. Usiilipe.',
    closed: 'Ankara hii imebatilishwa kwa sababu biashara imefunga akaunti yake. Usiilipe.',
    errors: {
      phone: 'Weka namba ya pesa kwa simu, pamoja na msimbo wa nchi ikiwa ni ya nje.',
      changed: 'Biashara imebadilisha ankara hii. Angalia jumla mpya. Hujakatwa pesa.',
      tooMany: 'Majaribio yamekuwa mengi mno. Hujakatwa pesa. Jaribu tena baada ya saa moja.',
      refused: 'Namba hii haiwezi kulipa ankara hii. Hujakatwa pesa. Jaribu namba nyingine.',
    },
    attempts: {
      pending: {
        title: 'Thibitisha malipo kwenye simu yako',
        text: 'Ukurasa huu unajisasisha. Unaweza kuufunga na kurudi. Usilipe tena.',
      },
      review: {
        title: 'Tunakagua malipo haya',
        text: 'Mtoa huduma wako hajatoa jibu la wazi. Usilipe tena. Hifadhi kiungo hiki.',
      },
      failed: {
        title: 'Malipo hayakufanikiwa',
        text: 'Mtoa huduma wako anaripoti kuwa hakuna pesa iliyokatwa.',
      },
      refunding: {
        title: 'Pesa yako inarudishwa',
        text: 'Ankara hii haikuweza tena kupokea malipo yako yalipofika, kwa hiyo tunayarudisha yote.',
      },
      refunded: {
        title: 'Pesa yako imerudishwa',
        text: 'Ankara hii haikuweza tena kupokea malipo yako yalipofika, kwa hiyo tumeyarudisha yote.',
      },
    },
    checkAgain: 'Angalia tena',
    backToInvoice: 'Rudi kwenye ankara',
    missing: {title: 'Ankara haipatikani', text: 'Hakikisha kiungo ni kamili, au kiombe tena.'},
  },
};
