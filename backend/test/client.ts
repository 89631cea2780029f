import {
  phoneFromText,
  SANDBOX_CODE,
  textToSign,
  type PaymentTerms,
  type Tokens,
  type User,
} from '@amps/core';
import {generateKeyPairSync, randomInt, randomUUID, sign, type KeyObject} from 'node:crypto';
import {io, type Socket} from 'socket.io-client';

export const PIN = '482913';

export interface Reply {
  status: number;
  headers: Headers;
  text: string;
  // eslint-disable-next-line @typescript-eslint/no-explicit-any
  body: any;
}

export type TestSocket = Socket & {received(event: string): Reply['body'][]};

/** Talks to a server over real HTTP and sockets, and refreshes its token as the app does. */
export class Client {
  private device?: KeyObject;

  constructor(
    public server: {url: string; sockets?: Set<Socket>},
    public tokens?: Tokens,
  ) {}

  async request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const reply = await this.requestOnce(method, path, body, headers);
    if (reply.status !== 401 || !(await this.refresh())) return reply;
    return this.requestOnce(method, path, body, headers);
  }

  /** Strings and forms are sent as they are, and anything else as JSON. */
  async requestOnce(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const isForm = body instanceof FormData || body instanceof URLSearchParams;
    const response = await fetch(new URL(path, this.server.url), {
      method,
      headers: {
        ...(this.tokens && {authorization: `Bearer ${this.tokens.accessToken}`}),
        ...(body !== undefined && !isForm && {'content-type': 'application/json'}),
        ...headers,
      },
      body: isForm || typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      text,
      body: isJson ? JSON.parse(text) : undefined,
    };
  }

  get = (path: string, headers?: Record<string, string>) =>
    this.request('GET', path, undefined, headers);
  post = (path: string, body?: unknown) => this.request('POST', path, body);
  put = (path: string, body?: unknown) => this.request('PUT', path, body);
  delete = (path: string, body?: unknown) => this.request('DELETE', path, body);

  /** The reply's body, from a request that must succeed. */
  async ok(method: string, path: string, body?: unknown) {
    const reply = await this.request(method, path, body);
    if (reply.status >= 300) throw new Error(`${method} ${path}: ${reply.status} ${reply.text}`);
    return reply.body;
  }

  async refresh() {
    if (!this.tokens) return false;
    const reply = await this.requestOnce('POST', '/auth/refresh', {
      refreshToken: this.tokens.refreshToken,
    });
    if (reply.status === 200) this.tokens = reply.body;
    return reply.status === 200;
  }

  async connect(): Promise<TestSocket> {
    const socket = io(this.server.url, {
      auth: {token: this.tokens?.accessToken},
      transports: ['websocket'],
      reconnection: false,
      forceNew: true,
    });
    this.server.sockets?.add(socket);
    const events: [string, unknown][] = [];
    socket.onAny((event, payload) => events.push([event, payload]));
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    const received = (event: string) =>
      events.filter(([name]) => name === event).map(([, payload]) => payload);
    return Object.assign(socket, {received});
  }

  async enrolDeviceKey() {
    const {publicKey, privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
    await this.ok('POST', '/me/device-key', {
      publicKey: publicKey.export({type: 'spki', format: 'der'}).toString('base64'),
      pin: PIN,
    });
    this.device = privateKey;
  }

  sign(terms: PaymentTerms) {
    return {
      signature: sign('sha256', Buffer.from(textToSign(terms)), this.device!).toString('base64'),
    };
  }
}

export class TestUser extends Client {
  profile!: User;
  recoveryCode?: string;

  get id() {
    return this.profile.id;
  }

  async balance(currency = this.profile.defaultCurrency): Promise<number> {
    const {balances} = await this.ok('GET', '/wallet');
    return (
      balances.find((each: {currency: string}) => each.currency === currency)?.availableMinor ?? 0
    );
  }

  send(recipient: {id: string}, amountMinor: number, overrides: object = {}) {
    const currency = this.profile.defaultCurrency;
    return this.post('/transfers', {
      recipientId: recipient.id,
      amountMinor,
      currency,
      idempotencyKey: randomUUID(),
      proof: {pin: PIN},
      ...overrides,
    });
  }

  /** The same person on another device, or on another server. */
  async signInAgain(server = this.server, deviceLabel = 'Another phone') {
    const again = await signIn(server, this.profile.phone ?? this.profile.email!, deviceLabel);
    return Object.assign(again, {recoveryCode: this.recoveryCode});
  }
}

export interface SignUpOptions {
  displayName?: string;
  handle?: string;
  country?: string;
  language?: string;
  identifier?: string;
  /** Sets `PIN` unless false. */
  pin?: boolean;
}

/** Never ends in one of the sandbox provider's failure numbers. */
export function randomPhone() {
  return phoneFromText(`0803${randomInt(100, 999)}${randomInt(1000, 9999)}`, 'NG')!;
}

async function signIn(server: Client['server'], identifier: string, deviceLabel: string) {
  const user = new TestUser(server);
  await user.ok('POST', '/auth/start', {identifier});
  const {user: profile, ...tokens} = await user.ok('POST', '/auth/verify', {
    identifier,
    code: SANDBOX_CODE,
    deviceLabel,
  });
  return Object.assign(user, {tokens, profile});
}

export async function signUp(server: Client['server'], options: SignUpOptions = {}) {
  const {identifier = randomPhone(), pin = true, ...profile} = options;
  const user = await signIn(server, identifier, 'First phone');
  const handle = `user_${randomInt(1e12)}`;
  user.profile = await user.ok('PUT', '/me', {
    displayName: 'Test User',
    handle,
    country: 'NG',
    ...profile,
  });
  if (pin) user.recoveryCode = (await user.ok('POST', '/me/pin', {pin: PIN})).recoveryCode;
  return user;
}
