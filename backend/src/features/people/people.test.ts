import {describe, expect, it} from 'vitest';
import {useTestServer, type TestUser} from '../../../test';
import {HOUR} from '../../platform/clock';

const server = useTestServer();
const signUp = (options = {}) => server.signUp({pin: false, ...options});
const search = (user: TestUser, text: string) =>
  user.get(`/users/search?q=${encodeURIComponent(text)}`);
const found = async (user: TestUser, text: string) =>
  (await search(user, text)).body.items.map(({handle}: {handle: string}) => handle);

describe('profiles', () => {
  it('take their currency from the country, and tidy what was typed', async () => {
    const user = await signUp({displayName: '  Ọlá   Adé ', handle: '@Ola_1', country: 'sn'});
    expect(await user.ok('GET', '/me')).toMatchObject({
      displayName: 'Ọlá Adé',
      handle: 'ola_1',
      defaultCurrency: 'XOF',
    });
  });

  it('give a handle to one person, whatever its case, and none that poses as Amps', async () => {
    const users = await Promise.all([signUp(), signUp(), signUp()]);
    const claim = (user: TestUser, handle: string) =>
      user.put('/me', {displayName: 'Kofi', handle, country: 'GH'});
    const replies = await Promise.all(
      ['kofi', 'KOFI', 'Kofi'].map((handle, index) => claim(users[index]!, handle)),
    );

    expect(replies.map(({status}) => status).sort()).toEqual([200, 409, 409]);
    expect((await claim(users[0], 'Amps_Support')).body.code).toBe('handle_taken');
    for (const handle of ['ab', 'a'.repeat(21), 'kо̄fi', 'ko fi'])
      expect((await claim(users[0], handle)).body.code).toBe('invalid_request');
  });

  it('show others no full number or e-mail', async () => {
    const [viewer, byPhone, byEmail] = await Promise.all([
      signUp(),
      signUp(),
      signUp({identifier: 'esi@example.com'}),
    ]);
    const {text, body} = await viewer.get(`/users/${byPhone.id}`);
    expect(body.maskedPhone).toContain(byPhone.profile.phone!.slice(-3));
    expect(text).not.toContain(byPhone.profile.phone!.slice(-7));
    expect((await viewer.get(`/users/${byEmail.id}`)).text).not.toContain('example.com');
  });
});

describe('search', () => {
  it('finds the start of a handle, and treats wildcards as text', async () => {
    const [viewer] = await Promise.all(
      ['zuri_0', 'zuri_b', 'zurixa'].map(handle => signUp({handle})),
    );
    expect(await found(viewer!, '@ZURI')).toEqual(['zuri_b', 'zurixa']);
    expect(await found(viewer!, 'zuri_')).toEqual(['zuri_b']);
    expect(await found(viewer!, '%')).toEqual([]);
  });

  it('finds a number only when it is whole', async () => {
    const [viewer] = await Promise.all([
      signUp(),
      signUp({identifier: '+2348051112233', handle: 'tunde'}),
    ]);
    expect(await found(viewer, '0805 111 2233')).toEqual(['tunde']);
    expect(await found(viewer, '0805111223')).toEqual([]);
  });

  it('allows each user 60 numbers an hour', async () => {
    const [viewer, other] = await Promise.all([signUp(), signUp()]);
    const replies = await Promise.all(
      Array.from({length: 62}, (_, index) => search(viewer, `+234805222${1000 + index}`)),
    );
    expect(replies.filter(({status}) => status === 429)).toHaveLength(2);
    expect((await search(viewer, 'tunde')).status).toBe(200);
    expect((await search(other, '+2348052221000')).status).toBe(200);
    server.clock.advance(HOUR);
    expect((await search(viewer, '+2348052221000')).status).toBe(200);
  });
});
