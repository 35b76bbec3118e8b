import { type Charge, totalCharges, transferCharges } from './charges.ts';
import type { Config } from './config.ts';
import { KOBO_PER_NAIRA, type Kobo, kobo, subtractKobo } from './money.ts';

export interface ClosingPayout {
  /** Zero when all that is left is kobo that cannot be sent. */
  amountKobo: Kobo;
  waivedKobo: Kobo;
  /** With the amount, they add up to the balance. */
  charges: Charge[];
}

/** Splits a whole balance into what is sent and what cannot be. It carries no fee, but a levy is the state's and stays. */
export function closingPayout(balanceKobo: Kobo, config: Config, wholeNairaOnly: boolean): ClosingPayout {
  const levies = transferCharges(balanceKobo, config).filter(
    ({ kind, amountKobo }) => kind !== 'fee' && amountKobo < balanceKobo,
  );
  const restKobo = subtractKobo(balanceKobo, totalCharges(levies));
  const waivedKobo = kobo(wholeNairaOnly ? restKobo % KOBO_PER_NAIRA : 0);
  return {
    amountKobo: subtractKobo(restKobo, waivedKobo),
    waivedKobo,
    charges: waivedKobo > 0 ? [...levies, { kind: 'waived', amountKobo: waivedKobo }] : levies,
  };
}
