import type {Language} from '@amps/core';

/** Each text keeps to the GSM alphabet, so that it costs one SMS. */
export const CODE_MESSAGES: Record<Language, {subject: string; text: (code: string) => string}> = {
  en: {
    subject: 'Your Amps sign-in code',
    text: code =>
      `${code} is your Amps code. It lasts 5 minutes. Never share it: Amps will not ask you for it.`,
  },
  fr: {
    subject: 'Votre code de connexion Amps',
    text: code =>
      `${code} est votre code Amps. Il dure 5 minutes. Ne le donnez à personne : Amps ne le demande jamais.`,
  },
  sw: {
    subject: 'Msimbo wako wa kuingia Amps',
    text: code =>
      `${code} ni msimbo wako wa Amps. Unadumu dakika 5. Usimpe mtu yeyote: Amps haitakuuliza kamwe.`,
  },
};
