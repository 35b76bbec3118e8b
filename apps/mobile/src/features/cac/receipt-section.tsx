import type { ReactNode } from 'react';
import { type Slots, useNavigator } from '../../navigation';
import { Card, ListRow, TYPE_LOOKS } from '../../ui';

export function FilingLink({
  transaction: { type, category, subjectId },
}: Slots['receiptSections']): ReactNode {
  const navigator = useNavigator();
  if (!subjectId || (type !== 'cac_fee' && category !== 'cac')) return null;
  return (
    <Card isList>
      <ListRow
        icon={TYPE_LOOKS.cac_fee.icon}
        title="Follow the filing"
        onPress={() => navigator.backTo('Filing', { id: subjectId })}
      />
    </Card>
  );
}
