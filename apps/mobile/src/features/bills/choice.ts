import {
  type BillProduct,
  type Biller,
  type CustomerField,
  type Kobo,
  billPrice,
  findProduct,
  formatCustomerId,
  guessNetwork,
  parseCustomerId,
  parseNaira,
} from '@naira/rules';
import type { BillDraft } from '../../navigation';
import { amountText } from '../../ui';

export type TypedBill = Record<'billerCode' | 'productCode' | 'customerId' | 'amount', string> & {
  quantity: number;
};

export const EMPTY_BILL: TypedBill = {
  billerCode: '',
  productCode: '',
  customerId: '',
  amount: '',
  quantity: 1,
};

/** What has been typed so far, read against the catalogue. */
export interface Choice {
  biller?: Biller;
  /** The biller that a phone number's prefix points to. */
  likelyBiller?: Biller;
  customerField?: CustomerField;
  customerId?: string;
  products: BillProduct[];
  product?: BillProduct;
  /** Whether the catalogue sets the amount, and not the customer. */
  isPriced: boolean;
  quantity: number;
  amountKobo?: Kobo;
}

export function readChoice(billers: Biller[], typed: TypedBill): Choice {
  const chosen = billers.find(({ code }) => code === typed.billerCode);
  // Until a biller is chosen the first lends its fields, so that the form keeps its shape.
  const { customerField } = chosen ?? billers[0] ?? {};
  const customerId = customerField && parseCustomerId(customerField, typed.customerId);
  const network = customerId && guessNetwork(customerId);
  const likelyBiller = network ? billers.find((biller) => biller.network === network) : undefined;
  // With no number to type, the form would otherwise open empty.
  const biller = chosen ?? (customerField ? likelyBiller : billers[0]);

  const lent = (biller ?? billers[0])?.products ?? [];
  const hasPrices = lent.some(({ priceKobo }) => priceKobo !== undefined);
  const products = hasPrices && !biller ? [] : lent;
  const named = products.find(({ code }) => code === typed.productCode);
  const product = named ?? (hasPrices ? biller && findProduct(biller, undefined) : products[0]);
  const quantity = Math.min(typed.quantity, product?.mostUnits ?? 1);
  const isPriced = product ? product.priceKobo !== undefined : hasPrices;
  const amountKobo = isPriced ? product && billPrice(product, quantity) : parseNaira(typed.amount);
  return {
    biller,
    likelyBiller,
    customerField,
    customerId,
    products,
    product,
    isPriced,
    quantity,
    amountKobo,
  };
}

export function typedOver(typed: TypedBill, draft: Partial<BillDraft>): TypedBill {
  return {
    billerCode: draft.billerCode ?? typed.billerCode,
    productCode: draft.productCode ?? typed.productCode,
    customerId: draft.customerId === undefined ? typed.customerId : formatCustomerId(draft.customerId),
    amount: draft.amountKobo === undefined ? typed.amount : amountText(draft.amountKobo),
    quantity: draft.quantity ?? typed.quantity,
  };
}
