import type { BodyOf, CacDetails, CacFiling, PhotoPurpose, QueryOf, StaffCacFiling } from '@naira/contract';
import { fileForm } from './file-form.ts';
import { photoForm } from './photos.ts';
import type { TestCustomer, TestStaff } from './sandbox-driver.ts';

export const CERTIFICATE_PDF = Buffer.from('%PDF-1.4\n1 0 obj <</Type /Catalog>> endobj\n%%EOF\n');

export async function filingDetails({ api }: TestCustomer): Promise<CacDetails> {
  const upload = async (purpose: PhotoPurpose): Promise<string> =>
    (await api('POST /v1/uploads', { query: { purpose }, form: await photoForm() })).id;
  return {
    proposedNames: ['Adéṣọ̀lá Foods', 'Adéṣọ̀lá Kitchen'],
    natureOfBusiness: 'Catering for weddings',
    address: '14 Allen Avenue, Ikeja, Lagos',
    persons: [
      { name: 'Adéṣọ̀lá Bello', idPhotoId: await upload('id_photo'), signatureId: await upload('signature') },
    ],
  };
}

export async function submitFiling(
  customer: TestCustomer,
  changes?: Partial<BodyOf<'POST /v1/cac/filings'>>,
): Promise<CacFiling> {
  const { subjectId } = await customer.api('POST /v1/cac/filings', {
    body: { ...customer.pay(), kind: 'business_name', ...(await filingDetails(customer)), ...changes },
  });
  return customer.api('GET /v1/cac/filings/:id', { params: { id: subjectId ?? '' } });
}

export function decideFiling(
  staff: TestStaff,
  { id }: CacFiling,
  status: BodyOf<'POST /ops/v1/cac/filings/:id/decision'>['status'],
): Promise<StaffCacFiling> {
  const body = { status, note: 'Both names are taken.' };
  return staff.api('POST /ops/v1/cac/filings/:id/decision', { params: { id }, body });
}

export function approveFiling(
  staff: TestStaff,
  { id }: CacFiling,
  certificate: Buffer = CERTIFICATE_PDF,
  changes?: Partial<QueryOf<'POST /ops/v1/cac/filings/:id/approval'>>,
): Promise<StaffCacFiling> {
  const form = fileForm(certificate, 'certificate.pdf');
  const query = { registrationNumber: '7654321', reason: 'From the CAC portal', ...changes };
  return staff.api('POST /ops/v1/cac/filings/:id/approval', { params: { id }, query, form });
}
