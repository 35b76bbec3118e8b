import type { Generated } from 'kysely';
import { notFound } from '../not-found.ts';
import type { Context } from '../context.ts';
import type { Db } from '../database/tables.ts';
import { newId } from '../ids.ts';

declare module '../database/tables.ts' {
  interface Tables {
    files: {
      id: string;
      userId: string;
      purpose: string;
      contentType: string;
      sealedBytes: Buffer;
      /** Part of a deleted customer's sealed record, so no ordinary read finds it. */
      isWithheld: Generated<boolean>;
      createdAt: Date;
    };
  }
}

/** Every file belongs to one customer, and is encrypted at rest. */
export interface StoredFile {
  userId: string;
  purpose: string;
  contentType: string;
  bytes: Buffer;
}

/** An owner or purpose given here must match, or the file is not found. */
export interface FileQuery {
  id: string;
  userId?: string;
  purpose?: string;
}

export async function storeFile(
  context: Context,
  { bytes, ...file }: StoredFile,
  db: Db = context.db,
): Promise<string> {
  const createdAt = context.clock.now();
  const id = newId(createdAt);
  await db
    .insertInto('files')
    .values({ ...file, id, createdAt, sealedBytes: context.keys.sealBytes(bytes) })
    .execute();
  return id;
}

export async function readFile(context: Context, query: FileQuery): Promise<StoredFile> {
  const { sealedBytes, ...file } = await context.db
    .selectFrom('files')
    .select(['userId', 'purpose', 'contentType', 'sealedBytes'])
    .where((where) => where.and({ ...query, isWithheld: false }))
    .executeTakeFirstOrThrow(notFound('file'));
  return { ...file, bytes: context.keys.openBytes(Buffer.from(sealedBytes)) };
}

/** Refuses unless the file exists, without reading it. */
export async function requireFile(db: Db, query: FileQuery): Promise<void> {
  await db
    .selectFrom('files')
    .select('id')
    .where((where) => where.and({ ...query, isWithheld: false }))
    .executeTakeFirstOrThrow(notFound('file'));
}
