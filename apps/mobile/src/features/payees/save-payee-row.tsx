import { addressKey, addressOf } from '@naira/rules';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import type { Slots } from '../../navigation';
import { Card, ListRow } from '../../ui';
import { useEditPayee } from './edit-payee';

export function SavePayeeRow({ transaction }: Slots['receiptSections']): ReactNode {
  const edit = useEditPayee();
  const address = transaction.status === 'successful' ? addressOf(transaction) : undefined;
  const payees = useApi('GET /v1/payees', {}, { enabled: address !== undefined }).data?.items;
  const payee = address && payees?.find((one) => addressKey(one) === addressKey(address));
  if (!payee) return null;
  return (
    <Card isList>
      <ListRow
        icon={Star}
        tone={payee.nickname ? 'success' : 'neutral'}
        title={payee.nickname ? `Saved as ${payee.nickname}` : 'Save for next time'}
        onPress={() => edit(payee)}
      />
    </Card>
  );
}
