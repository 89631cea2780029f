import {randomUUID} from 'node:crypto';
import {expect, test} from 'vitest';
import {Model} from '.';
import {TestClock} from '../../clock';
import {submit, type Order} from '../messages';

const terms = {userId: 'payer', currency: 'NGN'};

test.each([
  [['completed', 'insufficient_balance'], true, 4_000],
  [['insufficient_balance', 'completed'], true, 3_000],
  [['completed', 'completed'], false, 10_000],
  [['insufficient_balance', 'insufficient_balance'], false, 10_000],
])('6,000 and 7,000 racing from 10,000 may end as %j: %s', (outcomes, isExplained, left) => {
  const model = new Model(new TestClock());
  const topUp: Order = {
    ...terms,
    action: 'topup',
    key: 'first',
    amountMinor: 10_000,
    verdict: 'completes',
  };
  model.answer(submit(topUp));
  model.money.hear(topUp);

  const race = [6_000, 7_000].map((amountMinor, index) => ({
    message: submit({
      ...terms,
      action: 'transfer',
      key: randomUUID(),
      payeeId: 'payee',
      amountMinor,
    }),
    outcome: outcomes[index]!,
  }));
  expect(model.explain(race)).toBe(isExplained);
  expect(model.money.available('payer', 'NGN')).toBe(left);
});
