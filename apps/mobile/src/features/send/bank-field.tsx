import { type Bank, WALLET_BANK, searchBanks } from '@naira/rules';
import Landmark from 'lucide-react-native/icons/landmark';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { type FieldProps, type Option, PickerField } from '../../ui';
import { isLikelyBank } from './banks';

export function BankField({
  banks,
  typedNumber,
  ...field
}: FieldProps<string> & { banks: Bank[]; typedNumber: string }): ReactNode {
  const likely = banks.filter((bank) => isLikelyBank(bank, typedNumber));
  const ordered = [...new Set([...likely, ...banks])];
  const optionOf = (bank: Bank): Option<string> =>
    bank === WALLET_BANK
      ? {
          value: bank.code,
          label: bank.name,
          icon: Wallet,
          detail: 'Another customer, by account or phone number',
        }
      : {
          value: bank.code,
          label: bank.name,
          icon: Landmark,
          detail: likely.includes(bank) ? 'Suggested for this number' : undefined,
        };
  return (
    <PickerField
      label="Bank"
      placeholder="Choose a bank"
      options={ordered.map(optionOf)}
      search={(text) => searchBanks(ordered, text).map(optionOf)}
      {...field}
    />
  );
}
