import type {Health} from '@amps/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';
import {api} from './client';

// Kept on disk, so that play money is marked as such offline too.
const useServerMode = create(
  persist(() => ({sandbox: false}), {
    name: 'amps.server',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useSandbox(): boolean {
  return useServerMode(state => state.sandbox);
}

/** On failure the last answer stands, and the connection banner says the rest. */
export function checkServerMode(): void {
  api.get<Health>('/health').then(
    ({sandbox}) => useServerMode.setState({sandbox}),
    () => undefined,
  );
}
