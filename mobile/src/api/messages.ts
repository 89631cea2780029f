import {amountToText, type ProblemFacts} from '@amps/core';
import {currentLocale, i18n, textForKey} from '@i18n';
import {en} from '@i18n/en';
import {formatDeadline} from '@utils/dates';
import {ApiError} from './errors';

/** Each feature's strings hold the messages for its own codes. */
export function problemText(problem: ProblemFacts & {code: string}): string {
  const {code, currency, triesLeft, limitMinor, availableMinor, lockedUntil, retryAt} = problem;
  const money = (minor?: number): string | undefined =>
    currency && minor !== undefined ? amountToText(minor, currency, currentLocale()) : undefined;
  const values = {
    ...problem,
    count: triesLeft,
    limit: money(limitMinor) ?? problem.limit,
    available: money(availableMinor),
    lockedUntil: lockedUntil && formatDeadline(lockedUntil),
    retryAt: retryAt && formatDeadline(retryAt),
  };
  for (const feature of Object.keys(en)) {
    const text = textForKey(`${feature}:problems.${code}`, values);
    if (text) return text;
  }
  return i18n.t('unexpected');
}

export function errorText(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('unexpected');
  return error.problem ? problemText(error.problem) : i18n.t('noReply');
}
