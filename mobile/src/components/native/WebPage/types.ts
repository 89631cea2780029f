import type {Ref} from 'react';

export interface WebPageHandle {
  /** Arrives in the page as a `message` event on `window`. */
  post(message: string): void;
}

export interface WebPageProps {
  url: string;
  /** Names the page for screen readers. */
  title: string;
  /** Lets the page use the microphone and camera, once the app has those permissions. */
  capture?: boolean;
  onMessage?: (message: string) => void;
  onLoad?: () => void;
  onError?: () => void;
  ref?: Ref<WebPageHandle>;
}
