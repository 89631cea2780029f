import type {Context} from '../../platform/context';
import type {Api} from '../../platform/http';
import {settingsOf} from './settings';

/** The domain that passkeys belong to, and the pages and Android builds that may use them. */
export function relyingParty(ctx: Context): {expectedRPID: string; expectedOrigin: string[]} {
  const url = new URL(ctx.config.publicUrl);
  // WebAuthn refuses addresses, so a sandbox on loopback offers passkeys under this name.
  if (url.hostname === '127.0.0.1') url.hostname = 'localhost';
  const androidOrigins = settingsOf(ctx).AMPS_ANDROID_CERTIFICATES.map(
    fingerprint => `android:apk-key-hash:${Buffer.from(fingerprint, 'hex').toString('base64url')}`,
  );
  return {expectedRPID: url.hostname, expectedOrigin: [url.origin, ...androidOrigins]};
}

export function wellKnownRoutes(api: Api, ctx: Context): void {
  const config = {access: 'public'} as const;
  const {AMPS_ANDROID_PACKAGE, AMPS_ANDROID_CERTIFICATES, AMPS_IOS_APP_IDS} = settingsOf(ctx);
  const statements = AMPS_ANDROID_CERTIFICATES.map(fingerprint => ({
    relation: [
      'delegate_permission/common.handle_all_urls',
      'delegate_permission/common.get_login_creds',
    ],
    target: {
      namespace: 'android_app',
      package_name: AMPS_ANDROID_PACKAGE,
      sha256_cert_fingerprints: [fingerprint.replace(/..(?!$)/g, '$&:')],
    },
  }));

  api.get(
    '/.well-known/assetlinks.json',
    {config, schema: {summary: 'The Android builds that may use passkeys'}},
    () => statements,
  );
  api.get(
    '/.well-known/apple-app-site-association',
    {config, schema: {summary: 'The iOS builds that may use passkeys'}},
    () => ({
      webcredentials: {apps: AMPS_IOS_APP_IDS},
    }),
  );
}
