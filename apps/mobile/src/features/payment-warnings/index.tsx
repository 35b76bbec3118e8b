import type { ReactNode } from 'react';
import type { Feature, Slots } from '../../navigation';
import { OutageWarning, RepeatWarning } from './warnings';

function FailingBank({ draft }: Slots['sendFormBottom']): ReactNode {
  return <OutageWarning kind="bank" code={draft.bankCode} />;
}

function FailingBiller({ draft }: Slots['billFormBottom']): ReactNode {
  return <OutageWarning kind="biller" code={draft.billerCode} />;
}

function TransferWarnings({ transfer, accountName }: Slots['transferWarnings']): ReactNode {
  const { bankCode: code, accountNumber: number, amountKobo } = transfer;
  return (
    <>
      <RepeatWarning address={{ kind: 'bank', code, number }} name={accountName} amountKobo={amountKobo} />
      <OutageWarning kind="bank" code={code} />
    </>
  );
}

function BillWarnings({ bill }: Slots['billWarnings']): ReactNode {
  const { billerCode: code, customerId: number = '', amountKobo } = bill;
  return (
    <>
      <RepeatWarning address={{ kind: 'biller', code, number }} amountKobo={amountKobo} />
      <OutageWarning kind="biller" code={code} />
    </>
  );
}

export const paymentWarnings: Feature = {
  slots: {
    sendFormBottom: [FailingBank],
    billFormBottom: [FailingBiller],
    transferWarnings: [TransferWarnings],
    billWarnings: [BillWarnings],
  },
};
