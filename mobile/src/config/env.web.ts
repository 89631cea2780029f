import type {Env} from './types';

// The backend serves the browser build, so the page's origin is the server's.
export const env: Env = {serverUrl: window.location.origin};
