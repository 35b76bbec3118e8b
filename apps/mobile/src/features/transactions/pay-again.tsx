import type { Transaction } from '@naira/contract';
import { BILL_CATEGORIES } from '@naira/rules';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { type Destination, type Slots, useNavigator } from '../../navigation';
import { Button, SPACE, Stack } from '../../ui';

/** Opens the form filled in, so names, prices and limits are checked afresh. Never offered while the first may still go through. */
export function PayAgain({ transaction }: Slots['receiptHeader']): ReactNode {
  const navigator = useNavigator();
  const form = transaction.status === 'pending' ? undefined : formFor(transaction);
  if (!form) return null;
  return (
    <Stack style={{ paddingRight: SPACE.sm }}>
      <Button
        variant="plain"
        isSmall
        icon={Repeat}
        label={transaction.status === 'successful' ? 'Pay again' : 'Try again'}
        onPress={() => navigator.open(...form)}
      />
    </Stack>
  );
}

function formFor(transaction: Transaction): Destination | undefined {
  const { type, amountKobo, narration, counterparty, billerCode, productCode, customerId, quantity } =
    transaction;
  const { bankCode, accountNumber } = counterparty;
  if (type === 'transfer' && accountNumber)
    return ['SendMoney', { bankCode, accountNumber, amountKobo, narration }];

  const category = BILL_CATEGORIES.find((known) => known === transaction.category);
  if (!category || !billerCode) return undefined;
  return [
    'PayBill',
    {
      category,
      billerCode,
      amountKobo,
      productCode: productCode ?? undefined,
      customerId: customerId ?? undefined,
      quantity: quantity ?? undefined,
    },
  ];
}
