import { type BillDetails, Refusal } from '@naira/contract';
import {
  BETTING_NEEDS_KYC,
  type Config,
  type Kobo,
  MINUTE_MS,
  billAmountRange,
  billPrice,
  billTitle,
  describeUnits,
  formatCustomerId,
  objectToBillAmount,
  objectToQuantity,
  priceChangedMessage,
} from '@naira/rules';
import { heed } from '../../checkout/may-pay.ts';
import type { Payer, PaymentDraft, PaymentKind } from '../../checkout/payment.ts';
import type { Books } from '../../ledger/books.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { requireWithinBettingLimit } from './betting-limit.ts';
import { type BillPayee, type OnSale, findBillPayee, findOnSale } from './find-bill.ts';

/** Stops the billers' customers being read out number by number. */
export const BILLER_LOOK_UPS = { what: 'biller look-ups', most: 120, windowMs: 10 * MINUTE_MS };

interface Purchase extends OnSale {
  payee: BillPayee;
  quantity: number;
}

export const billPayment: PaymentKind<BillDetails> = {
  name: 'bill',
  fingerprint: ({ billerCode, productCode, customerId, amountKobo, quantity = 1 }) => [
    billerCode,
    productCode,
    customerId,
    amountKobo,
    quantity,
  ],
  lookUp: ({ billerCode, customerId }) => ({ limit: BILLER_LOOK_UPS, payee: [billerCode, customerId] }),
  async plan(context, _userId, details) {
    const { quantity = 1 } = details;
    const onSale = await findOnSale(context, details);
    heed(objectToQuantity(quantity, onSale.product), 'quantity');
    const purchase = { ...onSale, quantity, payee: await findBillPayee(context, onSale, details.customerId) };
    const amountKobo = amountToPay(purchase, details.amountKobo, context.config.current());
    return {
      async draft(books, payer) {
        if (onSale.biller.category === 'betting') await requireMayBet(books, payer, amountKobo);
        return { flow: 'provider', transaction: describePurchase(purchase, payer, amountKobo) };
      },
    };
  },
};

function amountToPay(
  { biller, product, payee, quantity }: Purchase,
  askedKobo: Kobo | undefined,
  config: Config,
): Kobo {
  const field = 'amountKobo';
  const priceKobo = billPrice(product, quantity);
  if (priceKobo !== undefined) {
    if ((askedKobo ?? priceKobo) === priceKobo) return priceKobo;
    throw new Refusal('price_changed', priceChangedMessage(priceKobo), { field });
  }
  if (askedKobo === undefined) refuseField(field, 'Enter the amount to pay.');
  heed(objectToBillAmount(askedKobo, billAmountRange(biller, product, config, payee.minKobo)));
  return askedKobo;
}

async function requireMayBet(books: Books, payer: Payer, amountKobo: Kobo): Promise<void> {
  if (payer.kycStatus !== 'verified') throw new Refusal('kyc_required', BETTING_NEEDS_KYC);
  await requireWithinBettingLimit(books, payer.id, amountKobo);
}

function describePurchase(
  { biller, product, payee, quantity }: Purchase,
  payer: Payer,
  amountKobo: Kobo,
): PaymentDraft['transaction'] {
  const bought = describeUnits(product, quantity);
  return {
    type: 'bill',
    category: biller.category,
    amountKobo,
    counterparty: {
      name: billTitle(biller),
      productName: product.name,
      customerName: payee.name,
      phone: payer.phone,
    },
    narration: payee.customerId ? `${bought}, ${formatCustomerId(payee.customerId)}` : bought,
    billerCode: biller.code,
    productCode: product.code,
    customerId: payee.customerId,
    quantity,
    deliverable: product.deliverable,
  };
}
