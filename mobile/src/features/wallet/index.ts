import {useOpenPaymentCount} from '@features/payments';
import type {AppFeature} from '@navigation/routes';
import {CheckReceiptScreen} from './presentation/screens/CheckReceiptScreen';
import {HistoryScreen} from './presentation/screens/HistoryScreen';
import {ReceiptScreen} from './presentation/screens/ReceiptScreen';
import {SendScreen} from './presentation/screens/SendScreen';
import {WalletScreen} from './presentation/screens/WalletScreen';

declare module '@navigation/routes' {
  interface RouteParams {
    CheckReceipt: undefined;
    History: undefined;
  }
  interface SendParams {
    /** An earlier payment whose amount to start from. */
    amount?: {amountMinor: number; currency: string};
  }
}

export const walletFeature: AppFeature = {
  tab: {screen: WalletScreen, useBadge: useOpenPaymentCount},
  screens: {
    Send: SendScreen,
    Receipt: ReceiptScreen,
    History: HistoryScreen,
    CheckReceipt: CheckReceiptScreen,
  },
};
