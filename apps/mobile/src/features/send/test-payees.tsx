import { SANDBOX_ACCOUNTS, SANDBOX_OUTCOME_LABELS } from '@naira/rules';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import type { FormSlot, TransferDraft } from '../../navigation';
import { Chip, Field, SideScroll } from '../../ui';

const FIRST_BANK = '011';
const ONE_OF_EACH = SANDBOX_ACCOUNTS.filter(
  (account) => account === SANDBOX_ACCOUNTS.find(({ outcome }) => outcome === account.outcome),
);

export function TestPayees({ fill }: Pick<FormSlot<TransferDraft>, 'fill'>): ReactNode {
  return (
    <Field label="Sandbox test payees">
      <SideScroll>
        {ONE_OF_EACH.map(({ value, outcome }) => (
          <Chip
            key={value}
            icon={FlaskConical}
            label={SANDBOX_OUTCOME_LABELS[outcome]}
            onPress={() => fill({ accountNumber: value, bankCode: FIRST_BANK })}
          />
        ))}
      </SideScroll>
    </Field>
  );
}
