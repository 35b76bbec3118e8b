import fc from 'fast-check';
import { expect, test } from 'vitest';
import { configProblems } from './config-problems.ts';
import {
  SETTING_PATHS,
  changedSettings,
  describeChanges,
  readSetting,
  withSetting,
} from './config-settings.ts';
import { DEFAULT_CONFIG } from './config.ts';

test('the defaults agree with one another', () => {
  expect(configProblems(DEFAULT_CONFIG)).toEqual([]);
});

test('a change of one kobo or one basis point is seen, and only there', () => {
  const numeric = SETTING_PATHS.filter((path) => typeof readSetting(DEFAULT_CONFIG, path) === 'number');
  fc.assert(
    fc.property(fc.constantFrom(...numeric), fc.nat(2_000_000_000), (path, value) => {
      const before = withSetting(DEFAULT_CONFIG, path, value);
      expect(changedSettings(before, withSetting(before, path, value + 1))).toEqual([path]);
    }),
    { seed: 4 },
  );
});

test('changes read in naira and per cent', () => {
  const after = withSetting(
    withSetting(DEFAULT_CONFIG, 'transfers.topFeeKobo', 5375),
    'loans.monthlyInterestBps',
    407,
  );
  expect(describeChanges(DEFAULT_CONFIG, after)).toEqual([
    'Fee above the last band: ₦50 → ₦53.75',
    'Loan interest a month: 4% → 4.07%',
  ]);
});

test.each([
  ['loans.minKobo', 50_000_001],
  ['cac.keptOnRejectionKobo', 2_000_001],
  ['transfers.feeBands', DEFAULT_CONFIG.transfers.feeBands.toReversed()],
] as const)('%s is held against the settings beside it', (path, value) => {
  expect(configProblems(withSetting(DEFAULT_CONFIG, path, value))).toMatchObject([{ path }]);
});
