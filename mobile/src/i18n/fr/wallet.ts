import type {wallet as english} from '../en/wallet';

export const wallet: typeof english = {
  title: 'Portefeuille',
  balance: {
    label: 'Solde · {{currency}}',
    hide: 'Masquer le solde',
    show: 'Afficher le solde',
    held: '{{amount}} de plus en cours de retrait',
    age: 'Mis à jour {{age}}',
  },
  actions: {
    send: 'Envoyer',
    add: 'Ajouter',
    withdraw: 'Retirer',
  },
  pinInvite: {
    title: 'Protégez votre argent par un code PIN',
    message:
      'Sans cela, quiconque tient votre téléphone pourrait en créer un et dépenser votre argent.',
    action: 'Créer un code PIN',
  },
  codeReminder: {
    message:
      'Votre code de récupération n’est pas encore noté. Il vous le faudra si vous oubliez votre code PIN.',
    action: 'Obtenir un nouveau code',
  },
  history: {
    title: 'Historique',
    open: 'Rechercher et filtrer l’historique',
    search: 'Nom ou référence',
    inProgress: 'En cours',
    empty: 'Aucun paiement',
    emptyHint: 'Ajoutez de l’argent, ou demandez qu’on vous en envoie à @{{handle}}.',
    noMatch: 'Aucun résultat',
    noMatchHint: 'Vérifiez l’orthographe ou élargissez les filtres.',
    filters: 'Filtres',
    filtersOn: 'Filtres ({{total}})',
    apply: 'Voir les résultats',
    clear: 'Effacer les filtres',
    type: 'Type',
    currency: 'Devise',
  },
  types: {
    transfer_out: 'Argent envoyé',
    transfer_in: 'Argent reçu',
    topup: 'Dépôts',
    withdrawal: 'Retraits',
    invoice_payment: 'Factures',
  },
  statement: {
    title: 'Relevé',
    hint: 'Un fichier CSV pour tableur, avec les soldes d’ouverture, courant et de clôture. Laissez les dates vides pour tout obtenir.',
    download: 'Exporter en CSV',
  },
  send: {
    title: 'Envoyer de l’argent',
    search: 'Pseudo ou numéro',
    recent: 'Récents',
    who: 'Qui payez-vous ?',
    whoHint: 'Cherchez son @pseudo ou son numéro complet.',
    nobody: 'Aucune personne trouvée',
    nobodyHint:
      'Vérifiez le pseudo ou saisissez le numéro entier. Cette personne doit avoir un compte Amps.',
    note: 'Note',
    notePlaceholder: 'C’est pour quoi ? (facultatif)',
    badNote: 'La note contient un caractère caché impossible à envoyer. Ressaisissez-la.',
    addMoney: 'Ajouter de l’argent d’abord',
    firstTime:
      'Vous n’avez jamais payé {{name}}. Vérifiez le nom : vous ne pourrez pas reprendre l’argent.',
    repeat: 'Vous avez déjà envoyé {{amount}} à {{name}} à {{time}}. Ce serait un second paiement.',
    otherCurrency: '{{name}} utilise {{theirs}} et recevra des {{currency}}, sans conversion.',
  },
  receipt: {
    title: 'Reçu',
    out: 'À {{name}}',
    in: 'De {{name}}',
    pendingTopup:
      'Validez la demande sur votre téléphone si elle s’affiche. L’argent arrive dès que votre opérateur confirme. Vous pouvez quitter cet écran.',
    pendingWithdrawal:
      'L’argent est mis de côté jusqu’à la confirmation de l’opérateur. En cas d’échec, il revient sur votre solde.',
    failedTopup: 'Rien n’a été ajouté à votre solde.',
    failedWithdrawal: 'L’argent est revenu sur votre solde.',
    saved: 'Ceci est la copie enregistrée sur votre téléphone. Son état a pu changer depuis.',
    copyReference: 'Copier la référence',
    pdf: 'Partager en PDF',
    qr: 'Code QR du lien de ce reçu',
    sendAgain: 'Envoyer à nouveau',
    return: 'Rembourser ce paiement',
    original: 'Voir le paiement d’origine',
    wrongPerson: 'Mauvais destinataire ? Demandez-lui de vous rembourser depuis son reçu.',
  },
  failures: {
    declined: 'La demande a été refusée.',
    insufficient_funds: 'Le compte mobile money n’a pas assez de fonds.',
    unknown_account: 'L’opérateur ne connaît pas ce compte. Vérifiez le numéro.',
    provider_limit: 'Le plafond de l’opérateur est dépassé. Essayez un montant plus petit.',
    provider_refused: 'L’opérateur a refusé. Réessayez plus tard.',
    closed_by_operator: 'Après examen, Amps l’a clos comme non payé.',
    refunded:
      'Votre opérateur a prélevé l’argent, mais Amps n’a pas pu l’ajouter : il est remboursé sur ce compte.',
  },
  check: {
    title: 'Vérifier un reçu',
    purpose:
      'Une capture ou un SMS peut être faux. Vérifiez que l’argent vous est parvenu avant de remettre la marchandise.',
    reference: 'Référence',
    hint: 'Saisissez-la, ou collez le reçu entier ou son lien.',
    unreadable: 'Saisissez une seule référence de 12 lettres et chiffres, comme 7K01-QX4M-9TZB.',
    submit: 'Vérifier',
    verdicts: {
      received: 'Cet argent vous est parvenu',
      pending: 'Pas encore : toujours en attente',
      failed: 'Ce paiement a échoué',
      reversed: 'Cet argent a été remboursé',
      sent_by_you: 'C’est vous qui avez payé',
      not_yours: 'Vous n’avez rien reçu sous cette référence',
    },
    advice: {
      received: 'Vérifiez aussi le montant et la date : un ancien reçu peut resservir.',
      pending: 'Attendez qu’il aboutisse avant de remettre quoi que ce soit.',
      failed: 'L’argent ne vous est pas parvenu.',
      reversed: 'Il vous est parvenu, puis a été remboursé à l’expéditeur.',
      sent_by_you: 'Ce n’est pas de l’argent qui vous a été versé.',
      not_yours: 'Vérifiez chaque caractère. S’ils sont justes, n’acceptez pas ce reçu.',
    },
  },
};
