import { type BillDetails, Refusal } from '@naira/contract';
import {
  type BillProduct,
  type Biller,
  type Kobo,
  badCustomerIdMessage,
  billerOffMessage,
  findProduct,
  isBillerOn,
  parseCustomerId,
} from '@naira/rules';
import type { Context } from '../../platform/context.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { askProvider } from '../../providers/providers.ts';

export interface OnSale {
  biller: Biller;
  product: BillProduct;
}

export interface BillPayee {
  customerId?: string;
  name?: string;
  minKobo?: Kobo;
}

export function listBillers(context: Context): Promise<readonly Biller[]> {
  return askProvider(context, 'list the billers', (payments) => payments.listBillers());
}

export async function findOnSale(
  context: Context,
  { billerCode, productCode }: BillDetails,
): Promise<OnSale> {
  const biller = (await listBillers(context)).find(({ code }) => code === billerCode);
  if (!biller) refuseField('billerCode', 'Choose a biller from the list.');
  if (!isBillerOn(biller, context.config.current())) {
    throw new Refusal('biller_unavailable', billerOffMessage(biller), { field: 'billerCode' });
  }
  const product = findProduct(biller, productCode);
  if (!product) refuseField('productCode', `Choose one of the products that ${biller.name} sells now.`);
  return { biller, product };
}

/** Whom the purchase is for, as the biller names them. */
export async function findBillPayee(
  context: Context,
  { biller, product }: OnSale,
  typedId = '',
): Promise<BillPayee> {
  const { customerField } = biller;
  if (!customerField) return {};

  const field = 'customerId';
  const customerId = parseCustomerId(customerField, typedId);
  if (!customerId) refuseField(field, badCustomerIdMessage(customerField));
  if (customerField.kind === 'phone') return { customerId };

  const holder = await askProvider(context, `reach ${biller.name}`, (payments) =>
    payments.validateCustomer({ billerCode: biller.code, productCode: product.code, customerId }),
  );
  if (!holder)
    throw new Refusal('not_found', `${biller.name} has no record of ${customerId}. Check both.`, { field });
  return { customerId, ...holder };
}
