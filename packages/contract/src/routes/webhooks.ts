import Type, { type Static } from 'typebox';
import { Closed, Done, Nullable, OneOf, RequiredText, Text } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

/** Not closed, since a sender may add fields at any time. */
export const PaymentEvent = Type.Object({
  event: RequiredText(100),
  data: Type.Object({
    reference: RequiredText(200),
    amount: Type.Unsafe<number | string>({ type: ['number', 'string'], description: 'decimal naira' }),
    currency: RequiredText(10),
    status: OneOf(['SUCCESSFUL', 'FAILED']),
    account_number: Type.Optional(Nullable(Text(40))),
    sender_name: Type.Optional(Nullable(Text(1000))),
    sender_bank: Type.Optional(Nullable(Text(1000))),
    narration: Type.Optional(Nullable(Text(1000))),
  }),
});
export type PaymentEvent = Static<typeof PaymentEvent>;

/** Its shape is the provider's business, and its adapter reads it. */
const ProviderEvent = Type.Object({});

export const webhookRoutes = {
  'POST /webhooks/payments': {
    summary: "A credit or a payment's result, signed in x-webhook-signature",
    access: 'webhook',
    body: PaymentEvent,
    response: Done,
  },
  'POST /webhooks/flutterwave': {
    summary: 'A prompt to ask Flutterwave about a deposit or transfer, with the secret in verif-hash',
    access: 'webhook',
    body: ProviderEvent,
    response: Done,
  },
  'POST /webhooks/vtpass': {
    summary: 'An unsigned prompt to ask VTpass about a purchase',
    access: 'webhook',
    body: ProviderEvent,
    response: Closed({ response: Type.String() }),
  },
  'POST /webhooks/pairgate': {
    summary: "A purchase's result or exam PIN, signed in x-pairgate-signature",
    access: 'webhook',
    body: ProviderEvent,
    response: Done,
  },
} satisfies RouteTable;
