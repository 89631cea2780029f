import type {calls as english} from '../en/calls';

export const calls: typeof english = {
  call: 'Piga simu',
  room: 'Simu na {{name}}',
  answer: 'Pokea',
  decline: 'Kataa',
  hangUp: 'Kata simu',
  callAgain: 'Piga tena',
  mute: 'Zima sauti',
  speaker: 'Spika',
  camera: 'Kamera',
  status: {
    calling: 'Inapiga…',
    ringing: 'Inaita…',
    incoming: 'Simu inaingia',
    connecting: 'Inaunganisha…',
    connected: 'Imeunganishwa',
    reconnecting: 'Inaunganisha tena…',
    ended: 'Simu imeisha',
    failed: 'Simu haikuunganishwa. Jaribu tena mahali penye mtandao mzuri.',
    noAnswer: 'Haikupokelewa',
    busy: 'Yuko kwenye simu nyingine',
    declined: 'Simu imekataliwa',
  },
  entry: {
    missed: 'Simu isiyopokelewa',
    declined: 'Simu iliyokataliwa',
    incoming: 'Simu iliyoingia',
    outgoing: 'Simu iliyopigwa',
  },
  denied: {
    microphone: 'Amps inahitaji maikrofoni',
    camera: 'Amps inahitaji kamera kwa video',
    onPhone: 'Iruhusu kwenye mipangilio ya simu yako, kisha ujaribu tena.',
    inBrowser:
      'Iruhusu kwenye mipangilio ya tovuti hii, kando ya upau wa anwani, kisha ujaribu tena.',
    openSettings: 'Fungua Mipangilio',
  },
  problems: {already_in_call: 'Tayari uko kwenye simu. Ikate, kisha ujaribu tena.'},
};
