import { type Kobo, naira } from './money.ts';

/** What operations staff can change without a release. Rates are basis points. */
export interface Config {
  maintenance: { on: boolean; message: string };
  transfers: {
    minKobo: Kobo;
    unverifiedPerTransferKobo: Kobo;
    unverifiedDailyKobo: Kobo;
    verifiedDailyKobo: Kobo;
    /** In rising order. An amount above the last band pays `topFeeKobo`. */
    feeBands: { upToKobo: Kobo; feeKobo: Kobo }[];
    topFeeKobo: Kobo;
  };
  bills: {
    airtimeMinKobo: Kobo;
    airtimeMaxKobo: Kobo;
    electricityMinKobo: Kobo;
    bettingMinKobo: Kobo;
    bettingMaxKobo: Kobo;
    disabledBillers: string[];
  };
  vault: { yearlyInterestBps: number };
  loans: { monthlyInterestBps: number; inflowShareBps: number; minKobo: Kobo; maxKobo: Kobo };
  cac: { businessNameFeeKobo: Kobo; limitedFeeKobo: Kobo; keptOnRejectionKobo: Kobo };
  referrals: { commissionKobo: Kobo; qualifyingKobo: Kobo; minWithdrawalKobo: Kobo };
  levies: {
    stampDuty: { on: boolean; fromKobo: Kobo; dutyKobo: Kobo };
    withholdingTax: { on: boolean; rateBps: number };
    newDeviceLimit: { on: boolean; limitKobo: Kobo; hours: number };
  };
}

/** Seeds a new database, and is what the app uses when it cannot fetch the config. */
export const DEFAULT_CONFIG: Config = {
  maintenance: { on: false, message: 'Payments are paused for a short upgrade. Your money is safe.' },
  transfers: {
    minKobo: naira(100),
    unverifiedPerTransferKobo: naira(50_000),
    unverifiedDailyKobo: naira(200_000),
    verifiedDailyKobo: naira(1_000_000),
    feeBands: [
      { upToKobo: naira(5_000), feeKobo: naira(10) },
      { upToKobo: naira(50_000), feeKobo: naira(25) },
    ],
    topFeeKobo: naira(50),
  },
  bills: {
    airtimeMinKobo: naira(50),
    airtimeMaxKobo: naira(50_000),
    electricityMinKobo: naira(1_000),
    bettingMinKobo: naira(100),
    bettingMaxKobo: naira(500_000),
    disabledBillers: [],
  },
  vault: { yearlyInterestBps: 1_000 },
  loans: { monthlyInterestBps: 400, inflowShareBps: 5_000, minKobo: naira(1_000), maxKobo: naira(500_000) },
  cac: {
    businessNameFeeKobo: naira(20_000),
    limitedFeeKobo: naira(50_000),
    keptOnRejectionKobo: naira(5_000),
  },
  referrals: { commissionKobo: naira(500), qualifyingKobo: naira(1_000), minWithdrawalKobo: naira(500) },
  levies: {
    stampDuty: { on: false, fromKobo: naira(10_000), dutyKobo: naira(50) },
    withholdingTax: { on: false, rateBps: 1_000 },
    newDeviceLimit: { on: false, limitKobo: naira(20_000), hours: 24 },
  },
};
