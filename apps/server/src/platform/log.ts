import { type Logger, pino, destination } from 'pino';
import pretty from 'pino-pretty';

/** Readable lines in a terminal, JSON anywhere else. */
export function createLog(level: string): Logger {
  const stream = process.stdout.isTTY
    ? pretty({ ignore: 'pid,hostname', singleLine: true })
    : destination({ sync: false });
  // PostgreSQL repeats the offending row in these, and a row can hold personal data.
  return pino({ level, redact: ['err.detail', 'err.where', 'err.params'] }, stream);
}
