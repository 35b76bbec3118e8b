import {
  type BillProduct,
  type Biller,
  type Kobo,
  billTitle,
  describeUnits,
  formatCustomerId,
} from '@naira/rules';
import type { Quote } from '../../checkout';

export interface Purchase {
  biller: Biller;
  product: BillProduct;
  customerId?: string;
  customerName?: string;
  quantity: number;
  amountKobo: Kobo;
}

export function billQuote({
  biller,
  product,
  customerId,
  customerName,
  quantity,
  amountKobo,
}: Purchase): Quote<'POST /v1/bills'> {
  const hasChoice = biller.products.length > 1 || product.priceKobo !== undefined;
  const shownId = customerId && formatCustomerId(customerId);
  return {
    body: { billerCode: biller.code, productCode: product.code, customerId, amountKobo, quantity },
    lead: 'You are paying',
    amountKobo,
    name: customerName ?? billTitle(biller),
    detail: [customerName && billTitle(biller), hasChoice && describeUnits(product, quantity), shownId]
      .filter(Boolean)
      .join(' · '),
  };
}
