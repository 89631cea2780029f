import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  welcome: {
    title: 'Discutez, payez et gérez votre activité',
    country: 'Pays',
    identifier: 'Numéro de téléphone ou e-mail',
    hint: 'Nous vous enverrons un code à 6 chiffres.',
    missing: 'Saisissez votre numéro de téléphone ou votre e-mail.',
    needsCountry: 'Choisissez le pays de votre numéro.',
    passkey: 'Utiliser une clé d’accès',
    suggestion: 'Vouliez-vous dire {{phone}} ? La numérotation de ce pays a changé.',
    limited: 'Un code reçu ces 5 dernières minutes peut encore fonctionner.',
    haveCode: 'J’ai un code',
    signedOut: 'Votre session a pris fin. Reconnectez-vous pour continuer.',
    language: 'Langue',
  },
  code: {
    title: 'Saisissez votre code',
    sentTo: 'Nous avons envoyé un code à 6 chiffres à {{identifier}}.',
    label: 'Code',
    sandbox: 'En mode test, rien n’est envoyé. Utilisez {{code}}.',
    resend: 'Envoyer un nouveau code',
    resendIn: 'Nouveau code dans {{seconds}} s',
    resent: 'Nouveau code envoyé',
  },
  profile: {
    title: 'Créez votre profil',
    purpose: 'Les autres vous verront ainsi.',
    name: 'Votre nom',
    handle: 'Pseudo',
    handleHint: 'Il permet de vous trouver.',
    handleRule: 'Utilisez 3 à 20 lettres sans accent, chiffres ou tirets bas.',
    country: 'Pays',
    currency: 'Votre portefeuille sera en {{currency}}.',
    photo: 'Photo (facultative)',
    otherAccount: 'Utiliser un autre numéro',
  },
  passkeyAddress: {
    message:
      'Les navigateurs n’acceptent les clés d’accès que sur une adresse nommée. Ouvrez {{address}} et connectez-vous.',
    open: 'Ouvrir cette adresse',
  },
  signOut: {
    title: 'Se déconnecter ?',
    message: 'Il vous faudra un nouveau code pour vous reconnecter.',
    unsent_one:
      '{{count}} élément n’a pas encore été envoyé. Il sera perdu si vous vous déconnectez.',
    unsent_other:
      '{{count}} éléments n’ont pas encore été envoyés. Ils seront perdus si vous vous déconnectez.',
    confirm: 'Se déconnecter',
  },
  problems: {
    bad_passkey: 'La clé d’accès n’a pas fonctionné. Connectez-vous avec un code.',
    channel_unavailable:
      'Nous ne pouvons pas y envoyer de code. Utilisez un e-mail au lieu d’un numéro, ou l’inverse.',
    code_not_sent: 'Le code n’a pas pu être envoyé. Réessayez dans un instant.',
    invalid_identifier: 'Saisissez un numéro de mobile du pays choisi, ou une adresse e-mail.',
    wrong_code: 'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un nouveau.',
    handle_taken: 'Ce pseudo est déjà pris. Essayez-en un autre.',
    profile_required: 'Créez d’abord votre profil.',
  },
};
