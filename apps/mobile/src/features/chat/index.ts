import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { Feature, Shortcut } from '../../navigation';
import { ChatScreen } from './chat-screen';
import { ReportIssue } from './report-issue';
import { SendQueued } from './send-queued';

declare module '../../navigation/screens' {
  interface Screens {
    Chat: undefined;
  }
}

const shortcut: Shortcut = {
  label: 'Chat with support',
  icon: MessageCircle,
  to: ['Chat'],
  order: 10,
  badge: 'chat',
};

export const chat: Feature = {
  screens: { Chat: { component: ChatScreen, path: 'chat' } },
  shortcuts: { headerButtons: [shortcut], meRows: [{ ...shortcut, group: 'Help' }] },
  slots: { background: [SendQueued], receiptActions: [ReportIssue] },
};
