import type {settings as english} from '../en/settings';

export const settings: typeof english = {
  title: 'Mipangilio',
  profile: {edit: 'Hariri wasifu', saved: 'Wasifu umehifadhiwa'},
  sections: {
    approval: 'Kuidhinisha malipo',
    access: 'Kuingia',
    notifications: 'Arifa',
    language: 'Lugha',
    account: 'Akaunti',
  },
  pin: {
    set: 'Weka PIN',
    setHint: 'Unaihitaji ili kutuma pesa',
    change: 'Badilisha PIN',
    current: 'Weka PIN yako ya sasa',
    changed: 'PIN imebadilishwa',
    forgot: 'Umesahau PIN',
    forgotHint: 'Tumia msimbo wako wa kurejesha',
  },
  recovery: {
    title: 'Msimbo wa kurejesha',
    hint: 'Pata mpya. Wa zamani hautafanya kazi tena.',
    unsaved: 'Bado haujahifadhiwa. Pata mpya na uuandike.',
    requiredTitle: 'PIN zisizo sahihi ni nyingi mno',
    required:
      'Mtu amekuwa akibahatisha PIN yako. Weka msimbo wako wa kurejesha kabla ya kutumia PIN kwenye kifaa hiki.',
    use: 'Weka msimbo wa kurejesha',
  },
  biometrics: {
    label: 'Alama ya kidole au uso',
    hint: 'Idhinisha malipo bila kuandika PIN',
    prompt: 'Washa alama ya kidole au uso',
  },
  reset: {
    title: 'Umesahau PIN',
    intro:
      'Weka msimbo wa kurejesha uliouhifadhi ulipoweka PIN. Msimbo wa kuingia hautoshi, kwa sababu mwizi anaweza kuwa na laini yako.',
    lost: 'Umeupoteza? Wasiliana na huduma kwa wateja ya Amps. Watathibitisha wewe ni nani na kukupa mpya.',
    empty: 'Weka msimbo wako wa kurejesha',
    accepted: 'Msimbo wa kurejesha umekubaliwa',
    consequences:
      'PIN mpya huondoa vifaa vyako vingine, funguo za siri na idhini ya kidole au uso. Utaweza kupokea pesa, lakini hutaweza kutuma wala kutoa kwa saa 24.',
    choose: 'Chagua PIN mpya',
    keep: 'Baki na PIN yangu',
    unknown:
      'Hatukuweza kuthibitisha badiliko. Msimbo wako wa kurejesha ukikataliwa sasa, PIN mpya imewekwa: itumie kupata msimbo mpya katika Mipangilio.',
  },
  freeze: {
    label: 'Zuia pesa kutoka',
    hint: 'Umepoteza simu? Simamisha malipo yote mara moja.',
    confirmTitle: 'Uzuie pesa kutoka?',
    confirm:
      'Hakuna atakayeweza kutuma wala kutoa pesa kwenye pochi yako hadi uondoe zuio. Bado utaweza kupokea pesa.',
    action: 'Zuia',
    frozenTitle: 'Pochi yako imezuiwa',
    frozen: 'Hakuna pesa inayoweza kutoka. Bado unaweza kupokea pesa.',
    unfreeze: 'Ondoa zuio',
    unfreezeMessage: 'Pesa zitaweza kutoka kwenye pochi yako tena.',
    unfrozen: 'Zuio limeondolewa',
  },
  hold: {
    title: 'Muda wa usalama',
    message: 'Huwezi kutuma wala kutoa pesa hadi {{until}}. Bado unaweza kupokea pesa.',
    cancellable:
      'Kifaa kipya kimeweka PIN ya kwanza kwenye pochi yako. Ikiwa si wewe, ondoa PIN hiyo kabla ya {{until}}.',
    cancel: 'Haikuwa mimi',
    remove: 'Ondoa PIN',
    confirmTitle: 'Uondoe PIN hiyo?',
    confirm: 'PIN itaondolewa, pamoja na kila kifaa kilichoingia baada ya hiki.',
    cancelled: 'PIN imeondolewa. Weka yako sasa.',
  },
  devices: {
    title: 'Vifaa',
    hint: 'Ona mahali ulipoingia',
    intro: 'Ondoa kifaa chochote ulichopoteza au usichokitambua.',
    unnamed: 'Kifaa kisicho na jina',
    current: 'Kifaa hiki',
    lastUsed: 'Kilitumika {{age}}',
    since: 'Kiliingia {{when}}',
    biometric: 'Kinaweza kuidhinisha kwa kidole au uso',
    signOut: 'Ondoa',
    signOutNamed: 'Ondoa {{device}}',
    signOutMessage: 'Hakitaweza kufikia akaunti yako kuanzia sasa.',
    signedOut: 'Kifaa kimeondolewa',
  },
  passkeys: {
    title: 'Funguo za siri',
    hint: 'Ingia bila kusubiri msimbo',
    empty: 'Bado huna funguo za siri',
    about:
      'Ufunguo wa siri hukuingiza kwa kifunga skrini, alama ya kidole au uso. Misimbo itaendelea kufanya kazi.',
    unsupported:
      'Kifaa hiki hakiwezi kuunda funguo za siri. Unaweza kuingia kwa msimbo wakati wowote.',
    add: 'Ongeza ufunguo wa siri',
    added: 'Ufunguo wa siri umeongezwa',
    exists: 'Kifaa hiki tayari kina ufunguo wa siri wa akaunti yako.',
    failed: 'Ufunguo wa siri haukuundwa. Hakikisha kifaa kina kifunga skrini, kisha ujaribu tena.',
    addedOn: 'Uliongezwa {{when}}',
    removeNamed: 'Ondoa ufunguo wa siri wa {{device}}',
    removeMessage: 'Hautaweza kukuingiza tena.',
    removed: 'Ufunguo wa siri umeondolewa',
  },
  notices: {
    title: 'Je, ni wewe?',
    new_device: '{{device}} kimeingia kwenye akaunti yako.',
    first_pin_hold:
      '{{device}} kimeweka PIN ya kwanza kwenye pochi yako. Hakuna pesa itakayotoka kwa saa 24.',
    pin_changed: '{{device}} kimebadilisha PIN yako.',
    passkey_added: '{{device}} kimeongeza ufunguo wa siri kwenye akaunti yako.',
    frozen: '{{device}} kimezuia pochi yako.',
    token_reused:
      'Kipindi cha kuingia cha {{device}} kilitumika mahali pawili, kwa hivyo Amps imekifunga. Huenda mtu alikinakili na kusoma akaunti yako.',
    mine: 'Ndiyo, ni mimi',
    review: 'Hapana, linda akaunti yangu',
  },
  signOut: 'Toka',
  support: {
    title: 'Huduma kwa wateja ya Amps',
    noApp: 'Hakuna programu kwenye kifaa hiki inayoweza kufungua hili.',
  },
  deletion: {
    title: 'Futa akaunti',
    removedTitle: 'Kinachofutwa',
    removed:
      'Wasifu, machapisho na picha zako. Ankara zisizolipwa zinabatilishwa. Hakuna atakayeweza kutumia jina lako la mtumiaji tena, hata wewe.',
    keptTitle: 'Kinachobaki',
    kept: 'Malipo yako na rekodi ya aliyeyafanya, kama sheria inavyotaka. Uliowalipa au waliokulipa wanabaki na risiti zao.',
    moneyTitle: 'Toa pesa zote kwanza',
    money:
      'Bado una {{amounts}}. Zitume au uzitoe. Ukishindwa, huduma kwa wateja ya Amps inaweza kukulipa.',
    openWallet: 'Fungua pochi',
    action: 'Futa akaunti yangu',
    final: 'Hatua hii haiwezi kutenduliwa.',
    done: 'Akaunti yako imefutwa',
  },
  problems: {
    pin_required: 'Weka PIN yako ili kuendelea.',
    recovery_required:
      'PIN nyingi mno zisizo sahihi zimetoka kwenye vifaa vipya. Chagua Umesahau PIN na uweke msimbo wako wa kurejesha.',
    wrong_recovery_code: 'Huo si msimbo wako wa kurejesha. Kagua kila herufi na ujaribu tena.',
    frozen_by_operator:
      'Huduma kwa wateja ya Amps imezuia pochi hii. Wasiliana nao ili kuondoa zuio.',
    hold_not_cancellable: 'Muda huu umeisha, au hauwezi kughairiwa kwenye kifaa hiki.',
    first_pin_hold: 'PIN yako ni mpya. Utaweza kufanya hivi baada ya saa 24 za usalama.',
    older_device_protected:
      'Hii ingeondoa kifaa kilichokuwepo kabla ya hiki. Weka PIN, kisha ujaribu tena baada ya saa 24 za usalama. Kifaa hicho kikiwa kimeibwa, wasiliana na huduma kwa wateja ya Amps.',
    passkey_limit: 'Umefikia kikomo cha funguo za siri. Ondoa mmoja kwanza.',
    balance_not_zero: 'Bado kuna pesa kwenye pochi yako. Zitume au uzitoe kwanza.',
    payment_pending: 'Kuna malipo yanayosubiri. Jaribu tena yakikamilika.',
  },
};
