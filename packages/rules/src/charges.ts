import type { Config } from './config.ts';
import { type Kobo, ZERO_KOBO, kobo, minKobo, subtractKobo, sumKobo } from './money.ts';

export const CHARGE_KINDS = ['fee', 'stamp_duty', 'withholding_tax', 'waived'] as const;
export type ChargeKind = (typeof CHARGE_KINDS)[number];

/** One line that the wallet pays on top of, or out of, a transaction's amount. */
export interface Charge {
  kind: ChargeKind;
  amountKobo: Kobo;
}

export const CHARGE_LABELS: Record<ChargeKind, string> = {
  fee: 'Fee',
  stamp_duty: 'Stamp duty',
  withholding_tax: 'Withholding tax',
  waived: 'Kobo given up',
};

export function totalCharges(charges: readonly Charge[]): Kobo {
  return sumKobo(charges.map((charge) => charge.amountKobo));
}

export function transferFee(amountKobo: Kobo, { transfers }: Config): Kobo {
  return transfers.feeBands.find((band) => amountKobo <= band.upToKobo)?.feeKobo ?? transfers.topFeeKobo;
}

export function transferCharges(amountKobo: Kobo, config: Config): Charge[] {
  const { stampDuty } = config.levies;
  const charges: Charge[] = [{ kind: 'fee', amountKobo: transferFee(amountKobo, config) }];
  if (stampDuty.on && amountKobo >= stampDuty.fromKobo) {
    charges.push({ kind: 'stamp_duty', amountKobo: stampDuty.dutyKobo });
  }
  return charges;
}

/** The largest transfer that a balance can pay for, charges included. */
export function mostSendable(balanceKobo: Kobo, config: Config): Kobo {
  // Charges are a step function, so the answer is the top of a step or what a step's charges leave.
  const stepTops = [
    ...config.transfers.feeBands.map((band) => band.upToKobo),
    kobo(config.levies.stampDuty.fromKobo - 1),
    balanceKobo,
  ];
  const chargesOn = (amountKobo: Kobo): Kobo => totalCharges(transferCharges(amountKobo, config));
  const affordable = stepTops
    .map((top) => minKobo(top, subtractKobo(balanceKobo, chargesOn(top))))
    .filter((amountKobo) => amountKobo + chargesOn(amountKobo) <= balanceKobo);
  return kobo(Math.max(ZERO_KOBO, ...affordable));
}
