import type { ResponseOf } from '@naira/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../../api';
import { useSettled } from '../../ui';
import type { Choice } from './choice';

export interface BillCustomer {
  lookup: UseQueryResult<ResponseOf<'POST /v1/bills/resolve'>>;
  /** A number that needs a name has been typed, and has none yet. */
  isAwaited: boolean;
}

/** These numbers have no fixed length, so the look-up waits for a pause in the typing. */
export function useBillCustomer({
  biller,
  customerField,
  customerId = '',
  product,
  products,
  isPriced,
}: Choice): BillCustomer {
  const needsName = biller !== undefined && customerId !== '' && customerField?.kind !== 'phone';
  const isSettled = useSettled(customerId) === customerId;
  // A meter is prepaid or postpaid, but a smartcard has one holder whatever the bouquet.
  const productCode = (isPriced ? products[0] : product)?.code;
  const lookup = useApi(
    'POST /v1/bills/resolve',
    { body: { billerCode: biller?.code ?? '', productCode, customerId } },
    { enabled: needsName && isSettled },
  );
  return { lookup, isAwaited: needsName && !lookup.data };
}
