import {
  type BillCategory,
  type Biller,
  type Kobo,
  type Objection,
  badCustomerIdMessage,
  billAmountRange,
  objectToBet,
  objectToBillAmount,
  objectToKobo,
  objectToSpending,
} from '@naira/rules';
import { useApi, useConfig } from '../../api';
import type { BillDraft } from '../../navigation';
import { useWallet } from '../../state';
import { type Form, type Rule, rule, useForm } from '../../ui';
import { WORDING } from './catalogue';
import { type Choice, EMPTY_BILL, type TypedBill, readChoice, typedOver } from './choice';

export type BillForm = Form<TypedBill, unknown>;

/** The server's own rules, applied to what the phone last knew. */
export function useBillForm(category: BillCategory, billers: Biller[], draft: Partial<BillDraft>): BillForm {
  const config = useConfig();
  const wallet = useWallet();
  const isBetting = category === 'betting';
  const bettingLimit = useApi('GET /v1/betting-limit', {}, { enabled: isBetting }).data;

  const objectTo = (amountKobo: Kobo, { biller, product }: Choice): Objection | undefined =>
    (biller && product && objectToBillAmount(amountKobo, billAmountRange(biller, product, config))) ??
    (config.wholeNairaOnly ? objectToKobo(amountKobo) : undefined) ??
    (isBetting && bettingLimit ? objectToBet(amountKobo, bettingLimit) : undefined) ??
    (wallet ? objectToSpending(amountKobo, wallet.balanceKobo) : undefined);

  return useForm(typedOver(EMPTY_BILL, draft), (typed): Record<keyof TypedBill, Rule<unknown>> => {
    const choice = readChoice(billers, typed);
    const { biller, product, customerField, customerId } = choice;
    const wording = WORDING[category];
    return {
      billerCode: rule.parsed(() => biller, `Choose the ${wording.biller.toLowerCase()}.`),
      productCode: biller
        ? rule.parsed(() => product, `Choose a ${wording.product.toLowerCase()}.`)
        : rule.any(),
      customerId: customerField
        ? rule.parsed(() => customerId, badCustomerIdMessage(customerField))
        : rule.any(),
      amount: choice.isPriced ? rule.any() : rule.amount((amountKobo) => objectTo(amountKobo, choice)),
      quantity: rule.any(),
    };
  });
}
