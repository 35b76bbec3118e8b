import type { BodyOf, ParamsOf, PaymentRouteName, ResponseOf, Transaction } from '@naira/contract';
import type { Charge, Kobo } from '@naira/rules';
import type { ReactNode } from 'react';
import type { Detail } from '../ui';

/** What the customer is shown and agrees to. Plain data, because it is stored until the result is known. */
export interface Summary {
  /** Over the amount: "You are sending". */
  lead: string;
  amountKobo: Kobo;
  /** Who or what it is for. */
  name: string;
  detail?: string;
  charges?: Charge[];
  /** More rows, such as a rate or a due date. */
  rows?: Detail[];
  /** What it does to the main balance now. By default, `out`. */
  direction?: 'out' | 'in' | 'none';
}

type WithoutPay<Body> = Body extends unknown ? Omit<Body, 'reference' | 'pin'> : never;

/** A request without its reference and PIN, and how to show it. */
export type Quote<Name extends PaymentRouteName> = Summary & {
  body: WithoutPay<BodyOf<Name>>;
} & (keyof ParamsOf<Name> extends never ? unknown : { params: ParamsOf<Name> });

export interface CheckoutOptions<Response> {
  /** Drawn on the confirmation sheet, such as a `Notice`. */
  warnings?: ReactNode;
  /** Opens the Receipt over this screen, not in its place: for a screen that is not a form. */
  keepsScreen?: boolean;
  /** Called with the route's answer. Where that is not a Transaction there is no Receipt, so move on here. */
  onDone?: (response: Response) => void;
}

export type PaymentResponse = ResponseOf<PaymentRouteName>;

/** One attempt to pay. It never holds the PIN. */
export interface Payment {
  reference: string;
  route: PaymentRouteName;
  params?: Record<string, string>;
  body: object;
  summary: Summary;
}

export function isTransaction(response: object): response is Transaction {
  return 'verificationCode' in response && 'timeline' in response;
}
