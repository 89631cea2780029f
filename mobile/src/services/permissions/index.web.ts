import type {Permissions} from './types';

export const permissions: Permissions = {
  async request(capability) {
    if (capability === 'photos') return true;
    try {
      // A browser asks only when a device is opened.
      const device = capability === 'camera' ? {video: true} : {audio: true};
      const stream = await navigator.mediaDevices.getUserMedia(device);
      stream.getTracks().forEach(track => track.stop());
      return true;
    } catch {
      return false;
    }
  },
  openSettings: null,
};
