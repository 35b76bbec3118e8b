import FileText from 'lucide-react-native/icons/file-text';
import KeyRound from 'lucide-react-native/icons/key-round';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UserRound from 'lucide-react-native/icons/user-round';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { api } from '../../api';
import { usePinPrompt } from '../../checkout';
import { shareFile } from '../../device/share';
import { useToday } from '../../state';
import { Button, Card, EmptyState, ListRow, Notice, Screen } from '../../ui';

export function DataCopyScreen(): ReactNode {
  const askPin = usePinPrompt();
  const today = useToday();
  async function download(): Promise<void> {
    const file = await askPin({
      title: 'Get your copy',
      submit: (pin) => api('POST /v1/data-copy', { body: { pin } }),
    });
    if (file) await shareFile(file, `naira-wallet-data-${today}.json`);
  }
  return (
    <Screen title="A copy of my data" footer={<Button label="Get my copy" needsNetwork onPress={download} />}>
      <EmptyState
        icon={FileText}
        title="Your data, in one file"
        message="It is a JSON file, which any text editor opens."
      />
      <Card isList>
        <ListRow icon={UserRound} title="You" subtitle="Profile, identity checks and devices" />
        <ListRow icon={Wallet} title="Your money" subtitle="Transactions, savings, loans and business" />
        <ListRow icon={MessageCircle} title="Messages" subtitle="Your chat with support, and notifications" />
      </Card>
      <Notice
        icon={KeyRound}
        message="It holds no PIN, password or token, but it shows your whole history. Keep it private."
      />
    </Screen>
  );
}
