import {
  PROBLEM_STATUS,
  type ProblemCode,
  type ProblemDocument,
  type ProblemFacts,
} from '@amps/core';
import {ZodError} from 'zod';

/** A refusal that the caller is told about. Anything else that is thrown is our fault. */
export class Problem extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly facts: ProblemFacts = {},
  ) {
    super(facts.detail ?? code);
  }

  get status(): number {
    return PROBLEM_STATUS[this.code];
  }

  toDocument(): ProblemDocument {
    const {code, status, facts} = this;
    return {
      ...facts,
      type: `urn:amps:problem:${code}`,
      title: code.replaceAll('_', ' '),
      status,
      code,
    };
  }
}

export function notFound(): Problem {
  return new Problem('not_found');
}

export function invalidFields(errors: {field: string; message: string}[]): Problem {
  const first = errors.slice(0, 10);
  const detail = first.map(({field, message}) => `${field || 'body'}: ${message}`).join('; ');
  return new Problem('invalid_request', {detail, errors: first});
}

// PostgreSQL's codes for a lost connection, a full server, a shutdown and a timeout, then Node's own.
const unreachable = /^(08|53|57|25P03|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|E(HOST|NET)UNREACH)/;
// The driver gives these no code.
const cutOff = /^(Connection terminated|Client has encountered a connection error)/;

export function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof ZodError) {
    return invalidFields(error.issues.map(({path, message}) => ({field: path.join('.'), message})));
  }
  const {
    code = '',
    statusCode = 500,
    message,
  } = error as Error & {code?: string; statusCode?: number};
  if (statusCode === 413) return new Problem('too_large', {detail: message});
  if (statusCode === 404) return notFound();
  if (statusCode < 500) return new Problem('invalid_request', {detail: message});
  if (code === '22021' || code === '22P05') {
    return new Problem('invalid_request', {detail: 'Text contains a control character'});
  }
  return new Problem(unreachable.test(code) || cutOff.test(message) ? 'busy' : 'server_error');
}
