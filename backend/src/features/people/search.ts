import {phoneFromText, type Person} from '@amps/core';
import {HOUR} from '../../platform/clock';
import type {Context} from '../../platform/context';
import {spendRateLimit} from '../../platform/rate-limit';
import {readUser, toPerson} from './views';

const PHONE_SEARCHES = {name: 'phone-search', max: 60, windowMs: HOUR};
const MAX_RESULTS = 20;

/** A whole phone number, or the start of a handle. */
export async function searchPeople(ctx: Context, userId: string, text: string): Promise<Person[]> {
  const phone = phoneFromText(text, (await readUser(ctx.db, userId)).country);
  const handle = text.replace(/^@/, '').toLowerCase();
  if (phone) await spendRateLimit(ctx, PHONE_SEARCHES, userId);
  else if (!/^\w+$/.test(handle)) return [];
  const rows = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where(({and, eb}) =>
      phone
        ? eb('phone', '=', phone)
        : and([eb('handle', '>=', handle), eb('handle', '<', `${handle}~`)]),
    )
    .where('handle', 'is not', null)
    .where('deletedAt', 'is', null)
    .where('id', '!=', userId)
    .orderBy('handle')
    .limit(MAX_RESULTS)
    .execute();
  return rows.map(toPerson);
}
