import {randomBytes} from 'node:crypto';
import {fileAt, storedFiles} from './fileSystem';

export const freshDevice = () => ({
  denied: new Set<'camera' | 'microphone' | 'photos'>(),
  settingsOpened: 0,
  clipboard: '',
  /** What the user chooses at the next picker; none means that she cancels. */
  photos: [] as Buffer[],
  shared: [] as {message?: string; url?: string; type?: string; bytes?: Buffer}[],
  printed: [] as {html: string; width: number; height: number}[],
  /** Answers the next passkey prompts; null means that the user cancels. */
  passkey: null as ((request: {challenge: string}) => object) | null,
  audio: {ringing: false, ringingBack: false, inCall: false, speaker: false},
});

export const device = freshDevice();

export const deviceInfo = {getBrand: () => 'TECNO', getModel: () => 'TECNO KG5'};

export const permissions = {
  PERMISSIONS: {
    ANDROID: {CAMERA: 'camera', RECORD_AUDIO: 'microphone'},
    IOS: {CAMERA: 'camera', MICROPHONE: 'microphone', PHOTO_LIBRARY: 'photos'},
  },
  request: async (name: 'camera') => (device.denied.has(name) ? 'blocked' : 'granted'),
  openSettings: async () => void (device.settingsOpened += 1),
};

async function pick() {
  const assets = device.photos.splice(0).map((bytes, index) => {
    const path = `/phone/cache/picker-${index}`;
    storedFiles.set(path, bytes);
    return {uri: `file://${path}`, fileSize: bytes.length, width: 1600, height: 1200};
  });
  return assets.length > 0 ? {assets} : {didCancel: true};
}

export const imagePicker = {launchCamera: pick, launchImageLibrary: pick};

export const share = {
  async open({message, url, type}: {message?: string; url?: string; type?: string}) {
    device.shared.push(url ? {url, type, bytes: fileAt(url)} : {message});
    return {success: true};
  },
};

export const print = {
  async printToFileAsync(job: {html: string; width: number; height: number}) {
    device.printed.push(job);
    storedFiles.set('/phone/cache/Print/job.pdf', Buffer.from('%PDF-1.4'));
    return {uri: 'file:///phone/cache/Print/job.pdf'};
  },
};

export const clipboard = {
  setString: (text: string) => void (device.clipboard = text),
  getString: async () => device.clipboard,
};

const promptForPasskey = async (request: {challenge: string}) =>
  device.passkey ? device.passkey(request) : Promise.reject({error: 'UserCancelled'});

export const passkey = {
  Passkey: {isSupported: () => true, create: promptForPasskey, get: promptForPasskey},
};

const setAudio = (change: Partial<typeof device.audio>) => void Object.assign(device.audio, change);

export const inCallManager = {
  startRingtone: () => setAudio({ringing: true}),
  stopRingtone: () => setAudio({ringing: false}),
  startRingback: () => setAudio({ringingBack: true}),
  stopRingback: () => setAudio({ringingBack: false}),
  start: () => setAudio({inCall: true}),
  stop: () => setAudio({inCall: false, speaker: false}),
  setForceSpeakerphoneOn: (speaker: boolean) => setAudio({speaker}),
};

export const randomValues = {
  getRandomBase64: (size: number) => randomBytes(size).toString('base64'),
};
