export type Channel = 'sms' | 'email' | 'push';

export interface Message {
  channel: Channel;
  to: string;
  title: string;
  text: string;
  /** What a tap on a push opens. */
  link?: string;
}

export interface Notifier {
  /** Throws if the message was not accepted. The outbox tries again. */
  send(message: Message): Promise<void>;
  /** Tokens found since the last call to belong to no installed app. */
  takeDeadPushTokens?(): Promise<string[]>;
}
