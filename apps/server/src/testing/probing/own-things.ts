import type { RouteName } from '@naira/contract';
import { naira } from '@naira/rules';
import { DEMO_PASSWORD } from '../../demo/cast.ts';
import { decideFiling, filingDetails, submitFiling } from '../cac-driver.ts';
import { photoForm } from '../photos.ts';
import type { TestCustomer } from '../sandbox-driver.ts';
import { answerTo } from '../sign-up.ts';
import type { Arrange } from './examples.ts';
import { UNKNOWN_ID } from './from-schema.ts';

async function upload({ api }: TestCustomer, purpose: 'selfie' | 'chat_photo'): Promise<string> {
  return (await api('POST /v1/uploads', { query: { purpose }, form: await photoForm() })).id;
}

async function codeFor({ api }: TestCustomer, purpose: 'reset_pin' | 'unfreeze'): Promise<object> {
  return answerTo(
    await api('POST /v1/codes', { body: { purpose, credential: { password: DEMO_PASSWORD } } }),
  );
}

const savingOrder: Arrange = async ({ api }) => {
  const plan = { name: 'Rent', purpose: 'rent', kind: 'target', endDate: '2027-12-01' } as const;
  const { id } = await api('POST /v1/vault/plans', { body: { ...plan, targetKobo: naira(90_000) } });
  return { body: { order: { saving: { id } } } };
};

/**
 * For each customer route whose body names something by id: the fields that make its example request
 * succeed for a customer, with things of their own.
 */
export const OWN_THINGS: Partial<Record<RouteName, Arrange>> = {
  'POST /v1/pin/reset': async (who) => ({ body: await codeFor(who, 'reset_pin') }),
  'POST /v1/freeze/lift': async (who) => {
    await who.api('POST /v1/freeze');
    return { body: await codeFor(who, 'unfreeze') };
  },
  'POST /v1/kyc': async (who, world) => {
    const { api } = await world.staff();
    const [params, note] = [{ id: who.id }, 'The photo is unclear'];
    await api('POST /ops/v1/customers/:id/kyc-review', { params, body: { reason: note } });
    const [check] = (await api('GET /ops/v1/customers/:id/kyc', { params })).items;
    await api('POST /ops/v1/kyc/:id/decision', { params: { id: check!.id }, body: { approve: false, note } });
    return { body: { selfieId: await upload(who, 'selfie'), idNumber: `2${who.phone.slice(-6)}7777` } };
  },
  'POST /v1/chat/messages': async (who) => ({
    body: { photoId: await upload(who, 'chat_photo'), transactionId: (await who.transfer()).id },
  }),
  'POST /v1/chat/read': async ({ api }) => {
    const { id } = await api('POST /v1/chat/messages', { body: { clientId: UNKNOWN_ID, text: 'Hello' } });
    return { body: { upToId: id } };
  },
  'POST /v1/notifications/read': async ({ api }) => ({
    body: { upToId: (await api('GET /v1/notifications')).items[0]!.id },
  }),
  'POST /v1/cac/filings': async (who) => ({ body: await filingDetails(who) }),
  'POST /v1/cac/filings/:id/resubmission': async (who, world) => {
    const [filing, staff] = [await submitFiling(who), await world.staff()];
    await decideFiling(staff, filing, 'in_review');
    await decideFiling(staff, filing, 'query');
    return { params: { id: filing.id }, body: await filingDetails(who) };
  },
  'POST /v1/schedules': savingOrder,
  'POST /v1/schedules/preview': savingOrder,
};
