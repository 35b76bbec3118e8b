import { formatNairaShort } from '@naira/rules';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { change } from '../../api';
import {
  AmountField,
  Button,
  FormError,
  Sheet,
  StatusBadge,
  Text,
  Touchable,
  rule,
  toast,
  useForm,
} from '../../ui';

/** The Sandbox tag, which is also where play money comes from. */
export function PlayMoney(): ReactNode {
  const [isOpen, setOpen] = useState(false);
  const form = useForm({ amount: '50,000' }, { amount: rule.amount() });
  const add = form.submit(async ({ amount }) => {
    await change('POST /sandbox/me/credits', { body: { amountKobo: amount } });
    setOpen(false);
    toast(`${formatNairaShort(amount)} added`);
  });
  return (
    <>
      <Touchable
        aria-label="Sandbox: add play money"
        onPress={() => setOpen(true)}
        style={{ minHeight: 44, justifyContent: 'center' }}
      >
        <StatusBadge label="Sandbox" tone="neutral" icon={Plus} />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title="Add play money"
        onClose={() => setOpen(false)}
        footer={<Button label="Add to my wallet" needsNetwork onPress={add} />}
      >
        <Text color="secondary">
          This is a sandbox, so no money here is real. It arrives as a bank transfer would.
        </Text>
        <AmountField {...form.field('amount')} />
        <FormError form={form} />
      </Sheet>
    </>
  );
}
