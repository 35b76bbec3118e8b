import Type, { type Static } from 'typebox';
import { Amount, AmountOrZero, Closed, List, RequiredText, Text, payFields } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';
import { Transaction } from './transactions.ts';

const payeeFields = {
  /** `WALLET` for another customer. */
  bankCode: RequiredText(20),
  /** As typed. With `WALLET`, an account or phone number. */
  accountNumber: RequiredText(40),
};

export const TransferDetails = Closed({
  ...payeeFields,
  amountKobo: Amount,
  narration: Type.Optional(Text(100)),
  /** The sum of the charges that the customer was shown. */
  expectedFeeKobo: Type.Optional(AmountOrZero),
});
export type TransferDetails = Static<typeof TransferDetails>;

export const transferRoutes = {
  'GET /v1/banks': {
    summary: 'The banks that can be paid',
    access: 'customer',
    response: List(Closed({ code: Type.String(), name: Type.String() })),
  },
  'POST /v1/accounts/resolve': {
    summary: 'The name on an account',
    access: 'customer',
    body: Closed(payeeFields),
    /** `isVerified` is false for a customer of ours whose name has not been checked. */
    response: Closed({ accountName: Type.String(), isVerified: Type.Boolean() }),
  },
  'POST /v1/transfers': {
    summary: 'Send money to a bank account or another customer',
    access: 'customer',
    body: Closed({ ...payFields, ...TransferDetails.properties }),
    response: Transaction,
  },
} satisfies RouteTable;
