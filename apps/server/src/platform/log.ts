import { type DestinationStream, type Logger, destination, pino } from 'pino';
import pretty from 'pino-pretty';

/** Readable lines in a terminal, JSON anywhere else. */
export function createLog(level: string): Logger {
  const stream = process.stdout.isTTY ? pretty({ ignore: 'pid,hostname', singleLine: true }) : linesByTurn();
  // PostgreSQL repeats the offending row in these, and a row can hold personal data.
  return pino({ level, redact: ['err.detail', 'err.where', 'err.params'] }, stream);
}

/** One write for each turn of the event loop. pino's own buffer measures all that it holds again for every line. */
function linesByTurn(): DestinationStream {
  const stdout = destination({ sync: true });
  let lines: string[] = [];

  function flush(): void {
    if (lines.length > 0) stdout.write(lines.join(''));
    lines = [];
  }

  process.once('exit', flush);
  return {
    write(line) {
      if (lines.push(line) === 1) setImmediate(flush);
    },
  };
}
