import type {notifications as english} from '../en/notifications';

export const notifications: typeof english = {
  topics: {messages: 'Ujumbe', calls: 'Simu', money: 'Pesa', security: 'Usalama'},
  onlyWhileOpen:
    'Arifa hufika tu Amps ikiwa imefunguliwa. Arifa za usalama zimewashwa kila wakati.',
  blocked: 'Arifa za Amps zimezimwa kwenye kifaa hiki.',
  openSettings: 'Fungua mipangilio',
  incomingCall: 'Simu inaingia',
  money: {
    received: 'Umepokea {{amount}}',
    from: 'Kutoka kwa {{name}}',
    added: '{{amount}} zimeongezwa kwenye pochi yako',
    addFailed: '{{amount}} hazikuongezwa',
    withdrawn: 'Utoaji wa {{amount}} umekamilika',
    withdrawalFailed: 'Utoaji wa {{amount}} umeshindikana',
    seeReceipt: 'Fungua risiti kwa maelezo.',
  },
  security: {
    new_device: 'Kifaa kipya kimeingia kwenye akaunti yako',
    first_pin_hold: 'PIN imewekwa kwenye kifaa kingine',
    pin_changed: 'PIN yako imebadilishwa',
    passkey_added: 'Ufunguo wa siri umeongezwa',
    frozen: 'Pochi yako imesimamishwa',
    token_reused: 'Kipindi cha kuingia kilitumika mahali pawili, na kimefungwa',
    notYou: 'Ikiwa si wewe, fungua Mipangilio sasa.',
  },
  problems: {},
};
