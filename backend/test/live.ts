import {afterAll} from 'vitest';
import {startMailServer, startSmsCentre} from './code-servers';
import {onPostgres} from './postgres';

/** What live mode needs, with code senders on loopback that last as long as the test file. */
export async function useLiveSettings() {
  const centre = await startSmsCentre();
  const mail = await startMailServer();
  afterAll(() => Promise.all([centre.stop(), mail.stop()]));

  const secrets = {
    AMPS_PUBLIC_URL: 'https://amps.example',
    AMPS_TOKEN_SECRET: 't'.repeat(32),
    AMPS_PIN_PEPPER: 'p'.repeat(32),
    AMPS_LOG_LEVEL: 'silent',
    // On PGlite the harness supplies the database, and this address is never opened.
    ...(onPostgres ? {} : {DATABASE_URL: 'postgres://unused'}),
  };
  const senders = {
    AMPS_SMPP_URL: centre.url,
    AMPS_SMTP_URL: mail.url,
    AMPS_EMAIL_FROM: 'Amps <codes@amps.example>',
  };

  return {centre, mail, secrets, senders};
}
