import InCallManager from 'react-native-incall-manager';
import type {CallAudio} from './types';

const VIBRATION_MS = [0, 800, 800];
const UNTIL_STOPPED = -1;

export const callAudio: CallAudio = {
  canRoute: true,
  ring() {
    InCallManager.startRingtone('_DEFAULT_', VIBRATION_MS, 'default', UNTIL_STOPPED);
    return () => InCallManager.stopRingtone();
  },
  ringBack() {
    InCallManager.startRingback('_DTMF_');
    return () => InCallManager.stopRingback();
  },
  enterCall() {
    InCallManager.start({media: 'audio'});
    return () => InCallManager.stop();
  },
  setSpeaker: on => InCallManager.setForceSpeakerphoneOn(on),
};
