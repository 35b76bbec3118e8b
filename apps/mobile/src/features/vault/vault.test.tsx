import { expect, test } from '@jest/globals';
import { DEFAULT_CONFIG, addDays, formatDay, lagosDay, naira } from '@naira/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { openApp, press } from '../../testing/phone';

const today = lagosDay(new Date());
const plan = {
  id: 'plan-1',
  name: 'Shop rent',
  purpose: 'rent',
  kind: 'locked',
  status: 'active',
  targetKobo: naira(200_000),
  balanceKobo: naira(50_000),
  startDate: today,
  endDate: addDays(today, 30),
  yearlyInterestBps: 1_000,
  interestKobo: 0,
  interestAtEndKobo: 41_095,
  forfeitedKobo: 0,
  paidOutKobo: null,
};

test('a locked plan cannot be withdrawn from, and a top-up forecasts its tax', async () => {
  const levies = { ...DEFAULT_CONFIG.levies, withholdingTax: { on: true, rateBps: 1_000 } };
  await openApp(
    {},
    {
      'GET /v1/config': () => ({ ...DEFAULT_CONFIG, levies, mode: 'live', wholeNairaOnly: false }),
      'GET /v1/vault': () => ({ savedKobo: plan.balanceKobo, interestKobo: 0, plans: [plan] }),
      'GET /v1/vault/plans/:id': () => plan,
    },
  );
  fireEvent.press(screen.getByText('Vault'));
  await press(/Shop rent/);
  expect(
    await screen.findByText(`Unlocks on ${formatDay(plan.endDate)}`, {}, { timeout: 20_000 }),
  ).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Withdraw', disabled: true })).toBeTruthy();

  await press('Top up');
  fireEvent.changeText(screen.getByLabelText('Amount'), '100000');
  expect(await screen.findByText('−₦82.19')).toBeTruthy();
  expect(screen.getByText('₦100,739.72')).toBeTruthy();
});
