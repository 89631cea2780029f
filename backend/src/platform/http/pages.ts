import {LANGUAGES, type Language} from '@amps/core';
import type {FastifyReply, FastifyRequest} from 'fastify';
import Negotiator from 'negotiator';

const NO_SCRIPTS =
  "default-src 'none'; style-src 'unsafe-inline'; img-src 'self' data:; form-action 'self'; base-uri 'none'; frame-ancestors 'self'";

export function languageOfBrowser(request: FastifyRequest): Language {
  return (new Negotiator(request).language([...LANGUAGES]) as Language | undefined) ?? 'en';
}

/** A page whose address is its secret: never indexed, and with no scripts unless `policy` says so. */
export function sendPage(
  reply: FastifyReply,
  html: string,
  policy: string = NO_SCRIPTS,
): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', policy)
    .header('x-robots-tag', 'noindex')
    .send(html);
}
