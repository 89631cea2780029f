import type {Call} from '@amps/core';
import {durationText, laterCall} from './progress';

it.each([
  [0, '0:00'],
  [75, '1:15'],
  [3599, '59:59'],
  [3675, '1:01:15'],
])('shows %i seconds as %s', (seconds, text) => {
  expect(durationText(seconds)).toBe(text);
});

it.each([
  ['ringing', 'active'],
  ['ringing', 'missed'],
  ['active', 'ended'],
])('settles on the later of %s and %s, in either order', (earlier, later) => {
  const [first, second] = [{state: earlier} as Call, {state: later} as Call];
  expect([laterCall(first, second), laterCall(second, first)]).toEqual([second, second]);
});
