import {describe, expect, it} from 'vitest';
import {useTestServer} from '../../../test';
import {uploadTestImage} from '../../../test/images';
import {useLiveSettings} from '../../../test/live';

const {secrets, senders} = await useLiveSettings();

describe('the sandbox', () => {
  const server = useTestServer();

  it("gives a page's headers to whatever a browser may show, and to nothing else", async () => {
    const user = await server.signUp({pin: false});
    const image = await uploadTestImage(user);
    for (const path of ['/health', '/pay/unknown', '/nowhere', image.url]) {
      expect(Object.fromEntries((await user.get(path)).headers), path).toMatchObject({
        'content-security-policy': expect.stringContaining("default-src 'none'"),
        'referrer-policy': 'no-referrer',
        'x-content-type-options': 'nosniff',
      });
    }
    const {headers} = await user.get('/wallet');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect([...headers.keys()].filter(name => /policy|security/.test(name))).toEqual([]);
  });
});

describe('a live server', () => {
  const server = useTestServer({sandbox: false, env: {...secrets, ...senders}});

  it.each(['/health', '/wallet'])('insists on HTTPS in its reply to %s', async path => {
    const {headers} = await server.anonymous.get(path);
    expect(headers.get('strict-transport-security')).toBe('max-age=31536000; includeSubDomains');
  });
});
