import { once } from 'node:events';
import { finished } from 'node:stream/promises';
import { Refusal } from '@naira/contract';
import { MEGABYTE } from '@naira/rules';
import type { FastifyRequest } from 'fastify';
import { personOf } from './gate.ts';
import type { UploadedFile } from './route.ts';
import { reserveForUpload } from './upload-memory.ts';

/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

/** The file counts against the node's memory for uploads until `use` is done with it. */
export async function withUpload(
  request: FastifyRequest,
  maxBytes: number,
  use: (file: UploadedFile) => unknown,
): Promise<unknown> {
  const tooLarge = (): Refusal =>
    new Refusal('too_large', `A file can be at most ${maxBytes / MEGABYTE} MB.`, { field: 'file' });
  const missing = (): Refusal =>
    new Refusal('invalid_input', 'Send one file, in the multipart field "file".', { field: 'file' });
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge();

  const limits = { fileSize: maxBytes, files: 1, fields: 4, fieldSize: 1024 };
  const part = await request.file({ limits }).catch(() => undefined);
  if (part?.fieldname !== 'file') throw missing();

  const memory = reserveForUpload(personOf(request.caller) ?? request.ip);
  try {
    const chunks: Buffer[] = [];
    // Read to its end even when there is no room, or the sender would not hear the refusal.
    part.file.on('data', (chunk: Buffer) => {
      if (memory.grow(chunk.length)) chunks.push(chunk);
      else chunks.length = 0;
    });
    // A file that is too large may never end.
    await Promise.race([finished(part.file), once(part.file, 'limit')]).catch(() =>
      Promise.reject(missing()),
    );
    if (part.file.truncated) throw tooLarge();
    if (!memory.grow(0)) throw new Refusal('busy', 'Too many files are being sent. Try again in a moment.');
    return await use({ name: part.filename, bytes: Buffer.concat(chunks.splice(0)) });
  } finally {
    memory.release();
  }
}
