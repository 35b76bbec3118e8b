import Type from 'typebox';
import { Amount, AmountOrZero, Closed, Instant, OneOf, RequiredText } from '../fields.ts';
import type { RouteTable } from '../route-spec.ts';

const Rate = Type.Integer({ minimum: 0, maximum: 10_000, description: 'basis points from 0 to 10000' });

export const ConfigValues = Closed({
  maintenance: Closed({ on: Type.Boolean(), message: RequiredText(200) }),
  transfers: Closed({
    minKobo: Amount,
    unverifiedPerTransferKobo: Amount,
    unverifiedDailyKobo: Amount,
    verifiedDailyKobo: Amount,
    feeBands: Type.Array(Closed({ upToKobo: Amount, feeKobo: AmountOrZero }), { maxItems: 10 }),
    topFeeKobo: AmountOrZero,
  }),
  bills: Closed({
    airtimeMinKobo: Amount,
    airtimeMaxKobo: Amount,
    electricityMinKobo: Amount,
    bettingMinKobo: Amount,
    bettingMaxKobo: Amount,
    disabledBillers: Type.Array(RequiredText(60), { maxItems: 200 }),
  }),
  vault: Closed({ yearlyInterestBps: Rate }),
  loans: Closed({ monthlyInterestBps: Rate, inflowShareBps: Rate, minKobo: Amount, maxKobo: Amount }),
  cac: Closed({ businessNameFeeKobo: Amount, limitedFeeKobo: Amount, keptOnRejectionKobo: AmountOrZero }),
  referrals: Closed({ commissionKobo: Amount, qualifyingKobo: Amount, minWithdrawalKobo: Amount }),
  levies: Closed({
    stampDuty: Closed({ on: Type.Boolean(), fromKobo: Amount, dutyKobo: Amount }),
    withholdingTax: Closed({ on: Type.Boolean(), rateBps: Rate }),
    newDeviceLimit: Closed({
      on: Type.Boolean(),
      limitKobo: Amount,
      hours: Type.Integer({ minimum: 1, maximum: 720, description: 'from 1 to 720' }),
    }),
  }),
});

export const configRoutes = {
  'GET /v1/config': {
    summary: 'Limits, fees, rates and switches',
    access: 'public',
    response: Closed({
      ...ConfigValues.properties,
      mode: OneOf(['sandbox', 'live']),
      /** True where payments that leave the wallet cannot carry kobo. */
      wholeNairaOnly: Type.Boolean(),
    }),
  },
  'GET /health': {
    summary: 'Whether this node is up',
    access: 'public',
    response: Closed({ status: OneOf(['ok']), now: Instant }),
  },
} satisfies RouteTable;
