import { naira } from '../money.ts';
import type { BillProduct } from './catalogue.ts';
import type { Network } from './networks.ts';

/** The heading that a data plan is listed under. */
export function validityGroup(days: number): string {
  if (days < 7) return 'Daily';
  if (days < 28) return 'Weekly';
  return days <= 31 ? 'Monthly' : 'Longer';
}

function plan(size: string, days: number, priceNaira: number): BillProduct {
  return {
    code: `${size.toLowerCase()}-${days}d`,
    name: `${size} for ${days} ${days === 1 ? 'day' : 'days'}`,
    group: validityGroup(days),
    priceKobo: naira(priceNaira),
  };
}

/** Typical sizes and prices, not any network's current tariff. */
export const BUNDLED_DATA_PLANS: Record<Network, BillProduct[]> = {
  mtn: [
    plan('110MB', 1, 100),
    plan('1GB', 1, 500),
    plan('2.5GB', 2, 900),
    plan('1.5GB', 7, 1_000),
    plan('6GB', 7, 2_500),
    plan('2GB', 30, 1_500),
    plan('7GB', 30, 3_500),
    plan('10GB', 30, 4_500),
    plan('25GB', 30, 9_000),
    plan('90GB', 60, 25_000),
  ],
  airtel: [
    plan('100MB', 1, 100),
    plan('1GB', 1, 500),
    plan('3GB', 2, 1_000),
    plan('1GB', 7, 800),
    plan('3.5GB', 7, 1_500),
    plan('2GB', 30, 1_500),
    plan('8GB', 30, 3_000),
    plan('13GB', 30, 5_000),
    plan('25GB', 30, 8_000),
  ],
  glo: [
    plan('125MB', 1, 100),
    plan('1GB', 1, 350),
    plan('2.5GB', 2, 500),
    plan('1.5GB', 7, 500),
    plan('6GB', 7, 1_500),
    plan('2.5GB', 30, 1_000),
    plan('10GB', 30, 3_000),
    plan('28GB', 30, 8_000),
  ],
  '9mobile': [
    plan('100MB', 1, 100),
    plan('650MB', 3, 500),
    plan('1GB', 7, 700),
    plan('2GB', 30, 1_000),
    plan('4.5GB', 30, 2_000),
    plan('11GB', 30, 5_000),
  ],
};
