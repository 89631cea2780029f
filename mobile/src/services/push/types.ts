export const PUSH_TOPICS = ['messages', 'calls', 'money', 'security'] as const;
export type PushTopic = (typeof PUSH_TOPICS)[number];

export interface PushMessage {
  /** A later message with the same id replaces this one. */
  id: string;
  topic: PushTopic;
  title: string;
  body: string;
  /** Comes back when the user opens the message. */
  data: Record<string, string>;
}

/** The shipped version is local: it shows what the running app hears over its socket. */
export interface PushService {
  /** Names the topics in the system's settings, asks for permission, and returns the answer. */
  register(topicNames: Record<PushTopic, string>): Promise<boolean>;
  /** Hears each message that the user opens. Returns the unsubscribe. */
  onMessage(listener: (data: PushMessage['data']) => void): () => void;
  allowed(): Promise<boolean>;
  show(message: PushMessage): Promise<void>;
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
}
