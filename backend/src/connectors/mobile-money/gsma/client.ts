import {z} from 'zod';
import type {ProviderSettings} from '../settings';

export interface Reply {
  status: number;
  headers: Headers;
  body: unknown;
}

const TOKEN_MARGIN_MS = 30_000;
const tokenSchema = z.object({
  access_token: z.string(),
  expires_in: z.coerce.number().default(300),
});

function basic(username: string, password: string): string {
  return `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`;
}

async function exchange(url: URL | string, init: RequestInit): Promise<Reply> {
  // A redirect would carry our credentials to an address that the operator never named.
  const response = await fetch(url, {...init, redirect: 'error'});
  return {status: response.status, headers: response.headers, body: await response.json()};
}

/** Authenticated JSON calls to one GSMA endpoint. Any reply that is not JSON rejects. */
export class GsmaClient {
  private readonly base: URL;
  private token: {value: Promise<string>; expiresAt: number} | null = null;

  constructor(
    private readonly settings: ProviderSettings,
    private readonly clock: {now(): Date},
  ) {
    this.base = new URL(settings.url.replace(/\/*$/, '/'));
  }

  get(path: string, signal: AbortSignal): Promise<Reply> {
    return this.call(path, {method: 'GET', signal}, {});
  }

  post(
    path: string,
    headers: Record<string, string>,
    body: object,
    signal: AbortSignal,
  ): Promise<Reply> {
    return this.call(
      path,
      {method: 'POST', body: JSON.stringify(body), signal},
      {...headers, 'Content-Type': 'application/json'},
    );
  }

  /** Providers write links as whole addresses, from the host's root, or from the API's root. */
  private resolve(link: string): URL {
    const fromApiRoot = link.startsWith('/') && !link.startsWith(this.base.pathname);
    const url = new URL(fromApiRoot ? link.slice(1) : link, this.base);
    if (url.origin !== this.base.origin) throw new Error('A link leads away from the provider');
    return url;
  }

  private async call(
    path: string,
    init: RequestInit,
    headers: Record<string, string>,
  ): Promise<Reply> {
    const reply = await exchange(this.resolve(path), {
      ...init,
      headers: {
        ...headers,
        ...this.apiKeyHeader(),
        Accept: 'application/json',
        Authorization: await this.authorization(),
        'X-Date': this.clock.now().toISOString(),
      },
    });
    if (reply.status === 401) this.token = null;
    return reply;
  }

  private apiKeyHeader(): Record<string, string> {
    return this.settings.apiKey ? {'X-API-Key': this.settings.apiKey} : {};
  }

  private async authorization(): Promise<string> {
    const {auth} = this.settings;
    if (auth.type === 'basic') return basic(auth.username, auth.password);

    if (!this.token || this.token.expiresAt <= this.clock.now().getTime()) {
      // Calls that arrive while the token is being fetched share it.
      const token: NonNullable<GsmaClient['token']> = {
        expiresAt: Infinity,
        value: this.fetchToken(auth.tokenUrl, basic(auth.clientId, auth.clientSecret)).then(
          ({access_token, expires_in}) => {
            token.expiresAt = this.clock.now().getTime() + expires_in * 1000 - TOKEN_MARGIN_MS;
            return access_token;
          },
          (error: unknown) => {
            token.expiresAt = 0;
            throw error;
          },
        ),
      };
      this.token = token;
    }
    return `Bearer ${await this.token.value}`;
  }

  private async fetchToken(url: string, credentials: string): Promise<z.infer<typeof tokenSchema>> {
    const {status, body} = await exchange(url, {
      method: 'POST',
      headers: {...this.apiKeyHeader(), Authorization: credentials},
      body: new URLSearchParams({grant_type: 'client_credentials'}),
      signal: AbortSignal.timeout(this.settings.timeoutMs),
    });
    if (status !== 200) throw new Error(`The token request was answered with ${status}`);
    return tokenSchema.parse(body);
  }
}
