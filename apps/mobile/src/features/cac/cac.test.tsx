import { expect, jest, test } from '@jest/globals';
import { naira } from '@naira/rules';
import { fireEvent, screen } from '@testing-library/react-native';
import { PIN, USER, homeOf, refuse } from '../../testing/fake-server';
import { enterPin, openApp, press } from '../../testing/phone';
import { NEW_FILING, keepDraft, readDraft } from './drafts';
import { STEP } from './use-filing-form';

test('a draft reopens at its step, is filed on the terms shown, and outlives a refusal', async () => {
  const submit = jest.fn((_request: { body: object }) => refuse('maintenance'));
  const home = homeOf(USER);
  await openApp(
    {},
    {
      'GET /v1/home': () => ({ ...home, wallet: { ...home.wallet, balanceKobo: naira(20_000) } }),
      'GET /v1/cac/filings': () => ({ items: [], nextCursor: null }),
      'GET /v1/pos/terminals': () => ({ items: [] }),
      'POST /v1/cac/filings': submit,
    },
  );
  keepDraft(NEW_FILING, {
    step: STEP.business,
    typed: {
      kind: 'business_name',
      firstChoice: 'Ada Foods',
      secondChoice: 'Ada Kitchen',
      natureOfBusiness: 'Catering',
      address: '',
      persons: [{ name: 'Ada Obi', idPhotoId: 'id', signatureId: 'signature' }],
    },
  });
  fireEvent.press(screen.getByText('Business'));
  await press(/Continue your draft/);
  fireEvent.changeText(screen.getByLabelText('Business address'), '14 Allen Avenue, Ikeja');
  await press('Continue');
  await screen.findByText('Proprietor 1');
  await press('Continue');
  await press('Pay ₦20,000');
  await press('Confirm');
  await enterPin(PIN);
  await press('Go back');

  expect(submit.mock.lastCall?.[0].body).toMatchObject({
    proposedNames: ['Ada Foods', 'Ada Kitchen'],
    expectedFeeKobo: naira(20_000),
    expectedRefundKobo: naira(15_000),
  });
  expect(readDraft(NEW_FILING)?.typed.address).toBe('14 Allen Avenue, Ikeja');
});
