import type { ReactNode } from 'react';
import { type Slots, useNavigator } from '../../navigation';
import { Button } from '../../ui';
import { attachPayment } from './queue';

export function ReportIssue({ transaction }: Slots['receiptActions']): ReactNode {
  const navigator = useNavigator();
  const report = (): void => {
    attachPayment(transaction);
    navigator.open('Chat');
  };
  return <Button label="Report issue" variant="secondary" grow onPress={report} />;
}
