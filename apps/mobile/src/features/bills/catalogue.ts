import type { ResponseOf } from '@naira/contract';
import { BUNDLED_BILLERS, type BillCategory, type Biller } from '@naira/rules';
import { useApi } from '../../api';

interface Wording {
  /** What its billers are called. */
  biller: string;
  product: string;
  about: string;
}

export const WORDING: Record<BillCategory, Wording> = {
  airtime: { biller: 'Network', product: 'Type', about: 'Top up any line' },
  data: { biller: 'Network', product: 'Plan', about: 'Daily, weekly and monthly plans' },
  electricity: {
    biller: 'Distribution company',
    product: 'Meter type',
    about: 'Prepaid tokens and postpaid bills',
  },
  cable: { biller: 'Provider', product: 'Bouquet', about: 'Renew or change a bouquet' },
  betting: { biller: 'Platform', product: 'Type', about: 'Fund a betting wallet' },
  exam: { biller: 'Exam body', product: 'Card', about: 'Result checkers and registration' },
};

export interface Catalogue {
  billers: Biller[];
  /** The same list, read again first if it is old. */
  latest: () => Promise<Biller[]>;
}

/** The provider's list, or the bundled one until that has been seen. */
export function useCatalogue(category: BillCategory): Catalogue {
  const query = useApi('GET /v1/billers');
  const billersIn = (list: ResponseOf<'GET /v1/billers'> | undefined): Biller[] =>
    (list?.items ?? BUNDLED_BILLERS).filter((biller) => biller.category === category);
  return {
    billers: billersIn(query.data),
    latest: async () => billersIn((query.isStale ? await query.refetch() : query).data),
  };
}
