import type { Feature } from '../../platform/context.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { requireSignature } from '../../platform/http/webhook-signature.ts';
import { handlePaymentEvent } from './handle-event.ts';

export const paymentEvents: Feature = {
  routes: [
    route('POST /webhooks/payments', async (context, request) => {
      requireSignature(context.settings.webhookSecret, request);
      await handlePaymentEvent(context, request.body.data);
      return DONE;
    }),
  ],
};
