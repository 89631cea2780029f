export interface CallAudio {
  /** False in a browser, which cannot choose between earpiece and loudspeaker. */
  canRoute: boolean;
  /** Each of these returns the function that stops it. */
  ring(): () => void;
  ringBack(): () => void;
  /** Puts the phone in call mode: earpiece, proximity sensor, no sleep. */
  enterCall(): () => void;
  setSpeaker(on: boolean): void;
}
