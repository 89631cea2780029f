import {Platform} from 'react-native';
import {openSettings, PERMISSIONS, request, type Permission} from 'react-native-permissions';
import type {Capability, Permissions} from './types';

const NEEDED: Record<Capability, {android: Permission | null; ios: Permission}> = {
  camera: {android: PERMISSIONS.ANDROID.CAMERA, ios: PERMISSIONS.IOS.CAMERA},
  microphone: {android: PERMISSIONS.ANDROID.RECORD_AUDIO, ios: PERMISSIONS.IOS.MICROPHONE},
  // Android's photo picker hands over only what the user chose, and needs no permission.
  photos: {android: null, ios: PERMISSIONS.IOS.PHOTO_LIBRARY},
};

export const permissions: Permissions = {
  async request(capability) {
    const permission = NEEDED[capability][Platform.OS === 'ios' ? 'ios' : 'android'];
    if (!permission) return true;
    const status = await request(permission);
    return status === 'granted' || status === 'limited';
  },
  openSettings: () => openSettings('application'),
};
