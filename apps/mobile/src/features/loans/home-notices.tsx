import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactNode } from 'react';
import { useBadgeCount, useNavigator } from '../../navigation';
import { Card, ListRow } from '../../ui';

/** A request lapses if it goes unseen, so Home shows it too. */
export function LoanNotices(): ReactNode {
  const navigator = useNavigator();
  const count = useBadgeCount()('guarantor-requests');
  if (!count) return null;
  return (
    <Card isList>
      <ListRow
        icon={Handshake}
        tone="pending"
        title={count === 1 ? 'A guarantor request' : `${count} guarantor requests`}
        subtitle="Waiting for your answer"
        onPress={() => navigator.open('GuarantorRequests')}
      />
    </Card>
  );
}
