import { type Biller, SANDBOX_BILL_CUSTOMERS, SANDBOX_OUTCOME_LABELS, SANDBOX_PHONES } from '@naira/rules';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import type { BillDraft, FormSlot } from '../../navigation';
import { Chip, Field, SideScroll } from '../../ui';
import type { Choice } from './choice';

export function TestValues({
  choice: { biller, customerField },
  billers,
  fill,
}: { choice: Choice; billers: Biller[] } & Pick<FormSlot<BillDraft>, 'fill'>): ReactNode {
  if (!customerField) return null;
  const isPhone = customerField.kind === 'phone';
  const billerCode = isPhone ? undefined : (biller ?? billers[0])?.code;
  return (
    <Field label="Sandbox test numbers">
      <SideScroll>
        {(isPhone ? SANDBOX_PHONES : SANDBOX_BILL_CUSTOMERS).map(({ value, outcome }) => (
          <Chip
            key={value}
            icon={FlaskConical}
            label={SANDBOX_OUTCOME_LABELS[outcome]}
            onPress={() => fill({ customerId: value, billerCode })}
          />
        ))}
      </SideScroll>
    </Field>
  );
}
