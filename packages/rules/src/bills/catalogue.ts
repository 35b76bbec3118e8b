import type { Config } from '../config.ts';
import type { Kobo } from '../money.ts';
import type { Network } from './networks.ts';

export const BILL_CATEGORIES = ['airtime', 'data', 'electricity', 'cable', 'betting', 'exam'] as const;
export type BillCategory = (typeof BILL_CATEGORIES)[number];

export const BILL_CATEGORY_NAMES: Record<BillCategory, string> = {
  airtime: 'Airtime',
  data: 'Data',
  electricity: 'Electricity',
  cable: 'Cable TV',
  betting: 'Betting',
  exam: 'Exam PINs',
};

/** How a biller knows its customer. The provider names the holder of every kind but a phone. */
export interface CustomerField {
  kind: 'phone' | 'digits' | 'text';
  label: string;
}

export interface BillProduct {
  code: string;
  name: string;
  /** The heading that it is listed under, such as a data plan's validity. */
  group?: string;
  /** The price of one. Without it the customer chooses the amount. */
  priceKobo?: Kobo;
  /** The biller's own limits on a chosen amount, which apply as well as the config's. */
  minKobo?: Kobo;
  maxKobo?: Kobo;
  /** How many one payment may buy. Without it, one. */
  mostUnits?: number;
  /** What a success must bring back. */
  deliverable?: 'token' | 'pins';
}

/** All that the form and the server need to know of a biller. */
export interface Biller {
  code: string;
  name: string;
  category: BillCategory;
  /** Another name that people know it by, such as IKEDC. */
  shortName?: string;
  /** Lets a phone number preselect the biller. */
  network?: Network;
  /** Absent where anyone may buy, as with a result checker. */
  customerField?: CustomerField;
  /** At least one. A request need not name the product of a biller that has only one. */
  products: BillProduct[];
}

export const CUSTOMER_FIELDS = {
  phone: { kind: 'phone', label: 'Phone number' },
  meter: { kind: 'digits', label: 'Meter number' },
  smartcard: { kind: 'digits', label: 'Smartcard number' },
  bettingId: { kind: 'text', label: 'Customer ID' },
} as const satisfies Record<string, CustomerField>;

export const AIRTIME_PRODUCT: BillProduct = { code: 'airtime', name: 'Airtime' };

export const METER_PRODUCTS: BillProduct[] = [
  { code: 'prepaid', name: 'Prepaid', deliverable: 'token' },
  { code: 'postpaid', name: 'Postpaid' },
];

export const MOST_EXAM_PINS = 5;

export function findProduct(biller: Biller, code: string | undefined): BillProduct | undefined {
  if (code === undefined) return biller.products.length === 1 ? biller.products[0] : undefined;
  return biller.products.find((product) => product.code === code);
}

export function isBillerOn(biller: Biller, config: Config): boolean {
  return !config.bills.disabledBillers.includes(biller.code);
}

export function billerOffMessage(biller: Biller): string {
  return `${biller.name} is unavailable for now. Try again later.`;
}

/** A network sells both airtime and data, so its name alone would not say which was bought. */
export function billTitle({ name, category, network }: Biller): string {
  return network ? `${name} ${BILL_CATEGORY_NAMES[category]}` : name;
}

export function describeUnits({ name }: BillProduct, quantity: number): string {
  return quantity > 1 ? `${quantity} × ${name}` : name;
}
