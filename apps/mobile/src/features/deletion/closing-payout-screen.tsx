import type { DeletionOutlook } from '@naira/contract';
import {
  BANKS,
  type Bank,
  formatAccountNumber,
  formatNaira,
  fullName,
  namesMatch,
  parseAccountNumber,
  searchBanks,
} from '@naira/rules';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { type ReactNode, useState } from 'react';
import { messageOf, useApi, useIsSandbox } from '../../api';
import { useCheckout } from '../../checkout';
import { useUser } from '../../state';
import {
  Button,
  HeroCard,
  Money,
  Notice,
  type Option,
  PickerField,
  Screen,
  SwitchRow,
  Text,
  TextField,
  rule,
  useForm,
} from '../../ui';
import { CLOSING_WARNING } from './closing-warning';

const optionOf = ({ code, name }: Bank): Option<string> => ({ value: code, label: name });

export function ClosingPayoutScreen(): ReactNode {
  const pay = useCheckout();
  const user = useUser();
  const isSandbox = useIsSandbox();
  const banks = useApi('GET /v1/banks').data?.items ?? BANKS;
  const payout = useApi('GET /v1/deletion-request').data?.payout;
  const [waives, setWaives] = useState(false);
  const form = useForm({ bankCode: '', accountNumber: '' }, (typed) => ({
    bankCode: rule.choice('Choose a bank.'),
    accountNumber: rule.parsed(
      (text) => parseAccountNumber(text, typed.bankCode),
      'Enter the 10-digit account number.',
    ),
  }));

  const { bankCode } = form.values;
  const accountNumber = parseAccountNumber(form.values.accountNumber, bankCode) ?? '';
  const canLookUp = Boolean(bankCode && accountNumber);
  const lookup = useApi(
    'POST /v1/accounts/resolve',
    { body: { bankCode, accountNumber } },
    { enabled: canLookUp },
  );
  const name = lookup.data?.accountName ?? '';
  const ownName = user ? fullName(user) : '';
  const isOwn = namesMatch(name, ownName);

  const review = form.submit((account) => {
    if (!payout) return;
    const { balanceKobo, waivedKobo, amountKobo, charges } = payout;
    const detail = `${banks.find(({ code }) => code === bankCode)?.name} · ${formatAccountNumber(accountNumber)}`;
    const quote = {
      body: { account, balanceKobo, waivedKobo },
      lead: 'You are sending',
      amountKobo,
      charges,
      name,
      detail,
    };
    pay('POST /v1/deletion-request/payout', () => quote, { warnings: CLOSING_WARNING });
  });
  const isStopped = !payout || (canLookUp && !isOwn) || (payout.waivedKobo > 0 && !waives);

  return (
    <Screen
      title="Closing payout"
      hasUnsavedInput={form.isDirty}
      footer={<Button label="Continue" needsNetwork disabled={isStopped} onPress={review} />}
    >
      {payout && <Offer payout={payout} ownName={ownName} />}
      <TextField
        label="Account number"
        kind="digits"
        hint={
          isSandbox
            ? 'In the sandbox, your name must be that of a test account, such as Tunde Bakare.'
            : undefined
        }
        {...form.field('accountNumber')}
      />
      <PickerField
        label="Bank"
        placeholder="Choose a bank"
        options={banks.map(optionOf)}
        search={(text) => searchBanks(banks, text).map(optionOf)}
        {...form.field('bankCode')}
      />
      {lookup.isFetching && <Notice message="Finding the account name…" />}
      {lookup.error && <Notice tone="danger" message={messageOf(lookup.error)} />}
      {isOwn && <Notice tone="success" icon={BadgeCheck} title={name} />}
      {name !== '' && !isOwn && (
        <Notice
          tone="danger"
          title={name}
          message={`This account is not in your name. Choose one held by ${ownName}.`}
        />
      )}
      {payout && payout.waivedKobo > 0 && (
        <SwitchRow
          title={`Give up ${formatNaira(payout.waivedKobo)}`}
          subtitle="Banks take only whole naira from us."
          value={waives}
          onChange={setWaives}
        />
      )}
    </Screen>
  );
}

function Offer({
  payout,
  ownName,
}: {
  payout: NonNullable<DeletionOutlook['payout']>;
  ownName: string;
}): ReactNode {
  return (
    <HeroCard gap="xs">
      <Text variant="caption">You will receive</Text>
      <Money variant="display" amountKobo={payout.amountKobo} />
      <Text variant="caption">No fee, to an account held by {ownName}</Text>
    </HeroCard>
  );
}
