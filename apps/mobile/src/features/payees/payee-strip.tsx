import type { Payee } from '@naira/contract';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import type { Slots } from '../../navigation';
import { SPACE, SideScroll, Text, Touchable } from '../../ui';
import { PayeeAvatar, billFor, detailOf, shortNameOf, titleOf, transferTo } from './payee-look';

export function BankPayees({ fill }: Slots['sendFormTop']): ReactNode {
  return <PayeeStrip shows={({ kind }) => kind === 'bank'} onChoose={(payee) => fill(transferTo(payee))} />;
}

export function BillPayees({ category, fill }: Slots['billFormTop']): ReactNode {
  return (
    <PayeeStrip shows={(payee) => payee.category === category} onChoose={(payee) => fill(billFor(payee))} />
  );
}

/** Choosing one only fills the form, so the name is looked up afresh. */
function PayeeStrip({
  shows,
  onChoose,
}: {
  shows: (payee: Payee) => boolean;
  onChoose: (payee: Payee) => void;
}): ReactNode {
  const payees = useApi('GET /v1/payees').data?.items.filter(shows) ?? [];
  if (payees.length === 0) return null;
  return (
    <SideScroll>
      {payees.map((payee) => (
        <Touchable
          key={payee.id}
          aria-label={`${titleOf(payee)}, ${detailOf(payee)}`}
          onPress={() => onChoose(payee)}
          style={{ minWidth: 60, maxWidth: 88, alignItems: 'center', gap: SPACE.xs }}
        >
          <PayeeAvatar payee={payee} />
          <Text variant="caption" color="text" numberOfLines={1} style={{ maxWidth: '100%' }}>
            {shortNameOf(payee)}
          </Text>
        </Touchable>
      ))}
    </SideScroll>
  );
}
