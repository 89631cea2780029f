import {SANDBOX_CODE} from '@amps/core';

const SECRET_FIELDS =
  /"(?:pin|newPin|oldPin|currentPin|recoveryCode|refreshToken|accessToken|signature|identifier|phone)":"([^"]{6,})"/g;

/** Gathers the secrets that a test sends and receives, to look for them in the server's log. */
export class Secrets {
  private readonly seen = new Set([SANDBOX_CODE]);

  collect(json: string | null): void {
    for (const [, value] of (json ?? '').matchAll(SECRET_FIELDS))
      this.seen.add(value!.replace(/^\+/, ''));
  }

  leakedInto(log: string): string[] {
    const known = [...this.seen].filter(secret =>
      // A PIN's digits can turn up by chance inside a time or an id.
      /^\d{6}$/.test(secret)
        ? new RegExp(`(?<![\\w.-])${secret}(?![\\w-])`).test(log)
        : log.includes(secret),
    );
    return [...known, ...(log.match(/eyJ[\w-]+\.[\w-]+\.[\w-]+|(?:\+|%2B)2\d{9,13}/g) ?? [])];
  }
}
