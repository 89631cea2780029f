import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';

const script = readFileSync(new URL('./room.js', import.meta.url), 'utf8');

/** Runs that one script, and lets it fetch nothing. */
export const ROOM_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${createHash('sha256').update(script).digest('base64')}'`,
  "style-src 'unsafe-inline'",
  "base-uri 'none'",
  "frame-ancestors 'self'",
].join('; ');

/** It has no words and no controls: the app draws those around it. */
export const ROOM_PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Amps</title>
<style>
  html, body { height: 100%; margin: 0; overflow: hidden; background: #020617 }
  video { position: absolute; inset: 0; width: 100%; height: 100%; object-fit: cover }
  #own { transform: scaleX(-1) }
  #peer:not([hidden]) + #own { inset: auto 12px 12px auto; width: 28%; height: 36%; border-radius: 12px }
</style>
<audio id="voice" autoplay></audio>
<video id="peer" autoplay playsinline muted hidden aria-hidden="true"></video>
<video id="own" autoplay playsinline muted hidden aria-hidden="true"></video>
<script>${script}</script>
</html>`;
