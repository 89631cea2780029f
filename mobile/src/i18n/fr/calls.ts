import type {calls as english} from '../en/calls';

export const calls: typeof english = {
  call: 'Appeler',
  room: 'Appel avec {{name}}',
  answer: 'Répondre',
  decline: 'Refuser',
  hangUp: 'Raccrocher',
  callAgain: 'Rappeler',
  mute: 'Muet',
  speaker: 'Haut-parleur',
  camera: 'Caméra',
  status: {
    calling: 'Appel…',
    ringing: 'Ça sonne…',
    incoming: 'Appel entrant',
    connecting: 'Connexion…',
    connected: 'En ligne',
    reconnecting: 'Reconnexion…',
    ended: 'Appel terminé',
    failed: 'L’appel n’a pas abouti. Réessayez là où le réseau est meilleur.',
    noAnswer: 'Pas de réponse',
    busy: 'Déjà en ligne',
    declined: 'Appel refusé',
  },
  entry: {
    missed: 'Appel manqué',
    declined: 'Appel refusé',
    incoming: 'Appel entrant',
    outgoing: 'Appel sortant',
  },
  denied: {
    microphone: 'Amps a besoin du micro',
    camera: 'Amps a besoin de la caméra pour la vidéo',
    onPhone: 'Donnez l’autorisation dans les réglages du téléphone, puis réessayez.',
    inBrowser:
      'Donnez l’autorisation dans les réglages du site, près de la barre d’adresse, puis réessayez.',
    openSettings: 'Ouvrir les réglages',
  },
  problems: {already_in_call: 'Vous êtes déjà en ligne. Raccrochez, puis réessayez.'},
};
