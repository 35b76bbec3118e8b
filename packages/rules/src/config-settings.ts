import type { Config } from './config.ts';
import { formatNairaShort } from './format-money.ts';
import type { Kobo } from './money.ts';

type PathsIn<Group> = {
  [Key in keyof Group & string]: Group[Key] extends string | number | boolean | unknown[]
    ? Key
    : `${Key}.${PathsIn<Group[Key]>}`;
}[keyof Group & string];

/** Names one value of the config, such as `transfers.minKobo`. Its ending gives its unit. */
export type SettingPath = PathsIn<Config>;

export const SETTING_GROUPS: Record<keyof Config, string> = {
  maintenance: 'Maintenance',
  transfers: 'Transfers',
  bills: 'Bills',
  vault: 'Savings',
  loans: 'Loans',
  cac: 'CAC filings',
  referrals: 'Referrals',
  levies: 'Levies',
};

export const SETTING_LABELS: Record<SettingPath, string> = {
  'maintenance.on': 'Pause new payments',
  'maintenance.message': 'Message to customers',
  'transfers.minKobo': 'Smallest transfer',
  'transfers.unverifiedPerTransferKobo': 'Largest unverified transfer',
  'transfers.unverifiedDailyKobo': 'Daily limit, unverified',
  'transfers.verifiedDailyKobo': 'Daily limit, verified',
  'transfers.feeBands': 'Fee bands',
  'transfers.topFeeKobo': 'Fee above the last band',
  'bills.airtimeMinKobo': 'Smallest airtime',
  'bills.airtimeMaxKobo': 'Largest airtime',
  'bills.electricityMinKobo': 'Smallest electricity',
  'bills.bettingMinKobo': 'Smallest betting top-up',
  'bills.bettingMaxKobo': 'Largest betting top-up',
  'bills.disabledBillers': 'Billers switched off',
  'vault.yearlyInterestBps': 'Savings interest a year',
  'loans.monthlyInterestBps': 'Loan interest a month',
  'loans.inflowShareBps': 'Share of inflows lent',
  'loans.minKobo': 'Smallest loan',
  'loans.maxKobo': 'Largest loan',
  'cac.businessNameFeeKobo': 'Business name fee',
  'cac.limitedFeeKobo': 'Limited company fee',
  'cac.keptOnRejectionKobo': 'Kept on rejection',
  'referrals.commissionKobo': 'Referral commission',
  'referrals.qualifyingKobo': 'Qualifying payment',
  'referrals.minWithdrawalKobo': 'Smallest withdrawal',
  'levies.stampDuty.on': 'Charge stamp duty',
  'levies.stampDuty.fromKobo': 'Stamp duty applies from',
  'levies.stampDuty.dutyKobo': 'Stamp duty',
  'levies.withholdingTax.on': 'Withhold tax on interest',
  'levies.withholdingTax.rateBps': 'Withholding tax',
  'levies.newDeviceLimit.on': 'Limit new devices',
  'levies.newDeviceLimit.limitKobo': 'New-device limit',
  'levies.newDeviceLimit.hours': 'Hours that a device is new',
};

export const SETTING_PATHS = Object.keys(SETTING_LABELS) as SettingPath[];

/** One person may change these at once, since an outage cannot wait. The rest need a second approval. */
export function isSwitch(path: SettingPath): boolean {
  return path.startsWith('maintenance.') || path === 'bills.disabledBillers';
}

export function readSetting(config: Config, path: SettingPath): unknown {
  return path.split('.').reduce<unknown>((group, key) => (group as Record<string, unknown>)[key], config);
}

export function withSetting(config: Config, path: SettingPath, value: unknown): Config {
  const set = (group: unknown, [key, ...deeper]: string[]): unknown => {
    const fields = group as Record<string, unknown>;
    return key === undefined ? value : { ...fields, [key]: set(fields[key], deeper) };
  };
  return set(config, path.split('.')) as Config;
}

/** As staff read it. Two values that mean the same read the same, and no others do. */
export function showSetting(config: Config, path: SettingPath): string {
  const value = readSetting(config, path);
  if (path === 'bills.disabledBillers')
    return [...new Set(config.bills.disabledBillers)].sort().join(', ') || 'none';
  if (path === 'transfers.feeBands') return config.transfers.feeBands.map(showBand).join(', ') || 'none';
  if (path.endsWith('Kobo')) return formatNairaShort(value as Kobo);
  if (path.endsWith('Bps')) return `${(value as number) / 100}%`;
  if (typeof value === 'boolean') return value ? 'on' : 'off';
  return String(value);
}

function showBand({ upToKobo, feeKobo }: Config['transfers']['feeBands'][number]): string {
  return `${formatNairaShort(feeKobo)} up to ${formatNairaShort(upToKobo)}`;
}

export function changedSettings(before: Config, after: Config): SettingPath[] {
  return SETTING_PATHS.filter((path) => showSetting(before, path) !== showSetting(after, path));
}

export function describeChanges(before: Config, after: Config): string[] {
  return changedSettings(before, after).map(
    (path) => `${SETTING_LABELS[path]}: ${showSetting(before, path)} → ${showSetting(after, path)}`,
  );
}
