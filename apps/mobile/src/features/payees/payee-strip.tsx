import type { Payee } from '@naira/contract';
import type { ReactNode } from 'react';
import { useApi } from '../../api';
import type { Slots } from '../../navigation';
import { Chip, Field, SPACE, SideScroll, Text, Touchable, lookOf, useIsLargeText } from '../../ui';
import { PayeeAvatar, billFor, detailOf, shortNameOf, titleOf, transferTo } from './payee-look';

// Choosing a payee only fills the form, so the name is looked up afresh.

function usePayees(): Payee[] {
  return useApi('GET /v1/payees').data?.items ?? [];
}

function spokenLabelOf(payee: Payee): string {
  return `${titleOf(payee)}, ${detailOf(payee)}`;
}

export function BankPayees({ fill }: Slots['sendFormTop']): ReactNode {
  const payees = usePayees().filter(({ kind }) => kind === 'bank');
  const maxWidth = useIsLargeText() ? 160 : 88;
  if (payees.length === 0) return null;
  return (
    <SideScroll>
      {payees.map((payee) => (
        <Touchable
          key={payee.id}
          aria-label={spokenLabelOf(payee)}
          onPress={() => fill(transferTo(payee))}
          style={{ minWidth: 62, maxWidth, alignItems: 'center', gap: SPACE.xs }}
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

export function BillPayees({ category, fill }: Slots['billFormTop']): ReactNode {
  const payees = usePayees().filter((payee) => payee.category === category);
  if (payees.length === 0) return null;
  return (
    <Field label="Paid before">
      <SideScroll>
        {payees.map((payee) => (
          <Chip
            key={payee.id}
            icon={lookOf({ type: 'bill', category }).icon}
            label={payee.nickname ?? detailOf(payee)}
            spokenLabel={spokenLabelOf(payee)}
            onPress={() => fill(billFor(payee))}
          />
        ))}
      </SideScroll>
    </Field>
  );
}
