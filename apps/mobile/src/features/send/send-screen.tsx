import {
  WALLET_BANK,
  formatNaira,
  formatNairaShort,
  formatPayeeNumber,
  parseNaira,
  totalCharges,
  transferCharges,
} from '@naira/rules';
import type { ReactNode } from 'react';
import { useApi, useIsSandbox } from '../../api';
import { useCheckout } from '../../checkout';
import { type FormSlot, type ScreenProps, Slot, type TransferDraft } from '../../navigation';
import { AmountField, Button, Row, Screen, Text, TextField, amountText, rule, useForm } from '../../ui';
import { BankField } from './bank-field';
import { useBanks } from './banks';
import { parsePayeeNumber } from './payee';
import { PayeeName } from './payee-name';
import { TestPayees } from './test-payees';
import { useTransferRules } from './use-transfer-rules';

const LONGEST_NARRATION = 100;

type Typed = Record<'accountNumber' | 'bankCode' | 'amount' | 'narration', string>;

function typedOver(
  typed: Typed,
  { accountNumber, bankCode, amountKobo, narration }: Partial<TransferDraft> = {},
): Typed {
  return {
    accountNumber: accountNumber === undefined ? typed.accountNumber : formatPayeeNumber(accountNumber),
    bankCode: bankCode ?? typed.bankCode,
    amount: amountKobo === undefined ? typed.amount : amountText(amountKobo),
    narration: narration ?? typed.narration,
  };
}

export function SendScreen({ route }: ScreenProps<'SendMoney'>): ReactNode {
  const pay = useCheckout();
  const banks = useBanks();
  const rules = useTransferRules();
  const isSandbox = useIsSandbox();
  const form = useForm(
    typedOver({ accountNumber: '', bankCode: '', amount: '', narration: '' }, route.params),
    (typed) => ({
      accountNumber: rule.parsed(
        (text) => parsePayeeNumber(text, typed.bankCode),
        'Enter the 10-digit account number.',
      ),
      bankCode: rule.choice('Choose a bank.'),
      amount: rule.amount((amountKobo) => rules.objectTo(amountKobo, typed.bankCode)),
      narration: rule.optionalText(LONGEST_NARRATION),
    }),
  );

  const { bankCode, narration } = form.values;
  const accountNumber = parsePayeeNumber(form.values.accountNumber, bankCode);
  const amountKobo = parseNaira(form.values.amount);
  const canLookUp = Boolean(bankCode && accountNumber);
  const lookup = useApi(
    'POST /v1/accounts/resolve',
    { body: { bankCode, accountNumber: accountNumber ?? '' } },
    { enabled: canLookUp },
  );
  const accountName = lookup.data?.accountName;

  const slot: FormSlot<TransferDraft> = {
    draft: { bankCode: bankCode || undefined, accountNumber, amountKobo, narration },
    resolvedName: accountName,
    fill: (draft) => form.fill(typedOver(form.values, draft)),
  };

  const review = form.submit(({ amount, ...fields }) => {
    if (!accountName) return;
    const transfer = { ...fields, amountKobo: amount };
    const bankName = banks.find((bank) => bank.code === transfer.bankCode)?.name;
    pay(
      'POST /v1/transfers',
      (config) => {
        const charges = transferCharges(amount, config);
        return {
          body: { ...transfer, expectedFeeKobo: totalCharges(charges) },
          lead: 'You are sending',
          amountKobo: amount,
          name: lookup.data?.isVerified ? accountName : `${accountName} (name not verified)`,
          detail: [bankName, formatPayeeNumber(transfer.accountNumber)].filter(Boolean).join(' · '),
          charges,
        };
      },
      { warnings: <Slot name="transferWarnings" props={{ transfer, accountName }} /> },
    );
  });

  const feeAndAllowance = (
    <Row justify="between" gap="xs" wrap>
      <Text variant="caption">{amountKobo ? `Fee ${formatNaira(rules.chargesOn(amountKobo))}` : ''}</Text>
      <Text variant="caption">{formatNairaShort(rules.allowanceLeftKobo)} left today</Text>
    </Row>
  );

  return (
    <Screen
      title="Send money"
      hasUnsavedInput={form.isDirty}
      footer={<Button label="Continue" needsNetwork disabled={canLookUp && !accountName} onPress={review} />}
    >
      <Slot name="sendFormTop" props={slot} />
      <TextField
        label={bankCode === WALLET_BANK.code ? 'Account or phone number' : 'Account number'}
        kind="digits"
        placeholder="10 digits"
        {...form.field('accountNumber')}
      />
      <BankField banks={banks} typedNumber={form.values.accountNumber} {...form.field('bankCode')} />
      <PayeeName lookup={lookup} />
      <AmountField hint={feeAndAllowance} {...form.field('amount')} />
      <TextField label="Narration" placeholder="What is it for? (optional)" {...form.field('narration')} />
      <Slot name="sendFormBottom" props={slot} />
      {isSandbox && !(accountName && amountKobo) && <TestPayees fill={slot.fill} />}
    </Screen>
  );
}
