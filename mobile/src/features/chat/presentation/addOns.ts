import type {Conversation, Message, Person} from '@amps/core';
import {useEffect, type ComponentType} from 'react';
import {create} from 'zustand';

export interface ChatCardProps {
  message: Message;
  mine: boolean;
  peer: Person;
}

/** How a feature that builds on chat shows its messages, without chat importing that feature. */
export interface ChatAddOn {
  kind: 'call' | 'invoice';
  /** The inside of the bubble. */
  Card: ComponentType<ChatCardProps>;
  /** One translated line, for the list and for notifications. */
  preview: (message: Message, mine: boolean) => string;
  HeaderButton?: ComponentType<{conversation: Conversation}>;
}

export const useAddOns = create<Partial<Record<Message['kind'], ChatAddOn>>>(() => ({}));

export function useChatAddOn(addOn: ChatAddOn): void {
  useEffect(() => useAddOns.setState({[addOn.kind]: addOn}), [addOn]);
}
