import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { Refusal, type RefusalCode } from '@naira/contract';
import { MINUTE_MS, SECOND_MS } from '@naira/rules';
import pLimit from 'p-limit';
import { type Context, oncePerContext } from '../../../platform/context.ts';
import type { FileRows } from './read-file.ts';
import type { Problem } from './read-table.ts';

export interface ReaderTask {
  kind: keyof FileRows;
  bytes: Buffer;
}

export interface FileContents<Row> {
  batches: Iterable<Row[]>;
  problems: Problem[];
  repeatedCount: number;
}

/** Batches cross as JSON text, so that the server unpacks one at a time rather than all in one long pause. */
export type ReaderAnswer =
  (Omit<FileContents<never>, 'batches'> & { batches: string[] }) | { code: RefusalCode; message: string };

const MEMORY_LIMITS = ['--max-old-space-size=320', '--max-semi-space-size=4'];
const LONGEST_READ_MS = 2 * MINUTE_MS;
const MOST_WAITING = 8;
/** After a small file the process waits a while for the next. After a large one it ends, to give its memory back. */
const LINGER = { ms: 30 * SECOND_MS, mostBytes: 256 * 1024 };

// The build puts the reader beside the bundle that this module ends up in.
const IS_SOURCE = import.meta.url.endsWith('.ts');
const READER = fileURLToPath(new URL(`pos-file-reader.${IS_SOURCE ? 'ts' : 'js'}`, import.meta.url));

interface Reader {
  child?: ChildProcess;
  deadline?: NodeJS.Timeout;
}

const readerOf = oncePerContext(() => ({ queue: pLimit(1), reader: {} }));

/** A process rather than a thread, so that a file that exhausts memory ends it alone. */
export async function readApart<Kind extends keyof FileRows>(
  context: Context,
  kind: Kind,
  bytes: Buffer,
): Promise<FileContents<FileRows[Kind]>> {
  const { queue, reader } = readerOf(context);
  if (queue.pendingCount >= MOST_WAITING)
    throw new Refusal('busy', 'Other files are being read. Try again in a moment.');
  const answer = await queue(ask, reader, { kind, bytes });
  if ('code' in answer) throw new Refusal(answer.code, answer.message, { field: 'file' });
  return { ...answer, batches: unpack<FileRows[Kind]>(answer.batches) };
}

function* unpack<Row>(batches: string[]): Iterable<Row[]> {
  for (const batch of batches) yield JSON.parse(batch) as Row[];
}

async function ask(reader: Reader, task: ReaderTask): Promise<ReaderAnswer> {
  const child = reader.child?.connected && !reader.child.killed ? reader.child : startReader();
  reader.child = child;
  function endAfter(delayMs: number): void {
    clearTimeout(reader.deadline);
    reader.deadline = setTimeout(() => child.kill(), delayMs).unref();
  }

  const answered = new AbortController();
  endAfter(LONGEST_READ_MS);
  child.send(task);
  try {
    return await Promise.race([
      once(child, 'message', answered).then(([answer]) => answer as ReaderAnswer),
      once(child, 'exit', answered).then(() => explainExit(child)),
    ]);
  } finally {
    answered.abort();
    if (task.bytes.length > LINGER.mostBytes) child.kill();
    endAfter(LINGER.ms);
  }
}

/** It never keeps the server alive, and ends by itself when the server does. */
function startReader(): ChildProcess {
  const child = fork(READER, {
    execArgv: [...MEMORY_LIMITS, ...(IS_SOURCE ? ['--import', 'tsx'] : [])],
    // It needs no secret, and a workbook's times must not shift with the machine's zone.
    env: { TZ: 'UTC' },
    serialization: 'advanced',
  });
  // A failure reaches whoever awaits an answer. Without a listener, a late one would end the server.
  child.on('error', () => undefined).unref();
  child.channel?.unref();
  return child;
}

function explainExit({ signalCode, exitCode }: ChildProcess): ReaderAnswer {
  if (!signalCode) throw new Error(`The POS file reader ended with status ${exitCode}`);
  return {
    code: 'too_large',
    message: 'The file needs too much memory or time to read. Split it, or save it as CSV.',
  };
}
