import {isIP} from 'node:net';
import smpp, {type PDU, type Session} from 'smpp';

export interface LinkTiming {
  timeoutMs: number;
  keepAliveMs: number;
}

function statusName(status: number): string {
  return Object.keys(smpp.errors).find(name => smpp.errors[name] === status) ?? `status ${status}`;
}

/** One connection to an SMS centre. Once broken it stays broken; the sender opens another. */
export class SmppLink {
  private readonly session: Session;
  private readonly waiting = new Set<(error: Error) => void>();
  private keepAlive?: NodeJS.Timeout;
  private failure?: Error;
  /** Settles when the centre has accepted or refused our credentials. */
  readonly bound: Promise<void>;

  constructor(
    url: URL,
    private readonly timing: LinkTiming,
  ) {
    const host = url.hostname.replace(/^\[|\]$/g, '');
    this.session = smpp.connect({
      host,
      port: Number(url.port) || undefined,
      tls: url.protocol === 'ssmpp:',
      servername: isIP(host) ? undefined : host,
    });
    this.session.on('error', (error: Error) => this.end(error));
    this.session.on('close', () => this.end(new Error('The SMS centre closed the connection')));
    this.session.on('pdu', (pdu: PDU) => this.answer(pdu));
    this.bound = this.bind(url);
  }

  get broken(): boolean {
    return this.failure !== undefined;
  }

  request(command: string, fields?: Record<string, unknown>): Promise<void> {
    if (this.failure) return Promise.reject(this.failure);
    return new Promise((resolve, reject) => {
      // A centre that stays silent is as good as gone, so the whole link is given up.
      const timer = setTimeout(
        () => this.end(new Error(`The SMS centre did not answer ${command} in time`)),
        this.timing.timeoutMs,
      );
      const settle = (error?: Error): void => {
        clearTimeout(timer);
        this.waiting.delete(settle);
        if (error) reject(error);
        else resolve();
      };
      this.waiting.add(settle);
      const written = this.session.send(new smpp.PDU(command, fields), ({command_status}) => {
        if (command_status === 0) settle();
        else settle(new Error(`The SMS centre refused ${command}: ${statusName(command_status)}`));
      });
      if (!written) this.end(new Error('The SMS centre closed the connection'));
    });
  }

  async close(): Promise<void> {
    await this.request('unbind').catch(() => undefined);
    this.end(new Error('The SMS sender is closed'));
  }

  private async bind(url: URL): Promise<void> {
    try {
      await this.request('bind_transmitter', {
        system_id: decodeURIComponent(url.username),
        password: decodeURIComponent(url.password),
        system_type: url.searchParams.get('system_type') ?? '',
        interface_version: 0x34,
      });
    } catch (error) {
      this.end(error as Error);
      throw error;
    }
    if (this.failure) throw this.failure;
    this.keepAlive = setInterval(() => {
      this.request('enquire_link').catch((error: Error) => this.end(error));
    }, this.timing.keepAliveMs);
  }

  private answer(pdu: PDU): void {
    if (pdu.isResponse()) return;
    if (['enquire_link', 'deliver_sm', 'unbind', 'unknown'].includes(pdu.command)) {
      this.session.send(pdu.response());
    }
    if (pdu.command === 'unbind') {
      this.failure = new Error('The SMS centre ended the session');
      this.session.close();
    }
  }

  private end(error: Error): void {
    this.failure ??= error;
    clearInterval(this.keepAlive);
    this.session.destroy();
    for (const settle of [...this.waiting]) settle(this.failure);
  }
}
