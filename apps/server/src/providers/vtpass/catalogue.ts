import {
  BUNDLED_BILLERS,
  type BillProduct,
  type Biller,
  MOST_EXAM_PINS,
  isWholeNaira,
  validityGroup,
} from '@naira/rules';
import type { LiveTools } from '../live-tools.ts';
import type { ProviderHttp } from '../provider-http.ts';
import { koboAt, listAt, textAt } from '../read-json.ts';

const IDENTIFIERS = ['airtime', 'data', 'tv-subscription', 'electricity-bill', 'education'];
const DAYS_IN = { hr: 0, hour: 0, day: 1, week: 7, month: 30, year: 365 };

export const VTPASS_BILLERS = new Map(
  BUNDLED_BILLERS.filter(({ code, category }) => category !== 'betting' && code !== 'neco').map((biller) => [
    biller.code,
    biller,
  ]),
);

export function serviceIdOf(billerCode: string): string {
  return billerCode.replace('9mobile', 'etisalat').replace('-airtime', '');
}

/** A biller whose prices cannot be read is left out until the next reading, rather than sold at old ones. */
export async function loadCatalogue(http: ProviderHttp, { log }: LiveTools): Promise<Biller[]> {
  const services = (
    await Promise.all(IDENTIFIERS.map((identifier) => listServices(http, identifier)))
  ).flat();
  const billers = await Promise.all(
    Array.from(VTPASS_BILLERS.values(), async (biller): Promise<Biller> => {
      const service = services.find((row) => textAt(row, 'serviceID') === serviceIdOf(biller.code));
      const products = await productsOf(http, biller, service).catch((err: unknown) => {
        log.warn({ err, biller: biller.code }, "A biller's prices could not be read");
        return [];
      });
      return biller.code === 'jamb'
        ? { ...biller, products, customerField: { kind: 'digits', label: 'JAMB profile code' } }
        : { ...biller, products };
    }),
  );
  return billers.filter(({ products }) => products.length > 0);
}

async function listServices(http: ProviderHttp, identifier: string): Promise<unknown[]> {
  const reply = await http.get('/services', { identifier });
  const services = listAt(reply.body, 'content');
  if (!services) throw reply.unusable();
  return services;
}

async function productsOf(http: ProviderHttp, biller: Biller, service: unknown): Promise<BillProduct[]> {
  if (!service) return [];
  if (biller.category === 'airtime' || biller.category === 'electricity') {
    const minKobo = koboAt(service, 'minimium_amount') || undefined;
    const maxKobo = koboAt(service, 'maximum_amount') || undefined;
    return biller.products.map((product) => ({ ...product, minKobo, maxKobo }));
  }

  const reply = await http.get('/service-variations', { serviceID: serviceIdOf(biller.code) });
  const variations =
    listAt(reply.body, 'content', 'variations') ?? listAt(reply.body, 'content', 'varations');
  if (!variations) throw reply.unusable();
  const products = variations.flatMap((variation) => pricedProduct(biller, variation) ?? []);
  // A code that is listed twice could be charged at either price.
  return products.filter(({ code, priceKobo }, index) =>
    products.every((other, at) => other.code !== code || (other.priceKobo === priceKobo && at >= index)),
  );
}

function pricedProduct({ code: billerCode, category }: Biller, variation: unknown): BillProduct | undefined {
  const [code, name] = [textAt(variation, 'variation_code'), textAt(variation, 'name')];
  const priceKobo = koboAt(variation, 'variation_amount');
  if (!code || !name || !priceKobo || !isWholeNaira(priceKobo)) return undefined;
  if (category === 'data') return { code, name, priceKobo, group: validityOf(name) };
  if (category !== 'exam') return { code, name, priceKobo };
  return {
    code,
    name,
    priceKobo,
    deliverable: 'pins',
    mostUnits: billerCode === 'jamb' ? 1 : MOST_EXAM_PINS,
  };
}

function validityOf(planName: string): string {
  const [, count, unit] = /(\d+)[ -]?(hr|hour|day|week|month|year)/.exec(planName.toLowerCase()) ?? [];
  return unit ? validityGroup(Number(count) * DAYS_IN[unit as keyof typeof DAYS_IN]) : 'Other';
}
