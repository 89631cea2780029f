import {setUp} from './set-up.js';

setUp();
await import(new URL('../dist/server/cli/main.js', import.meta.url).href);
