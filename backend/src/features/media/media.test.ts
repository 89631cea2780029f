import {IMAGE_LIMITS, type Media} from '@amps/core';
import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import {crc32} from 'node:zlib';
import sharp from 'sharp';
import {beforeAll, describe, expect, test} from 'vitest';
import {useTestServer, type TestUser} from '../../../test';
import {plainImage, postImage, uploadTestImage} from '../../../test/images';
import {DAY, HOUR} from '../../platform/clock';
import {inTransaction} from '../../platform/database';
import {setAttachments} from '.';

const server = useTestServer();
let ama: TestUser, kofi: TestUser, esi: TestUser;
const signUp = () => server.signUp({pin: false});
beforeAll(async () => void ([ama, kofi, esi] = [await signUp(), await signUp(), await signUp()]));

async function download({url}: Media, size = 'full') {
  const headers = {authorization: `Bearer ${ama.tokens!.accessToken}`};
  const response = await fetch(`${server.url}${url}?size=${size}`, {headers});
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  return Buffer.from(await response.arrayBuffer());
}

/** Each channel as on or off, since JPEG shifts colours a little. */
async function colourAt(image: Buffer, left: number, top: number) {
  const pixel = await sharp(image).extract({left, top, width: 1, height: 1}).raw().toBuffer();
  return [...pixel].map(channel => Math.round(channel / 255));
}

const filesOf = ({id}: Media) =>
  readdirSync(join(server.dataDir, 'media'), {recursive: true}).filter(path => path.includes(id));
const statuses = ({url}: Media) =>
  Promise.all([ama, kofi, esi].map(async user => (await user.get(url)).status));

function attach(
  subject: string,
  images: Media[],
  audience: Parameters<typeof setAttachments>[1]['audience'],
) {
  const mediaIds = images.map(({id}) => id);
  return inTransaction(server.ctx.db, tx =>
    setAttachments(tx, {ownerId: ama.id, subject, mediaIds, audience, now: server.clock.now()}),
  );
}

describe('uploading', () => {
  test('a rotated photo comes out upright, at 1,600 px, without its location', async () => {
    const leftHalf = await plainImage(1200, 1200, 'blue').png().toBuffer();
    const photo = await plainImage(2400, 1200)
      .composite([{input: leftHalf, left: 0, top: 0}])
      .withMetadata({orientation: 6})
      .withExifMerge({
        IFD0: {Make: 'CheapPhone'},
        IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '5/1 33/1 0/1'},
      })
      .jpeg()
      .toBuffer();
    expect(photo.includes('CheapPhone')).toBe(true);

    const {body} = await postImage(ama, photo);

    expect(body).toMatchObject({width: 800, height: 1600});
    const [full, thumb] = [await download(body), await download(body, 'thumb')];
    expect([await colourAt(full, 400, 100), await colourAt(full, 400, 1500)]).toEqual([
      [0, 0, 1],
      [1, 0, 0],
    ]);
    expect(await sharp(thumb).metadata()).toMatchObject({width: 200, height: 400});
    for (const image of [full, thumb]) expect((await sharp(image).metadata()).exif).toBeUndefined();
  });

  test('a small PNG keeps its size, and its transparency becomes white', async () => {
    const {body} = await postImage(ama, await plainImage(40, 30, 'transparent').png().toBuffer());
    expect(body).toMatchObject({width: 40, height: 30});
    expect(await colourAt(await download(body), 5, 5)).toEqual([1, 1, 1]);
  });

  test('a WebP is read by its bytes, whatever its name says', async () => {
    const {body} = await postImage(ama, await plainImage().webp().toBuffer());
    expect(await colourAt(await download(body), 5, 5)).toEqual([1, 0, 0]);
  });

  test.each([
    ['a CMYK JPEG', () => plainImage().toColourspace('cmyk').jpeg()],
    ['a 16-bit PNG', () => plainImage().toColourspace('rgb16').png()],
    ['a wide-gamut JPEG', () => plainImage().withIccProfile('p3').jpeg()],
  ])('%s becomes sRGB, and stays red', async (_, image) => {
    const stored = await download((await postImage(ama, await image().toBuffer())).body);
    expect(await sharp(stored).metadata()).toMatchObject({space: 'srgb', depth: 'uchar'});
    expect(await colourAt(stored, 5, 5)).toEqual([1, 0, 0]);
  });

  test('one clientId makes one image, even in parallel, and is per user', async () => {
    const bytes = await plainImage().png().toBuffer();
    const replies = await Promise.all(
      [ama, ama, ama, kofi].map(user => postImage(user, bytes, 'same')),
    );
    const again = await postImage(ama, bytes, 'same');
    expect(replies.slice(0, 3).map(({body}) => body)).toEqual([again.body, again.body, again.body]);
    expect(replies[3]!.body.id).not.toBe(again.body.id);
  });

  async function pngClaiming(width: number, height: number) {
    const png = await plainImage().png().toBuffer();
    png.writeUInt32BE(width, 16);
    png.writeUInt32BE(height, 20);
    png.writeUInt32BE(crc32(png.subarray(12, 29)), 29);
    return png;
  }

  test.each<[string, string, () => Buffer | Promise<Buffer>]>([
    ['text', 'not_an_image', () => Buffer.from('%PDF-1.7 not a photo')],
    ['an empty file', 'not_an_image', () => Buffer.alloc(0)],
    [
      'an SVG',
      'not_an_image',
      () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    ],
    [
      'half a JPEG',
      'not_an_image',
      async () => (await plainImage(900, 900).jpeg().toBuffer()).subarray(0, 2000),
    ],
    ['one byte over 10 MB', 'image_too_large', () => Buffer.alloc(IMAGE_LIMITS.bytes + 1)],
    ['11 MB', 'image_too_large', () => Buffer.alloc(11 * 1024 * 1024)],
    // These have no pixels to decode, so the code shows that the header alone was read.
    ['10,000 px square', 'image_too_many_pixels', () => pngClaiming(10_000, 10_000)],
    ['60,000 px wide', 'image_too_many_pixels', () => pngClaiming(60_000, 2)],
  ])('%s is refused as %s', async (_, code, bytes) => {
    expect((await postImage(ama, await bytes())).body.code).toBe(code);
  });

  test('exactly 10 MB is accepted', async () => {
    const padded = Buffer.concat([await plainImage().jpeg().toBuffer()], IMAGE_LIMITS.bytes);
    expect((await postImage(ama, padded)).status).toBe(200);
  });

  test('a request without a whole file is refused', async () => {
    const cut = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\nabc';
    const replies = [
      await ama.post('/media?clientId=a', {file: 'x'}),
      await ama.post('/media?clientId=a', new FormData()),
      await ama.request('POST', '/media?clientId=a', cut, {
        'content-type': 'multipart/form-data; boundary=b',
      }),
      await ama.request('POST', '/media?clientId=a', cut, {'content-type': 'multipart/form-data'}),
    ];
    expect(replies.map(({body}) => body.code)).toEqual(Array(4).fill('invalid_request'));
  });

  test('the 201st upload in a day is refused', async () => {
    const user = await signUp();
    for (let count = 0; count < 199; count += 1) await postImage(user, Buffer.from('x'));
    await uploadTestImage(user);
    expect((await postImage(user, Buffer.from('x'))).body.code).toBe('image_quota');
  }, 120_000);
});

