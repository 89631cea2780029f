import type {payments as english} from '../en/payments';

export const payments: typeof english = {
  titles: {
    transfer: 'Envoyer de l’argent',
    withdrawal: 'Retirer',
    return: 'Rembourser ce paiement',
    invoice_payment: 'Payer la facture',
    topup: 'Ajouter de l’argent',
  },
  summary: {
    transfer: '{{amount}} à {{name}}',
    withdrawal: 'Retrait de {{amount}} vers {{name}}',
    return: 'Remboursement de {{amount}} à {{name}}',
    invoice_payment: 'Facture de {{amount}} à {{name}}',
    topup: 'Dépôt de {{amount}} depuis {{name}}',
  },
  review: {
    fee: 'Frais',
    noFee: 'Aucun',
    balanceAfter: 'Nouveau solde',
    notEnough: 'Insuffisant',
    confirm: 'Confirmer',
    offline: 'Il faut une connexion pour payer. Rien n’a été envoyé.',
    notSaved:
      'Ce téléphone n’a pas pu enregistrer le paiement : rien n’a été envoyé. Libérez de l’espace et réessayez.',
    returnWarning: 'La totalité retourne à l’expéditeur. C’est définitif.',
    otherUnknown: 'Un paiement précédent n’est pas encore confirmé. Celui-ci est distinct.',
  },
  progress: {
    sending: 'Envoi…',
    unknown: 'En attente : vérification',
    unseen: 'Pas encore reçu par Amps',
    refused: 'Non envoyé',
    cancelled: 'Annulé',
  },
  progressHints: {
    sending: 'Si la connexion coupe, nous vérifierons ce qui s’est passé et vous le dirons.',
    unknown:
      'Sans réponse, nous ne savons pas encore si l’argent est parti. Ne payez pas une seconde fois. Nous continuons de vérifier, et votre portefeuille affichera le résultat.',
    offline:
      'Nous ne savons pas encore si l’argent est parti. Ne payez pas une seconde fois. Nous vérifierons dès le retour de la connexion, même si vous fermez l’application d’ici là.',
    unseen:
      'Aucun argent n’a bougé pour l’instant. Réessayez : ce paiement ne peut passer qu’une fois. Ou annulez-le, pour qu’il n’arrive pas en retard.',
    paid: 'Amps l’a reçu une seule fois. Le reçu donne les détails.',
    refused: 'Aucun argent n’a bougé.',
    cancelled: 'Aucun argent n’a bougé, et ce paiement ne peut plus passer.',
  },
  alreadyStarted: 'Vous avez déjà lancé ce même paiement. Rien de nouveau n’a été envoyé.',
  checkLater: 'Vérifier plus tard',
  sendAgain: 'Réessayer l’envoi',
  cancelPayment: 'Annuler le paiement',
  seeReceipt: 'Voir le reçu',
  goBack: 'Revenir',
  amount: {
    label: 'Montant',
    currency: 'Devise',
    paste: 'Coller',
    nothingToPaste: 'Il n’y a rien à coller.',
    available: 'Disponible {{amount}}',
    limit: 'Plafond\u00a0{{amount}}',
    left_one: 'Encore {{count}} paiement cette heure-ci',
    left_other: 'Encore {{count}} paiements cette heure-ci',
  },
  keys: {
    erase: 'Effacer',
    decimal: 'Séparateur décimal',
  },
  pin: {
    enter: 'Saisissez votre code PIN',
    entered: 'Code PIN, chiffres saisis : {{entered}} sur {{length}}',
    checking: 'Vérification du code PIN',
    forgot: 'Code PIN oublié ?',
    setUp: 'Créer votre code PIN',
    choose: 'Choisissez un code PIN à 6 chiffres',
    chooseHint: 'Il valide vos paiements. Amps ne vous le demandera jamais par appel ou SMS.',
    repeat: 'Saisissez-le encore une fois',
    repeatHint: 'Pour être sûr que c’est bien le code voulu.',
    mismatch: 'Les deux codes étaient différents. Recommencez.',
    triesLeft_one: '{{count}} essai avant un blocage de 30 minutes.',
    triesLeft_other: 'Il reste {{count}} essais.',
  },
  recovery: {
    title: 'Conservez votre code de récupération',
    why: 'Si vous oubliez votre code PIN, ce code permet d’en créer un autre. Il n’est affiché qu’une fois.',
    where: 'Notez-le sur papier, loin de ce téléphone. Ne le montrez à personne.',
    saved: 'Je l’ai noté',
    later: 'Me le rappeler plus tard',
    renew: 'Nouveau code de récupération',
    renewHint: 'L’ancien code ne fonctionnera plus.',
  },
  biometric: {
    offer: {
      face: 'Utiliser mon visage la prochaine fois',
      fingerprint: 'Utiliser mon empreinte la prochaine fois',
      other: 'Utiliser l’empreinte ou le visage la prochaine fois',
    },
    offerHint: 'Tout doigt ou visage enregistré sur ce téléphone pourra payer.',
    usePin: 'Utiliser le code PIN',
    failed:
      'L’empreinte ou le visage n’a pas fonctionné. Cela arrive quand on en ajoute un au téléphone.',
    enrolled: 'La validation biométrique est activée.',
    notEnrolled: 'La validation biométrique n’a pas été activée. Réessayez dans les réglages.',
  },
  blocks: {
    locked: 'Les paiements sont bloqués',
    lockedFor:
      'Code PIN erroné cinq fois. Réessayez dans {{countdown}} min. Votre argent est en sécurité et vous pouvez toujours en recevoir.',
    lockedAWhile: 'Code PIN erroné cinq fois. Le blocage dure 30 minutes.',
    frozen: 'Votre portefeuille est gelé',
    frozenHint: 'L’argent peut entrer, mais rien ne sort avant que vous le dégeliez.',
    operator: 'Amps a gelé votre portefeuille',
    operatorHint: 'L’argent peut entrer, mais rien ne sort. Contactez l’assistance.',
    hold: 'Envois suspendus par sécurité',
    holdHint:
      'Un nouveau code PIN a été créé. Les sorties reprendront le {{time}}. Vous pouvez toujours recevoir.',
    recovery: 'Votre code de récupération est requis',
    recoveryHint:
      'Trop de codes PIN erronés viennent de nouvelles connexions : ce téléphone ne peut plus en essayer.',
    useRecoveryCode: 'Utiliser le code de récupération',
    openSettings: 'Ouvrir les réglages',
  },
  problems: {
    pin_not_set: 'Créez d’abord un code PIN, dans votre portefeuille.',
    pin_already_set: 'Vous avez déjà un code PIN. Vous pouvez le changer dans les réglages.',
    weak_pin: 'Trop facile à deviner. Évitez les répétitions et les suites comme 111111 ou 123456.',
    wrong_pin_zero: 'Code PIN erroné. Les paiements sont bloqués 30 minutes.',
    wrong_pin_one: 'Code PIN erroné. {{count}} essai avant un blocage de 30 minutes.',
    wrong_pin_other: 'Code PIN erroné. Il reste {{count}} essais.',
    pin_locked: 'Trop de codes PIN erronés. Paiements bloqués jusqu’à {{lockedUntil}}.',
    bad_signature: 'L’empreinte ou le visage n’a pas pu valider. Utilisez votre code PIN.',
    insufficient_balance:
      'Solde insuffisant : vous avez {{available}}. Baissez le montant ou ajoutez de l’argent.',
    amount_limit: 'Le plafond par paiement est de {{limit}}. Baissez le montant.',
    hourly_limit:
      'Vous avez atteint le nombre de paiements permis par heure. Réessayez à {{retryAt}}.',
    balance_limit: 'Le portefeuille destinataire ne peut pas contenir autant. Baissez le montant.',
    self_transfer: 'Vous ne pouvez pas vous envoyer de l’argent. Choisissez une autre personne.',
    recipient_not_found: 'Cette personne n’a plus de compte Amps. Choisissez-en une autre.',
    key_reused:
      'Ceci entre en conflit avec un paiement précédent. Vérifiez votre historique, puis recommencez.',
    key_cancelled: 'Ce paiement a été annulé. Lancez-en un autre si vous voulez toujours payer.',
    frozen: 'Votre portefeuille est gelé : aucun argent ne peut sortir. Voyez les réglages.',
    security_hold:
      'Par sécurité, ceci est suspendu 24 heures après la création d’un code PIN. Votre portefeuille indique jusqu’à quand.',
    account_closed: 'Ce compte est fermé et ne peut plus payer.',
    not_returnable:
      'Ce paiement ne peut pas être remboursé. Il l’a peut-être déjà été : consultez son reçu.',
  },
};
