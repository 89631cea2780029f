import type {Transaction} from '@amps/core';
import {historyLines} from './history';

const made = (id: string, localTime: string, status = 'completed') =>
  ({id, status, createdAt: new Date(localTime).toISOString()}) as Transaction;

test('pending payments come first, and the rest fall under the phone’s own days', () => {
  const lines = historyLines([
    made('a', '2027-01-06T00:10'),
    made('b', '2027-01-05T23:50', 'failed'),
    made('c', '2027-01-05T09:00'),
    made('d', '2027-01-04T09:00', 'pending'),
  ]);
  expect(lines.map(line => line.key)).toEqual([
    'pending',
    'd',
    '2027-01-06',
    'a',
    '2027-01-05',
    'b',
    'c',
  ]);
});
