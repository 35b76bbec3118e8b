import type { Config } from '../config.ts';
import { formatNairaShort } from '../format-money.ts';
import { type Kobo, MAX_AMOUNT_KOBO, kobo, minKobo } from '../money.ts';
import { formatPhone, parsePhone } from '../phone.ts';
import type { Objection } from '../transfer-limits.ts';
import { parseDigits, plainText } from '../typed-text.ts';
import type { BillProduct, Biller, CustomerField } from './catalogue.ts';

export interface AmountRange {
  minKobo: Kobo;
  maxKobo: Kobo;
}

// Lengths are loose, because only the biller knows which numbers exist.
const CUSTOMER_IDS: Record<
  CustomerField['kind'],
  { parse(text: string): string | undefined; shape: string }
> = {
  phone: { parse: parsePhone, shape: 'a Nigerian mobile number, like 0803 123 4567' },
  digits: { parse: (text) => parseDigits(text)?.match(/^\d{6,20}$/)?.[0], shape: '6 to 20 digits' },
  text: {
    parse: (text) =>
      plainText(text)
        .replaceAll(' ', '')
        .match(/^[\w.@+-]{3,40}$/)?.[0],
    shape: '3 to 40 letters or digits',
  },
};

/** A phone as `+234…`, and any other ID without its spacing. Leading zeros are kept. */
export function parseCustomerId(field: CustomerField, text: string): string | undefined {
  return CUSTOMER_IDS[field.kind].parse(text);
}

export function badCustomerIdMessage(field: CustomerField): string {
  return `${field.label} must be ${CUSTOMER_IDS[field.kind].shape}.`;
}

/** Spaces a phone number and leaves any other ID as it is. */
export function formatCustomerId(customerId: string): string {
  return formatPhone(customerId);
}

/** The narrowest of our limits, the biller's, and the minimum of this customer's own meter. */
export function billAmountRange(
  biller: Biller,
  product: BillProduct,
  { bills }: Config,
  customerMinKobo?: Kobo,
): AmountRange {
  const byCategory: Partial<Record<Biller['category'], Partial<AmountRange>>> = {
    airtime: { minKobo: bills.airtimeMinKobo, maxKobo: bills.airtimeMaxKobo },
    electricity: { minKobo: bills.electricityMinKobo },
    betting: { minKobo: bills.bettingMinKobo, maxKobo: bills.bettingMaxKobo },
  };
  const ours = byCategory[biller.category];
  return {
    minKobo: kobo(Math.max(1, ours?.minKobo ?? 0, product.minKobo ?? 0, customerMinKobo ?? 0)),
    maxKobo: minKobo(ours?.maxKobo ?? MAX_AMOUNT_KOBO, product.maxKobo ?? MAX_AMOUNT_KOBO),
  };
}

export function objectToBillAmount(amountKobo: Kobo, range: AmountRange): Objection | undefined {
  if (amountKobo < range.minKobo) {
    return { code: 'invalid_input', message: `The least you can pay is ${formatNairaShort(range.minKobo)}.` };
  }
  if (amountKobo > range.maxKobo) {
    return {
      code: 'limit_exceeded',
      message: `The most you can pay at a time is ${formatNairaShort(range.maxKobo)}.`,
    };
  }
  return undefined;
}

export function objectToQuantity(quantity: number, { mostUnits = 1 }: BillProduct): Objection | undefined {
  if (quantity >= 1 && quantity <= mostUnits) return undefined;
  const message =
    mostUnits === 1 ? 'This is sold one at a time.' : `You can buy 1 to ${mostUnits} at a time.`;
  return { code: 'invalid_input', message };
}

/** Undefined for a product whose amount the customer chooses. */
export function billPrice({ priceKobo }: BillProduct, quantity: number): Kobo | undefined {
  return priceKobo === undefined ? undefined : kobo(priceKobo * quantity);
}

export function priceChangedMessage(priceKobo: Kobo): string {
  return `The price is now ${formatNairaShort(priceKobo)}. Check it, then continue.`;
}

export const BETTING_NEEDS_KYC = 'You can fund a betting wallet once your identity is verified.';
