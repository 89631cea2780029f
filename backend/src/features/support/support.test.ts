import {describe, expect, it} from 'vitest';
import {support} from '.';
import {useTestServer} from '../../../test';
import {useLiveSettings} from '../../../test/live';
import {checkSettings} from '../../platform/settings';

const {secrets, senders} = await useLiveSettings();

describe('with contacts', () => {
  const server = useTestServer({
    env: {AMPS_SUPPORT_PHONE: '+234 700 123 4567', AMPS_SUPPORT_URL: 'https://amps.example/help'},
  });

  it('gives them to someone who is not signed in', async () => {
    expect(await server.anonymous.ok('GET', '/support')).toEqual({
      phone: '+234 700 123 4567',
      email: null,
      url: 'https://amps.example/help',
    });
  });
});

describe('with none', () => {
  const server = useTestServer({sandbox: false, env: {...secrets, ...senders}});

  it('starts in live mode', async () => {
    expect(await server.anonymous.ok('GET', '/support')).toEqual({
      phone: null,
      email: null,
      url: null,
    });
  });
});

it.each([
  ['AMPS_SUPPORT_PHONE', 'call us'],
  ['AMPS_SUPPORT_EMAIL', 'help@'],
  ['AMPS_SUPPORT_URL', 'javascript:alert(1)'],
  ['AMPS_SUPPORT_URL', 'http://amps.example'],
])('refuses %s=%s by name', (name, value) => {
  expect(() => checkSettings([support.settings!], false, {[name]: value})).toThrow(
    `${name}: must be`,
  );
});
