import AsyncStorage from '@react-native-async-storage/async-storage';
import type {PushTopic} from '@services/push';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

/** Security notices have no switch. */
export const SWITCHED_TOPICS = ['messages', 'calls', 'money'] as const;

type Muted = Partial<Record<PushTopic, boolean>>;

/** The topics that each user has switched off on this device. */
export const useMutedTopics = create<Record<string, Muted | undefined>>()(
  persist(() => ({}), {
    name: 'notifications.muted',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function setMuted(userId: string, topic: PushTopic, muted: boolean): void {
  useMutedTopics.setState(all => ({[userId]: {...all[userId], [topic]: muted}}));
}
