import type {ProblemDocument, Transaction} from '@amps/core';
import {lockCountdown} from './blocks';
import {advance, newerOf, outcomeOfProblem} from './progress';

const problem = (code: string, final?: boolean) => ({code, final}) as ProblemDocument;
const withStatus = (status: Transaction['status']) => ({status}) as Transaction;

test.each(['wrong_pin', 'unauthorized', 'rate_limited', 'not_found', 'busy'])(
  '%s does not end an unknown outcome',
  code => expect(outcomeOfProblem(problem(code))).toBeNull(),
);

test('a stored refusal or cancel does', () => {
  expect(outcomeOfProblem(problem('insufficient_balance', true))?.state).toBe('refused');
  expect(outcomeOfProblem(problem('key_cancelled', true))?.state).toBe('cancelled');
});

test('a slow look-up undoes neither an outcome nor a second attempt', () => {
  const paid = {state: 'paid', transaction: withStatus('completed')} as const;
  expect(advance(paid, {state: 'unseen'})).toBe(paid);
  expect(advance(paid, {state: 'unknown'})).toBe(paid);
  expect(advance({state: 'sending'}, {state: 'unseen'}).state).toBe('sending');
  expect(advance({state: 'unknown'}, {state: 'unseen'}).state).toBe('unseen');
});

test('a status never goes back', () => {
  expect(newerOf(withStatus('completed'), withStatus('pending')).status).toBe('completed');
  expect(newerOf(withStatus('reversed'), withStatus('completed')).status).toBe('reversed');
  expect(newerOf(withStatus('pending'), withStatus('failed')).status).toBe('failed');
});

test('the lock countdown stays within 30 minutes on a phone with a wrong clock', () => {
  const until = '2027-01-06T10:30:00Z';
  const at = (time: string) => lockCountdown(until, Date.parse(`2027-01-06T${time}Z`));
  expect([at('10:28:55'), at('07:00:00'), at('10:30:00')]).toEqual(['1:05', '30:00', null]);
});
