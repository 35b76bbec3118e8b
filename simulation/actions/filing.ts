import assert from 'node:assert/strict';
import type { CacDetails } from '@naira/contract';
import { photoForm } from '../../apps/server/src/testing/photos.ts';
import { type Customer, book, credit, naira } from '../model/customer.ts';
import { orRefusal, refusalIn } from '../wire.ts';
import { type Action, type Household, note } from '../world.ts';
import { make } from './attempt.ts';

const KEPT_KOBO = naira(5000);

/** Takes the customer's CAC filing one step on, or starts one. */
export const file: Action = async (home, owner) => {
  const { filing } = owner;
  if (!filing) return submit(home, owner);
  const params = { id: filing.id };
  const step = home.random.weighted([
    [6, 'rejected'],
    [3, 'query'],
    [1, 'approved'],
  ] as const);

  if (step === 'query') {
    await home.staff('POST /ops/v1/cac/filings/:id/decision', {
      params,
      body: { status: step, note: 'Which street?' },
    });
    await owner.api('POST /v1/cac/filings/:id/resubmission', { params, body: await detailsOf(owner) });
    return;
  }
  if (step === 'approved') {
    const query = {
      registrationNumber: String(home.random.between(1_000_000, 9_999_999)),
      reason: 'Registered',
    };
    await home.staff('POST /ops/v1/cac/filings/:id/approval', { params, query, form: await photoForm() });
  } else {
    const request = { params, body: { status: step, note: 'The name is taken' } };
    const results = await Promise.all(
      [home.staff, home.approver].map((staff) =>
        orRefusal(staff('POST /ops/v1/cac/filings/:id/decision', request)),
      ),
    );
    assert.deepEqual(
      results.map(refusalIn).sort(),
      ['conflict', undefined],
      `Filing ${filing.id} must be rejected once`,
    );
    book(home.bank, 'cac_fees', KEPT_KOBO - filing.feeKobo);
    credit(home.bank, owner, filing.feeKobo - KEPT_KOBO);
  }
  owner.filing = undefined;
  note(home.world, `CAC filing ${step}`);
};

async function submit(home: Household, payer: Customer): Promise<void> {
  const kind = home.random.chance(0.7) ? 'business_name' : 'limited';
  const feeKobo = naira(kind === 'limited' ? 50_000 : 20_000);
  const details = await detailsOf(payer);
  await make(home, {
    name: 'CAC filing',
    payer,
    send: (pay) => payer.api('POST /v1/cac/filings', { body: { ...pay, ...details, kind } }),
    refusal: () => (feeKobo > payer.balanceKobo ? 'insufficient_funds' : undefined),
    book({ subjectId }) {
      payer.balanceKobo -= feeKobo;
      payer.filing = { id: subjectId ?? '', feeKobo };
      book(home.bank, 'cac_fees', feeKobo);
    },
  });
}

async function detailsOf(owner: Customer): Promise<CacDetails> {
  const upload = async (purpose: 'id_photo' | 'signature'): Promise<string> =>
    (await owner.api('POST /v1/uploads', { query: { purpose }, form: await photoForm() })).id;
  owner.documents ??= { idPhotoId: await upload('id_photo'), signatureId: await upload('signature') };
  return {
    proposedNames: ['Okafor Foods', 'Okafor Kitchen'],
    natureOfBusiness: 'Catering',
    address: '14 Allen Avenue, Ikeja',
    persons: [{ name: 'Adaeze Okafor', ...owner.documents }],
  };
}
