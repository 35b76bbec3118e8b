import { naira } from '../money.ts';
import { BUNDLED_DATA_PLANS } from './bundled-data-plans.ts';
import {
  AIRTIME_PRODUCT,
  type BillProduct,
  type Biller,
  CUSTOMER_FIELDS,
  METER_PRODUCTS,
  MOST_EXAM_PINS,
} from './catalogue.ts';
import { NETWORKS, NETWORK_NAMES, type Network } from './networks.ts';

/** Prices in naira, by product name. */
type PriceList = Record<string, number>;

function codeOf(name: string): string {
  return name.toLowerCase().replaceAll(' ', '-');
}

function priced(prices: PriceList): BillProduct[] {
  return Object.entries(prices).map(([name, price]) => ({
    code: codeOf(name),
    name,
    priceKobo: naira(price),
  }));
}

function mobile(network: Network, category: 'airtime' | 'data', products: BillProduct[]): Biller {
  const name = NETWORK_NAMES[network];
  return {
    code: `${network}-${category}`,
    name,
    category,
    network,
    customerField: CUSTOMER_FIELDS.phone,
    products,
  };
}

function electricity(place: string, shortName: string): Biller {
  return {
    code: `${place.toLowerCase().replaceAll(' ', '')}-electric`,
    name: `${place} Electric`,
    shortName,
    category: 'electricity',
    customerField: CUSTOMER_FIELDS.meter,
    products: METER_PRODUCTS,
  };
}

function cable(name: string, bouquets: PriceList): Biller {
  return {
    code: codeOf(name),
    name,
    category: 'cable',
    customerField: CUSTOMER_FIELDS.smartcard,
    products: priced(bouquets),
  };
}

function betting(name: string): Biller {
  const products = [{ code: 'top-up', name: 'Wallet top-up' }];
  return {
    code: codeOf(name),
    name,
    category: 'betting',
    customerField: CUSTOMER_FIELDS.bettingId,
    products,
  };
}

function exam(name: string, cards: PriceList): Biller {
  const products = priced(cards).map((card): BillProduct => ({
    ...card,
    mostUnits: MOST_EXAM_PINS,
    deliverable: 'pins',
  }));
  return { code: codeOf(name), name, category: 'exam', products };
}

/** What the sandbox sells, and what the app shows until it has the server's list. */
export const BUNDLED_BILLERS: readonly Biller[] = [
  ...NETWORKS.map((network) => mobile(network, 'airtime', [AIRTIME_PRODUCT])),
  ...NETWORKS.map((network) => mobile(network, 'data', BUNDLED_DATA_PLANS[network])),
  electricity('Ikeja', 'IKEDC'),
  electricity('Eko', 'EKEDC'),
  electricity('Abuja', 'AEDC'),
  electricity('Ibadan', 'IBEDC'),
  electricity('Benin', 'BEDC'),
  electricity('Enugu', 'EEDC'),
  electricity('Port Harcourt', 'PHED'),
  electricity('Jos', 'JED'),
  electricity('Kaduna', 'KAEDCO'),
  electricity('Kano', 'KEDCO'),
  electricity('Yola', 'YEDC'),
  electricity('Aba', 'APLE'),
  cable('DStv', {
    Padi: 4_400,
    Yanga: 6_000,
    Confam: 11_000,
    Compact: 19_000,
    'Compact Plus': 30_000,
    Premium: 44_500,
  }),
  cable('GOtv', {
    Smallie: 1_900,
    Jinja: 3_900,
    Jolli: 5_800,
    Max: 8_500,
    Supa: 11_400,
    'Supa Plus': 16_800,
  }),
  cable('StarTimes', { Nova: 2_100, Basic: 4_000, Classic: 6_000, Super: 9_500 }),
  ...['SportyBet', 'Bet9ja', '1xBet', 'BetKing', 'Betway', 'NairaBet', 'BangBet', 'MerryBet'].map(betting),
  exam('WAEC', { 'Result checker': 5_000 }),
  exam('NECO', { 'Result token': 2_100 }),
  exam('JAMB', { UTME: 7_200, 'UTME with mock': 8_700, 'Direct Entry': 5_700 }),
];