describe('who sees an image', () => {
  test('only its audience does', async () => {
    const image = await uploadTestImage(ama);
    expect(await statuses(image)).toEqual([200, 404, 404]);
    await attach('thing:1', [image], {withUserId: kofi.id});
    expect(await statuses(image)).toEqual([200, 200, 404]);
    await attach('thing:1', [image], 'everyone');
    expect(await statuses(image)).toEqual([200, 200, 200]);
    expect((await server.anonymous.get(image.url)).status).toBe(401);
    await attach('thing:1', [image], 'owner');
    expect(await statuses(image)).toEqual([200, 404, 404]);
  });

  test("another user's image cannot be attached", async () => {
    const image = await uploadTestImage(ama);
    expect((await kofi.put('/me/photo', {mediaId: image.id})).body.code).toBe('image_unavailable');
    expect(await statuses(image)).toEqual([200, 404, 404]);
  });

  test('a profile photo is public until it is removed', async () => {
    const image = await uploadTestImage(ama);
    await ama.ok('PUT', '/me/photo', {mediaId: image.id});
    expect((await kofi.ok('GET', `/users/${ama.id}`)).photoUrl).toBe(image.url);
    expect(await statuses(image)).toEqual([200, 200, 200]);
    await ama.ok('DELETE', '/me/photo');
    expect((await ama.ok('GET', '/me')).photoUrl).toBeNull();
    expect(await statuses(image)).toEqual([200, 404, 404]);
  });
});

describe('deleting', () => {
  test('only images that nothing holds are swept', async () => {
    const [loose, shared, released] = [
      await uploadTestImage(ama),
      await uploadTestImage(ama),
      await uploadTestImage(ama),
    ];
    await attach('thing:2', [shared, released], 'owner');
    await attach('thing:3', [shared], 'owner');
    await attach('thing:2', [], 'owner');
    const counts = () => [loose, shared, released].map(image => filesOf(image).length);

    await server.tick(HOUR);
    expect(counts()).toEqual([2, 2, 0]);
    await server.tick(DAY);
    expect(counts()).toEqual([0, 2, 0]);
    await expect(attach('thing:4', [loose], 'owner')).rejects.toThrow('image_unavailable');
  });

  test('erasing an account hides its images at once, then deletes the files', async () => {
    const user = await signUp();
    const [photo, loose] = [await uploadTestImage(user), await uploadTestImage(user)];
    await user.ok('PUT', '/me/photo', {mediaId: photo.id});

    await inTransaction(server.ctx.db, tx => server.ctx.eraseAccount(tx, user.id));

    expect((await kofi.get(photo.url)).status).toBe(404);
    await server.tick();
    expect([...filesOf(photo), ...filesOf(loose)]).toEqual([]);
  });
});
