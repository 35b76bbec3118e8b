import {
  CHARGE_LABELS,
  type Config,
  type Day,
  type Kobo,
  addKobo,
  formatDay,
  formatNaira,
  interestCharges,
  subtractKobo,
  totalCharges,
} from '@naira/rules';
import type { Detail } from '../../ui';

/** What savings come to on their end date, with any tax itemised. */
export function forecastRows(savedKobo: Kobo, interestKobo: Kobo, endDate: Day, config: Config): Detail[] {
  const charges = interestCharges(interestKobo, config);
  const payoutKobo = subtractKobo(addKobo(savedKobo, interestKobo), totalCharges(charges));
  return [
    { label: 'Interest by the end', value: `+${formatNaira(interestKobo)}`, color: 'action' },
    ...charges.map(({ kind, amountKobo }) => ({
      label: CHARGE_LABELS[kind],
      value: `−${formatNaira(amountKobo)}`,
    })),
    { label: `You get on ${formatDay(endDate)}`, value: formatNaira(payoutKobo) },
  ];
}
