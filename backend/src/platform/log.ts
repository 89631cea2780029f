import {pino, type Logger} from 'pino';

/** Writes to standard error, which leaves standard output to commands' reports. */
export function createLog(level: string): Logger {
  return pino(
    {
      level,
      // Database and HTTP errors carry rows and headers in their other fields.
      serializers: {
        err: ({name, message, code, stack}: NodeJS.ErrnoException) => ({
          name,
          message,
          code,
          stack,
        }),
      },
    },
    process.stderr,
  );
}
