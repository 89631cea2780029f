import {
  ASSISTANT_DAILY_LIMIT,
  countryOf,
  localeOf,
  type AssistantReply,
  type AssistantRequest,
} from '@amps/core';
import {dateInZone} from '../../platform/calendar';
import type {Context} from '../../platform/context';
import {inTransaction, type Db} from '../../platform/database';
import {notFound} from '../../platform/problem';
import {newId} from '../../platform/random';
import {findBusiness} from '../business';
import {lockUser} from '../people';
import {readUsage, requireAllowance, spendAllowance} from './allowance';
import {answerIntent} from './answer';
import {findExchange, lastIntent, saveExchange} from './history';
import {languageOf} from './interpreter/language';
import {understand} from './understand';

/** A request is counted only together with its saved answer, so a failure costs nothing. */
export async function ask(
  ctx: Context,
  userId: string,
  request: AssistantRequest,
): Promise<AssistantReply> {
  const {text, clientId = newId()} = request;
  const key = {userId, clientId};
  const now = ctx.clock.now();
  const user = await ctx.db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(notFound);
  const {timeZone} = countryOf(user.country);
  const savedReply = async (db: Db): Promise<AssistantReply | null> => {
    const exchange = await findExchange(db, key);
    return (
      exchange && {
        ...exchange,
        requestsLeft: ASSISTANT_DAILY_LIMIT - (await readUsage(db, userId, now, timeZone)).used,
      }
    );
  };

  // Read first, so that a twin of this request that takes the last place is then found.
  const usage = await readUsage(ctx.db, userId, now, timeZone);
  const earlier = await savedReply(ctx.db);
  if (earlier) return earlier;
  requireAllowance(usage);

  const business = await findBusiness(ctx, userId);
  const language = languageOf(text, request.language ?? user.language);
  const setting = {
    language,
    locale: localeOf(language, user.country),
    currency: business?.currency ?? user.defaultCurrency,
    today: dateInZone(now, business?.timeZone ?? timeZone),
  };
  const previous = await lastIntent(ctx.db, userId, now, setting.currency);
  const intent = await understand(ctx, text, setting, previous);
  const answer = await answerIntent(ctx, business, intent, setting);

  return inTransaction(ctx.db, async tx => {
    await lockUser(tx, userId);
    const twin = await savedReply(tx);
    if (twin) return twin;
    const left = await spendAllowance(tx, userId, await readUsage(tx, userId, now, timeZone));
    const saved = await saveExchange(tx, key, {
      request: text,
      intent,
      currency: setting.currency,
      answer,
      now,
    });
    return {...saved, requestsLeft: left};
  });
}
