import type {funding as english} from '../en/funding';

export const funding: typeof english = {
  topup: {
    title: 'Ajouter de l’argent',
    account: 'Payer depuis',
    next: 'Validez la demande sur ce téléphone',
  },
  withdrawal: {
    title: 'Retirer',
    account: 'Retirer vers',
    next: 'Mis de côté, et rendu en cas d’échec',
  },
  next: 'Ensuite',
  chooseAccount: 'Choisir un compte',
  anotherAccount: 'Autre compte',
  useAccount: 'Utiliser ce compte',
  forget: 'Supprimer {{account}}',
  kinds: {mobile_money: 'Mobile money', bank: 'Compte bancaire'},
  sources: {
    own: 'Votre numéro',
    payout: 'Compte de versement de votre entreprise',
    saved: 'Déjà utilisé',
  },
  fields: {
    kind: 'Type de compte',
    phone: 'Numéro mobile money',
    bankName: 'Banque',
    bankNameRule: 'Saisissez le nom de la banque, de 2 à 80 caractères, sans $.',
    accountNumber: 'Numéro de compte',
    accountNumberRule: 'Un numéro de compte comporte de 5 à 34 lettres ou chiffres.',
    accountName: 'Nom du titulaire',
    accountNameRule: 'Saisissez le nom du titulaire, de 2 à 80 caractères, sans $.',
    bankCode: 'Code banque',
    bankCodeHint: 'Facultatif : code banque, guichet ou SWIFT',
    bankCodeRule: 'Un code banque comporte au plus 15 lettres ou chiffres.',
  },
  holder: {
    notFound: 'L’opérateur ne connaît pas ce compte. Vérifiez le numéro.',
    unavailable:
      'Nous n’avons pas pu vérifier le titulaire. Contrôlez le numéro avant de confirmer.',
  },
  sandbox: {
    title: 'Numéros de test',
    numbers:
      'Tout numéro fonctionne. Terminez-le par 0001 pour un refus, 0002, 0003 ou 0004 pour une confirmation tardive ou répétée, 0005 pour un montant erroné, ou 0006 pour rester en attente.',
  },
  problems: {
    no_provider:
      'Les dépôts et les retraits sont désactivés en {{currency}}, car aucun opérateur mobile money n’est raccordé. Vous pouvez toujours envoyer et recevoir.',
    amount_step: 'L’opérateur n’accepte que des multiples de {{limit}}.',
    amount_below_minimum: 'L’opérateur accepte {{limit}} au minimum.',
    amount_above_maximum: 'L’opérateur accepte au plus {{limit}} à la fois.',
    bank_payouts_off:
      'Cette devise ne peut pas être versée sur un compte bancaire. Utilisez un numéro mobile money.',
    invalid_phone:
      'Saisissez un numéro de mobile. Pour un autre pays, commencez par + et son indicatif.',
    too_many_pending:
      'Trop de dépôts sont restés impayés depuis une heure. Validez ceux en attente ou réessayez plus tard.',
  },
};
