import {createPublicKey, verify} from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {phone} from '../../test/phone';
import {biometrics} from './biometrics';
import {deviceLabel} from './device';
import {files} from './files';
import {newId} from './ids';
import {images, type PickedImage} from './images';
import {passkeys} from './passkeys';
import {printing} from './printing';

beforeEach(() => phone.reset());

describe('secure storage', () => {
  function afterLaunch(): typeof import('./secureStorage').secureStorage {
    let launched;
    jest.isolateModules(() => (launched = jest.requireActual('./secureStorage').secureStorage));
    return launched!;
  }

  it('keeps a token across a restart, and not across a reinstall', async () => {
    await afterLaunch().set('tokens', 'secret');
    expect([...phone.storage.values()]).not.toContain('secret');
    expect(await afterLaunch().get('tokens')).toBe('secret');
    phone.storage.clear();
    expect(await afterLaunch().get('tokens')).toBeNull();
  });

  it('tells a locked keystore from an empty one, and recovers', async () => {
    const storage = afterLaunch();
    phone.keystore.locked = true;
    await expect(storage.get('tokens')).rejects.toThrow();
    phone.keystore.locked = false;
    expect(await storage.get('tokens')).toBeNull();
  });
});

describe('biometrics', () => {
  const prompt = {title: 'Send', cancel: 'Use PIN'};

  it('signs the UTF-8 of the payload with the key that it enrolled', async () => {
    const spki = Buffer.from(await biometrics.createKey(), 'base64');
    const outcome = await biometrics.sign('₦25 to Ọlá', prompt);
    if (outcome.status !== 'signed') throw new Error(outcome.status);
    const key = createPublicKey({key: spki, format: 'der', type: 'spki'});
    const signature = Buffer.from(outcome.signature, 'base64');
    expect(verify('sha256', Buffer.from('₦25 to Ọlá'), key, signature)).toBe(true);
  });

  it.each([
    [{answer: 'cancel'}, 'cancelled'],
    [{answer: 'lockout'}, 'dead'],
    [{keyInvalidated: true}, 'dead'],
    [{key: null}, 'dead'],
  ])('reports %j as %s', async (trouble, status) => {
    await biometrics.createKey();
    Object.assign(phone.sensor, trouble);
    expect(await biometrics.sign('payment', prompt)).toEqual({status});
  });
});

describe('picked images', () => {
  it("outlive the picker's temporary file, until they are discarded", async () => {
    phone.device.photos = [Buffer.from('photo')];
    const outcome = await images.pick({source: 'library'});
    if (outcome.status !== 'picked') throw new Error(outcome.status);
    const image: PickedImage = JSON.parse(JSON.stringify(outcome.images[0]));
    phone.files.delete('/phone/cache/picker-0');

    const form = new FormData();
    await images.appendTo(form, 'file', image);
    expect(await new Response(form).text()).toContain('photo');
    await images.discard(image);
    expect(phone.files.size).toBe(0);
    await expect(images.appendTo(form, 'file', image)).rejects.toThrow('gone');
  });

  it('are not asked for without permission', async () => {
    phone.device.photos = [Buffer.from('photo')];
    phone.device.denied.add('camera');
    expect(await images.pick({source: 'camera'})).toEqual({status: 'denied'});
    expect(phone.device.photos).toHaveLength(1);
  });

  it('are refused over 10 MB', async () => {
    phone.device.photos = [Buffer.alloc(10 * 1024 * 1024 + 1)];
    expect(await images.pick({source: 'library'})).toEqual({status: 'too_large'});
  });
});

it('shares a download byte for byte, under a safe name, and keeps only the last', async () => {
  const bytes = Uint8Array.from({length: 20_000}, (_, index) => index % 256);
  await files.share({name: '../records 2027.csv', mimeType: 'text/csv', bytes: bytes.buffer});
  expect(phone.device.shared[0]?.url).toBe('file:///phone/cache/exports/..-records-2027.csv');
  expect(phone.device.shared[0]?.bytes?.equals(bytes)).toBe(true);

  await printing.sharePdf({html: '<p>Paid</p>', name: 'INV-00001'});
  expect(phone.device.printed).toEqual([{html: '<p>Paid</p>', width: 595, height: 842}]);
  expect([...phone.files.keys()]).toEqual(['/phone/cache/exports/INV-00001.pdf']);
});

it('completes the passkey fields that a phone leaves out, and knows a cancel', async () => {
  expect(await passkeys.get({challenge: 'abc'})).toEqual({status: 'cancelled'});
  phone.device.passkey = () => ({id: 'key', response: {}});
  expect(await passkeys.get({challenge: 'abc'})).toMatchObject({
    credential: {rawId: 'key', type: 'public-key', clientExtensionResults: {}},
  });
});

it("makes distinct version 4 ids from the phone's generator", () => {
  expect(newId()).toMatch(/^[\da-f]{8}-[\da-f]{4}-4[\da-f]{3}-[89ab][\da-f]{3}-[\da-f]{12}$/);
  expect(newId()).not.toBe(newId());
});

it('names the device without repeating its brand', () => {
  expect(deviceLabel()).toBe('TECNO KG5');
});

it("runs under Android's storage limits and without what Hermes lacks", async () => {
  await AsyncStorage.setItem('big', 'x'.repeat(3 * 1024 * 1024));
  await expect(AsyncStorage.getItem('big')).rejects.toThrow('Row too big');
  await expect(AsyncStorage.setItem('more', 'x'.repeat(3 * 1024 * 1024))).rejects.toThrow('full');
  expect(['PluralRules' in Intl, 'toSorted' in [], 'randomUUID' in crypto]).not.toContain(true);
});
