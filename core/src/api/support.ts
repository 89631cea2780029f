import {z} from 'zod';

/** Each is null unless the operator has set it. */
export const supportContactsSchema = z.object({
  phone: z.string().nullable(),
  email: z.string().nullable(),
  url: z.string().nullable(),
});
export type SupportContacts = z.infer<typeof supportContactsSchema>;
