export type Capability = 'camera' | 'microphone' | 'photos';

export interface Permissions {
  /** Asks if the system still allows asking. False calls for the explainer. */
  request(capability: Capability): Promise<boolean>;
  /** Null in a browser, whose site settings a page cannot open. */
  openSettings: (() => Promise<void>) | null;
}
