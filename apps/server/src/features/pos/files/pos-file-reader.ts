// The program that reads POS files, in a process of its own. See read-apart.ts.
import { Refusal } from '@naira/contract/client';
import type { ReaderAnswer, ReaderTask } from './read-apart.ts';
import { READERS } from './read-file.ts';

const ROWS_A_BATCH = 1000;

async function answer({ kind, bytes }: ReaderTask): Promise<ReaderAnswer> {
  try {
    const { rows, ...rest } = await READERS[kind](bytes);
    const batches = Array.from({ length: Math.ceil(rows.length / ROWS_A_BATCH) }, (_, index) =>
      JSON.stringify(rows.slice(index * ROWS_A_BATCH, (index + 1) * ROWS_A_BATCH)),
    );
    return { ...rest, batches };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { code: error.code, message: error.message };
  }
}

process.on('message', (task: ReaderTask) => void answer(task).then((reply) => process.send?.(reply)));
