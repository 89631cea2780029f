import {supportContactsSchema} from '@amps/core';
import {z} from 'zod';
import type {Feature} from '../../platform/feature';
import {readSettings} from '../../platform/settings';

const schema = z.object({
  AMPS_SUPPORT_PHONE: z
    .string()
    .trim()
    .regex(/^\+?[\d(][\d ()-]{1,23}\d$/, 'must be a phone number or a short code')
    .optional(),
  AMPS_SUPPORT_EMAIL: z.email('must be an e-mail address').optional(),
  AMPS_SUPPORT_URL: z.url({protocol: /^https$/, error: 'must be an https address'}).optional(),
});

const settings = (): typeof schema => schema;

export const support: Feature = {
  name: 'support',
  settings,
  routes(api, ctx) {
    const values = readSettings(settings, ctx.config);
    const contacts = {
      phone: values.AMPS_SUPPORT_PHONE ?? null,
      email: values.AMPS_SUPPORT_EMAIL ?? null,
      url: values.AMPS_SUPPORT_URL ?? null,
    };

    api.addHook('onListen', async () => {
      if (ctx.config.sandbox || Object.values(contacts).some(Boolean)) return;
      ctx.log.warn({settings: Object.keys(schema.shape)}, 'users have no way to contact support');
    });

    // Public, since those who cannot sign in need it most.
    api.get(
      '/support',
      {
        config: {access: 'public'},
        schema: {summary: 'How to reach support', response: {200: supportContactsSchema}},
      },
      () => contacts,
    );
  },
};
