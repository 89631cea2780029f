export interface Env {
  /** The backend's origin, without a trailing slash. */
  serverUrl: string;
}
