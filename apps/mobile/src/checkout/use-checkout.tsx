import type { PaymentRouteName, ResponseOf } from '@naira/contract';
import { v4 as newReference } from 'uuid';
import { type AppConfig, primeApi, refreshTopics, useConfig } from '../api';
import { vibrate } from '../device/haptics';
import { useNavigator } from '../navigation';
import { toast, usePresent } from '../ui';
import { CheckoutSheet } from './checkout-sheet';
import {
  type CheckoutOptions,
  type Payment,
  type PaymentResponse,
  type Quote,
  type Summary,
  isTransaction,
} from './payment';
import { unconfirmedTwinOf } from './unconfirmed';

type Pay = <Name extends PaymentRouteName>(
  route: Name,
  quote: (config: AppConfig) => Quote<Name>,
  options?: CheckoutOptions<ResponseOf<Name>>,
) => void;

/**
 * The one way to pay: confirmation, PIN, then the Receipt. `quote` is asked again if fees change meanwhile.
 *
 *     pay('POST /v1/bills', () => ({ body, lead: 'You are buying', amountKobo, name: 'MTN airtime' }));
 */
export function useCheckout(): Pay {
  const config = useConfig();
  const open = useOpenPayment();
  return (route, quote, options = {}) => {
    const requote = (current: AppConfig): Payment => {
      const { body, params, ...summary } = quote(current) as Summary & Pick<Payment, 'body' | 'params'>;
      return { reference: newReference(), route, params, body, summary };
    };
    const payment = requote(config);
    open(unconfirmedTwinOf(payment) ?? payment, options as CheckoutOptions<PaymentResponse>, requote);
  };
}

type OpenPayment = (
  payment: Payment,
  options: CheckoutOptions<PaymentResponse>,
  requote?: (config: AppConfig) => Payment,
) => void;

export function useOpenPayment(): OpenPayment {
  const present = usePresent();
  const navigator = useNavigator();

  function finish(
    response: PaymentResponse,
    { keepsScreen, onDone }: CheckoutOptions<PaymentResponse>,
  ): void {
    if (isTransaction(response)) {
      const { id, status } = response;
      vibrate(status === 'failed' ? 'error' : 'success');
      primeApi('GET /v1/transactions/:id', { params: { id } }, response);
      // The result's live event may have come before this reply did.
      if (status === 'pending') void refreshTopics(['transactions']);
      navigator[keepsScreen ? 'open' : 'replace']('Receipt', { id });
    } else if (!onDone) toast('Your request went through');
    onDone?.(response);
  }

  return (payment, options, requote) => {
    void present<PaymentResponse>((close) => (
      <CheckoutSheet payment={payment} requote={requote} warnings={options.warnings} close={close} />
    )).then((response) => response && finish(response, options));
  };
}
