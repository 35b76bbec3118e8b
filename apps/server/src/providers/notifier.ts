export type Channel = 'sms' | 'email';

export interface Message {
  channel: Channel;
  to: string;
  title: string;
  text: string;
}

export interface Notifier {
  /** Throws if the message was not accepted. The outbox tries again. */
  send(message: Message): Promise<void>;
}
