import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: 'Réglages',
  profile: {edit: 'Modifier le profil', saved: 'Profil enregistré'},
  sections: {
    approval: 'Validation des paiements',
    access: 'Connexion',
    notifications: 'Notifications',
    language: 'Langue',
    account: 'Compte',
  },
  pin: {
    set: 'Créer un code PIN',
    setHint: 'Il est nécessaire pour envoyer de l’argent',
    change: 'Changer le code PIN',
    current: 'Saisissez votre code PIN actuel',
    changed: 'Code PIN modifié',
    forgot: 'Code PIN oublié',
    forgotHint: 'Utilisez votre code de récupération',
  },
  recovery: {
    title: 'Code de récupération',
    hint: 'Obtenez-en un nouveau. L’ancien ne marchera plus.',
    unsaved: 'Pas encore noté. Obtenez-en un nouveau et notez-le.',
    requiredTitle: 'Trop de codes PIN erronés',
    required:
      'Quelqu’un a tenté de deviner votre code PIN. Saisissez votre code de récupération avant d’utiliser un code PIN sur cet appareil.',
    use: 'Saisir le code de récupération',
  },
  biometrics: {
    label: 'Empreinte ou visage',
    hint: 'Validez vos paiements sans taper le code PIN',
    prompt: 'Activer l’empreinte ou le visage',
  },
  reset: {
    title: 'Code PIN oublié',
    intro:
      'Saisissez le code de récupération noté à la création de votre code PIN. Un code de connexion ne suffit pas, car un voleur pourrait avoir votre carte SIM.',
    lost: 'Vous l’avez perdu ? Contactez l’assistance Amps, qui vérifiera votre identité et vous en donnera un autre.',
    empty: 'Saisissez votre code de récupération',
    accepted: 'Code de récupération accepté',
    consequences:
      'Un nouveau code PIN déconnecte vos autres appareils et supprime les clés d’accès et la validation par empreinte ou visage. Vous pourrez recevoir de l’argent, mais ni en envoyer ni en retirer pendant 24 heures.',
    choose: 'Choisir un nouveau code PIN',
    keep: 'Garder mon code PIN',
    unknown:
      'Nous n’avons pas pu confirmer le changement. Si votre code de récupération est désormais refusé, le nouveau code PIN est actif : utilisez-le pour obtenir un nouveau code dans les réglages.',
  },
  freeze: {
    label: 'Geler les sorties d’argent',
    hint: 'Téléphone perdu ? Bloquez tous les paiements.',
    confirmTitle: 'Geler les sorties d’argent ?',
    confirm:
      'Personne ne pourra envoyer ni retirer d’argent de votre portefeuille avant le dégel. Vous pourrez toujours en recevoir.',
    action: 'Geler',
    frozenTitle: 'Votre portefeuille est gelé',
    frozen: 'Aucun argent ne peut en sortir. Vous pouvez toujours en recevoir.',
    unfreeze: 'Dégeler',
    unfreezeMessage: 'L’argent pourra de nouveau sortir de votre portefeuille.',
    unfrozen: 'Portefeuille dégelé',
  },
  hold: {
    title: 'Délai de sécurité',
    message:
      'Aucun envoi ni retrait avant le {{until}}. Vous pouvez toujours recevoir de l’argent.',
    cancellable:
      'Un appareil plus récent a créé le premier code PIN de votre portefeuille. Si ce n’était pas vous, supprimez ce code avant le {{until}}.',
    cancel: 'Ce n’était pas moi',
    remove: 'Supprimer le code PIN',
    confirmTitle: 'Supprimer ce code PIN ?',
    confirm:
      'Le code PIN est supprimé, et tous les appareils connectés après celui-ci sont déconnectés.',
    cancelled: 'Code PIN supprimé. Créez le vôtre maintenant.',
  },
  devices: {
    title: 'Appareils',
    hint: 'Voir où votre compte est ouvert',
    intro: 'Déconnectez tout appareil perdu ou inconnu.',
    unnamed: 'Appareil sans nom',
    current: 'Cet appareil',
    lastUsed: 'Utilisé {{age}}',
    since: 'Connecté le {{when}}',
    biometric: 'Peut valider par empreinte ou visage',
    signOut: 'Déconnecter',
    signOutNamed: 'Déconnecter {{device}}',
    signOutMessage: 'Il perd aussitôt l’accès à votre compte.',
    signedOut: 'Appareil déconnecté',
  },
  passkeys: {
    title: 'Clés d’accès',
    hint: 'Connectez-vous sans attendre de code',
    empty: 'Aucune clé d’accès',
    about:
      'Une clé d’accès vous connecte avec le verrouillage de l’écran, votre empreinte ou votre visage. Les codes marchent toujours.',
    unsupported:
      'Cet appareil ne peut pas créer de clé d’accès. Vous pouvez toujours vous connecter avec un code.',
    add: 'Ajouter une clé d’accès',
    added: 'Clé d’accès ajoutée',
    exists: 'Cet appareil a déjà une clé d’accès pour votre compte.',
    failed:
      'La clé d’accès n’a pas été créée. Vérifiez que l’écran de l’appareil a un verrouillage, puis réessayez.',
    addedOn: 'Ajoutée le {{when}}',
    removeNamed: 'Supprimer la clé d’accès de {{device}}',
    removeMessage: 'Elle ne permettra plus de vous connecter.',
    removed: 'Clé d’accès supprimée',
  },
  notices: {
    title: 'Était-ce vous ?',
    new_device: '{{device}} s’est connecté à votre compte.',
    first_pin_hold:
      '{{device}} a créé le premier code PIN de votre portefeuille. Aucun argent ne peut sortir pendant 24 heures.',
    pin_changed: '{{device}} a changé votre code PIN.',
    passkey_added: '{{device}} a ajouté une clé d’accès à votre compte.',
    frozen: '{{device}} a gelé votre portefeuille.',
    token_reused:
      'La connexion de {{device}} servait à deux endroits, Amps l’a donc fermée. Quelqu’un a pu la copier et consulter votre compte.',
    mine: 'Oui, c’était moi',
    review: 'Non, protéger mon compte',
  },
  signOut: 'Se déconnecter',
  support: {
    title: 'Assistance Amps',
    noApp: 'Aucune application de cet appareil ne peut ouvrir ce lien.',
  },
  deletion: {
    title: 'Supprimer le compte',
    removedTitle: 'Ce qui est supprimé',
    removed:
      'Votre profil, vos publications et vos photos. Les factures impayées sont annulées. Personne ne pourra reprendre votre identifiant, pas même vous.',
    keptTitle: 'Ce qui est conservé',
    kept: 'Vos paiements et l’identité de leur auteur, comme la loi l’exige. Les personnes avec qui vous avez échangé de l’argent gardent leurs reçus.',
    moneyTitle: 'Videz d’abord votre portefeuille',
    money:
      'Il vous reste {{amounts}}. Envoyez ou retirez cet argent. Si c’est impossible, l’assistance Amps peut vous le verser.',
    openWallet: 'Ouvrir le portefeuille',
    action: 'Supprimer mon compte',
    final: 'Cette action est définitive.',
    done: 'Votre compte est supprimé',
  },
  problems: {
    pin_required: 'Saisissez votre code PIN pour continuer.',
    recovery_required:
      'Trop de codes PIN erronés sont venus de nouveaux appareils. Choisissez « Code PIN oublié » et saisissez votre code de récupération.',
    wrong_recovery_code:
      'Ce n’est pas votre code de récupération. Vérifiez chaque caractère et réessayez.',
    frozen_by_operator: 'L’assistance Amps a gelé ce portefeuille. Contactez-la pour le dégeler.',
    hold_not_cancellable: 'Ce délai est terminé, ou ne peut pas être annulé depuis cet appareil.',
    first_pin_hold:
      'Votre code PIN est récent. Vous pourrez le faire après son délai de 24 heures.',
    older_device_protected:
      'Cela exclurait un appareil connecté avant celui-ci. Créez un code PIN, puis réessayez après son délai de 24 heures. Si cet appareil a été volé, contactez l’assistance Amps.',
    passkey_limit: 'Vous avez atteint le nombre maximal de clés d’accès. Supprimez-en une d’abord.',
    balance_not_zero:
      'Il reste de l’argent dans votre portefeuille. Envoyez-le ou retirez-le d’abord.',
    payment_pending: 'Un paiement est encore en attente. Réessayez quand il sera terminé.',
  },
};
