import type {auth as english} from '../en/auth';

export const auth: typeof english = {
  welcome: {
    title: 'Piga gumzo, lipa na uendeshe biashara',
    country: 'Nchi',
    identifier: 'Namba ya simu au barua pepe',
    hint: 'Tutakutumia msimbo wa tarakimu 6.',
    missing: 'Weka namba yako ya simu au barua pepe.',
    needsCountry: 'Chagua nchi ya namba yako.',
    passkey: 'Ingia kwa ufunguo wa siri',
    suggestion: 'Ulimaanisha {{phone}}? Namba za nchi hii zimebadilika.',
    limited: 'Msimbo uliokufikia ndani ya dakika 5 zilizopita bado unaweza kufanya kazi.',
    haveCode: 'Nina msimbo',
    signedOut: 'Umetolewa kwenye akaunti. Ingia tena ili kuendelea.',
    language: 'Lugha',
  },
  code: {
    title: 'Weka msimbo wako',
    sentTo: 'Tumetuma msimbo wa tarakimu 6 kwa {{identifier}}.',
    label: 'Msimbo',
    sandbox: 'Haya ni majaribio, kwa hiyo hakuna kinachotumwa. Tumia {{code}}.',
    resend: 'Tuma msimbo mpya',
    resendIn: 'Msimbo mpya baada ya sekunde {{seconds}}',
    resent: 'Msimbo mpya umetumwa',
  },
  profile: {
    title: 'Weka wasifu wako',
    purpose: 'Hivi ndivyo wengine watakuona.',
    name: 'Jina lako',
    handle: 'Jina la mtumiaji',
    handleHint: 'Watu wanaweza kukupata kwa jina hili.',
    handleRule: 'Tumia herufi (a hadi z), tarakimu au mistari ya chini 3 hadi 20.',
    country: 'Nchi',
    currency: 'Pochi yako itatumia {{currency}}.',
    photo: 'Picha (si lazima)',
    otherAccount: 'Tumia namba nyingine',
  },
  passkeyAddress: {
    message:
      'Vivinjari huruhusu funguo za siri kwenye anwani yenye jina pekee. Fungua {{address}} kisha uingie huko.',
    open: 'Fungua anwani hiyo',
  },
  signOut: {
    title: 'Utoke kwenye akaunti?',
    message: 'Utahitaji msimbo mpya ili kuingia tena.',
    unsent_one: 'Kitu {{count}} bado hakijatumwa. Kitapotea ukitoka sasa.',
    unsent_other: 'Vitu {{count}} bado havijatumwa. Vitapotea ukitoka sasa.',
    confirm: 'Toka',
  },
  problems: {
    bad_passkey: 'Ufunguo wa siri haukufanya kazi. Ingia kwa msimbo.',
    channel_unavailable:
      'Hatuwezi kutuma msimbo huko. Tumia barua pepe badala ya namba, au kinyume chake.',
    code_not_sent: 'Msimbo haukuweza kutumwa. Jaribu tena baada ya muda mfupi.',
    invalid_identifier: 'Weka namba ya simu ya mkononi ya nchi uliyochagua, au barua pepe.',
    wrong_code: 'Msimbo huo si sahihi au umeisha muda. Ukague, au uombe mpya.',
    handle_taken: 'Jina hili tayari linatumika. Jaribu lingine.',
    profile_required: 'Weka wasifu wako kwanza.',
  },
};
