import {createTransport} from 'nodemailer';

export interface EmailSender {
  /** Resolves once the mail server has accepted the message. */
  send(to: string, subject: string, text: string): Promise<void>;
}

export interface SmtpSettings {
  /** `smtp://user:password@host:port`, or `smtps://` for TLS from the first byte. */
  url: string;
  from: string;
  timeoutMs?: number;
}

const LOOPBACK = ['localhost', '127.0.0.1', '::1'];

export function smtpSender({url, from, timeoutMs = 10_000}: SmtpSettings): EmailSender {
  const {protocol, hostname, port, username, password} = new URL(url);
  const host = hostname.replace(/^\[|\]$/g, '');
  const local = LOOPBACK.includes(host);
  const transport = createTransport({
    host,
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    // A code never crosses a network in the clear. A relay on this machine needs no certificate.
    requireTLS: !local,
    ignoreTLS: local,
    auth: username
      ? {user: decodeURIComponent(username), pass: decodeURIComponent(password)}
      : undefined,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    async send(to, subject, text) {
      try {
        // As an object the address is one recipient, whatever it contains.
        await transport.sendMail({
          from,
          to: {name: '', address: to},
          subject,
          text,
          headers: {'Auto-Submitted': 'auto-generated'},
        });
      } catch (error) {
        const {code, responseCode} = error as {code?: string; responseCode?: number};
        const reason = [code, responseCode].filter(Boolean).join(' ');
        // eslint-disable-next-line preserve-caught-error -- it quotes the address, and we log this
        throw new Error(`The mail server did not take the message: ${reason}`);
      }
    },
  };
}
