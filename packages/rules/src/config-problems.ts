import { SETTING_LABELS, type SettingPath, readSetting, showSetting } from './config-settings.ts';
import type { Config } from './config.ts';

export interface ConfigProblem {
  path: SettingPath;
  message: string;
}

/** In each pair, the first may not be above the second. */
const ORDERED: [SettingPath, SettingPath][] = [
  ['transfers.minKobo', 'transfers.unverifiedPerTransferKobo'],
  ['transfers.unverifiedPerTransferKobo', 'transfers.unverifiedDailyKobo'],
  ['transfers.unverifiedDailyKobo', 'transfers.verifiedDailyKobo'],
  ['transfers.minKobo', 'levies.newDeviceLimit.limitKobo'],
  ['bills.airtimeMinKobo', 'bills.airtimeMaxKobo'],
  ['bills.bettingMinKobo', 'bills.bettingMaxKobo'],
  ['loans.minKobo', 'loans.maxKobo'],
  ['cac.keptOnRejectionKobo', 'cac.businessNameFeeKobo'],
  ['cac.keptOnRejectionKobo', 'cac.limitedFeeKobo'],
  ['levies.stampDuty.dutyKobo', 'levies.stampDuty.fromKobo'],
];

/** Settings that are each possible but contradict one another. */
export function configProblems(config: Config): ConfigProblem[] {
  const problems = ORDERED.filter(
    ([low, high]) => Number(readSetting(config, low)) > Number(readSetting(config, high)),
  ).map(([low, high]) => ({
    path: low,
    message: `“${SETTING_LABELS[low]}” cannot be above “${SETTING_LABELS[high]}”, which is ${showSetting(config, high)}.`,
  }));

  const { feeBands } = config.transfers;
  if (feeBands.some((band, index) => band.upToKobo <= (feeBands[index - 1]?.upToKobo ?? 0))) {
    problems.push({ path: 'transfers.feeBands', message: 'Each fee band must end above the one before it.' });
  }
  return problems;
}
