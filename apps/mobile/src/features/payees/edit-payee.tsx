import type { Payee } from '@naira/contract';
import { LONGEST_NICKNAME } from '@naira/rules';
import type { ReactNode } from 'react';
import { change } from '../../api';
import {
  Button,
  FormError,
  ListRow,
  SheetFrame,
  TextField,
  rule,
  toast,
  useForm,
  usePresent,
} from '../../ui';
import { PayeeAvatar, detailOf, shortNameOf } from './payee-look';

export function useEditPayee(): (payee: Payee) => void {
  const present = usePresent();
  return (payee) => void present((close) => <PayeeSheet payee={payee} close={() => close()} />);
}

function PayeeSheet({ payee, close }: { payee: Payee; close: () => void }): ReactNode {
  const params = { id: payee.id };
  const form = useForm(
    { nickname: payee.nickname ?? (payee.name ? shortNameOf(payee) : '') },
    { nickname: rule.text('Enter a nickname, such as Mama or Shop meter.', LONGEST_NICKNAME) },
  );
  const save = form.submit(async (body) => {
    await change('PUT /v1/payees/:id', { params, body });
    toast('Payee saved');
    close();
  });
  async function remove(): Promise<void> {
    await change('DELETE /v1/payees/:id', { params });
    toast('Payee removed');
    close();
  }
  return (
    <SheetFrame
      title={payee.nickname ? 'Edit payee' : 'Save payee'}
      onClose={close}
      footer={
        <>
          <Button label="Save" needsNetwork onPress={save} />
          <Button label="Remove from my payees" variant="plain" needsNetwork onPress={remove} />
        </>
      }
    >
      <ListRow
        leading={<PayeeAvatar payee={payee} />}
        title={payee.name ?? 'Phone'}
        subtitle={detailOf(payee)}
      />
      <TextField label="Nickname" kind="name" hint="Only you see this." {...form.field('nickname')} />
      <FormError form={form} />
    </SheetFrame>
  );
}
