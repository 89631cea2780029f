import type {CallAudio} from './types';

/** Sounds a tone for one second in every three. */
function pulse(hertz: number): () => void {
  const audio = new AudioContext();
  const beep = (): void => {
    const tone = new OscillatorNode(audio, {frequency: hertz});
    tone.connect(new GainNode(audio, {gain: 0.1})).connect(audio.destination);
    tone.start();
    tone.stop(audio.currentTime + 1);
  };
  beep();
  const timer = setInterval(beep, 3_000);
  return () => {
    clearInterval(timer);
    void audio.close();
  };
}

export const callAudio: CallAudio = {
  canRoute: false,
  ring: () => pulse(660),
  ringBack: () => pulse(425),
  enterCall: () => () => {},
  setSpeaker: () => {},
};
