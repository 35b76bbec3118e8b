import { fork } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { Refusal, type RefusalCode } from '@naira/contract';
import { MINUTE_MS } from '@naira/rules';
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

const HEAP_MB = 320;
const LONGEST_READ_MS = 2 * MINUTE_MS;
const MOST_WAITING = 8;

// The build puts the reader beside the bundle that this module ends up in.
const IS_SOURCE = import.meta.url.endsWith('.ts');
const READER = fileURLToPath(new URL(`pos-file-reader.${IS_SOURCE ? 'ts' : 'js'}`, import.meta.url));

const oneAtATime = oncePerContext(() => pLimit(1));

/** A process rather than a thread, so that a file that exhausts memory ends it alone. */
export async function readApart<Kind extends keyof FileRows>(
  context: Context,
  kind: Kind,
  bytes: Buffer,
): Promise<FileContents<FileRows[Kind]>> {
  const queue = oneAtATime(context);
  if (queue.pendingCount >= MOST_WAITING)
    throw new Refusal('busy', 'Other files are being read. Try again in a moment.');
  const answer = await queue(runReader, { kind, bytes });
  if ('code' in answer) throw new Refusal(answer.code, answer.message, { field: 'file' });
  return { ...answer, batches: unpack<FileRows[Kind]>(answer.batches) };
}

function* unpack<Row>(batches: string[]): Iterable<Row[]> {
  for (const batch of batches) yield JSON.parse(batch) as Row[];
}

function runReader(task: ReaderTask): Promise<ReaderAnswer> {
  return new Promise((resolve, reject) => {
    const reader = fork(READER, {
      execArgv: [`--max-old-space-size=${HEAP_MB}`, ...(IS_SOURCE ? ['--import', 'tsx'] : [])],
      env: {},
      serialization: 'advanced',
      timeout: LONGEST_READ_MS,
    });
    reader.once('message', (answer) => resolve(answer as ReaderAnswer)).on('error', reject);
    reader.once('close', (status, signal) => {
      if (signal)
        resolve({
          code: 'too_large',
          message: 'The file needs too much memory or time to read. Split it, or save it as CSV.',
        });
      else reject(new Error(`The POS file reader ended with status ${status}`));
    });
    reader.send(task);
  });
}
