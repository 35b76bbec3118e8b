import { Refusal } from '@naira/contract';
import type { FastifyRequest } from 'fastify';
import type { UploadedFile } from './route.ts';

const MEGABYTE = 1024 * 1024;
/** Room for the multipart boundaries and headers around the file. */
const ENVELOPE_BYTES = 16 * 1024;

export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<UploadedFile> {
  const tooLarge = (): Refusal =>
    new Refusal('too_large', `A file can be at most ${maxBytes / MEGABYTE} MB.`, { field: 'file' });
  const missing = (): Refusal =>
    new Refusal('invalid_input', 'Send one file, in the multipart field "file".', { field: 'file' });
  if (Number(request.headers['content-length']) > maxBytes + ENVELOPE_BYTES) throw tooLarge();

  try {
    const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 4, fieldSize: 1024 } });
    if (part?.fieldname === 'file') return { name: part.filename, bytes: await part.toBuffer() };
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge();
  }
  throw missing();
}
