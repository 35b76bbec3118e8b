import { certificateFileName } from '@naira/rules';
import type { Context } from '../../platform/context.ts';
import { cleanPhoto } from '../../platform/files/clean-photo.ts';
import { type StoredFile, readFile } from '../../platform/files/file-store.ts';
import type { FileReply } from '../../platform/http/route.ts';
import { notFound } from '../../platform/not-found.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import type { FilingRow } from './schema.ts';

export type Certificate = Pick<StoredFile, 'contentType' | 'bytes'>;

const PDF = 'application/pdf';
/** Readers look this far from the end for a PDF's last line. */
const PDF_TAIL_BYTES = 1024;

/** Judged by content, never by name. A PDF is kept byte for byte, since it may be signed. */
export async function checkCertificate(bytes: Buffer): Promise<Certificate> {
  if (bytes.toString('latin1', 0, 5) !== '%PDF-') {
    const photo = await cleanPhoto(bytes).catch(() =>
      refuseField(
        'file',
        'A certificate must be a PDF, or a JPEG, PNG or WebP image of up to 64 megapixels.',
      ),
    );
    return { contentType: 'image/jpeg', bytes: photo };
  }
  if (!bytes.subarray(-PDF_TAIL_BYTES).includes('%%EOF'))
    refuseField('file', 'That PDF is cut short. Download it from the CAC again.');
  return { contentType: PDF, bytes };
}

export async function certificateOf(context: Context, filing: FilingRow): Promise<FileReply> {
  if (!filing.certificateId) throw notFound('certificate')();
  const { contentType, bytes } = await readFile(context, { id: filing.certificateId });
  const fileName = certificateFileName(filing, contentType);
  return { contentType, fileName, body: bytes };
}
