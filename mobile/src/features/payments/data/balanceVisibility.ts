import {useMoneyText} from '@components/ui';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {create} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

/** Belongs to the phone rather than the user: it is about who can see the screen. */
export const useBalanceVisibility = create<{hidden: boolean}>()(
  persist(() => ({hidden: false as boolean}), {
    name: 'balance-visibility',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export const MASKED_AMOUNT = '••••••';

/** Writes a balance, or a mask while she keeps her money hidden. */
export function useBalanceText(): (minor: number, currency: string) => string {
  const moneyText = useMoneyText();
  return useBalanceVisibility().hidden ? () => MASKED_AMOUNT : moneyText;
}
