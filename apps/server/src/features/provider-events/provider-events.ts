import { Refusal } from '@naira/contract';
import { HOUR_MS } from '@naira/rules';
import { confirmDeposit } from '../../checkout/deposits/confirm-deposit.ts';
import { checkOnPrompt, findSentPayment } from '../../checkout/prompted-check.ts';
import { resolvePayment } from '../../checkout/resolve.ts';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Feature } from '../../platform/context.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { isSameSecret } from '../../platform/keys.ts';
import { notFound } from '../../platform/not-found.ts';
import { readFlutterwaveEvent } from '../../providers/flutterwave/read-event.ts';
import { pairgateSchema } from '../../providers/pairgate/order-codes.ts';
import { readPairgateEvent } from '../../providers/pairgate/read-event.ts';
import { readVtpassEvent } from '../../providers/vtpass/vtpass.ts';
import { depositSweepSchema, sweepMissedDeposits } from './deposit-sweep.ts';

/** Anyone can post an unsigned event, and each one costs a call to the provider. */
const PROMPTS = { what: 'events about this payment', most: 10, windowMs: HOUR_MS };

export const providerEvents: Feature = {
  migrations: { '070-deposit-sweep': depositSweepSchema, '071-pairgate': pairgateSchema },
  dueWork: [sweepMissedDeposits],
  routes: [
    route('POST /webhooks/flutterwave', async (context, { headers, body }) => {
      const { webhookHash } = configured(context.settings.providers?.flutterwave);
      if (!isSameSecret(headers['verif-hash'], webhookHash))
        throw new Refusal('unauthenticated', 'verif-hash is missing or wrong.');

      const event = readFlutterwaveEvent(body);
      if (event.deposit) await confirmDeposit(context, event.deposit);
      const payment = event.payment && (await findSentPayment(context.db, event.payment));
      if (payment) await checkOnPrompt(context, payment);
      return DONE;
    }),
    route('POST /webhooks/vtpass', async (context, { body }) => {
      configured(context.settings.providers?.vtpass);
      const payment = await findSentPayment(context.db, readVtpassEvent(body));
      if (payment?.billerCode) {
        await spendAttempt(context, PROMPTS, payment.id);
        await checkOnPrompt(context, payment);
      }
      return { response: 'success' };
    }),
    route('POST /webhooks/pairgate', async (context, request) => {
      const { webhookSecret } = configured(context.settings.providers?.pairgate);
      const { providerReference, outcome } = await readPairgateEvent(context.db, webhookSecret, request);
      const payment = await findSentPayment(context.db, providerReference);
      // It may have overtaken the reply that gives us its code, so it is not acknowledged.
      if (!payment?.billerCode) throw notFound('purchase')();

      // A PIN may come only this way, and the event is signed. All else is confirmed first.
      if (outcome.status === 'successful' && outcome.delivery && payment.deliverable === 'pins')
        await resolvePayment(context, { id: payment.id, userId: payment.userId, source: 'webhook', outcome });
      else await checkOnPrompt(context, payment);
      return DONE;
    }),
  ],
};

function configured<Settings>(settings: Settings | undefined): Settings {
  if (!settings) throw new Refusal('not_found', 'This server does not use that provider.');
  return settings;
}
