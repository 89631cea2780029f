import type {notifications as english} from '../en/notifications';

export const notifications: typeof english = {
  topics: {messages: 'Messages', calls: 'Appels', money: 'Argent', security: 'Sécurité'},
  onlyWhileOpen:
    'Les notifications n’arrivent que lorsque Amps est ouvert. Les alertes de sécurité sont toujours actives.',
  blocked: 'Les notifications d’Amps sont désactivées sur cet appareil.',
  openSettings: 'Ouvrir les réglages',
  incomingCall: 'Appel entrant',
  money: {
    received: 'Vous avez reçu {{amount}}',
    from: 'De {{name}}',
    added: 'Dépôt de {{amount}} effectué',
    addFailed: 'Le dépôt de {{amount}} a échoué',
    withdrawn: 'Retrait de {{amount}} effectué',
    withdrawalFailed: 'Le retrait de {{amount}} a échoué',
    seeReceipt: 'Ouvrez le reçu pour les détails.',
  },
  security: {
    new_device: 'Nouvelle connexion à votre compte',
    first_pin_hold: 'Un code PIN a été créé sur un autre appareil',
    pin_changed: 'Votre code PIN a été modifié',
    passkey_added: 'Une clé d’accès a été ajoutée',
    frozen: 'Votre portefeuille a été gelé',
    token_reused: 'Une connexion servait à deux endroits et a été fermée',
    notYou: 'Si ce n’était pas vous, ouvrez les réglages maintenant.',
  },
  problems: {},
};
